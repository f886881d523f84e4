"""Splits lines into CSV records, and goes on after a record whose quotes are malformed."""

import csv
from collections.abc import Iterable, Iterator
from itertools import chain

# In a narrower table, a line of a multi-line note can have a whole row's delimiters by chance.
MIN_MERGE_CHECK_COLUMN_COUNT = 4

# The number of the first line, the cells, and why the record is malformed or "".
Record = tuple[int, list[str], str]


def split_first_record(lines: list[str], delimiter: str) -> tuple[list[str], int]:
    """Return the cells and the line count of a possible header. Malformed quotes are ignored."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        return next(reader), reader.line_num
    except csv.Error:
        return lines[0].rstrip("\r\n").replace('"', "").split(delimiter), 1


def collect_lines(lines: Iterable[str], collected_lines: list[str]) -> Iterator[str]:
    for line in lines:
        collected_lines.append(line)
        yield line


def check_merged_rows(lines: list[str], delimiter: str, column_count: int) -> None:
    """Two stray quotes are valid CSV, and would turn the rows between them into one cell."""
    # In a note's prose, a space follows each comma.
    cell_counts = (
        line.count(delimiter) - line.count(f"{delimiter} ") + 1 for line in lines if line.strip()
    )
    if min(cell_counts) >= column_count >= MIN_MERGE_CHECK_COLUMN_COUNT:
        raise csv.Error("a quoted cell spans whole rows")


def read_records(
    lines: Iterator[str], *, delimiter: str, column_count: int, line_number: int
) -> Iterator[Record]:
    """A malformed record is its first line as one cell. Reading resumes at its second line."""
    unread_lines: list[str] = []
    while True:
        record_lines: list[str] = []
        source = collect_lines(chain(unread_lines, lines), record_lines)
        reader = csv.reader(source, delimiter=delimiter, skipinitialspace=True, strict=True)
        try:
            for cells in reader:
                if len(record_lines) > 1:
                    check_merged_rows(record_lines, delimiter, column_count)
                yield line_number, cells, ""
                line_number += len(record_lines)
                record_lines.clear()
            return
        except csv.Error as error:
            yield line_number, [record_lines[0].strip()], f"the quotes are malformed ({error})"
        line_number += 1
        # Only the last line may start a multi-line record, so no line is parsed more than twice.
        unread_lines = record_lines[1:][-1:]
        for line in record_lines[1:-1]:
            yield from read_records(
                iter([line]),
                delimiter=delimiter,
                column_count=column_count,
                line_number=line_number,
            )
            line_number += 1
