"""Graded values are for Pro, except that of a slab which the viewer owns or scanned."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.accounts.viewer import Viewer
from waxfolio.catalog.normalization import get_player_keys
from waxfolio.catalog.schemas import CardRef
from waxfolio.catalog.unlisted import list_linked_ids
from waxfolio.scans.records import list_slab_candidates
from waxfolio.schemas import Grader
from waxfolio.vault.fields import Condition
from waxfolio.vault.models import ItemRecord


def can_view_graded_value(
    session: Session, *, viewer: Viewer, card: CardRef, grader: Grader, grade: float
) -> bool:
    return (
        viewer.is_pro
        or owns_slab(session, viewer=viewer, card=card, grader=grader, grade=grade)
        or has_scanned_slab(session, viewer=viewer, card=card, grader=grader, grade=grade)
    )


def owns_slab(
    session: Session, *, viewer: Viewer, card: CardRef, grader: Grader, grade: float
) -> bool:
    earlier_ids = list_linked_ids(session, listed_card_ref_id=card.id, owner_key=viewer.owner_key)
    slabs = (
        select(ItemRecord.id)
        .filter_by(user_id=viewer.user_id, condition=Condition.GRADED, grader=grader, grade=grade)
        .where(ItemRecord.card_ref_id.in_([card.id, *earlier_ids]))
    )
    return session.scalar(slabs.limit(1)) is not None


def has_scanned_slab(
    session: Session, *, viewer: Viewer, card: CardRef, grader: Grader, grade: float
) -> bool:
    """Compare players, since the viewer may have corrected the scan's parallel, set or number."""
    player_keys = set(get_player_keys(card.player))
    candidates = list_slab_candidates(
        session, owner_key=viewer.owner_key, grader=grader, grade=grade
    )
    return any(player_keys.intersection(get_player_keys(item.player)) for item in candidates)
