"""From the sales of one card in one condition to a value and a range.

Prices are compared on a log scale, where doubling and halving are equally far from the value.
The constants are fitted on sales; docs/pricing.md says on which.
"""

import math
from collections.abc import Sequence
from datetime import date
from statistics import fmean
from typing import NamedTuple

MAX_SALE_COUNT = 40
RANGE_SHARE = 0.8

AGE_SCALE_DAYS = 30
RANK_HALF_LIFE = 4
OUTLIER_LOG_DISTANCE = 0.4
REWEIGHTING_COUNT = 5

BEST_OFFER_PRICE_FACTOR = 0.9
BEST_OFFER_WEIGHT = 0.4

PRIOR_DEVIATION = 0.2
PRIOR_WEIGHT = 3
MAX_DEVIATION = 0.7
SPREAD_PER_DEVIATION = 1.7
DRIFT_VARIANCE_PER_DAY = 0.002
MAX_DRIFT_DAYS = 365


class Observation(NamedTuple):
    sold_at: date
    price: float
    is_best_offer: bool = False


class Estimate(NamedTuple):
    mid: float
    log_spread: float


def estimate_value(observations: Sequence[Observation]) -> Estimate:
    """Estimate the value on the day of the latest sale. `observations` are newest first."""
    recent = observations[:MAX_SALE_COUNT]
    log_prices = [
        math.log(sale.price * (BEST_OFFER_PRICE_FACTOR if sale.is_best_offer else 1))
        for sale in recent
    ]
    weights = [
        0.5 ** (rank / RANK_HALF_LIFE)
        / (1 + (recent[0].sold_at - sale.sold_at).days / AGE_SCALE_DAYS)
        * (BEST_OFFER_WEIGHT if sale.is_best_offer else 1)
        for rank, sale in enumerate(recent)
    ]
    center = compute_robust_mean(log_prices, weights)
    deviations = [min(abs(log_price - center), MAX_DEVIATION) for log_price in log_prices]
    deviation = fmean([PRIOR_DEVIATION, *deviations], [PRIOR_WEIGHT, *weights])
    return Estimate(math.exp(center), SPREAD_PER_DEVIATION * deviation)


def compute_range(mid: float, *, log_spread: float, age_days: int) -> tuple[float, float]:
    """Return low and high, which widen with the time since the latest sale."""
    drift_variance = DRIFT_VARIANCE_PER_DAY * min(max(age_days, 0), MAX_DRIFT_DAYS)
    factor = math.exp(math.sqrt(log_spread**2 + drift_variance))
    return mid / factor, mid * factor


def compute_robust_mean(values: Sequence[float], weights: Sequence[float]) -> float:
    """Return a Cauchy M-estimate: the further a value is from the center, the less it weighs."""
    center = compute_weighted_median(values, weights)
    for _ in range(REWEIGHTING_COUNT):
        robust_weights = [
            weight / (1 + ((value - center) / OUTLIER_LOG_DISTANCE) ** 2)
            for value, weight in zip(values, weights, strict=True)
        ]
        center = fmean(values, robust_weights)
    return center


def compute_weighted_median(values: Sequence[float], weights: Sequence[float]) -> float:
    remaining_weight = sum(weights) / 2
    for value, weight in sorted(zip(values, weights, strict=True)):
        remaining_weight -= weight
        if remaining_weight <= 0:
            return value
    raise ValueError("values must not be empty")
