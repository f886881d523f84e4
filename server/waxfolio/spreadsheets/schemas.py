from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from waxfolio.schemas import Amount, ApiModel, Currency
from waxfolio.tabular.values import DateOrder, DecimalMark

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200


class ImportField(StrEnum):
    """What a column holds. Amounts are per card, except `TOTAL_COST` and `TOTAL_VALUE`."""

    PLAYER = "player"
    DESCRIPTION = "description"
    YEAR = "year"
    SET = "set"
    CARD_NUMBER = "card_number"
    VARIATION = "variation"
    SUBSET = "subset"
    PARALLEL = "parallel"
    SERIAL = "serial"
    FLAGS = "flags"
    ROOKIE = "rookie"
    AUTOGRAPH = "autograph"
    MEMORABILIA = "memorabilia"
    TEAM = "team"
    SPORT = "sport"
    MANUFACTURER = "manufacturer"
    QUANTITY = "quantity"
    CONDITION = "condition"
    GRADER = "grader"
    GRADE = "grade"
    CERT_NUMBER = "cert_number"
    PURCHASE_PRICE = "purchase_price"
    TOTAL_COST = "total_cost"
    VALUE = "value"
    TOTAL_VALUE = "total_value"
    VALUE_SOURCE = "value_source"
    VALUE_DATE = "value_date"
    SALE_PRICE = "sale_price"
    SALE_DATE = "sale_date"
    CURRENCY = "currency"
    PURCHASE_CURRENCY = "purchase_currency"
    VALUE_CURRENCY = "value_currency"
    SALE_CURRENCY = "sale_currency"
    ADDED_AT = "added_at"
    FOLDER = "folder"
    TAGS = "tags"
    NOTES = "notes"
    ITEM_ID = "item_id"
    CARD_ID = "card_id"
    SCAN_ID = "scan_id"


class ImportSource(StrEnum):
    WAXFOLIO = "waxfolio"
    COLLX = "collx"
    CARD_LADDER = "card_ladder"
    PSA = "psa"
    SPREADSHEET = "spreadsheet"


class ImportOptions(ApiModel):
    """The user's corrections. A null option is read from the file."""

    fields: Annotated[list[ImportField | None], Field(max_length=MAX_COLUMN_COUNT)] | None = Field(
        default=None, description="One entry per column; null leaves the column out."
    )
    currency: Currency | None = Field(default=None, description="For amounts that state none.")
    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None
    include_duplicates: bool = False


class RejectionReason(StrEnum):
    MISSING_PLAYER = "missing_player"
    TOTAL_ROW = "total_row"
    MALFORMED_ROW = "malformed_row"
    INVALID_YEAR = "invalid_year"
    INVALID_QUANTITY = "invalid_quantity"
    INVALID_AMOUNT = "invalid_amount"
    AMBIGUOUS_AMOUNT = "ambiguous_amount"
    INVALID_CURRENCY = "invalid_currency"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    INVALID_GRADE = "invalid_grade"
    INVALID_SERIAL = "invalid_serial"
    INVALID_VALUE = "invalid_value"
    TEXT_TOO_LONG = "text_too_long"


class Rejection(ApiModel):
    reason: RejectionReason
    column: str
    value: str


class RowStatus(StrEnum):
    MATCHED = "matched"
    UNLISTED = "unlisted"
    DUPLICATE = "duplicate"
    REJECTED = "rejected"


class PreviewRow(ApiModel):
    line_number: int
    status: RowStatus
    title: str
    subtitle: str
    quantity: int
    rejection: Rejection | None


class PreviewColumn(ApiModel):
    name: str
    example: str
    field: ImportField | None


class RowCounts(ApiModel):
    matched: int
    unlisted: int
    duplicate: int
    rejected: int


class FileValue(ApiModel):
    amount: Amount
    currency: Currency


class ImportPreview(ApiModel):
    id: UUID
    source: ImportSource
    options: ImportOptions
    columns: list[PreviewColumn]
    currency: Currency
    date_order: DateOrder | None
    decimal_mark: DecimalMark | None
    broken_line_number: int | None = Field(
        description="The line of a multi-line cell with malformed quotes. The file imports nothing."
    )
    row_counts: RowCounts
    rows: list[PreviewRow] = Field(description="All rejected rows, and the first of the others.")
    repeated_row_count: int = Field(description="Rows that add to an earlier row's quantity.")
    card_count: int
    file_values: list[FileValue] = Field(description="The total for unsold cards, by currency.")
    batch_count: int


class VaultExport(ApiModel):
    file_name: str
    content: str
    item_count: int
