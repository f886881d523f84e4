from datetime import date
from decimal import Decimal

from sqlalchemy import BigInteger, Enum, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.database import Base
from waxfolio.pricing.conditions import Condition, ConditionLabel
from waxfolio.schemas import Currency

CURRENCY_CODE = Enum(Currency, native_enum=False)


class Sale(Base):
    """A sold listing. It has either a card, era and condition, or an `unassigned_reason`."""

    __tablename__ = "sales"
    __table_args__ = (
        UniqueConstraint("marketplace", "listing_id"),
        Index(None, "card_ref_id", "condition", "is_sample", "sold_at", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    marketplace: Mapped[str]
    listing_id: Mapped[str]
    sold_at: Mapped[date]
    title: Mapped[str]
    price: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    currency: Mapped[Currency] = mapped_column(CURRENCY_CODE)
    is_best_offer: Mapped[bool]
    is_sample: Mapped[bool]

    # No foreign key: an id also names a card or parallel that the catalog does not list.
    card_ref_id: Mapped[str | None]
    is_listed: Mapped[bool]
    era: Mapped[str | None]
    condition: Mapped[Condition | None] = mapped_column(ConditionLabel)
    unassigned_reason: Mapped[str | None]


class CardValue(Base):
    """The estimator's result for one card in one condition, written with its sales."""

    __tablename__ = "card_values"

    card_ref_id: Mapped[str] = mapped_column(primary_key=True)
    condition: Mapped[Condition] = mapped_column(ConditionLabel, primary_key=True)
    era: Mapped[str]
    mid: Mapped[Decimal] = mapped_column(Numeric(12, 2))
    currency: Mapped[Currency] = mapped_column(CURRENCY_CODE)
    log_spread: Mapped[float]
    sale_count: Mapped[int]
    last_sold_at: Mapped[date]
    is_sample: Mapped[bool]


class GradeRatio(Base):
    """The median of value(condition) / value(basis) over the cards that sold in both."""

    __tablename__ = "grade_ratios"

    is_sample: Mapped[bool] = mapped_column(primary_key=True)
    era: Mapped[str] = mapped_column(primary_key=True)
    basis: Mapped[Condition] = mapped_column(ConditionLabel, primary_key=True)
    condition: Mapped[Condition] = mapped_column(ConditionLabel, primary_key=True)
    ratio: Mapped[float]
    log_spread: Mapped[float]
    card_count: Mapped[int]


class ExchangeRate(Base):
    __tablename__ = "exchange_rates"

    currency: Mapped[Currency] = mapped_column(CURRENCY_CODE, primary_key=True)
    published_on: Mapped[date] = mapped_column(primary_key=True)
    units_per_euro: Mapped[Decimal] = mapped_column(Numeric(12, 6))
