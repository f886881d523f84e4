"""The cards of Vault items."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from waxfolio.accounts.viewer import format_user_key
from waxfolio.catalog.card_refs import get_card_refs
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.catalog.unlisted import add_unlisted_cards
from waxfolio.vault.models import ItemRecord

# CardRef requires a player, and a question mark needs no translation.
MISSING_CARD_DETAILS = dict(CardDetails.model_construct(player="?"))

logger = structlog.get_logger()


def get_item_cards(
    session: Session, *, user_id: UUID, items: Sequence[ItemRecord]
) -> dict[str, CardRef]:
    """Return a card for each item's `card_ref_id`.

    An id that no longer resolves, as after a change of normalisation, gets a blank card: the rest
    of the Vault stays readable, and the owner can assign the item's card again.
    """
    card_ref_ids = {item.card_ref_id for item in items}
    cards = get_card_refs(session, card_ref_ids=card_ref_ids, owner_key=format_user_key(user_id))
    for card_ref_id in card_ref_ids - cards.keys():
        logger.error("vault_card_missing", card_ref_id=card_ref_id)
        cards[card_ref_id] = CardRef(id=card_ref_id, is_listed=False, **MISSING_CARD_DETAILS)
    return cards


def get_or_add_cards(
    session: Session,
    *,
    card_ref_ids: Collection[str],
    sent_cards: Mapping[str, CardRef],
    owner_key: str,
) -> dict[str, CardRef]:
    """Return the cards of `card_ref_ids`, after storing those that only `sent_cards` has.

    They are stored as unlisted under the given id, since their details can resolve to another id.
    """
    cards = get_card_refs(session, card_ref_ids=card_ref_ids, owner_key=owner_key)
    new_cards = {
        card_ref_id: card.model_copy(update={"id": card_ref_id, "is_listed": False})
        for card_ref_id, card in sent_cards.items()
        if card_ref_id not in cards
    }
    add_unlisted_cards(session, cards=list(new_cards.values()), owner_key=owner_key)
    return cards | new_cards
