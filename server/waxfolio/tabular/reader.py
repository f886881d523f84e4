"""The one CSV reader, for files as spreadsheets and people save them."""

import re
from collections.abc import Callable, Collection, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from operator import itemgetter
from pathlib import Path
from typing import TextIO

from waxfolio.tabular.records import Record, read_records, split_first_record

DELIMITERS = (",", ";", "\t", "|")
MAX_HEADER_LINE = 50
UNDECODABLE_BYTE = re.compile(r"[\udc80-\udcff]")
ENCODING_ADVICE = 'is not UTF-8 text; save the file as "CSV UTF-8"'


class TableError(ValueError):
    """The file cannot be read at all. The message names the cause."""


class RowError(ValueError):
    """One row cannot be used. The message names the column and the value."""


@dataclass(slots=True)
class Row:
    line_number: int
    cells: list[str]
    column_indexes: dict[str, int]
    column_count: int
    quote_error: str = ""
    # The line of the malformed row whose multi-line cell this row may be a part of.
    continued_line_number: int | None = None

    def get(self, column: str) -> str:
        """Return the stripped cell of `column`, or "" if the file or the row lacks it."""
        index = self.column_indexes.get(column)
        return "" if index is None or index >= len(self.cells) else self.cells[index].strip()

    def check_cells(self) -> None:
        """Raise RowError if the cells are shifted or hold text that cannot be stored."""
        if self.quote_error:
            raise RowError(self.quote_error)
        if self.continued_line_number:
            raise RowError(f"the row may continue a cell of line {self.continued_line_number}")
        if len(self.cells) > self.column_count and "".join(self.cells[self.column_count :]).strip():
            raise RowError(
                f"the row has {len(self.cells)} cells and the header {self.column_count};"
                " put quotes around a value that contains the delimiter"
            )
        text = "".join(self.cells)
        if not text.isascii() and UNDECODABLE_BYTE.search(text):
            raise RowError(f"the row {ENCODING_ADVICE}")
        if "\0" in text:
            raise RowError("the row contains a NUL character")


@dataclass
class Table:
    header: list[str]
    columns: list[str]
    delimiter: str
    rows: Iterator[Row]

    def create_cell_getter(self, columns: Sequence[str]) -> Callable[[Row], tuple[str, ...]]:
        """Return a fast `Row.get` of two or more `columns`, which leaves the cells unstripped."""
        padding = [""] * len(self.columns)
        indexes = [self.columns.index(name) if name in self.columns else -1 for name in columns]
        get_cells = itemgetter(*indexes)
        return lambda row: get_cells(row.cells + padding)


def normalize_column(name: str) -> str:
    """Return the snake_case form of a header cell: "Card Number" is "card_number"."""
    return "_".join(re.findall(r"[^\W_]+|#", name.lower()))


def open_csv(path: Path) -> TextIO:
    """A byte that is not UTF-8 fails `Row.check_cells`, and leaves the other rows readable."""
    return path.open(encoding="utf-8-sig", errors="surrogateescape", newline="")


def read_table(
    file: TextIO,
    *,
    required_columns: Collection[str] = (),
    is_header: Callable[[list[str]], bool] = any,
) -> Table:
    """Find the header and return the rows below it, without empty rows and repeated headers.

    The header is the first line whose normalised cells include `required_columns` and satisfy
    `is_header`. Without one, this raises TableError.
    """
    first_lines = list(islice(file, MAX_HEADER_LINE))
    for index, line in enumerate(first_lines):
        for delimiter in sorted(DELIMITERS, key=line.count, reverse=True):
            header, line_count = split_first_record(first_lines[index:], delimiter)
            columns = [normalize_column(cell) for cell in header]
            if set(required_columns) <= set(columns) and is_header(columns):
                records = read_records(
                    chain(first_lines[index + line_count :], file),
                    delimiter=delimiter,
                    column_count=len(columns),
                    line_number=index + line_count + 1,
                )
                return Table(header, columns, delimiter, build_rows(records, header, columns))
    if UNDECODABLE_BYTE.search("".join(first_lines)):
        raise TableError(f"the content {ENCODING_ADVICE}")
    expected = f" with the columns {', '.join(required_columns)}" if required_columns else ""
    raise TableError(f"no header row{expected} in the first {MAX_HEADER_LINE} lines")


def is_cell_fragment(cells: list[str], column_count: int) -> bool:
    """A further line of a multi-line cell has few delimiters, or the cell's closing quote."""
    return 2 * len(cells) <= column_count or any(cell.endswith('"') for cell in cells)


def build_rows(records: Iterator[Record], header: list[str], columns: list[str]) -> Iterator[Row]:
    column_indexes = {column: columns.index(column) for column in columns}
    malformed_line_number = None
    for line_number, cells, quote_error in records:
        if cells == header or not "".join(cells).strip():
            continue
        row = Row(line_number, cells, column_indexes, len(columns), quote_error)
        if quote_error:
            malformed_line_number = line_number
        elif malformed_line_number and is_cell_fragment(cells, len(columns)):
            row.continued_line_number = malformed_line_number
        else:
            malformed_line_number = None
        yield row
