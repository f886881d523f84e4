"""Reads and validates the rows of a sold-listings CSV file."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from pathlib import Path

from waxfolio.schemas import CENT, MAX_AMOUNT, Currency, round_amount
from waxfolio.tabular.reader import Row, RowError, open_csv, read_table
from waxfolio.tabular.report import ImportReport
from waxfolio.tabular.values import (
    DateOrder,
    DecimalMark,
    detect_date_order,
    detect_decimal_mark,
    parse_amount,
    parse_date,
    parse_identifier,
)

REQUIRED_COLUMNS = ("sale_id", "sold_at", "title", "price", "currency")
MAX_TEXT_LENGTH = 300
EARLIEST_SALE_DATE = date(1990, 1, 1)
BEST_OFFER = re.compile(r"best[\W_]*offer", re.IGNORECASE)


@dataclass(frozen=True)
class SaleRow:
    marketplace: str
    listing_id: str
    sold_at: date
    title: str
    price: Decimal
    currency: Currency
    is_best_offer: bool


@dataclass(frozen=True)
class FileSurvey:
    row_count: int
    decimal_mark: DecimalMark | None
    date_order: DateOrder | None


def read_rows(path: Path) -> Iterator[Row]:
    with open_csv(path) as file:
        yield from read_table(file, required_columns=REQUIRED_COLUMNS).rows


def survey_file(path: Path) -> FileSurvey:
    """Read the whole file once, since any row can settle the others' ambiguous values."""
    row_count = 0
    prices, dates = set(), set()
    for row in read_rows(path):
        row_count += 1
        prices.add(row.get("price"))
        dates.add(row.get("sold_at"))
    return FileSurvey(row_count, detect_decimal_mark(prices), detect_date_order(dates))


def get_text(row: Row, column: str) -> str:
    text = " ".join(row.get(column).split())
    if not text and column in REQUIRED_COLUMNS:
        raise RowError(f"{column} is empty")
    if len(text) > MAX_TEXT_LENGTH:
        raise RowError(f"{column} is longer than {MAX_TEXT_LENGTH} characters")
    return text


def parse_sale_row(row: Row, survey: FileSurvey) -> SaleRow:
    row.check_cells()
    sold_at = parse_date(get_text(row, "sold_at"), column="sold_at", date_order=survey.date_order)
    # The marketplace's time zone can be a day ahead of UTC.
    if not EARLIEST_SALE_DATE <= sold_at <= datetime.now(UTC).date() + timedelta(days=1):
        raise RowError(f"sold_at {sold_at} is not between {EARLIEST_SALE_DATE} and today")
    price = parse_amount(get_text(row, "price"), column="price", decimal_mark=survey.decimal_mark)
    if not CENT <= price <= MAX_AMOUNT:
        raise RowError(f"price {price} is not between {CENT} and {MAX_AMOUNT}")
    currency_code = get_text(row, "currency").upper()
    if currency_code not in list(Currency):
        raise RowError(f"currency {currency_code!r} is not one of {', '.join(Currency)}")
    return SaleRow(
        marketplace=get_text(row, "marketplace").lower(),
        listing_id=parse_identifier(get_text(row, "sale_id"), column="sale_id"),
        sold_at=sold_at,
        title=get_text(row, "title"),
        price=round_amount(price),
        currency=Currency(currency_code),
        is_best_offer=BEST_OFFER.search(row.get("sale_type")) is not None,
    )


def read_sale_rows(path: Path, survey: FileSurvey, report: ImportReport) -> Iterator[SaleRow]:
    for row in read_rows(path):
        try:
            sale_row = parse_sale_row(row, survey)
        except RowError as error:
            report.reject_row(path, row.line_number, error)
        else:
            report.accepted_count += 1
            yield sale_row
