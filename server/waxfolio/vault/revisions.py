from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy.orm import Session

from waxfolio.accounts.models import User
from waxfolio.accounts.users import get_user
from waxfolio.live.events import EventType, publish_event


@contextmanager
def lock_vault(session: Session, *, user_id: UUID) -> Iterator[User]:
    """Lock the user's row, so that revisions commit in order, and announce any new revision."""
    user = get_user(session, user_id=user_id, lock=True)
    initial_revision = user.vault_revision
    yield user
    if user.vault_revision != initial_revision:
        publish_event(session, EventType.VAULT, user_id=user_id)


def assign_revision(user: User) -> int:
    user.vault_revision += 1
    return user.vault_revision
