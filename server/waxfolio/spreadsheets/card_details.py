"""Reads which card a row describes, from separate columns or from a one-line description."""

import re
from typing import Any, NamedTuple

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import (
    PLAYER_SEPARATOR,
    SEASON_PATTERN,
    compact_text,
    get_player_keys,
    parse_season,
    split_terms,
    split_words,
)
from waxfolio.catalog.schemas import CardDetails, is_valid_year
from waxfolio.catalog.text_parser import parse_card_text
from waxfolio.catalog.vocabulary import wording
from waxfolio.pricing.titles.grades import parse_grade
from waxfolio.pricing.titles.print_runs import parse_print_run
from waxfolio.spreadsheets.card_marks import read_flags, read_serial, read_sport
from waxfolio.spreadsheets.cells import RejectedRowError, RowCells
from waxfolio.spreadsheets.schemas import ImportField, ImportSource, RejectionReason

MAX_CARD_NUMBER_LENGTH = 40
TOTAL_KEYS = frozenset(
    {"total", "totals", "subtotal", "grandtotal", "sum", "summe", "gesamt", "totale", "somme"}
)
SET_SEPARATOR = re.compile(r" - |: ")
LEADING_SEASON = re.compile(rf"^{SEASON_PATTERN.pattern}[\s-]*")


class RowCard(NamedTuple):
    details: CardDetails
    # Words that name a subset, a parallel or both. Only the catalog can tell which.
    variation: str


def get_description(cells: RowCells) -> str:
    """Return the one-line description, if the row has no columns that say the same."""
    player = cells.get_text(ImportField.PLAYER)
    if cells.layout.source == ImportSource.WAXFOLIO or (player and cells.get_text(ImportField.SET)):
        return ""
    if description := cells.get_text(ImportField.DESCRIPTION):
        return description
    is_description = parse_season(player) and not cells.get_text(ImportField.YEAR)
    return player if is_description else ""


def parse_description(index: CatalogIndex, description: str, player: str) -> dict[str, Any]:
    print_run, text = parse_print_run(parse_grade(description.lower()).remaining_text)
    parsed = parse_card_text(index, text)
    player_words = split_words(player)
    other_text = " ".join(
        word.title()
        for word in parsed.other_text.split()
        if not wording.is_hobby_term(split_terms(word)[0]) and word not in player_words
    )
    has_player = bool(parsed.players or player)
    return {
        "player": PLAYER_SEPARATOR.join(parsed.players) or other_text,
        "subset": other_text if has_player else None,
        "sport": parsed.sport,
        "team": parsed.team,
        "year": parsed.year if parsed.year and is_valid_year(parsed.year) else None,
        "set": parsed.product,
        "card_number": (parsed.card_number or "").upper()[:MAX_CARD_NUMBER_LENGTH],
        "parallel": parsed.parallel,
        "serial_total": print_run,
        "rookie": parsed.rookie,
        "autograph": parsed.autograph,
        "memorabilia": parsed.memorabilia,
        "short_print": parsed.short_print,
    }


def read_season(cells: RowCells) -> tuple[int | None, str | None]:
    """A season in the set's name ("1994-95 Fleer") is more exact than the year column."""
    year_text = cells.get_text(ImportField.YEAR)
    season = parse_season(year_text)
    if year_text.strip("0") and not (season and is_valid_year(season[0])):
        raise cells.build_error(RejectionReason.INVALID_YEAR, ImportField.YEAR)
    match = LEADING_SEASON.match(cells.get_text(ImportField.SET))
    set_season = parse_season(match[0]) if match else None
    if set_season and is_valid_year(set_season[0]) and (not season or "-" in set_season[1]):
        return set_season
    return season or (None, None)


def split_set(cells: RowCells) -> tuple[str, str]:
    """Split "2020 Donruss Optic - Holo" into the set and the variation."""
    text = cells.get_text(ImportField.SET)
    if cells.layout.source == ImportSource.WAXFOLIO:
        return text, ""
    name = LEADING_SEASON.sub("", text)
    # Game cards have no year, and their set names contain the separators.
    parts = (
        SET_SEPARATOR.split(name) if name != text or cells.get_text(ImportField.YEAR) else [name]
    )
    variation = " ".join(dict.fromkeys([*parts[1:], cells.get_text(ImportField.VARIATION)])).strip()
    return parts[0] or cells.get_text(ImportField.MANUFACTURER), variation


def read_card(cells: RowCells, index: CatalogIndex, description: str) -> RowCard:
    player = cells.get_text(ImportField.PLAYER)
    player = "" if player == description else player
    year, season = read_season(cells)
    set_name, variation = split_set(cells)
    serial_number, serial_total = read_serial(cells)
    stated: dict[str, Any] = {
        "player": player,
        "sport": read_sport(cells),
        "team": cells.get_text(ImportField.TEAM),
        "year": year,
        "season": season,
        "set": set_name,
        "subset": cells.get_text(ImportField.SUBSET),
        "card_number": cells.get_identifier(ImportField.CARD_NUMBER, MAX_CARD_NUMBER_LENGTH),
        "manufacturer": cells.get_text(ImportField.MANUFACTURER),
        "parallel": cells.get_text(ImportField.PARALLEL),
        "serial_number": serial_number,
        "serial_total": serial_total,
        **read_flags(cells),
    }
    described = parse_description(index, description, player) if description else {}
    values = {name: value for name, value in [*described.items(), *stated.items()] if value}
    if not get_player_keys(values.get("player", "")):
        raise RejectedRowError(RejectionReason.MISSING_PLAYER)
    if compact_text(values["player"]) in TOTAL_KEYS and "set" not in values:
        raise RejectedRowError(RejectionReason.TOTAL_ROW)
    return RowCard(CardDetails.model_validate(values), variation)
