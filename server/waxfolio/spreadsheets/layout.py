"""Settles how a file is read: from the user's options, else from the file itself."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from waxfolio.errors import ApiError, ErrorCode
from waxfolio.schemas import Currency
from waxfolio.spreadsheets.columns import SOURCE_NAMES, recognize_fields, recognize_source
from waxfolio.spreadsheets.schemas import ImportField, ImportOptions, ImportSource
from waxfolio.spreadsheets.sheet import Sheet
from waxfolio.tabular.values import DateOrder, DecimalMark, detect_date_order, detect_decimal_mark
from waxfolio.vault.fields import MAX_LABEL_LENGTH

AMOUNT_FIELDS = {
    ImportField.PURCHASE_PRICE,
    ImportField.TOTAL_COST,
    ImportField.VALUE,
    ImportField.TOTAL_VALUE,
    ImportField.SALE_PRICE,
}
DATE_FIELDS = {ImportField.ADDED_AT, ImportField.SALE_DATE, ImportField.VALUE_DATE}


@dataclass(frozen=True)
class Layout:
    source: ImportSource
    header: list[str]
    column_indexes: dict[ImportField, int]
    currency: Currency
    date_order: DateOrder | None
    decimal_mark: DecimalMark | None
    value_source: str | None
    imported_at: datetime


def get_column_indexes(sheet: Sheet, options: ImportOptions) -> dict[ImportField, int]:
    fields = recognize_fields(sheet.header) if options.fields is None else options.fields
    column_indexes = {field: index for index, field in enumerate(fields) if field}
    if len(fields) != len(sheet.header) or len(column_indexes) != sum(map(bool, fields)):
        message = f"fields must have {len(sheet.header)} entries, and name no field twice."
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    return column_indexes


def build_layout(
    sheet: Sheet,
    *,
    options: ImportOptions,
    file_name: str,
    account_currency: Currency,
    imported_at: datetime,
) -> Layout:
    source = recognize_source(sheet.header)
    column_indexes = get_column_indexes(sheet, options)

    def collect_texts(fields: Collection[ImportField]) -> set[str]:
        indexes = [index for field, index in column_indexes.items() if field in fields]
        return {
            cell.strip() for row in sheet.rows for i in indexes for cell in row.cells[i : i + 1]
        }

    date_order = options.date_order or detect_date_order(collect_texts(DATE_FIELDS))
    decimal_mark = options.decimal_mark or detect_decimal_mark(collect_texts(AMOUNT_FIELDS))
    is_us_service = source in SOURCE_NAMES
    file_label = "".join(filter(str.isprintable, file_name))[:MAX_LABEL_LENGTH].strip() or "CSV"
    return Layout(
        source=source,
        header=sheet.header,
        column_indexes=column_indexes,
        currency=options.currency or (Currency.USD if is_us_service else account_currency),
        date_order=date_order or (DateOrder.MONTH_FIRST if is_us_service else None),
        decimal_mark=decimal_mark,
        value_source=None
        if source == ImportSource.WAXFOLIO
        else SOURCE_NAMES.get(source, file_label),
        imported_at=imported_at,
    )
