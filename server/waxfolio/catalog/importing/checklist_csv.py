"""Reads checklist CSV files: one row for each card of each subset and parallel."""

import re
from collections.abc import Iterator
from functools import lru_cache
from pathlib import Path

from waxfolio.catalog.importing.checklist import Checklist, Entry, Flags, build_entry, build_flags
from waxfolio.catalog.normalization import compact_text, parse_season
from waxfolio.catalog.schemas import MIN_YEAR, is_valid_year
from waxfolio.catalog.vocabulary.products import get_set_key
from waxfolio.catalog.vocabulary.wording import find_sport
from waxfolio.schemas import Sport
from waxfolio.tabular.reader import RowError, open_csv, read_table
from waxfolio.tabular.report import ImportReport
from waxfolio.tabular.values import parse_identifier

REQUIRED_COLUMNS = ("sport", "year", "product", "subset", "card_number", "player")
RELEASE_COLUMNS = ("sport", "year", "product")
ENTRY_COLUMNS = ("card_number", "player", "team", "flags", "parallel", "back_code")
# Past this many rows, the buffered releases are handed on when the next release starts.
MAX_BUFFERED_ROW_COUNT = 300_000


@lru_cache(maxsize=4096)
def parse_flags(text: str) -> Flags:
    print_run = re.search(r"/\s*(\d[\d,]{0,20})", text, re.ASCII)
    codes = tuple(re.findall(r"[A-Za-z]+", text))
    return build_flags(codes, int(print_run[1].replace(",", "")) if print_run else None)


@lru_cache(maxsize=4096)
def get_release_key(*cells: str) -> tuple[str, ...]:
    return tuple(map(compact_text, cells))


@lru_cache(maxsize=65536)
def parse_entry(*cells: str) -> Entry:
    """`cells` are those of ENTRY_COLUMNS, which the rows of a card's parallels often repeat."""
    card_number, player, team, flags, parallel, back_code = map(str.strip, cells)
    card_number = parse_identifier(card_number, column="card_number")
    back_code = parse_identifier(back_code, column="back_code")
    return build_entry(card_number, player, team, parse_flags(flags), parallel, back_code)


def start_checklist(sport: str, year: str, product: str) -> Checklist:
    season = parse_season(year)
    if season is None or not is_valid_year(season[0]):
        raise RowError(f"year {year!r} is not between {MIN_YEAR} and next year")
    if not sport:
        raise RowError("sport is empty")
    if not get_set_key(product):
        raise RowError(f"product {product!r} names no set")
    product_season = parse_season(product)
    if product_season and product_season[0] == season[0]:
        season = max(season, product_season)
    return Checklist(find_sport(sport) or Sport.OTHER, *season, product)


def read_checklist_csv(path: Path, report: ImportReport) -> Iterator[Checklist]:
    checklists: dict[tuple[str, ...], Checklist] = {}
    buffered_row_count = 0
    with open_csv(path) as file:
        table = read_table(file, required_columns=REQUIRED_COLUMNS)
        get_release_cells = table.create_cell_getter(RELEASE_COLUMNS)
        get_entry_cells = table.create_cell_getter(ENTRY_COLUMNS)
        for row in table.rows:
            release_cells = get_release_cells(row)
            release = get_release_key(*release_cells)
            try:
                row.check_cells()
                entry = parse_entry(*get_entry_cells(row))
                checklist = checklists.get(release) or start_checklist(
                    *map(str.strip, release_cells)
                )
            except RowError as error:
                report.reject_row(path, row.line_number, error)
                continue
            if release not in checklists and buffered_row_count > MAX_BUFFERED_ROW_COUNT:
                yield from checklists.values()
                checklists, buffered_row_count = {}, 0
            checklists[release] = checklist
            checklist.entries_by_subset[row.get("subset")].append(entry)
            buffered_row_count += 1
            report.accepted_count += 1
    yield from checklists.values()
