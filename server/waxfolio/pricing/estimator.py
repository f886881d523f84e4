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

AGE_SCALE_DAYS = 14
RANK_HALF_LIFE = 4
OUTLIER_LOG_DISTANCE = 0.45
REWEIGHTING_COUNT = 5

BASELINE_RANK_HALF_LIFE = 10
TREND_SHARE = 0.15
MAX_LOG_TREND = 0.5
SKEW_PER_DEVIATION = 0.15

BEST_OFFER_PRICE_FACTOR = 0.95
BEST_OFFER_WEIGHT = 0.4

PRIOR_DEVIATION = 0.2
PRIOR_WEIGHT = 1
MAX_DEVIATION = 0.7
SPREAD_PER_DEVIATION = 1.85
SINGLE_SALE_LOG_SPREAD = 0.8
DRIFT_VARIANCE_PER_DAY = 0.003
MAX_DRIFT_DAYS = 180


class Observation(NamedTuple):
    sold_at: date
    price: float
    is_best_offer: bool = False


class Estimate(NamedTuple):
    mid: float
    log_spread: float


def estimate_value(observations: Sequence[Observation], *, as_of: date) -> Estimate:
    """Estimate the price of a sale on `as_of`. `observations` are newest first."""
    log_prices, weights, baseline_weights = [], [], []
    for rank, sale in enumerate(observations[:MAX_SALE_COUNT]):
        # An accepted best offer often shows the asking price instead of the price paid.
        price = sale.price * BEST_OFFER_PRICE_FACTOR if sale.is_best_offer else sale.price
        reliability = BEST_OFFER_WEIGHT if sale.is_best_offer else 1
        age_factor = 1 + max((as_of - sale.sold_at).days, 0) / AGE_SCALE_DAYS
        log_prices.append(math.log(price))
        weights.append(reliability * 0.5 ** (rank / RANK_HALF_LIFE) / age_factor)
        baseline_weights.append(reliability * 0.5 ** (rank / BASELINE_RANK_HALF_LIFE))

    center = compute_robust_mean(log_prices, weights)
    deviations = [min(abs(log_price - center), MAX_DEVIATION) for log_price in log_prices]
    # An average lags a moving market, so a share of the recent move is carried forward.
    trend = center - compute_robust_mean(log_prices, baseline_weights)
    log_mid = center + TREND_SHARE * min(max(trend, -MAX_LOG_TREND), MAX_LOG_TREND)
    # Among scattered prices, guessing high costs a larger percentage than guessing low.
    log_mid -= SKEW_PER_DEVIATION * fmean(deviations, weights)
    log_mid = min(max(log_mid, min(log_prices)), max(log_prices))

    relative_weights = [weight / max(weights) for weight in weights]
    deviation = fmean([PRIOR_DEVIATION, *deviations], [PRIOR_WEIGHT, *relative_weights])
    log_spread = math.hypot(
        SPREAD_PER_DEVIATION * deviation, SINGLE_SALE_LOG_SPREAD / len(log_prices)
    )
    return Estimate(math.exp(log_mid), log_spread)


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
