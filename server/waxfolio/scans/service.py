"""A scan's state: what the viewer sees of it, and when it counts against the quota."""

from uuid import UUID

from sqlalchemy.orm import Session

from waxfolio.accounts.users import get_user
from waxfolio.accounts.viewer import Viewer
from waxfolio.database import lock_key
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.identification.schemas import IdentificationStatus
from waxfolio.media.service import format_image_url, format_thumbnail_url
from waxfolio.quota.service import charge_scan, get_quota
from waxfolio.scans.models import ScanRecord
from waxfolio.scans.picks import apply_pick
from waxfolio.scans.records import get_scan
from waxfolio.scans.schemas import Scan


def build_scan(session: Session, *, record: ScanRecord, viewer: Viewer) -> Scan:
    return Scan(
        **dict(record.identification),
        id=record.id,
        created_at=record.created_at,
        image_url=format_image_url(record.front_image_id),
        thumbnail_url=format_thumbnail_url(record.front_image_id),
        back_image_url=format_image_url(record.back_image_id) if record.back_image_id else None,
        has_condition_estimate=record.condition_estimate is not None,
        condition_estimate=record.condition_estimate if viewer.is_pro else None,
        quota=get_quota(session, viewer=viewer),
    )


def lock_scan(session: Session, *, scan_id: UUID, viewer: Viewer) -> None:
    """Serialize the writes to a scan with each other, with sign-in and with account deletion.

    Every transaction takes its locks in this order: the user's row, the device, then other rows.
    """
    if viewer.user_id:
        get_user(session, user_id=viewer.user_id, lock=True)
    lock_key(session, viewer.device_key)
    lock_key(session, f"scan:{scan_id}")


def count_scan_once(session: Session, *, record: ScanRecord, viewer: Viewer) -> bool:
    """Charge the quota when the scan first becomes identified, and return whether it did."""
    if record.is_counted or record.identification.status != IdentificationStatus.IDENTIFIED:
        return False
    charge_scan(session, viewer=viewer)
    record.is_counted = True
    return True


def pick_candidate(session: Session, *, scan_id: UUID, card_ref_id: str, viewer: Viewer) -> Scan:
    lock_scan(session, scan_id=scan_id, viewer=viewer)
    record = get_scan(session, scan_id=scan_id, owner_key=viewer.owner_key)
    picked = apply_pick(record.identification, card_ref_id)
    if picked is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"cardRefId is no candidate of scan {scan_id}.")
    record.identification = picked
    count_scan_once(session, record=record, viewer=viewer)
    return build_scan(session, record=record, viewer=viewer)
