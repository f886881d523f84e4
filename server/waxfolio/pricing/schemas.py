from datetime import date, datetime
from typing import Literal

from pydantic import Field

from waxfolio.schemas import Amount, ApiModel, Currency, Grade, Grader


class UnitValue(ApiModel):
    """The value of one copy of a card in one condition."""

    amount: Amount
    currency: Currency
    is_estimate: bool = Field(description="Derived from sales in another condition.")
    sale_count: int = Field(description="Sales of the condition that the value comes from.")
    last_sold_at: date
    is_sample: bool


class PriceSummary(ApiModel):
    """A card's raw value, for lists."""

    low: Amount
    mid: Amount
    high: Amount
    currency: Currency
    sale_count: int
    last_sold_at: date
    is_sample: bool


class ValueBasis(ApiModel):
    """The condition whose sales support a value; both fields are null for raw."""

    grader: Grader | None
    grade: Grade | None


class GradedValue(ApiModel):
    low: Amount
    mid: Amount
    high: Amount
    currency: Currency
    is_estimate: bool = Field(description="True when `basis` is another condition.")
    basis: ValueBasis
    sale_count: int = Field(description="Sales in the `basis` condition.")
    last_sold_at: date


class GradedRow(ApiModel):
    grader: Grader
    grade: Grade
    value: GradedValue | None = Field(description="Null without sales or an estimate.")


class PriceQuote(ApiModel):
    card_ref_id: str
    as_of: datetime
    source: Literal["sales", "sample"]
    is_sample: bool
    currency: Currency = Field(
        description="Of the raw amounts: the requested one, or their own without a rate."
    )
    raw_low: Amount | None
    raw_mid: Amount | None
    raw_high: Amount | None
    sample_size: int = Field(description="Number of raw sales.")
    last_sold_at: date | None = Field(description="Date of the latest raw sale.")
    range_share: float = Field(description="Share of sales expected between low and high, 0 to 1.")
    graded: list[GradedRow] = Field(description="By grader, highest grade first. Pro only.")
    is_graded_withheld: bool
    graded_sale_count: int
    slab: GradedRow | None = Field(
        description="The requested grader and grade, if the viewer may see them."
    )


class SaleSummary(ApiModel):
    id: int
    sold_at: date
    price: Amount
    currency: Currency
    title: str
    marketplace: str
    is_best_offer: bool = Field(description="The price may be the asking price.")


class ValuePoint(ApiModel):
    date: date
    value: Amount


class SalesHistory(ApiModel):
    """The sales of one card in one condition, and the value that they gave over time."""

    currency: Currency = Field(description="Of `history`, and of each sale that has a rate.")
    sale_count: int
    is_sample: bool
    sales: list[SaleSummary] = Field(description="The latest sales, newest first.")
    history: list[ValuePoint] = Field(description="Oldest first.")


class ExchangeRates(ApiModel):
    as_of: date | None
    rates: dict[Currency, Amount] = Field(
        description="Units per euro. A currency without a rate is absent."
    )
