"""The one CSV reader, for files as spreadsheets and people save them."""

import csv
import re
from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import TextIO

DELIMITERS = (",", ";", "\t", "|")
MAX_HEADER_LINE = 50


class TableError(ValueError):
    """The file cannot be read at all. The message names the cause."""


class QuoteError(TableError):
    """A record's quotes are malformed, so the rows from `line_number` on cannot be told apart."""

    def __init__(self, line_number: int, cause: object) -> None:
        super().__init__(f"line {line_number}: {cause}; check the quotes")
        self.line_number = line_number


class RowError(ValueError):
    """One row cannot be used. The message names the column and the value."""


@dataclass(slots=True)
class Row:
    line_number: int
    cells: list[str]
    column_indexes: dict[str, int]
    column_count: int

    def get(self, column: str) -> str:
        """Return the stripped cell of `column`, or "" if the file or the row lacks it."""
        index = self.column_indexes.get(column)
        return "" if index is None or index >= len(self.cells) else self.cells[index].strip()

    def check_cells(self) -> None:
        """Raise RowError if the cells are shifted or hold text that cannot be stored."""
        if len(self.cells) > self.column_count and "".join(self.cells[self.column_count :]).strip():
            raise RowError(
                f"the row has {len(self.cells)} cells and the header {self.column_count};"
                " put quotes around a value that contains the delimiter"
            )
        if "\0" in "".join(self.cells):
            raise RowError("the row contains a NUL character")


@dataclass
class Table:
    header: list[str]
    columns: list[str]
    delimiter: str
    rows: Iterator[Row]


def normalize_column(name: str) -> str:
    """Return the snake_case form of a header cell: "Card Number" is "card_number"."""
    return "_".join(re.findall(r"[^\W_]+|#", name.lower()))


def open_csv(path: Path) -> TextIO:
    return path.open(encoding="utf-8-sig", newline="")


def read_table(
    file: TextIO,
    *,
    required_columns: Collection[str] = (),
    is_header: Callable[[list[str]], bool] = any,
) -> Table:
    """Find the header and return the rows below it, without empty rows and repeated headers.

    The header is the first line whose normalised cells include `required_columns` and satisfy
    `is_header`. Both this function and iterating over the rows can raise TableError.
    """
    lines = read_lines(file)
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE), start=1):
        for delimiter in sorted(DELIMITERS, key=line.count, reverse=True):
            header = split_line(line, delimiter)
            columns = [normalize_column(cell) for cell in header]
            if set(required_columns) <= set(columns) and is_header(columns):
                records = read_records(lines, delimiter, line_number + 1)
                return Table(header, columns, delimiter, build_rows(records, header, columns))
    expected = f" with the columns {', '.join(required_columns)}" if required_columns else ""
    raise TableError(f"no header row{expected} in the first {MAX_HEADER_LINE} lines")


def split_line(line: str, delimiter: str) -> list[str]:
    """Return the cells of a possible header line, or none if it is not valid CSV."""
    try:
        return next(read_records(iter([line]), delimiter, 1))[1]
    except TableError:
        return []


def read_lines(file: TextIO) -> Iterator[str]:
    try:
        yield from file
    except UnicodeDecodeError as error:
        raise TableError('the file is not UTF-8 text; save it as "CSV UTF-8"') from error


def read_records(
    lines: Iterator[str], delimiter: str, first_line_number: int
) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = first_line_number
    try:
        for cells in reader:
            yield line_number, cells
            line_number = first_line_number + reader.line_num
    except csv.Error as error:
        raise QuoteError(line_number, error) from error


def build_rows(
    records: Iterator[tuple[int, list[str]]], header: list[str], columns: list[str]
) -> Iterator[Row]:
    column_indexes = {column: columns.index(column) for column in columns}
    for line_number, cells in records:
        if cells != header and "".join(cells).strip():
            yield Row(line_number, cells, column_indexes, len(columns))
