"""Keeps `card_values` in step with `sales`."""

from collections import Counter
from collections.abc import Collection, Sequence
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from itertools import groupby
from typing import Protocol

from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from waxfolio.columns import is_any_of
from waxfolio.database import lock_key
from waxfolio.live.events import EventType, publish_event
from waxfolio.pricing.estimator import MAX_SALE_COUNT, Observation, estimate_value
from waxfolio.pricing.exchange import convert_amount, get_exchange_rates
from waxfolio.pricing.grade_ratios import update_grade_ratios
from waxfolio.pricing.models import CardValue, Sale
from waxfolio.pricing.schemas import ExchangeRates
from waxfolio.schemas import Currency, round_amount

NEWEST_FIRST = (Sale.sold_at.desc(), Sale.id.desc())
REFRESH_BATCH_SIZE = 1000
# Once the latest sale is this old, a further day hardly changes the weights.
REFRESH_PERIOD = timedelta(days=365)


class PricedSale(Protocol):
    @property
    def sold_at(self) -> date: ...
    @property
    def price(self) -> Decimal: ...
    @property
    def currency(self) -> Currency: ...
    @property
    def is_best_offer(self) -> bool: ...


def list_observations(
    sales: Sequence[PricedSale], *, currency: Currency, rates: ExchangeRates
) -> list[Observation]:
    """Express `sales` in `currency`, without those that no exchange rate converts."""
    observations = []
    for sale in sales:
        price, price_currency = convert_amount(
            sale.price, source=sale.currency, target=currency, rates=rates
        )
        if price_currency == currency:
            observations.append(Observation(sale.sold_at, float(price), sale.is_best_offer))
    return observations


def update_card_values(session: Session, card_ref_ids: Collection[str]) -> None:
    """Recompute every condition of these cards. One real sale hides a card's sample sales."""
    series = (Sale.card_ref_id, Sale.condition, Sale.is_sample)
    ranked = (
        select(
            *series,
            Sale.era,
            Sale.sold_at,
            Sale.price,
            Sale.currency,
            Sale.is_best_offer,
            func.row_number().over(partition_by=series, order_by=NEWEST_FIRST).label("rank"),
            func.count().over(partition_by=series).label("sale_count"),
            func.bool_and(Sale.is_sample).over(partition_by=Sale.card_ref_id).label("only_samples"),
        )
        .where(is_any_of(Sale.card_ref_id, card_ref_ids))
        .subquery()
    )
    rows = session.execute(
        select(ranked)
        .where(ranked.c.rank <= MAX_SALE_COUNT, ranked.c.is_sample == ranked.c.only_samples)
        .order_by(ranked.c.card_ref_id, ranked.c.condition, ranked.c.rank)
    )
    rates = get_exchange_rates(session)
    today = datetime.now(UTC).date()
    values = []
    for (card_ref_id, condition), group in groupby(rows, lambda r: (r.card_ref_id, r.condition)):
        sales = list(group)
        [(currency, _)] = Counter(sale.currency for sale in sales).most_common(1)
        observations = list_observations(sales, currency=currency, rates=rates)
        estimate = estimate_value(observations, as_of=today)
        values.append(
            {
                "card_ref_id": card_ref_id,
                "condition": condition,
                "era": sales[0].era,
                "mid": round_amount(estimate.mid),
                "currency": currency,
                "log_spread": estimate.log_spread,
                "sale_count": sales[0].sale_count,
                "last_sold_at": observations[0].sold_at,
                "is_sample": sales[0].is_sample,
            }
        )
    session.execute(delete(CardValue).where(is_any_of(CardValue.card_ref_id, card_ref_ids)))
    if values:
        session.execute(insert(CardValue), values)


def lock_values(session: Session) -> None:
    """Serialise writers: two that each miss the other's sales would store a wrong value."""
    lock_key(session, "card_values")


def announce_values(session: Session) -> None:
    """Finish a series of updates: measure the grade ratios again and notify open apps."""
    lock_values(session)
    update_grade_ratios(session)
    publish_event(session, EventType.PRICES)


def refresh_card_values(session: Session) -> None:
    """The daily job: sales weigh less as they age, and rates move. Commits after each batch."""
    cutoff = datetime.now(UTC).date() - REFRESH_PERIOD
    card_ref_ids = session.scalars(
        select(CardValue.card_ref_id)
        .where(~CardValue.is_sample, CardValue.sale_count > 1, CardValue.last_sold_at >= cutoff)
        .distinct()
    ).all()
    for start in range(0, len(card_ref_ids), REFRESH_BATCH_SIZE):
        lock_values(session)
        update_card_values(session, card_ref_ids[start : start + REFRESH_BATCH_SIZE])
        session.commit()
    announce_values(session)
