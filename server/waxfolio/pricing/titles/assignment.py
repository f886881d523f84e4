"""Decides which card, parallel and condition a sale belongs to, or why that is not safe."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy.orm import Session

from waxfolio.catalog.identity import get_card_ref_id, get_unlisted_card_ref_id
from waxfolio.catalog.listed_card import ListedCard, ListedParallel
from waxfolio.catalog.normalization import PLAYER_SEPARATOR, get_parallel_key
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.ranking import get_terms, match_parallel
from waxfolio.catalog.schemas import CardDetails, is_valid_year
from waxfolio.pricing.conditions import Condition
from waxfolio.pricing.grade_ratios import get_era
from waxfolio.pricing.titles.reading import TitleReading, read_titles

# These name a whole family of parallels when the title gives a print run but no colour.
GENERIC_PARALLEL_KEYS = frozenset({"", "refractor", "silver", "holo", "foil", "parallel"})
MAX_NUMBER_LENGTH = 20


class Reason(StrEnum):
    NO_PLAYER = "no_player"
    NO_YEAR = "no_year"
    NO_SET = "no_set"
    NO_NUMBER = "no_number"
    NO_GRADE = "no_grade"
    AMBIGUOUS_CARD = "ambiguous_card"
    AMBIGUOUS_PARALLEL = "ambiguous_parallel"
    UNKNOWN_WORDING = "unknown_wording"


class UnsafeSaleError(Exception):
    def __init__(self, reason: Reason) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(frozen=True)
class Assignment:
    card_ref_id: str | None = None
    is_listed: bool = False
    era: str | None = None
    condition: Condition | None = None
    unassigned_reason: str | None = None


def choose_parallel(
    parsed: ParsedCard, name: str, card: ListedCard | None, parallels: Sequence[ListedParallel]
) -> tuple[str, bool]:
    """Return the parallel's name, "" for the card itself, and whether the catalog lists it."""
    key, print_run = get_parallel_key(name), parsed.print_run
    # Sellers write a bare "Prizm" both for the silver parallel and for the product.
    if name == "prizm" and not print_run:
        raise UnsafeSaleError(Reason.AMBIGUOUS_PARALLEL)
    if card and not key and print_run == card.print_run is not None:
        return "", True
    if print_run:
        same_run = [parallel for parallel in parallels if parallel.print_run == print_run]
        if parallel := match_parallel(same_run, name=name, print_run=print_run):
            return parallel.name, True
    parallel = match_parallel(parallels, name=name)
    if print_run and (key in GENERIC_PARALLEL_KEYS or (parallel and parallel.print_run)):
        raise UnsafeSaleError(Reason.AMBIGUOUS_PARALLEL)
    # On a base card, "SP" is either sales talk or an unnamed parallel or variation.
    if not key and parsed.short_print and (card is None or (card.is_base and not card.short_print)):
        raise UnsafeSaleError(Reason.AMBIGUOUS_PARALLEL)
    return (parallel.name, True) if parallel else (name, not key)


def is_unmentioned_insert(parsed: ParsedCard, card: ListedCard) -> bool:
    """Return whether only a plain number, which many subsets share, points to this insert."""
    if card.is_base or parsed.autograph or parsed.memorabilia or not card.number_key.isdigit():
        return False
    stated_terms = get_terms(f"{parsed.other_text} {parsed.parallel or ''} {parsed.product}")
    return stated_terms.isdisjoint(get_terms(card.subset))


def get_unlisted_id(parsed: ParsedCard, parallel: str) -> str:
    # Letters without a hyphen or digit are the end of a number ("#YKN"), or no number at all.
    number = parsed.card_number
    if not number or number.isalpha() or len(number) > MAX_NUMBER_LENGTH:
        raise UnsafeSaleError(Reason.NO_NUMBER)
    if len(parsed.players) > 1:
        raise UnsafeSaleError(Reason.AMBIGUOUS_CARD)
    return get_unlisted_card_ref_id(
        CardDetails(
            player=PLAYER_SEPARATOR.join(parsed.players),
            year=parsed.year,
            set=parsed.product,
            card_number=number,
            autograph=bool(parsed.autograph),
            memorabilia=bool(parsed.memorabilia),
            parallel=parallel,
        )
    )


def assign_reading(reading: TitleReading) -> Assignment:
    parsed, card = reading.parsed, reading.match.card
    if not parsed.players:
        raise UnsafeSaleError(Reason.NO_PLAYER)
    if not parsed.year or not is_valid_year(parsed.year):
        raise UnsafeSaleError(Reason.NO_YEAR)
    if not parsed.product:
        raise UnsafeSaleError(Reason.NO_SET)
    if parsed.grader and not parsed.grade:
        raise UnsafeSaleError(Reason.NO_GRADE)
    if card is None and reading.match.candidates:
        raise UnsafeSaleError(Reason.AMBIGUOUS_CARD)
    if card and is_unmentioned_insert(parsed, card):
        raise UnsafeSaleError(Reason.AMBIGUOUS_CARD)
    if reading.wording.unknown_terms:
        raise UnsafeSaleError(Reason.UNKNOWN_WORDING)
    stated_name = " ".join(reading.wording.parallel_terms)
    parallel, is_listed_parallel = choose_parallel(parsed, stated_name, card, reading.parallels)
    return Assignment(
        card_ref_id=get_card_ref_id(card.id, parallel)
        if card
        else get_unlisted_id(parsed, parallel),
        is_listed=card is not None and is_listed_parallel,
        era=get_era(parsed.year),
        condition=Condition(parsed.grader, parsed.grade),
    )


def assign_titles(session: Session, titles: Sequence[str]) -> list[Assignment]:
    assignments = []
    for reading in read_titles(session, titles):
        if reading.exclusion:
            assignments.append(Assignment(unassigned_reason=reading.exclusion))
            continue
        try:
            assignments.append(assign_reading(reading))
        except UnsafeSaleError as error:
            assignments.append(Assignment(unassigned_reason=error.reason))
    return assignments
