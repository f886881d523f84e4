"""Keeps `card_values` in step with `sales`."""

from collections import Counter
from collections.abc import Collection, Sequence
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from itertools import groupby
from typing import Any, NamedTuple, Protocol

from sqlalchemy import Select, Text, delete, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from waxfolio.bulk_insert import build_bulk_insert
from waxfolio.columns import is_any_of, unnest_arrays
from waxfolio.database import lock_key
from waxfolio.live.events import EventType, publish_event
from waxfolio.pricing.conditions import format_condition
from waxfolio.pricing.estimator import MAX_SALE_COUNT, Observation, estimate_value
from waxfolio.pricing.exchange import convert_amount, get_exchange_rates
from waxfolio.pricing.grade_ratios import update_grade_ratios
from waxfolio.pricing.models import CardValue, Sale
from waxfolio.pricing.schemas import ExchangeRates
from waxfolio.schemas import Currency, round_amount

NEWEST_FIRST = (Sale.sold_at.desc(), Sale.id.desc())
CARD_BATCH_SIZE = 1000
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


class LatestSale(NamedTuple):
    sold_at: date
    price: Decimal
    currency: Currency
    is_best_offer: bool
    era: str


def select_latest_sales(card_ref_ids: Collection[str]) -> Select[*tuple[Any, ...]]:
    """Select each series' key and sale count with its latest sales, newest first."""
    requested = unnest_arrays(id=literal(list(card_ref_ids), ARRAY(Text)))
    key = (Sale.card_ref_id, Sale.condition, Sale.is_sample)
    has_only_samples = func.bool_and(Sale.is_sample).over()
    # Lateral, so that each card is an index lookup. For a list of ids PostgreSQL scans the table.
    series = (
        select(*key, func.count().label("sale_count"), has_only_samples.label("has_only_samples"))
        .where(Sale.card_ref_id == requested.c.id)
        .group_by(*key)
        .lateral()
    )
    latest = (
        select(Sale.id, *(getattr(Sale, field) for field in LatestSale._fields))
        .where(*(column == series.c[column.key] for column in key))
        .order_by(*NEWEST_FIRST)
        .limit(MAX_SALE_COUNT)
        .lateral()
    )
    series_columns = series.c["card_ref_id", "condition", "is_sample", "sale_count"]
    return (
        select(*series_columns, *latest.c[LatestSale._fields])
        .join_from(requested, series, true())
        .join(latest, true())
        .where(series.c.is_sample == series.c.has_only_samples)
        .order_by(*series_columns, latest.c.sold_at.desc(), latest.c.id.desc())
    )


def replace_card_values(session: Session, card_ref_ids: Collection[str]) -> None:
    session.flush()
    rows = session.connection().execute(select_latest_sales(card_ref_ids))
    rates = get_exchange_rates(session)
    today = datetime.now(UTC).date()
    values = []
    for (card_ref_id, condition, is_sample, sale_count), group in groupby(rows, lambda r: r[:4]):
        sales = [LatestSale._make(row[4:]) for row in group]
        [(currency, _)] = Counter(sale.currency for sale in sales).most_common(1)
        observations = list_observations(sales, currency=currency, rates=rates)
        estimate = estimate_value(observations, as_of=today)
        values.append(
            {
                "card_ref_id": card_ref_id,
                "condition": format_condition(condition),
                "era": sales[0].era,
                "mid": round_amount(estimate.mid),
                "currency": currency,
                "log_spread": estimate.log_spread,
                "sale_count": sale_count,
                "last_sold_at": observations[0].sold_at,
                "is_sample": is_sample,
            }
        )
    session.execute(delete(CardValue).where(is_any_of(CardValue.card_ref_id, card_ref_ids)))
    if values:
        session.execute(build_bulk_insert(CardValue, values))


def update_card_values(session: Session, card_ref_ids: Sequence[str]) -> None:
    """Recompute every condition of these cards. One real sale hides a card's sample sales."""
    for start in range(0, len(card_ref_ids), CARD_BATCH_SIZE):
        replace_card_values(session, card_ref_ids[start : start + CARD_BATCH_SIZE])


def lock_values(session: Session) -> None:
    """Serialise writers: two that each miss the other's sales would store a wrong value."""
    lock_key(session, "card_values")


def announce_values(session: Session) -> None:
    """Finish a series of updates: measure the grade ratios again and notify open apps."""
    update_grade_ratios(session)
    publish_event(session, EventType.PRICES)


def refresh_card_values(session: Session) -> None:
    """The daily job: sales weigh less as they age, and rates move."""
    lock_values(session)
    cutoff = datetime.now(UTC).date() - REFRESH_PERIOD
    card_ref_ids = session.scalars(
        select(CardValue.card_ref_id)
        .where(~CardValue.is_sample, CardValue.sale_count > 1, CardValue.last_sold_at >= cutoff)
        .distinct()
    ).all()
    update_card_values(session, card_ref_ids)
    announce_values(session)
