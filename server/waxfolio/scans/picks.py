"""The user's choice among a scan's candidates, and what a later photo of the back does to it."""

from waxfolio.catalog.identity import split_card_ref_id
from waxfolio.identification.schemas import MIN_CONFIDENCE, Identification, IdentificationStatus


def apply_pick(identification: Identification, card_ref_id: str) -> Identification | None:
    """Return `identification` with that candidate first, or None if it has no such candidate."""
    candidates = sorted(identification.candidates, key=lambda item: item.card.id != card_ref_id)
    if not candidates or candidates[0].card.id != card_ref_id:
        return None
    is_best_candidate = candidates[0] is identification.candidates[0]
    return identification.model_copy(
        update={
            "status": IdentificationStatus.IDENTIFIED,
            "candidates": candidates,
            "confidence": candidates[0].confidence,
            "is_verified": identification.is_verified and is_best_candidate,
        }
    )


def merge_back_result(previous: Identification, both_sides: Identification) -> Identification:
    """Prefer what both sides show. An earlier pick stands unless they settle or exclude it."""
    if both_sides.status == IdentificationStatus.FAILED:
        return previous.model_copy(update={"is_back_helpful": False})
    was_picked = (
        previous.status == IdentificationStatus.IDENTIFIED and previous.confidence < MIN_CONFIDENCE
    )
    if not was_picked or both_sides.status == IdentificationStatus.IDENTIFIED:
        return both_sides
    # The back can change the parallel, and with it the candidate's id.
    picked_card_id, _ = split_card_ref_id(previous.candidates[0].card.id)
    for candidate in both_sides.candidates:
        if split_card_ref_id(candidate.card.id)[0] == picked_card_id:
            return apply_pick(both_sides, candidate.card.id) or both_sides
    return both_sides
