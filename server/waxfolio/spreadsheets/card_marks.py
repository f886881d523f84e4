"""Reads a row's flags (rookie, autograph...), serial number and sport."""

import re
from functools import lru_cache

from waxfolio.catalog.index import CatalogIndex
from waxfolio.catalog.normalization import compact_text, split_terms
from waxfolio.catalog.vocabulary import wording
from waxfolio.catalog.vocabulary.teams import find_teams
from waxfolio.schemas import Sport
from waxfolio.spreadsheets.cells import RowCells
from waxfolio.spreadsheets.schemas import ImportField, RejectionReason

TERMS_BY_FLAG = {
    "rookie": {"rc", "rookie"},
    "autograph": {"au", "autograph"},
    "memorabilia": {"mem", "memorabilia", "relic", "patch"},
    "insert": {"insert"},
    "short_print": {"sp", "ssp", "short"},
}
FLAG_COLUMNS = (ImportField.ROOKIE, ImportField.AUTOGRAPH, ImportField.MEMORABILIA)
FALSE_KEYS = frozenset(
    {"", "0", "n", "no", "non", "nein", "nao", "false", "faux", "falsch", "falso"}
)
SERIAL_PATTERN = re.compile(r"#?(?:(\d{1,6})? ?(?:/|of) ?)?(\d{1,6})", re.IGNORECASE | re.ASCII)
# CollX writes a print run among the flags: "RC, SN99".
PRINT_RUN_FLAG_PATTERN = re.compile(r"\bSN([1-9]\d{0,5})\b", re.IGNORECASE | re.ASCII)
SPORTS_BY_TRANSLATION = {
    **dict.fromkeys(["fussball", "calcio", "futbol", "futebol", "foot"], Sport.SOCCER),
    **dict.fromkeys(["basket", "pallacanestro", "baloncesto", "basquetebol"], Sport.BASKETBALL),
    **dict.fromkeys(["futbolamericano", "futebolamericano"], Sport.FOOTBALL),
    **dict.fromkeys(["beisbol", "beisebol", "basebol"], Sport.BASEBALL),
    **dict.fromkeys(["eishockey", "hoquei"], Sport.HOCKEY),
}


def read_flags(cells: RowCells) -> dict[str, bool]:
    """Return the flags that are set."""
    terms = set(split_terms(cells.get_text(ImportField.FLAGS)))
    terms |= {
        field.value
        for field in FLAG_COLUMNS
        if compact_text(cells.get_text(field)) not in FALSE_KEYS
    }
    return {flag: True for flag, flag_terms in TERMS_BY_FLAG.items() if terms & flag_terms}


def read_serial(cells: RowCells) -> tuple[int | None, int | None]:
    """Return the copy's number and the print run, from "12/99", "/99" or "99"."""
    text = cells.get_text(ImportField.SERIAL)
    if compact_text(text) in FALSE_KEYS:
        flag = PRINT_RUN_FLAG_PATTERN.search(cells.get_text(ImportField.FLAGS))
        return None, int(flag[1]) if flag else None
    match = SERIAL_PATTERN.fullmatch(text)
    if match is None or int(match[2]) < max(1, int(match[1] or 0)):
        raise cells.build_error(RejectionReason.INVALID_SERIAL, ImportField.SERIAL)
    return int(match[1] or 0) or None, int(match[2])


@lru_cache(maxsize=4096)
def find_team_sports(name: str) -> frozenset[Sport]:
    """Only a full name counts: a nickname may belong to a college team of another sport."""
    teams = (team for match in find_teams(name) for team in match.value)
    return frozenset(team.sport for team in teams if compact_text(team.name) == compact_text(name))


def read_sport(cells: RowCells) -> Sport | None:
    text = cells.get_text(ImportField.SPORT)
    stated = SPORTS_BY_TRANSLATION.get(compact_text(text)) or wording.find_sport(text)
    return stated or wording.find_sport(cells.get_text(ImportField.SET))


def infer_sport(index: CatalogIndex, *, player: str, team: str) -> Sport:
    """Return the team's only sport, else the one in which the player has the most cards."""
    team_sports = find_team_sports(team)
    if len(team_sports) == 1:
        return next(iter(team_sports))
    known_player = index.players.get_player(player)
    return known_player.sports[0] if known_player else Sport.OTHER
