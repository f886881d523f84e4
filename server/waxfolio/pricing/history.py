"""The sales behind a value, and the value that they gave on earlier days."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.pricing.conditions import Condition
from waxfolio.pricing.estimator import Observation, estimate_value
from waxfolio.pricing.exchange import convert_amount, get_exchange_rates
from waxfolio.pricing.models import CardValue, Sale
from waxfolio.pricing.schemas import SalesHistory, SaleSummary, ValuePoint
from waxfolio.pricing.valuation import NEWEST_FIRST, list_observations
from waxfolio.schemas import Currency, round_amount

MAX_LISTED_SALE_COUNT = 200
MAX_HISTORY_SALE_COUNT = 1000
MAX_POINT_COUNT = 60
SALE_COLUMNS = [getattr(Sale, name) for name in SaleSummary.model_fields]


def compute_value_history(observations: Sequence[Observation]) -> list[ValuePoint]:
    """Return the value at the end of evenly sampled sale days. `observations` are newest first."""
    day_start_indexes = [
        index
        for index, sale in enumerate(observations)
        if index == 0 or sale.sold_at != observations[index - 1].sold_at
    ]
    step = len(day_start_indexes) // MAX_POINT_COUNT + 1
    points = []
    for index in reversed(day_start_indexes[::step]):
        day = observations[index].sold_at
        estimate = estimate_value(observations[index:], as_of=day)
        points.append(ValuePoint(date=day, value=round_amount(estimate.mid)))
    return points


def get_sales_history(
    session: Session, *, card_ref_id: str, condition: Condition, currency: Currency
) -> SalesHistory:
    value = session.get(CardValue, {"card_ref_id": card_ref_id, "condition": condition})
    if value is None:
        return SalesHistory(currency=currency, sale_count=0, is_sample=False, sales=[], history=[])

    sales = session.execute(
        select(*SALE_COLUMNS)
        .filter_by(card_ref_id=card_ref_id, condition=condition, is_sample=value.is_sample)
        .order_by(*NEWEST_FIRST)
        .limit(MAX_HISTORY_SALE_COUNT)
    ).all()
    rates = get_exchange_rates(session)
    _, history_currency = convert_amount(
        value.mid, source=value.currency, target=currency, rates=rates
    )

    history = compute_value_history(list_observations(sales, currency=value.currency, rates=rates))
    today = datetime.now(UTC).date()
    history = [point for point in history if point.date < today]
    history.append(ValuePoint(date=today, value=value.mid))
    for point in history:
        point.value, _ = convert_amount(
            point.value, source=value.currency, target=history_currency, rates=rates
        )
    summaries = [SaleSummary.model_validate(sale) for sale in sales[:MAX_LISTED_SALE_COUNT]]
    for summary in summaries:
        summary.price, summary.currency = convert_amount(
            summary.price, source=summary.currency, target=history_currency, rates=rates
        )
    return SalesHistory(
        currency=history_currency,
        sale_count=value.sale_count,
        is_sample=value.is_sample,
        sales=summaries,
        history=history,
    )
