from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from waxfolio.catalog.schemas import CardRef
from waxfolio.pricing.schemas import PriceSummary
from waxfolio.schemas import Amount, ApiModel, Currency, Money

MAX_WATCHED_COUNT = 500


class Direction(StrEnum):
    FALLS = "falls"
    RISES = "rises"


class Target(Money):
    """`direction` is the way the value had to move, when the target was set, to reach it."""

    direction: Direction


class Crossing(ApiModel):
    """The value at which the card reached its target. It is kept until the user has seen it."""

    id: UUID
    amount: Amount
    currency: Currency
    crossed_at: datetime


class WatchedCard(ApiModel):
    id: str = Field(description="The id under which the card was starred; `card.id` may be newer.")
    card: CardRef
    price: PriceSummary | None
    target: Target | None
    is_reached: bool
    crossing: Crossing | None


class Watchlist(ApiModel):
    cards: list[WatchedCard]


class TargetChange(ApiModel):
    target: Money | None


class SeenCrossings(ApiModel):
    crossing_ids: list[UUID] = Field(max_length=MAX_WATCHED_COUNT)
