"""Measures how the values of neighbouring grades relate, from cards that sold in both."""

import math
from statistics import NormalDist, median, stdev

from sqlalchemy import Float, cast, delete, func, select
from sqlalchemy.orm import Session, aliased

from waxfolio.pricing.conditions import RAW, Condition
from waxfolio.pricing.estimator import RANGE_SHARE
from waxfolio.pricing.models import CardValue, GradeRatio
from waxfolio.schemas import Grader

MIN_CARD_COUNT = 5
MAX_SALE_GAP_DAYS = 180
MAX_SAME_GRADER_DISTANCE = 2
MAX_CROSS_GRADER_DISTANCE = 0.5
RANGE_Z_SCORE = NormalDist().inv_cdf((1 + RANGE_SHARE) / 2)


def get_era(year: int) -> str:
    """Name the period of a card. High grades are rarer, and dearer, the older a card is."""
    if year < 1980:
        return "vintage"
    return "classic" if year < 2010 else "modern"


def is_usable_ratio(basis: Condition, condition: Condition, log_ratio: float) -> bool:
    if basis.grade is None or condition.grade is None:
        return False
    if Grader.OTHER in (basis.grader, condition.grader):
        return False
    grade_difference = condition.grade - basis.grade
    if basis.grader != condition.grader:
        return abs(grade_difference) <= MAX_CROSS_GRADER_DISTANCE
    # A higher grade that measures cheaper is noise.
    return abs(grade_difference) <= MAX_SAME_GRADER_DISTANCE and grade_difference * log_ratio > 0


def update_grade_ratios(session: Session) -> None:
    basis, target = aliased(CardValue), aliased(CardValue)
    key = (basis.is_sample, basis.era, basis.condition, target.condition)
    rows = session.execute(
        select(*key, func.array_agg(func.ln(cast(target.mid / basis.mid, Float))))
        .join_from(basis, target, basis.card_ref_id == target.card_ref_id)
        .where(
            basis.condition != RAW,
            target.condition != RAW,
            basis.condition != target.condition,
            basis.currency == target.currency,
            func.abs(basis.last_sold_at - target.last_sold_at) <= MAX_SALE_GAP_DAYS,
        )
        .group_by(*key)
        .having(func.count() >= MIN_CARD_COUNT)
    ).all()
    session.execute(delete(GradeRatio))
    session.add_all(
        GradeRatio(
            is_sample=is_sample,
            era=era,
            basis=basis_condition,
            condition=condition,
            ratio=math.exp(median(log_ratios)),
            log_spread=RANGE_Z_SCORE * stdev(log_ratios),
            card_count=len(log_ratios),
        )
        for is_sample, era, basis_condition, condition, log_ratios in rows
        if is_usable_ratio(basis_condition, condition, median(log_ratios))
    )
