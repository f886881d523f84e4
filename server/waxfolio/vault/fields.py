"""The fields of a Vault item that its owner edits. Sync replaces each field as a whole."""

import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from waxfolio.catalog.schemas import PrintRun
from waxfolio.schemas import ApiModel, Grade, Grader, Money, SafeText

MAX_QUANTITY = 999
MAX_LABEL_LENGTH = 60
MAX_TAG_COUNT = 20
MAX_NOTES_LENGTH = 2000
# Instants, so that a stored value stays valid in whichever time zone PostgreSQL returns it.
MIN_TIMESTAMP = datetime.datetime(1880, 1, 1, tzinfo=datetime.UTC)
MAX_TIMESTAMP = datetime.datetime(3000, 1, 1, tzinfo=datetime.UTC)


def check_timestamp_range(timestamp: datetime.datetime) -> datetime.datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError(f"timestamp must be between {MIN_TIMESTAMP} and {MAX_TIMESTAMP}")
    return timestamp


def normalize_timestamp(timestamp: datetime.datetime) -> datetime.datetime:
    """Return `timestamp` in UTC, since PostgreSQL refuses an offset of 16 hours or more."""
    return check_timestamp_range(timestamp).astimezone(datetime.UTC)


Label = Annotated[SafeText, Field(min_length=1, max_length=MAX_LABEL_LENGTH)]


class Condition(StrEnum):
    RAW = "raw"
    GRADED = "graded"


class CopyAttributes(ApiModel):
    """What is known of the owned copy, which takes precedence over the catalog."""

    rookie: bool
    autograph: bool
    memorabilia: bool
    insert: bool
    short_print: bool
    serial_number: PrintRun | None
    serial_total: PrintRun | None

    @model_validator(mode="after")
    def check_serial(self) -> Self:
        if self.serial_number and self.serial_total and self.serial_number > self.serial_total:
            raise ValueError("serialNumber must not exceed serialTotal")
        return self


class OwnValue(Money):
    """A unit value that counts until the card has sales. `source` is null if the owner typed it."""

    source: Label | None
    date: datetime.date


class ItemSale(Money):
    """The unit price for which the owner sold the item."""

    date: datetime.date


class ItemFields(ApiModel):
    card_ref_id: Annotated[SafeText, Field(max_length=300)] = ""
    scan_id: UUID | None = None
    attributes: CopyAttributes | None = None
    quantity: int = Field(default=1, ge=1, le=MAX_QUANTITY)
    purchase_price: Money | None = None
    condition: Condition = Condition.RAW
    grader: Grader | None = None
    grade: Grade | None = None
    cert_number: Label | None = None
    folder: Label | None = None
    tags: list[Label] = Field(default_factory=list, max_length=MAX_TAG_COUNT)
    notes: Annotated[SafeText, Field(max_length=MAX_NOTES_LENGTH)] = ""
    own_value: OwnValue | None = None
    sale: ItemSale | None = None
    added_at: Annotated[AwareDatetime, AfterValidator(normalize_timestamp)] = Field(
        default_factory=lambda: datetime.datetime.now(datetime.UTC)
    )
