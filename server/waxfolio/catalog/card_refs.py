"""Looks up CardRefs by id, as one owner sees them."""

from collections.abc import Collection

from sqlalchemy.orm import Session

from waxfolio.catalog import queries
from waxfolio.catalog.identity import split_card_ref_id
from waxfolio.catalog.listed_card import build_card_ref
from waxfolio.catalog.schemas import CardRef
from waxfolio.catalog.unlisted import get_unlisted_cards, get_unlisted_parallels
from waxfolio.errors import ApiError, ErrorCode


def get_listed_card_refs(session: Session, *, card_ref_ids: Collection[str]) -> dict[str, CardRef]:
    keys = {card_ref_id: split_card_ref_id(card_ref_id) for card_ref_id in card_ref_ids}
    cards = queries.get_cards(session, card_ids={card_id for card_id, _ in keys.values()})
    parallels = queries.get_parallels(
        session,
        card_ids={card_id for card_id, parallel_key in keys.values() if parallel_key},
        keys={parallel_key for _, parallel_key in keys.values()},
    )
    card_refs = [build_card_ref(card) for card in cards.values()]
    for card_id, card_parallels in parallels.items():
        card_refs += [build_card_ref(cards[card_id], parallel) for parallel in card_parallels]
    return {card_ref.id: card_ref for card_ref in card_refs if card_ref.id in keys}


def get_stored_card_refs(
    session: Session, *, card_ref_ids: Collection[str], owner_key: str
) -> dict[str, CardRef]:
    owned = get_unlisted_cards(session, card_ref_ids=card_ref_ids, owner_key=owner_key)
    links = {row.card_ref_id: row.listed_card_ref_id for row in owned if row.listed_card_ref_id}
    if links:
        owned += get_unlisted_cards(session, card_ref_ids=links.values(), owner_key=owner_key)
    current_ids = {card_ref_id: links.get(card_ref_id, card_ref_id) for card_ref_id in card_ref_ids}
    cards = get_listed_card_refs(session, card_ref_ids=set(current_ids.values()))
    for row in owned:
        if row.is_correction or row.card_ref_id not in cards:
            cards[row.card_ref_id] = CardRef.model_validate(row.details)
    return {
        card_ref_id: cards[current_id]
        for card_ref_id, current_id in current_ids.items()
        if current_id in cards
    }


def derive_base_versions(
    session: Session, *, card_ids: Collection[str], owner_key: str
) -> dict[str, CardRef]:
    """Return the base version of each card that the owner has stored only in a parallel."""
    cards: dict[str, CardRef] = {}
    links = {}
    for row in get_unlisted_parallels(session, card_ids=card_ids, owner_key=owner_key):
        card_id, _ = split_card_ref_id(row.card_ref_id)
        base_fields = {"id": card_id, "parallel": None, "serial_total": None}
        cards.setdefault(card_id, CardRef.model_validate(row.details | base_fields))
        if row.listed_card_ref_id:
            links[card_id], _ = split_card_ref_id(row.listed_card_ref_id)
    listed = get_stored_card_refs(session, card_ref_ids=links.values(), owner_key=owner_key)
    return cards | {card_id: listed[link] for card_id, link in links.items() if link in listed}


def get_card_refs(
    session: Session, *, card_ref_ids: Collection[str], owner_key: str
) -> dict[str, CardRef]:
    """Return the cards by requested id, without the ids that `owner_key` cannot see.

    An unlisted card that an import has linked is returned as its listing, whose id may differ.
    """
    if not card_ref_ids:
        return {}
    cards = get_stored_card_refs(session, card_ref_ids=card_ref_ids, owner_key=owner_key)
    if missing_ids := set(filter(None, card_ref_ids)) - cards.keys():
        cards |= derive_base_versions(session, card_ids=missing_ids, owner_key=owner_key)
    return cards


def get_card_ref(session: Session, *, card_ref_id: str, owner_key: str) -> CardRef:
    card_refs = get_card_refs(session, card_ref_ids=[card_ref_id], owner_key=owner_key)
    if card_ref_id not in card_refs:
        raise ApiError(ErrorCode.NOT_FOUND, "No card has this id.")
    return card_refs[card_ref_id]


def list_card_versions(session: Session, *, card_ref_id: str, owner_key: str) -> list[CardRef]:
    """Return the base version of a card and its parallels, including the requested one."""
    requested = get_card_ref(session, card_ref_id=card_ref_id, owner_key=owner_key)
    card_id, _ = split_card_ref_id(requested.id)
    versions = {}
    if card := queries.get_cards(session, card_ids=[card_id]).get(card_id):
        parallels = queries.get_parallels(session, card_ids=[card_id])[card_id]
        card_refs = (build_card_ref(card, parallel) for parallel in [None, *parallels])
        versions = {card_ref.id: card_ref for card_ref in card_refs}
    elif requested.id != card_id:
        base = get_card_ref(session, card_ref_id=card_id, owner_key=owner_key)
        versions = {base.id: base}
    return list((versions | {requested.id: requested}).values())
