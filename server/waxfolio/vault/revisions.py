"""Revisions order the changes of a Vault, and a cursor is the last one that a device has read.

They are microseconds since the Unix epoch, so a database that was restored from a backup does not
assign the lost revisions again, and can tell their cursors from its own.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from waxfolio.accounts.models import User
from waxfolio.accounts.users import get_user
from waxfolio.live.events import EventType, publish_event
from waxfolio.vault.models import RevisionRange

RANGE_RETENTION = timedelta(days=365)


def get_clock_revision(age: timedelta = timedelta()) -> int:
    return int((datetime.now(UTC) - age).timestamp() * 1_000_000)


@contextmanager
def lock_vault(session: Session, *, user_id: UUID) -> Iterator[Iterator[int]]:
    """Yield new revisions and announce those taken. The user's row lock commits them in order."""
    user = get_user(session, user_id=user_id, lock=True)
    first_revision = max(user.vault_revision + 1, get_clock_revision())
    revisions = count(first_revision)
    yield revisions
    last_revision = next(revisions) - 1
    if last_revision >= first_revision:
        user.vault_revision = last_revision
        session.add(
            RevisionRange(
                user_id=user_id, first_revision=first_revision, last_revision=last_revision
            )
        )
        publish_event(session, EventType.VAULT, user_id=user_id)


def is_cursor_lost(session: Session, *, user: User, cursor: int) -> bool:
    """Return whether `cursor` is a revision that a restore has removed from the database."""
    if cursor > user.vault_revision:
        return True
    if cursor < get_clock_revision(age=RANGE_RETENTION):
        return False
    first_revision = session.scalar(
        select(RevisionRange.first_revision)
        .where(RevisionRange.user_id == user.id, RevisionRange.last_revision >= cursor)
        .order_by(RevisionRange.last_revision)
        .limit(1)
    )
    return first_revision is None or cursor < first_revision


def delete_old_revision_ranges(session: Session) -> None:
    cutoff = get_clock_revision(age=RANGE_RETENTION)
    session.execute(delete(RevisionRange).where(RevisionRange.last_revision < cutoff))
