"""Resolves the rows' cards against the catalog, in bulk and without storing anything."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from waxfolio.catalog.normalization import get_subset_key, split_terms
from waxfolio.catalog.resolution import preview_card_details
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.catalog.text_parser import cut_parallel
from waxfolio.catalog.vocabulary import wording
from waxfolio.pricing.titles.print_runs import parse_print_run
from waxfolio.spreadsheets.card_details import RowCard

FLAG_TERMS = frozenset({"rc", "base", "raw"})


def list_readings(card: RowCard) -> list[CardDetails]:
    """Return what the variation may mean. The first reading applies unless another is listed."""
    details = card.details
    if not card.variation:
        return [details]
    print_run, text = parse_print_run(card.variation.lower())
    spellings = {word.lower(): word for word in card.variation.split()}
    words = [spellings.get(word, word) for word in text.split() if split_terms(word)]
    name_words = [word for word in words if word.lower() not in FLAG_TERMS]
    name = " ".join(name_words)
    details = details.model_copy(
        update={
            "serial_total": details.serial_total or print_run,
            "rookie": details.rookie or "rc" in spellings,
            "autograph": details.autograph or wording.is_autograph_name(name),
        }
    )

    def build_reading(subset: str | None, parallel: str | None) -> CardDetails:
        update = {
            "subset": details.subset or subset or None,
            "parallel": details.parallel or parallel,
        }
        return details.model_copy(update=update)

    parallel, subset_words = cut_parallel(name_words)
    return [
        build_reading(" ".join(subset_words), parallel),
        build_reading(name, None),
        build_reading(None, name),
        details.model_copy(update={"set": f"{details.set} {name}"}),
    ]


def is_exact_match(details: CardDetails, card: CardRef) -> bool:
    """The resolver accepts a shortened subset name, which here could drop a parallel's words."""
    return card.is_listed and get_subset_key(details.subset) == get_subset_key(card.subset)


def match_row_cards(session: Session, row_cards: Sequence[RowCard]) -> list[CardRef]:
    readings_by_row = [list_readings(card) for card in row_cards]
    all_readings = [reading for readings in readings_by_row for reading in readings]
    resolved_cards = iter(preview_card_details(session, details_list=all_readings))
    cards = []
    for readings in readings_by_row:
        pairs = [(reading, next(resolved_cards)) for reading in readings]
        exact_cards = (card for reading, card in pairs if is_exact_match(reading, card))
        cards.append(next(exact_cards, pairs[0][1]))
    return cards
