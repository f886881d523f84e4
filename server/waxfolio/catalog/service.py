"""Resolves a description to a listed card, or else to an unlisted card of its owner."""

from sqlalchemy.orm import Session

from waxfolio.catalog import unlisted
from waxfolio.catalog.identity import split_card_ref_id
from waxfolio.catalog.resolution import preview_card_details
from waxfolio.catalog.schemas import CardDetails, CardRef

# The fields that are no part of a card's identity, so an owner's edit leaves it the same card.
CORRECTABLE_FIELDS = {"team", "manufacturer", "rookie", "insert"}


def correct_card_details(
    session: Session, *, details: CardDetails, owner_key: str, edited_card_ref_id: str | None = None
) -> CardRef:
    """Resolve details that the owner typed, and keep what they changed about a listed card."""
    card = preview_card_details(session, details=details)
    # A blank field or unset flag means "not entered", unless the form started from this card.
    is_prefilled = split_card_ref_id(edited_card_ref_id or "")[0] == split_card_ref_id(card.id)[0]
    values = details.model_dump(include=CORRECTABLE_FIELDS, by_alias=False)
    corrections = {field: value for field, value in values.items() if value or is_prefilled}
    corrected = card.model_copy(update=corrections)
    if card.is_listed and corrected == card:
        unlisted.delete_edited_card(session, card_ref_id=card.id, owner_key=owner_key)
    else:
        unlisted.save_edited_card(session, card=corrected, owner_key=owner_key)
    return corrected
