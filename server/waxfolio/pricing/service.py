"""Prices for lists of cards and for owned copies."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime

from sqlalchemy.orm import Session

from waxfolio.pricing.card_prices import Value, load_card_prices
from waxfolio.pricing.conditions import RAW, Condition
from waxfolio.pricing.estimator import compute_range
from waxfolio.pricing.exchange import convert_amount, get_exchange_rates
from waxfolio.pricing.schemas import ExchangeRates, PriceSummary, UnitValue
from waxfolio.schemas import Currency, Grader, round_amount


def summarize_value(value: Value, *, currency: Currency, rates: ExchangeRates) -> PriceSummary:
    mid, mid_currency = convert_amount(
        value.mid, source=value.currency, target=currency, rates=rates
    )
    age_days = (datetime.now(UTC).date() - value.last_sold_at).days
    low, high = compute_range(float(mid), log_spread=value.log_spread, age_days=age_days)
    return PriceSummary(
        low=round_amount(low),
        mid=mid,
        high=round_amount(high),
        currency=mid_currency,
        sale_count=value.sale_count,
        last_sold_at=value.last_sold_at,
        is_sample=value.is_sample,
    )


def get_price_summaries(
    session: Session, card_ref_ids: Collection[str], currency: Currency
) -> dict[str, PriceSummary]:
    """Return the raw value of each card that has raw sales."""
    rates = get_exchange_rates(session)
    return {
        card_ref_id: summarize_value(prices.sold_values[RAW], currency=currency, rates=rates)
        for card_ref_id, prices in load_card_prices(session, card_ref_ids).items()
        if RAW in prices.sold_values
    }


def get_unit_values(
    session: Session, copies: Sequence[tuple[str, Grader | None, float | None]]
) -> list[UnitValue | None]:
    """Value each (card_ref_id, grader, grade), in order. A copy without a grade is raw."""
    prices_by_id = load_card_prices(session, {card_ref_id for card_ref_id, _, _ in copies})
    unit_values: list[UnitValue | None] = []
    for card_ref_id, grader, grade in copies:
        condition = RAW if grade is None else Condition(grader or Grader.PSA, grade)
        prices = prices_by_id.get(card_ref_id)
        value = prices.get_copy_value(condition) if prices else None
        unit_values.append(build_unit_value(value, condition) if value else None)
    return unit_values


def build_unit_value(value: Value, condition: Condition) -> UnitValue:
    return UnitValue(
        amount=value.mid,
        currency=value.currency,
        is_estimate=value.basis != condition,
        sale_count=value.sale_count,
        last_sold_at=value.last_sold_at,
        is_sample=value.is_sample,
    )
