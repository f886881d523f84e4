import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, SkipValidation

from waxfolio.catalog.schemas import CardRef, Name, PrintRun, Year, check_player
from waxfolio.errors import ErrorCode
from waxfolio.pricing.schemas import UnitValue
from waxfolio.schemas import Amount, ApiModel, Currency, SafeText, round_amount
from waxfolio.vault.fields import ItemFields

MAX_CHANGE_COUNT = 500
MAX_PAGE_SIZE = 2000

# A listed card's subset, number or players can be longer than a Name.
LongName = Annotated[SafeText, Field(max_length=2000)]


class PeriodStartAmounts(ApiModel):
    """The unit value at the start of each period, or when it was first priced if that is later."""

    days30: Amount
    days90: Amount
    days365: Amount


class Valuation(UnitValue):
    period_start_amounts: PeriodStartAmounts


class VaultItem(ItemFields):
    id: UUID
    card: CardRef
    image_url: str | None
    thumbnail_url: str | None
    valuation: Valuation | None
    last_priced_at: datetime.datetime


class Snapshot(ApiModel):
    date: datetime.date
    total_value: Annotated[Amount, Field(ge=0, le=10**18), AfterValidator(round_amount)]
    currency: Currency
    item_count: int = Field(ge=0, lt=2**31)


class VaultPage(ApiModel):
    items: list[VaultItem]
    deleted_item_ids: list[UUID]
    snapshots: list[Snapshot]
    cursor: int
    has_more: bool
    is_reset: bool = Field(
        description="The database was restored to before the cursor, so this is the first page."
    )


class ChangeKind(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    RESEND = "resend"


class SentCard(CardRef):
    """A device's copy of a card, within the limits that the server can store."""

    player: Annotated[LongName, AfterValidator(check_player)]
    team: Name
    year: Year | None
    season: Name | None
    set: Name
    subset: LongName | None
    card_number: LongName
    manufacturer: Name
    parallel: Name | None
    serial_total: PrintRun | None


class ItemChange(ApiModel):
    change_id: UUID
    item_id: UUID
    kind: ChangeKind
    # Validated per change, so that one invalid change cannot block the rest of an outbox.
    fields: SkipValidation[ItemFields | None] = None
    card: SkipValidation[SentCard | None] = Field(
        default=None, description="The card of `fields.cardRefId`, stored if the server lacks it."
    )
    lost_cursor: int = Field(
        default=0, description="The cursor at which a resend's `fields` were read."
    )


class VaultChanges(ApiModel):
    changes: list[ItemChange] = Field(max_length=MAX_CHANGE_COUNT)
    snapshots: list[Snapshot] = Field(max_length=MAX_CHANGE_COUNT)


class RejectedChange(ApiModel):
    change_id: UUID
    code: ErrorCode


class ChangeResult(ApiModel):
    rejected: list[RejectedChange]


class PriceRefresh(ApiModel):
    item_ids: list[UUID] | None = Field(default=None, max_length=MAX_PAGE_SIZE)


class PriceRefreshResult(ApiModel):
    refreshed_count: int
    has_more: bool
