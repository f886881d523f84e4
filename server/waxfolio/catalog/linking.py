"""After an import, points each unlisted card that the catalog now lists at its listing."""

from collections.abc import Sequence

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from waxfolio.catalog.identity import split_card_ref_id
from waxfolio.catalog.models import UnlistedCard
from waxfolio.catalog.queries import get_cards
from waxfolio.catalog.resolution import build_card_refs, match_listed_cards
from waxfolio.catalog.schemas import CardDetails, CardRef
from waxfolio.catalog.unlisted import add_unlisted_cards

BATCH_SIZE = 500
KEY_COLUMNS = (UnlistedCard.owner_key, UnlistedCard.card_ref_id)


def link_unlisted_cards(session: Session) -> None:
    """Commits after each batch, so that a sign-in or an account deletion waits only briefly."""
    last_key = ("", "")
    while rows := session.scalars(
        select(UnlistedCard)
        .filter_by(is_correction=False, listed_card_ref_id=None)
        .where(tuple_(*KEY_COLUMNS) > last_key)
        .order_by(*KEY_COLUMNS)
        .limit(BATCH_SIZE)
        # A locked row is being edited, transferred or deleted; the next import retries it.
        .with_for_update(skip_locked=True)
    ).all():
        for row, card in find_listings(session, rows):
            if card.is_listed:
                row.listed_card_ref_id = card.id
            elif card.id != row.card_ref_id:  # The card is listed now, but its parallel is not.
                add_unlisted_cards(session, cards=[card], owner_key=row.owner_key)
                row.listed_card_ref_id = card.id
        last_key = rows[-1].owner_key, rows[-1].card_ref_id
        session.commit()


def find_listings(
    session: Session, rows: Sequence[UnlistedCard]
) -> list[tuple[UnlistedCard, CardRef]]:
    """Return the rows whose card is listed: under the row's own id, or else by its details."""
    # A listed card's subset, number or players can be longer than CardDetails allows.
    details_list = [CardDetails.model_construct(**row.details) for row in rows]
    card_ids = [split_card_ref_id(row.card_ref_id)[0] for row in rows]
    cards_by_id = get_cards(session, card_ids=card_ids)
    matches = match_listed_cards(session, details_list=details_list)
    cards = [cards_by_id.get(*pair) for pair in zip(card_ids, matches, strict=True)]
    card_refs = build_card_refs(session, pairs=list(zip(details_list, cards, strict=True)))
    return [(row, ref) for row, ref, card in zip(rows, card_refs, cards, strict=True) if card]
