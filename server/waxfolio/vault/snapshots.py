from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waxfolio.vault.models import SnapshotRecord
from waxfolio.vault.revisions import lock_vault
from waxfolio.vault.schemas import Snapshot


def add_snapshots(session: Session, *, user_id: UUID, snapshots: Sequence[Snapshot]) -> None:
    """Store the snapshots of dates that have none: the first one of a date stays."""
    with lock_vault(session, user_id=user_id) as revisions:
        stored_dates = set(
            session.scalars(
                select(SnapshotRecord.date).where(
                    SnapshotRecord.user_id == user_id,
                    SnapshotRecord.date.in_(snapshot.date for snapshot in snapshots),
                )
            )
        )
        for snapshot in snapshots:
            if snapshot.date not in stored_dates:
                stored_dates.add(snapshot.date)
                revision = next(revisions)
                session.add(SnapshotRecord(user_id=user_id, revision=revision, **dict(snapshot)))
