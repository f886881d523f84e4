"""What happens to counted scans later: transfer at sign-in, and expiry."""

from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.orm import Session

from waxfolio.quota.models import ScanCharge

RETENTION_DAYS = 3


def transfer_charges(session: Session, *, device_key: str, user_id: UUID) -> None:
    session.execute(
        update(ScanCharge)
        .where(ScanCharge.device_key == device_key, ScanCharge.user_id.is_(None))
        .values(user_id=user_id)
    )


def delete_past_charges(session: Session) -> None:
    session.execute(
        delete(ScanCharge).where(ScanCharge.date < func.current_date() - RETENTION_DAYS)
    )
