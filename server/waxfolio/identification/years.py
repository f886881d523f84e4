"""Clues to a card's year, apart from the product line."""

import re
from collections.abc import Iterator, Sequence

from waxfolio.catalog.schemas import MIN_YEAR, is_valid_year
from waxfolio.identification.clues import Clue
from waxfolio.identification.lines import Line, Role
from waxfolio.identification.sides import CardText
from waxfolio.schemas import Sport

SEASON_SPORTS = frozenset({Sport.BASKETBALL, Sport.HOCKEY, Sport.SOCCER})
YEAR_PATTERN = re.compile(r"(?<![\d/.-])(?:19|[2Zz][0OoQa])[\dOoSsIlBZz]{2}(?![\d/]|'?[sS]\b)")
DIGIT_REPAIRS = str.maketrans("OoQaSsIlBZz", "00005511822")
FRONT_YEAR_PATTERN = re.compile(
    r"(\d{4})(?:-\d\d)?|(?:'|(?:fleer|donruss|topps|score|leaf) ?'?)(\d\d)", re.IGNORECASE
)
STATISTICS_ROW_PATTERN = re.compile(r"(?:(19\d\d|20\d\d)|(\d\d))(-\d\d)?( ?[A-Za-z]{3}.*)?")
# The probability that a card's year is one less than its copyright year: a season spans two
# calendar years, and many football sets are printed after the season.
PREVIOUS_YEAR_SHARES = {
    Sport.BASEBALL: 0.03,
    Sport.FOOTBALL: 0.25,
    Sport.BASKETBALL: 0.6,
    Sport.HOCKEY: 0.65,
    Sport.SOCCER: 0.55,
}
DEFAULT_PREVIOUS_YEAR_SHARE = 0.08
CALENDAR_PREVIOUS_YEAR_SHARE = 0.25
# Sets used to be printed earlier in their season.
LATE_PRINTING_FIRST_YEAR = 2005
FIRST_COPYRIGHT_YEAR = 1933
FIRST_RECENT_YEAR = 2018
RECENT_YEAR_PRIOR = 0.08
OLD_YEAR_PRIOR = 0.02
COPYRIGHT_PROBABILITY = 0.97
FRONT_YEAR_PROBABILITY = 0.8
# The probabilities of the card's year, by its offset from the last year that the text names.
STATISTICS_OFFSETS = {1: 0.72, 0: 0.06, 2: 0.04}
BIOGRAPHY_OFFSETS = {0: 0.22, 1: 0.28}
# The probability that a card's year is one more than its copyright year. In small print a 6 is
# often read as a 5, and Topps's rivals printed a first baseball series in the autumn before.
NEXT_YEAR_SHARE = 0.015
MISREAD_SIX_SHARE = 0.12
EARLY_PRINTING_SHARE = 0.2
DONRUSS_EARLY_PRINTING_SHARE = 0.6
MAX_COLUMN_OFFSET = 0.06


def get_year_prior(year: int) -> float:
    return RECENT_YEAR_PRIOR if year >= FIRST_RECENT_YEAR else OLD_YEAR_PRIOR


def repair_years(text: str) -> str:
    """Replace the letters that OCR reads for digits within a year, as in "2O2S"."""

    def repair_digits(match: re.Match[str]) -> str:
        is_mostly_digits = sum(map(str.isdigit, match[0])) >= 2
        return match[0].translate(DIGIT_REPAIRS) if is_mostly_digits else match[0]

    return YEAR_PATTERN.sub(repair_digits, text)


def find_copyright_year(text: CardText) -> int | None:
    years = _find_years([line for line in text.lines if line.role is Role.LEGAL])
    years = [year for year in years if year >= FIRST_COPYRIGHT_YEAR]
    return max(years, key=lambda year: (years.count(year), year), default=None)


def find_year_clues(text: CardText, sport: Sport, manufacturer: str | None) -> Iterator[Clue[int]]:
    copyright_year = find_copyright_year(text)
    if copyright_year:
        # Leaf has no league licence, and so no seasons; a convention is held in one summer.
        is_calendar_year = manufacturer == "Leaf" or text.is_convention_card
        yield _build_copyright_clue(
            copyright_year, sport, manufacturer, is_calendar_year=is_calendar_year
        )
    statistics_year = _find_last_statistics_year(text.back)
    prose_year = max(
        _find_years([line for line in text.back if line.role is Role.PROSE]), default=0
    )
    # The table and the biography of a retired player end long before the card was made.
    earliest_year = (copyright_year or MIN_YEAR) - 2
    if statistics_year and statistics_year >= max(earliest_year, prose_year - 1):
        yield {statistics_year + offset: share for offset, share in STATISTICS_OFFSETS.items()}
    elif prose_year >= earliest_year:
        yield {prose_year + offset: share for offset, share in BIOGRAPHY_OFFSETS.items()}
    for line in text.front:
        if match := FRONT_YEAR_PATTERN.fullmatch(line.text):
            year = _expand_year(int(match[1] or match[2]))
            yield {year: FRONT_YEAR_PROBABILITY} if is_valid_year(year) else {}


def _build_copyright_clue(
    year: int, sport: Sport, manufacturer: str | None, *, is_calendar_year: bool
) -> Clue[int]:
    previous_share = PREVIOUS_YEAR_SHARES.get(sport, DEFAULT_PREVIOUS_YEAR_SHARE)
    if is_calendar_year:
        previous_share = min(previous_share, CALENDAR_PREVIOUS_YEAR_SHARE)
    next_share = MISREAD_SIX_SHARE if year % 10 == 5 else NEXT_YEAR_SHARE
    if year < LATE_PRINTING_FIRST_YEAR:
        previous_share /= 2
        if sport is Sport.BASEBALL and manufacturer != "Topps":
            is_donruss = manufacturer == "Donruss"
            next_share = DONRUSS_EARLY_PRINTING_SHARE if is_donruss else EARLY_PRINTING_SHARE
    shares = {year: 1 - previous_share - next_share, year - 1: previous_share, year + 1: next_share}
    return {year: COPYRIGHT_PROBABILITY * share for year, share in shares.items()}


def _expand_year(year: int) -> int:
    if year >= 100:
        return year
    return year + (2000 if is_valid_year(2000 + year) else 1900)


def _find_years(lines: Sequence[Line]) -> list[int]:
    matches = (match for line in lines for match in YEAR_PATTERN.findall(repair_years(line.text)))
    return [int(match) for match in matches if match.isdigit() and is_valid_year(int(match))]


def _find_last_statistics_year(lines: Sequence[Line]) -> int | None:
    """Return the first year of the last season in the table's first column."""
    headers = [line for line in lines if line.words[0] in ("yr", "year", "season")]
    years = []
    for line in lines:
        match = STATISTICS_ROW_PATTERN.fullmatch(line.text)
        if not match or line.role is not Role.DISPLAY:
            continue
        is_below_header = any(
            abs(line.box.left - header.box.left) < MAX_COLUMN_OFFSET
            and line.center_y > header.center_y
            for header in headers
        )
        if is_below_header or (line.is_table_cell and (match[3] or match[4])):
            years.append(_expand_year(int(match[1] or match[2])))
    return max(filter(is_valid_year, years), default=None)
