"""Resolves the rows' cards against the catalog, in bulk and without storing anything."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy.orm import Session

from waxfolio.catalog.listed_card import ListedCard
from waxfolio.catalog.normalization import get_subset_key, split_terms
from waxfolio.catalog.resolution import build_card_refs, match_listed_cards
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.catalog.text_parser import cut_parallel
from waxfolio.catalog.vocabulary import wording
from waxfolio.pricing.titles.print_runs import parse_print_run
from waxfolio.spreadsheets.card_details import RowCard

NON_NAME_WORDS = frozenset({"rc", "base", "raw"})
MAX_SUBSET_WORD_COUNT = 8


class Reading(NamedTuple):
    """`result` applies if the catalog lists exactly `probe`. They differ only in the parallel."""

    probe: CardDetails
    result: CardDetails
    # The last reading of a row, which applies even if it is not listed.
    is_default: bool = False


def split_variation(card: RowCard) -> tuple[CardDetails, list[str]]:
    """Move the variation's print run and flags to the details, and return its other words."""
    print_run, text = parse_print_run(card.variation.lower())
    spellings = {word.lower(): word for word in card.variation.split()}
    words = [word for word in text.split() if split_terms(word) and word not in NON_NAME_WORDS]
    update = {
        "serial_total": card.details.serial_total or print_run,
        "rookie": card.details.rookie or "rc" in spellings,
        "autograph": card.details.autograph or wording.is_autograph_name(text),
    }
    return card.details.model_copy(update=update), [spellings.get(word, word) for word in words]


def list_readings(card: RowCard) -> list[Reading]:
    """Return what the variation may mean, best first."""
    if not card.variation:
        return [Reading(card.details, card.details, is_default=True)]
    details, words = split_variation(card)

    def build_details(subset_words: list[str], parallel: str | None) -> CardDetails:
        subset = details.subset or " ".join(subset_words) or None
        return details.model_copy(
            update={"subset": subset, "parallel": details.parallel or parallel or None}
        )

    # The longest listed subset comes first; the words after it name its parallel.
    readings = [
        Reading(build_details(words[:end], None), build_details(words[:end], " ".join(words[end:])))
        for end in range(min(len(words), MAX_SUBSET_WORD_COUNT), 0, -1)
    ]
    base_parallel = build_details([], " ".join(words))
    longer_set = details.model_copy(update={"set": " ".join([details.set, *words])})
    readings += [Reading(base_parallel, base_parallel), Reading(longer_set, longer_set)]
    parallel, subset_words = cut_parallel(words)
    default = build_details(subset_words, parallel)
    return [*readings, Reading(default, default, is_default=True)]


def find_listed_readings(
    session: Session, readings: Sequence[Reading], cards: Sequence[ListedCard | None]
) -> set[int]:
    """Return the indexes of the `readings` whose probe is listed with its subset and parallel."""
    # The resolver accepts a shortened subset name, which here could drop a parallel's words.
    pairs = {
        index: (probe, card)
        for index, ((probe, _, is_default), card) in enumerate(zip(readings, cards, strict=True))
        if card and not is_default and get_subset_key(probe.subset) == get_subset_key(card.subset)
    }
    card_refs = build_card_refs(session, pairs=list(pairs.values()))
    return {index for index, card_ref in zip(pairs, card_refs, strict=True) if card_ref.is_listed}


def match_row_cards(session: Session, row_cards: Sequence[RowCard]) -> list[CardRef]:
    readings: list[Reading] = []
    row_ranges = []
    for row_card in row_cards:
        start = len(readings)
        readings += list_readings(row_card)
        row_ranges.append(range(start, len(readings)))
    cards = match_listed_cards(session, details_list=[reading.probe for reading in readings])
    listed_indexes = find_listed_readings(session, readings, cards)
    best_indexes = [min(listed_indexes.intersection(row), default=row[-1]) for row in row_ranges]
    pairs = [(readings[index].result, cards[index]) for index in best_indexes]
    return build_card_refs(session, pairs=pairs)
