"""Resolves the rows' cards against the catalog, in bulk and without storing anything."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy.orm import Session

from waxfolio.catalog.normalization import get_subset_key, split_terms
from waxfolio.catalog.resolution import build_card_refs, match_listed_cards, preview_card_details
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.catalog.text_parser import cut_parallel
from waxfolio.catalog.vocabulary import wording
from waxfolio.pricing.titles.print_runs import parse_print_run
from waxfolio.spreadsheets.card_details import RowCard

NON_NAME_WORDS = frozenset({"rc", "base", "raw"})
MAX_SUBSET_WORD_COUNT = 8


class Reading(NamedTuple):
    """`result` applies if the catalog lists exactly `probe`."""

    probe: CardDetails
    result: CardDetails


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


def list_readings(card: RowCard) -> tuple[list[Reading], CardDetails]:
    """Return what the variation may mean, best first, and the details if none is listed."""
    if not card.variation:
        return [], card.details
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
    return readings, build_details(subset_words, parallel)


def is_exact_match(details: CardDetails, card: CardRef) -> bool:
    """The resolver accepts a shortened subset name, which here could drop a parallel's words."""
    return card.is_listed and get_subset_key(details.subset) == get_subset_key(card.subset)


def match_probes(session: Session, probes: Sequence[CardDetails]) -> list[bool]:
    """Return whether the catalog lists each probe. Most are not, and need no CardRef."""
    listed_cards = match_listed_cards(session, details_list=probes)
    pairs = [pair for pair in zip(probes, listed_cards, strict=True) if pair[1]]
    card_refs = iter(build_card_refs(session, pairs=pairs))
    return [
        card is not None and is_exact_match(probe, next(card_refs))
        for probe, card in zip(probes, listed_cards, strict=True)
    ]


def match_row_cards(session: Session, row_cards: Sequence[RowCard]) -> list[CardRef]:
    readings_by_row = [list_readings(card) for card in row_cards]
    probes = [reading.probe for readings, _ in readings_by_row for reading in readings]
    is_listed = iter(match_probes(session, probes))
    details_list = []
    for readings, default_details in readings_by_row:
        results = [reading.result for reading in readings if next(is_listed)]
        details_list.append(results[0] if results else default_details)
    return preview_card_details(session, details_list=details_list)
