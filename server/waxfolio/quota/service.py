"""The daily scan quota, counted against the device and the account together."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from waxfolio.accounts.viewer import Viewer
from waxfolio.database import lock_key
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.quota.models import ScanCharge
from waxfolio.quota.schemas import Quota

FREE_DAILY_LIMIT = 3
PRO_DAILY_LIMIT = 200


def get_quota(session: Session, *, viewer: Viewer) -> Quota:
    """Return the quota of the local day, or of a later day that another time zone began."""
    is_viewers_charge = ScanCharge.device_key == viewer.device_key
    if viewer.user_id:
        is_viewers_charge |= ScanCharge.user_id == viewer.user_id
    local_date = viewer.local_date
    latest_day = session.execute(
        select(ScanCharge.date, func.count())
        .where(is_viewers_charge, ScanCharge.date >= local_date)
        .group_by(ScanCharge.date)
        .order_by(ScanCharge.date.desc())
    ).first()
    date, used = latest_day or (local_date, 0)
    limit = PRO_DAILY_LIMIT if viewer.is_pro else FREE_DAILY_LIMIT
    return Quota(date=date, used=min(used, limit), limit=limit)


def require_remaining_quota(session: Session, *, viewer: Viewer) -> Quota:
    quota = get_quota(session, viewer=viewer)
    if quota.used >= quota.limit:
        raise ApiError(
            ErrorCode.QUOTA_EXHAUSTED, f"All {quota.limit} scans of {quota.date} are used."
        )
    return quota


def charge_scan(session: Session, *, viewer: Viewer) -> None:
    """Count one scan or raise. The locks serialize the charges of a device and of an account."""
    lock_key(session, viewer.device_key)
    lock_key(session, viewer.owner_key)
    quota = require_remaining_quota(session, viewer=viewer)
    session.add(ScanCharge(device_key=viewer.device_key, user_id=viewer.user_id, date=quota.date))
