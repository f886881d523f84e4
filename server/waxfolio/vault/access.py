from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.accounts.viewer import Viewer
from waxfolio.scans.records import has_scanned_slab
from waxfolio.schemas import Grader
from waxfolio.vault.fields import Condition
from waxfolio.vault.models import ItemRecord


def can_view_graded_value(
    session: Session, *, viewer: Viewer, card_ref_id: str, grader: Grader, grade: float
) -> bool:
    """Graded values are for Pro, except that of a slab which the viewer owns or scanned."""
    if viewer.is_pro:
        return True
    owned_slabs = select(ItemRecord.id).filter_by(
        user_id=viewer.user_id,
        card_ref_id=card_ref_id,
        condition=Condition.GRADED,
        grader=grader,
        grade=grade,
    )
    return session.scalar(owned_slabs.limit(1)) is not None or has_scanned_slab(
        session, owner_key=viewer.owner_key, card_ref_id=card_ref_id, grader=grader, grade=grade
    )
