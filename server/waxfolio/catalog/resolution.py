"""Turns CardDetails into CardRefs, without storing anything."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from waxfolio.catalog import queries
from waxfolio.catalog.identity import (
    NUMBERED_PARALLEL_PREFIX,
    format_numbered_parallel,
    get_card_ref_id,
    get_unlisted_card_ref_id,
    split_card_ref_id,
)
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
        players=split_players(details.player),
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


def get_stated_parallel(details: CardDetails) -> str | None:
    """Return the parallel's name, unless it is blank or only stands for a print run."""
    name = details.parallel or ""
    is_generated = bool(details.serial_total) and name.startswith(NUMBERED_PARALLEL_PREFIX)
    return name if get_parallel_key(name) and not is_generated else None


def build_unlisted_card_ref(details: CardDetails) -> CardRef:
    details = details.model_copy(update={"parallel": get_stated_parallel(details)})
    product = get_product(details.set, details.year)
    year, season = parse_season(details.season or "") or (None, None)
    if year != details.year:
        season = str(details.year) if details.year else None
    return CardRef.model_validate(
        {
            **vars(details),
            "id": get_unlisted_card_ref_id(details),
            "is_listed": False,
            "player": PLAYER_SEPARATOR.join(split_players(details.player)),
            "season": season,
            "set": product.name,
            "manufacturer": details.manufacturer or product.manufacturer,
            "subset": details.subset if get_subset_key(details.subset) else None,
            "card_number": details.card_number.lstrip("# "),
        }
    )


def build_listed_card_ref(
    details: CardDetails, card: ListedCard, parallels: list[ListedParallel]
) -> CardRef:
    """Return `card` in the parallel that `details` implies, which the catalog may lack."""
    name = get_stated_parallel(details)
    print_run = details.serial_total if name or details.serial_total != card.print_run else None
    parallel = match_parallel(parallels, name=name, print_run=print_run)
    if parallel is None and name is None and details.short_print and not card.short_print:
        short_prints = [parallel for parallel in parallels if parallel.short_print]
        parallel = short_prints[0] if len(short_prints) == 1 else None
        name = "Short Print"
    # Checklists often omit a subset's own print run, so there a number alone proves no parallel.
    has_known_print_run = (
        card.is_base or card.print_run or any(item.print_run == print_run for item in parallels)
    )
    if parallel is None and name is None and print_run and has_known_print_run:
        name = format_numbered_parallel(print_run)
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


def match_listed_cards(
    session: Session, *, details_list: Sequence[CardDetails]
) -> list[ListedCard | None]:
    matches = match_cards(session, parsed_cards=[parse_details(item) for item in details_list])
    return [choose_listed_card(*pair) for pair in zip(details_list, matches, strict=True)]


def build_card_refs(
    session: Session, *, pairs: Sequence[tuple[CardDetails, ListedCard | None]]
) -> list[CardRef]:
    card_ids = {
        card.id
        for details, card in pairs
        if card and (details.parallel or details.serial_total or details.short_print)
    }
    parallels = queries.get_parallels(session, card_ids=card_ids)
    return [
        build_listed_card_ref(details, card, parallels.get(card.id, []))
        if card
        else build_unlisted_card_ref(details)
        for details, card in pairs
    ]


def preview_card_details(session: Session, *, details: CardDetails) -> CardRef:
    """Return the listed card that `details` describes, or else an unlisted one."""
    [card] = match_listed_cards(session, details_list=[details])
    [card_ref] = build_card_refs(session, pairs=[(details, card)])
    return card_ref
