from decimal import Decimal

import pytest

from tests.pricing.factories import add_exchange_rates, add_sales, get_date
from waxfolio.pricing.grade_ratios import MIN_CARD_COUNT, update_grade_ratios
from waxfolio.pricing.service import get_price_summaries, get_unit_values
from waxfolio.schemas import Currency, Grader


def get_unit_value(session, grader=None, grade=None):
    [unit_value] = get_unit_values(session, [("card", grader, grade)])
    return unit_value


def add_ratio_cards(session, *, card_count=MIN_CARD_COUNT, **options):
    """Add cards whose PSA 10 sells for three times their PSA 9."""
    for index in range(card_count):
        add_sales(session, f"other-{index}", [10], grader=Grader.PSA, grade=9, **options)
        add_sales(session, f"other-{index}", [30], grader=Grader.PSA, grade=10, **options)
    update_grade_ratios(session)


def test_raw_copy_has_the_raw_mid(session):
    add_sales(session, "card", [40, 40], days_ago=3)
    add_sales(session, "card", [150], grader=Grader.PSA, grade=9)

    value = get_unit_value(session)

    assert (value.amount, value.is_estimate, value.sale_count) == (40, False, 2)
    assert value.last_sold_at == get_date(3)


def test_raw_copy_is_not_valued_from_graded_sales(session):
    add_sales(session, "card", [150], grader=Grader.PSA, grade=9)
    assert get_unit_value(session) is None


@pytest.mark.parametrize(
    ("grader", "grade", "expected_amount", "expected_is_estimate"),
    [
        (Grader.PSA, 9, 150, False),
        (None, 9, 150, False),
        (Grader.PSA, 8, 150, True),
        (Grader.BGS, 9, 200, True),
        (Grader.SGC, 9, 150, True),
        (Grader.BGS, 3, 15, True),
    ],
)
def test_graded_copy_has_the_nearest_row_preferring_its_grader(
    session, grader, grade, expected_amount, expected_is_estimate
):
    add_sales(session, "card", [150], grader=Grader.PSA, grade=9)
    add_sales(session, "card", [15], grader=Grader.PSA, grade=3)
    add_sales(session, "card", [200], grader=Grader.BGS, grade=9.5)

    value = get_unit_value(session, grader, grade)

    assert (value.amount, value.is_estimate) == (expected_amount, expected_is_estimate)


def test_graded_copy_without_graded_sales_has_the_raw_mid_as_an_estimate(session):
    add_sales(session, "card", [40])
    value = get_unit_value(session, Grader.PSA, 10)
    assert (value.amount, value.is_estimate) == (40, True)


def test_neighbouring_grade_is_estimated_with_the_measured_ratio(session):
    add_ratio_cards(session)
    add_sales(session, "card", [150], grader=Grader.PSA, grade=9)
    value = get_unit_value(session, Grader.PSA, 10)
    assert (value.amount, value.is_estimate) == (450, True)


@pytest.mark.parametrize(
    "options", [{"card_count": MIN_CARD_COUNT - 1}, {"is_sample": True}, {"era": "vintage"}]
)
def test_ratio_needs_enough_real_cards_of_the_same_era(session, options):
    add_ratio_cards(session, **options)
    add_sales(session, "card", [150], grader=Grader.PSA, grade=9)
    assert get_unit_value(session, Grader.PSA, 10).amount == 150


def test_real_sale_replaces_all_sample_values_of_its_card(session):
    add_sales(session, "card", [40, 40], is_sample=True)
    add_sales(session, "card", [150], grader=Grader.PSA, grade=9, is_sample=True)
    add_sales(session, "card", [25])

    values = [get_unit_value(session), get_unit_value(session, Grader.PSA, 9)]

    assert [(v.amount, v.sale_count, v.is_sample) for v in values] == [(25, 1, False)] * 2


def test_sales_in_several_currencies_are_converted_to_the_most_common(session):
    add_exchange_rates(session, USD=2)
    add_sales(session, "card", [40, 40])
    add_sales(session, "card", [20], currency=Currency.EUR)
    value = get_unit_value(session)
    assert (value.amount, value.currency) == (40, Currency.USD)


def test_summaries_omit_cards_without_raw_sales(session):
    add_sales(session, "card", [40])
    add_sales(session, "graded-only", [150], grader=Grader.PSA, grade=9)
    summaries = get_price_summaries(session, ["card", "graded-only", "unsold"], Currency.USD)
    assert list(summaries) == ["card"]


def test_summary_is_converted_at_the_latest_rates(session):
    add_exchange_rates(session, USD=2, GBP=2, days_ago=1)
    add_exchange_rates(session, USD=1.25, GBP=0.85)
    add_sales(session, "card", [40])
    summary = get_price_summaries(session, ["card"], Currency.GBP)["card"]
    assert (summary.mid, summary.currency) == (Decimal("27.20"), Currency.GBP)


def test_summary_keeps_its_currency_without_a_rate(session):
    add_sales(session, "card", [40])
    summary = get_price_summaries(session, ["card"], Currency.EUR)["card"]
    assert (summary.mid, summary.currency) == (40, Currency.USD)
