"""Turns CardDetails into CardRefs, without storing anything."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from waxfolio.catalog import queries
from waxfolio.catalog.identity import get_card_ref_id, get_unlisted_card_ref_id, split_card_ref_id
from waxfolio.catalog.listed_card import ListedCard, ListedParallel, build_card_ref
from waxfolio.catalog.normalization import (
    PLAYER_SEPARATOR,
    get_parallel_key,
    get_subset_key,
    parse_season,
    split_players,
)
from waxfolio.catalog.parsed_card import ParsedCard
from waxfolio.catalog.ranking import CardMatch, match_cards, match_parallel
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.catalog.vocabulary.products import get_product


def parse_details(details: CardDetails) -> ParsedCard:
    return ParsedCard(
        players=tuple(split_players(details.player)),
        sport=details.sport,
        year=details.year,
        product=details.set or None,
        subset=details.subset or None,
        card_number=details.card_number or None,
        print_run=details.serial_total,
        rookie=details.rookie,
        autograph=details.autograph,
        memorabilia=details.memorabilia,
        short_print=details.short_print,
    )


def build_unlisted_card_ref(details: CardDetails) -> CardRef:
    product = get_product(details.set, details.year)
    year, season = parse_season(details.season or "") or (None, None)
    if year != details.year:
        season = str(details.year) if details.year else None
    return CardRef.model_validate(
        {
            **dict(details),
            "id": get_unlisted_card_ref_id(details),
            "is_listed": False,
            "player": PLAYER_SEPARATOR.join(split_players(details.player)),
            "season": season,
            "set": product.name,
            "manufacturer": details.manufacturer or product.manufacturer,
            "subset": details.subset if get_subset_key(details.subset) else None,
            "card_number": details.card_number.lstrip("# "),
            "parallel": details.parallel if get_parallel_key(details.parallel) else None,
        }
    )


def build_listed_card_ref(
    details: CardDetails, card: ListedCard, parallels: list[ListedParallel]
) -> CardRef:
    """Return `card` in the parallel that `details` implies, which the catalog may lack."""
    name = details.parallel if get_parallel_key(details.parallel) else None
    print_run = details.serial_total if name or details.serial_total != card.print_run else None
    parallel = match_parallel(parallels, name=name, print_run=print_run)
    if parallel is None and name is None and details.short_print and not card.short_print:
        short_prints = [parallel for parallel in parallels if parallel.short_print]
        parallel = short_prints[0] if len(short_prints) == 1 else None
        name = "Short Print"
    if parallel is None and name is None and print_run and card.is_base:
        # A numbered copy of a base card is some parallel, and must not get the base card's price.
        name = f"Numbered to {print_run}"
    card_ref = build_card_ref(card, parallel)
    if parallel is None and name:
        card_ref.id = get_card_ref_id(card.id, name)
        card_ref.is_listed = False
        card_ref.parallel = name
        card_ref.short_print |= details.short_print
        card_ref.serial_total = None
    card_ref.serial_number = details.serial_number
    card_ref.serial_total = details.serial_total or card_ref.serial_total
    return card_ref


def choose_listed_card(details: CardDetails, match: CardMatch) -> ListedCard | None:
    if match.card is None:
        card_id, _ = split_card_ref_id(get_unlisted_card_ref_id(details))
        return next((card for card, _ in match.candidates if card.id == card_id), None)
    is_unnamed_insert = details.insert and not details.subset and not details.card_number
    return None if is_unnamed_insert and match.card.is_base else match.card


def preview_card_details(session: Session, *, details_list: Sequence[CardDetails]) -> list[CardRef]:
    """Return the listed card that each item describes, or else an unlisted one."""
    matches = match_cards(session, parsed_cards=[parse_details(item) for item in details_list])
    cards = [choose_listed_card(*pair) for pair in zip(details_list, matches, strict=True)]
    card_ids = {
        card.id
        for details, card in zip(details_list, cards, strict=True)
        if card and (details.parallel or details.serial_total or details.short_print)
    }
    parallels = queries.get_parallels(session, card_ids=card_ids)
    return [
        build_listed_card_ref(details, card, parallels.get(card.id, []))
        if card
        else build_unlisted_card_ref(details)
        for details, card in zip(details_list, cards, strict=True)
    ]
