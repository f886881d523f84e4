"""Reads an uploaded file into a header and rows, within the limits."""

import io
from collections.abc import Callable
from dataclasses import dataclass
from itertools import islice

from waxfolio.catalog.normalization import parse_season
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.spreadsheets.columns import recognize_fields
from waxfolio.spreadsheets.schemas import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT
from waxfolio.tabular.reader import Row, Table, TableError, read_table

WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
# From the strictest test to the loosest, so that a title above the header is not taken for it.
HEADER_TESTS: tuple[Callable[[list[str]], bool], ...] = (
    lambda columns: sum(map(bool, recognize_fields(columns))) >= 2,
    lambda columns: len(columns) == 1 and any(recognize_fields(columns)),
    lambda columns: sum(map(bool, columns)) >= 2,
    any,
)


@dataclass(frozen=True)
class Sheet:
    header: list[str]
    rows: list[Row]
    broken_line_number: int | None = None


def decode_text(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {MAX_FILE_BYTES} bytes.")
    if content.startswith(WORKBOOK_SIGNATURES):
        raise ApiError(ErrorCode.FILE_NOT_CSV, 'file is a workbook; save it as "CSV UTF-8".')
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = 'file is not UTF-8 text; save it as "CSV UTF-8".'
        raise ApiError(ErrorCode.FILE_NOT_UTF8, message) from error


def find_table(text: str) -> Table:
    for is_header in HEADER_TESTS:
        try:
            return read_table(io.StringIO(text, newline=""), is_header=is_header)
        except TableError:
            continue
    raise ApiError(ErrorCode.FILE_EMPTY, "file has no header row.")


def check_header(header: list[str]) -> None:
    if len(header) > MAX_COLUMN_COUNT or "\0" in "".join(header):
        message = f"The header has a NUL character or more than {MAX_COLUMN_COUNT} columns."
        raise ApiError(ErrorCode.FILE_NOT_CSV, message)
    # A first row that names no known column and holds a year is a card, which must not be lost.
    if not any(recognize_fields(header)) and parse_season(" ".join(header)):
        raise ApiError(ErrorCode.FILE_WITHOUT_HEADER, "The first row must name the columns.")


def read_sheet(content: bytes) -> Sheet:
    table = find_table(decode_text(content))
    check_header(table.header)
    rows = list(islice(table.rows, MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {MAX_ROW_COUNT} rows.")
    # A name alone is a valid row, so any further line of a broken note could become a card.
    if fragment := next((row for row in rows if row.continued_line_number), None):
        return Sheet(table.header, [], broken_line_number=fragment.continued_line_number)
    if not rows:
        raise ApiError(ErrorCode.FILE_EMPTY, "file has no row below its header.")
    return Sheet(table.header, rows)
