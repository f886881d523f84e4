"""Typed access to the cells of one row. A bad cell raises RejectedRowError."""

from contextlib import suppress
from datetime import date, datetime, time
from decimal import Decimal
from functools import lru_cache
from uuid import UUID

from waxfolio.schemas import MAX_AMOUNT, Currency, Money
from waxfolio.spreadsheets.columns import find_currency
from waxfolio.spreadsheets.formulas import unescape_formula
from waxfolio.spreadsheets.layout import Layout
from waxfolio.spreadsheets.schemas import ImportField, ImportSource, Rejection, RejectionReason
from waxfolio.tabular.reader import Row, RowError
from waxfolio.tabular.values import (
    NUMERIC_DATE,
    parse_amount,
    parse_date,
    parse_identifier,
    read_amounts,
)
from waxfolio.vault.fields import check_timestamp_range

MAX_TEXT_LENGTH = 300
MAX_QUOTED_LENGTH = 60
EMPTY_TEXTS = frozenset({"", "-", "--", "\u2013", "\u2014", "n/a", "#n/a", "?", "null"})

# The rows of a file repeat few dates and amounts.
parse_cached_date = lru_cache(maxsize=4096)(parse_date)
parse_cached_amount = lru_cache(maxsize=4096)(parse_amount)


class RejectedRowError(Exception):
    def __init__(self, reason: RejectionReason, column: str = "", value: str = "") -> None:
        super().__init__(f"{reason}: {column} {value!r}")
        self.rejection = Rejection(reason=reason, column=column, value=value[:MAX_QUOTED_LENGTH])


class RowCells:
    def __init__(self, row: Row, layout: Layout) -> None:
        self.layout = layout
        self.texts: dict[ImportField, str] = {}
        for field, index in layout.column_indexes.items():
            cell = row.cells[index] if index < len(row.cells) else ""
            if layout.source == ImportSource.WAXFOLIO:
                # Only notes and tags can end in white space, and they must come back unchanged.
                is_verbatim = field in (ImportField.NOTES, ImportField.TAGS)
                self.texts[field] = unescape_formula(cell if is_verbatim else cell.strip())
            elif (text := cell.strip()).lower() not in EMPTY_TEXTS:
                self.texts[field] = unescape_formula(text)

    def get_column_name(self, field: ImportField) -> str:
        index = self.layout.column_indexes.get(field)
        return "" if index is None else self.layout.header[index].strip()

    def build_error(self, reason: RejectionReason, field: ImportField) -> RejectedRowError:
        return RejectedRowError(reason, self.get_column_name(field), self.texts.get(field, ""))

    def get_text(self, field: ImportField, max_length: int = MAX_TEXT_LENGTH) -> str:
        text = self.texts.get(field, "")
        if len(text) > max_length:
            raise self.build_error(RejectionReason.TEXT_TOO_LONG, field)
        return text

    def get_identifier(self, field: ImportField, max_length: int) -> str:
        text = self.get_text(field, max_length)
        if not text or self.layout.source == ImportSource.WAXFOLIO:
            return text
        try:
            return parse_identifier(text, column=field)
        except RowError as error:
            raise self.build_error(RejectionReason.INVALID_VALUE, field) from error

    def get_uuid(self, field: ImportField) -> UUID | None:
        text = self.get_text(field)
        try:
            return UUID(text) if text else None
        except ValueError as error:
            raise self.build_error(RejectionReason.INVALID_VALUE, field) from error

    def get_amount(self, field: ImportField) -> Decimal:
        text = self.get_text(field)
        try:
            amount = parse_cached_amount(text, column=field, decimal_mark=self.layout.decimal_mark)
        except RowError as error:
            is_number = bool(read_amounts(text))
            reason = (
                RejectionReason.AMBIGUOUS_AMOUNT if is_number else RejectionReason.INVALID_AMOUNT
            )
            raise self.build_error(reason, field) from error
        if not 0 <= amount <= MAX_AMOUNT:
            raise self.build_error(RejectionReason.INVALID_AMOUNT, field)
        return abs(amount)

    def get_currency(self, field: ImportField, currency_field: ImportField) -> Currency:
        """Take the currency from a currency column, the amount, its header, or else the layout."""
        for candidate in (currency_field, ImportField.CURRENCY):
            if text := self.get_text(candidate):
                if currency := find_currency(text):
                    return currency
                raise self.build_error(RejectionReason.INVALID_CURRENCY, candidate)
        stated_text = f"{self.get_text(field)} {self.get_column_name(field)}"
        return find_currency(stated_text) or self.layout.currency

    def get_money(
        self, field: ImportField, currency_field: ImportField, divisor: int = 1
    ) -> Money | None:
        if not self.get_text(field):
            return None
        amount = self.get_amount(field) / divisor
        return Money(amount=amount, currency=self.get_currency(field, currency_field))

    def get_timestamp(self, field: ImportField) -> datetime | None:
        """A date without a time zone is noon where the user is, so it shows as that day."""
        text = self.get_text(field)
        if not text:
            return None
        with suppress(ValueError):
            if (timestamp := datetime.fromisoformat(text)).tzinfo:
                return check_timestamp_range(timestamp)
        try:
            day = parse_cached_date(text, column=field, date_order=self.layout.date_order)
            noon = datetime.combine(day, time(12), self.layout.imported_at.tzinfo)
            return check_timestamp_range(noon)
        except ValueError as error:
            match = NUMERIC_DATE.match(text)
            is_ambiguous = (
                match and not self.layout.date_order and max(int(match[1]), int(match[3])) <= 12
            )
            reason = (
                RejectionReason.AMBIGUOUS_DATE if is_ambiguous else RejectionReason.INVALID_DATE
            )
            raise self.build_error(reason, field) from error

    def get_date(self, field: ImportField) -> date:
        """Return the day of the import if the cell is empty."""
        return (self.get_timestamp(field) or self.layout.imported_at).date()
