from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, strategies

from waxfolio.tabular.reader import RowError
from waxfolio.tabular.values import (
    detect_date_order,
    detect_decimal_mark,
    parse_amount,
    parse_date,
    parse_identifier,
)


@pytest.mark.parametrize(
    "text", ["1234.5", "1,234.50", "1.234,50", "1 234,5 €", "$1,234.50", "1.2345E+03"]
)
def test_amount_spellings_have_one_value(text):
    assert parse_amount(text, column="price") == Decimal("1234.5")


@pytest.mark.parametrize("text", ["", "free", "1.2.3", "NaN", "1e999", "9" * 40])
def test_other_text_is_no_amount(text):
    with pytest.raises(RowError, match="not a number"):
        parse_amount(text, column="price")


def test_ambiguous_amount_is_not_guessed():
    with pytest.raises(RowError, match="ambiguous"):
        parse_amount("1.234", column="price")


def test_column_settles_an_ambiguous_amount():
    decimal_mark = detect_decimal_mark(["1.234", "12,50", "3"])

    assert parse_amount("1.234", column="price", decimal_mark=decimal_mark) == 1234


@pytest.mark.parametrize(
    ("text", "expected"), [("114.0", "114"), ("007", "007"), ("1E5", "1E5"), ("1,000", "1,000")]
)
def test_identifier_loses_only_a_zero_fraction(text, expected):
    assert parse_identifier(text, column="card_number") == expected


@pytest.mark.parametrize("text", ["2.96512E+11", "#REF!"])
def test_identifier_that_a_spreadsheet_altered_is_an_error(text):
    with pytest.raises(RowError, match="altered by a spreadsheet"):
        parse_identifier(text, column="sale_id")


@pytest.mark.parametrize(
    "text",
    ["2024-03-25", "2024-03-25T10:00:00Z", "3/25/24", "25/03/2024", "25.3.2024", "Mar 25, 2024"],
)
def test_date_spellings_have_one_value(text):
    assert parse_date(text, column="sold_at") == date(2024, 3, 25)


def test_ambiguous_date_is_not_guessed():
    with pytest.raises(RowError, match="day first or month first"):
        parse_date("01/02/2024", column="sold_at")


def test_column_settles_an_ambiguous_date():
    date_order = detect_date_order(["01/02/2024", "25/03/2024"])

    assert parse_date("01/02/2024", column="sold_at", date_order=date_order) == date(2024, 2, 1)


def test_incomplete_date_is_an_error():
    with pytest.raises(RowError, match="lacks a day"):
        parse_date("March 2024", column="sold_at")


@given(strategies.text("0123456789-/.:, TZMar\0"))
def test_any_text_gives_a_date_or_a_row_error(text):
    try:
        assert isinstance(parse_date(text, column="sold_at"), date)
    except RowError:
        return
