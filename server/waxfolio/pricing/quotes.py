"""A card's price quote: the raw range, the graded table and the value of one slab."""

from collections.abc import Collection
from datetime import UTC, datetime

from sqlalchemy.orm import Session

from waxfolio.pricing.card_prices import CardPrices, Value, load_card_prices
from waxfolio.pricing.conditions import RAW, Condition
from waxfolio.pricing.estimator import RANGE_SHARE
from waxfolio.pricing.exchange import get_exchange_rates
from waxfolio.pricing.schemas import GradedRow, GradedValue, PriceQuote, ValueBasis
from waxfolio.pricing.service import summarize_value
from waxfolio.schemas import Currency, Grader

# These rows are always listed; any other grade is listed when it has sales.
TABLE_GRADES: dict[Grader, list[float]] = {
    Grader.PSA: [10, 9, 8, 7],
    Grader.BGS: [10, 9.5, 9, 8, 7],
    Grader.SGC: [10, 9.5, 9, 8, 7],
    Grader.CGC: [10, 9.5, 9, 8, 7],
}


def list_table_conditions(sold_conditions: Collection[Condition]) -> list[Condition]:
    conditions = []
    for grader in Grader:
        sold_grades = {grade for owner, grade in sold_conditions if owner == grader and grade}
        grades = sold_grades.union(TABLE_GRADES.get(grader, []))
        conditions += [Condition(grader, grade) for grade in sorted(grades, reverse=True)]
    return conditions


def get_price_quote(
    session: Session,
    *,
    card_ref_id: str,
    currency: Currency,
    include_graded: bool,
    slab: Condition | None,
) -> PriceQuote:
    prices = load_card_prices(session, [card_ref_id]).get(card_ref_id, CardPrices({}, {}))
    rates = get_exchange_rates(session)

    def build_row(condition: Condition, value: Value | None) -> GradedRow:
        graded_value = None
        if value:
            summary = summarize_value(value, currency=currency, rates=rates)
            graded_value = GradedValue(
                **summary.model_dump(by_alias=False, exclude={"is_sample"}),
                is_estimate=value.basis != condition,
                basis=ValueBasis.model_validate(value.basis),
            )
        return GradedRow(grader=condition.grader, grade=condition.grade, value=graded_value)

    sold_values = prices.sold_values
    raw_value = sold_values.get(RAW)
    raw = summarize_value(raw_value, currency=currency, rates=rates) if raw_value else None
    table_conditions = list_table_conditions(sold_values) if include_graded else []
    is_sample = any(value.is_sample for value in sold_values.values())
    return PriceQuote(
        card_ref_id=card_ref_id,
        as_of=datetime.now(UTC),
        source="sample" if is_sample else "sales",
        is_sample=is_sample,
        currency=raw.currency if raw else currency,
        raw_low=raw.low if raw else None,
        raw_mid=raw.mid if raw else None,
        raw_high=raw.high if raw else None,
        sample_size=raw.sale_count if raw else 0,
        last_sold_at=raw.last_sold_at if raw else None,
        range_share=RANGE_SHARE,
        graded=[build_row(row, prices.get_row_value(row)) for row in table_conditions],
        is_graded_withheld=not include_graded,
        graded_sale_count=sum(
            value.sale_count for value in sold_values.values() if value.basis != RAW
        ),
        slab=build_row(slab, prices.get_copy_value(slab)) if slab else None,
    )
