"""The values of one card across conditions: from its sales, or estimated from a nearby grade."""

import math
from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.columns import is_any_of
from waxfolio.pricing.conditions import RAW, Condition
from waxfolio.pricing.models import CardValue, GradeRatio
from waxfolio.schemas import Currency, Grader, round_amount

# Another grader's row is used only when it is more than this many grades nearer.
OTHER_GRADER_DISTANCE = 1
GRADER_PREFERENCE = list(Grader)


@dataclass(frozen=True, slots=True)
class Value:
    basis: Condition
    mid: Decimal
    currency: Currency
    log_spread: float
    sale_count: int
    last_sold_at: date
    is_sample: bool


@dataclass(frozen=True, slots=True)
class CardPrices:
    sold_values: dict[Condition, Value]
    ratios_by_condition: Mapping[Condition, list[GradeRatio]]

    def get_row_value(self, condition: Condition) -> Value | None:
        """Return the value from sales, else from the most consistent measured grade ratio."""
        if condition in self.sold_values:
            return self.sold_values[condition]
        for ratio in self.ratios_by_condition.get(condition, []):
            if basis_value := self.sold_values.get(ratio.basis):
                return replace(
                    basis_value,
                    mid=round_amount(float(basis_value.mid) * ratio.ratio),
                    log_spread=math.hypot(basis_value.log_spread, ratio.log_spread),
                )
        return None

    def get_copy_value(self, condition: Condition) -> Value | None:
        """Return the value of an owned copy: its own row, the nearest graded row, or raw."""
        grade = condition.grade
        if grade is None:
            return self.sold_values.get(RAW)
        if own_value := self.get_row_value(condition):
            return own_value
        candidates = [
            (
                abs(row.grade - grade) + OTHER_GRADER_DISTANCE * (row.grader != condition.grader),
                row.grader != condition.grader,
                row.grade,
                GRADER_PREFERENCE.index(row.grader),
                row,
            )
            for row in {*self.sold_values, *self.ratios_by_condition}
            if row.grader and row.grade
        ]
        for *_, row in sorted(candidates):
            if value := self.get_row_value(row):
                return value
        return self.sold_values.get(RAW)


def load_card_prices(session: Session, card_ref_ids: Collection[str]) -> dict[str, CardPrices]:
    """Return the prices of those cards that have sales."""
    ratios: dict[tuple[bool, str], dict[Condition, list[GradeRatio]]] = defaultdict(dict)
    for ratio in session.scalars(select(GradeRatio).order_by(GradeRatio.log_spread)):
        ratios[ratio.is_sample, ratio.era].setdefault(ratio.condition, []).append(ratio)

    rows = session.execute(
        select(
            CardValue.card_ref_id,
            CardValue.era,
            CardValue.condition,
            CardValue.mid,
            CardValue.currency,
            CardValue.log_spread,
            CardValue.sale_count,
            CardValue.last_sold_at,
            CardValue.is_sample,
        ).where(is_any_of(CardValue.card_ref_id, card_ref_ids))
    )
    prices: dict[str, CardPrices] = {}
    for card_ref_id, era, basis, mid, currency, spread, count, last_sold_at, is_sample in rows:
        value = Value(basis, mid, currency, spread, count, last_sold_at, is_sample)
        if card_ref_id not in prices:
            prices[card_ref_id] = CardPrices({}, ratios[value.is_sample, era])
        prices[card_ref_id].sold_values[value.basis] = value
    return prices
