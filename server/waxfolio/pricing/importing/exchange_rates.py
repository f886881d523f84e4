"""Imports the ECB's euro reference rates: eurofxref.csv (daily) or eurofxref-hist.csv."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waxfolio.live.events import EventType, publish_event
from waxfolio.pricing.exchange import QUOTED_CURRENCIES
from waxfolio.pricing.models import ExchangeRate
from waxfolio.schemas import Currency
from waxfolio.tabular.reader import Row, RowError, TableError, open_csv, read_table
from waxfolio.tabular.report import ImportReport
from waxfolio.tabular.values import (
    DateOrder,
    DecimalMark,
    detect_date_order,
    detect_decimal_mark,
    parse_amount,
    parse_date,
)

# Far beyond what these currencies have done, and tight enough to catch a lost decimal mark.
MIN_RATE, MAX_RATE = Decimal("0.1"), Decimal(10)
NO_RATE_TEXTS = ("", "N/A")

Rates = dict[tuple[Currency, date], Decimal]


def parse_rate_row(row: Row, decimal_mark: DecimalMark | None, order: DateOrder | None) -> Rates:
    row.check_cells()
    published_on = parse_date(row.get("date"), column="Date", date_order=order)
    if published_on > datetime.now(UTC).date() + timedelta(days=1):
        raise RowError(f"Date {published_on} is in the future")
    rates: Rates = {}
    for currency in QUOTED_CURRENCIES:
        text = row.get(currency.lower())
        if text.upper() in NO_RATE_TEXTS:
            continue
        rate = parse_amount(text, column=currency, decimal_mark=decimal_mark)
        if not MIN_RATE <= rate <= MAX_RATE:
            raise RowError(f"{currency} {text!r} is not between {MIN_RATE} and {MAX_RATE}")
        rates[currency, published_on] = rate
    if not rates:
        raise RowError(f"the row has no rate for {' or '.join(QUOTED_CURRENCIES)}")
    return rates


def read_rates(path: Path, report: ImportReport) -> Rates:
    with open_csv(path) as file:
        table = read_table(file, required_columns=["date"])
        rows = list(table.rows)
    # Every column is a rate, so the other currencies settle a value such as "1.085".
    decimal_mark = detect_decimal_mark({cell for row in rows for cell in row.cells})
    order = detect_date_order(row.get("date") for row in rows)
    rates: Rates = {}
    for row in rows:
        try:
            rates |= parse_rate_row(row, decimal_mark, order)
        except RowError as error:
            report.reject_row(path, row.line_number, error)
        else:
            report.accepted_count += 1
    return rates


def store_exchange_rates(session: Session, rates: Rates) -> None:
    if not rates:
        return
    statement = insert(ExchangeRate)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[ExchangeRate.currency, ExchangeRate.published_on],
            set_={"units_per_euro": statement.excluded.units_per_euro},
        ),
        [
            {"currency": currency, "published_on": published_on, "units_per_euro": rate}
            for (currency, published_on), rate in rates.items()
        ],
    )
    publish_event(session, EventType.PRICES)


def import_exchange_rates(session: Session, *, paths: Sequence[Path]) -> ImportReport:
    report = ImportReport()
    for path in paths:
        try:
            store_exchange_rates(session, read_rates(path, report))
        except (TableError, OSError) as error:
            report.reject_file(path, error)
    return report
