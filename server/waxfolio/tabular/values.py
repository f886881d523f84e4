"""Amounts, dates and ids in cells. An ambiguous value raises RowError and is not guessed."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import Enum
from typing import Literal

from dateutil import parser as date_parser

from waxfolio.tabular.reader import RowError

DecimalMark = Literal[".", ","]

DECIMAL_MARKS: tuple[DecimalMark, ...] = (".", ",")
AMOUNT_PATTERNS = {
    ".": re.compile(r"-?(?=.*\d)(\d{0,15}|[1-9]\d{0,2}(,\d{3}){1,4})(\.\d{0,20})?", re.ASCII),
    ",": re.compile(r"-?(?=.*\d)(\d{0,15}|[1-9]\d{0,2}(\.\d{3}){1,4})(,\d{0,20})?", re.ASCII),
}
AMOUNT_DECORATION = re.compile(r"US\s?\$|USD|EUR|GBP|[$€£'\u2019\s]", re.IGNORECASE)
EXPONENT_NUMBER = re.compile(r"\d(?:[.,]\d{1,20})?E[+-]\d\d", re.IGNORECASE | re.ASCII)
# Three zeros may follow a thousands separator.
WHOLE_DECIMAL_NUMBER = re.compile(r"(\d+)[.,]00?")
FORMULA_ERRORS = frozenset({"#DIV/0!", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"})
NUMERIC_DATE = re.compile(r"(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)", re.ASCII)


class DateOrder(Enum):
    DAY_FIRST = "day first"
    MONTH_FIRST = "month first"


def read_amounts(text: str) -> dict[DecimalMark, Decimal]:
    """Return the value of `text` under each decimal mark that makes it a number."""
    digits = AMOUNT_DECORATION.sub("", text)
    if EXPONENT_NUMBER.fullmatch(digits):
        return dict.fromkeys(DECIMAL_MARKS, Decimal(digits.replace(",", ".")))
    return {
        mark: Decimal(digits.replace("," if mark == "." else ".", "").replace(",", "."))
        for mark in DECIMAL_MARKS
        if AMOUNT_PATTERNS[mark].fullmatch(digits)
    }


def detect_decimal_mark(texts: Iterable[str]) -> DecimalMark | None:
    """Return the mark on which the unambiguous values of a column agree."""
    marks = {mark for values in map(read_amounts, texts) if len(values) == 1 for mark in values}
    return marks.pop() if len(marks) == 1 else None


def parse_amount(text: str, *, column: str, decimal_mark: DecimalMark | None = None) -> Decimal:
    """Parse "1,234.50", "1.234,50" or "$12". `decimal_mark` settles a value such as "1,234"."""
    amounts = read_amounts(text)
    if not amounts:
        raise RowError(f"{column} {text!r} is not a number")
    if len(set(amounts.values())) == 1:
        return next(iter(amounts.values()))
    if decimal_mark is None:
        raise RowError(f"{column} {text!r} is ambiguous; write it without a thousands separator")
    return amounts[decimal_mark]


def parse_identifier(text: str, *, column: str) -> str:
    """Undo a spreadsheet's number format: "114.0" is "114", but "2.97E+11" has lost digits."""
    if text in FORMULA_ERRORS or EXPONENT_NUMBER.fullmatch(text):
        raise RowError(f"{column} {text!r} was altered by a spreadsheet; format the column as text")
    match = WHOLE_DECIMAL_NUMBER.fullmatch(text)
    return match[1] if match else text


def get_date_order(text: str) -> DateOrder | None:
    """Return the order that a numeric date proves. Dates with periods are always day first."""
    match = NUMERIC_DATE.match(text)
    if match is None:
        return None
    if int(match[3]) > 12:
        return DateOrder.MONTH_FIRST
    return DateOrder.DAY_FIRST if int(match[1]) > 12 or match[2] == "." else None


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order on which the unambiguous dates of a column agree."""
    orders = set(map(get_date_order, texts)) - {None}
    return orders.pop() if len(orders) == 1 else None


def parse_date(text: str, *, column: str, date_order: DateOrder | None = None) -> date:
    """Parse an ISO, numeric or spelled-out date. `date_order` settles one such as 01/02/2024."""
    try:
        return datetime.fromisoformat(text).date()
    except ValueError:
        match = NUMERIC_DATE.match(text)
    order = (get_date_order(text) or date_order) if match else None
    if match and order is None and int(match[1]) != int(match[3]):
        raise RowError(f"{column} {text!r} can be day first or month first; write YYYY-MM-DD")
    is_day_first = order is DateOrder.DAY_FIRST
    try:
        # dateutil fills missing parts from `default`, so two defaults reveal an incomplete date.
        first, second = (
            date_parser.parse(text, default=default, dayfirst=is_day_first, ignoretz=True).date()
            for default in (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))
        )
    except (ValueError, ArithmeticError) as error:
        raise RowError(f"{column} {text!r} is not a date; write YYYY-MM-DD") from error
    if first != second:
        raise RowError(f"{column} {text!r} lacks a day, month or year; write YYYY-MM-DD")
    return first
