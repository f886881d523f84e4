from datetime import date, timedelta

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from waxfolio.pricing.estimator import Observation, compute_range, estimate_value

TODAY = date(2026, 6, 1)


def create_daily_sales(prices):
    return [Observation(TODAY - timedelta(index), price) for index, price in enumerate(prices)]


def estimate_mid(sales):
    return estimate_value(sales, as_of=TODAY).mid


def test_single_sale_gives_its_price():
    assert estimate_mid(create_daily_sales([40])) == pytest.approx(40)


@pytest.mark.parametrize("outlier", [0.99, 4000])
def test_latest_sale_that_is_an_outlier_moves_the_value_little(outlier):
    sales = create_daily_sales([outlier, 40, 41, 39, 40, 42, 38, 40])
    assert estimate_mid(sales) == pytest.approx(40, rel=0.06)


def test_recent_sales_outweigh_old_ones():
    old_sales = [Observation(TODAY - timedelta(300 + index), 20) for index in range(10)]
    assert estimate_mid(create_daily_sales([60, 60, 60]) + old_sales) == pytest.approx(60, rel=0.05)


def test_best_offers_raise_the_value_less_than_other_sales():
    paid = create_daily_sales([40, 40, 40])
    with_offers = [Observation(TODAY, 55, is_best_offer=True)] * 2 + paid
    with_sales = [Observation(TODAY, 55)] * 2 + paid
    assert estimate_mid(with_offers) < 43 < estimate_mid(with_sales)


def test_old_sales_still_give_a_value():
    assert estimate_mid([Observation(date(2015, 1, 1), 25)]) == pytest.approx(25)


def test_scattered_prices_widen_the_range():
    steady = estimate_value(create_daily_sales([40, 41, 39] * 4), as_of=TODAY)
    scattered = estimate_value(create_daily_sales([40, 70, 22] * 4), as_of=TODAY)
    assert scattered.log_spread > 2 * steady.log_spread


def test_range_widens_with_the_age_of_the_latest_sale():
    fresh_low, fresh_high = compute_range(40, log_spread=0.2, age_days=0)
    old_low, old_high = compute_range(40, log_spread=0.2, age_days=90)
    assert old_low < fresh_low < 40 < fresh_high < old_high


@seed(1)
@given(st.lists(st.floats(0.01, 1e8), min_size=1, max_size=60))
def test_value_lies_between_the_lowest_and_highest_sale(prices):
    mid = estimate_mid(create_daily_sales(prices))
    assert min(prices) * 0.999 <= mid <= max(prices) * 1.001
