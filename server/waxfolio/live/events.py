"""Announcements to open apps, carried between processes by PostgreSQL's NOTIFY."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from waxfolio.schemas import ApiModel

CHANNEL = "waxfolio_events"


class EventType(StrEnum):
    VAULT = "vault"
    PRICES = "prices"
    ACCOUNT = "account"


class Notification(ApiModel):
    type: EventType
    user_id: UUID | None


def publish_event(session: Session, event_type: EventType, *, user_id: UUID | None = None) -> None:
    """Notify the apps of `user_id`, or all apps, when the session's transaction commits."""
    payload = Notification(type=event_type, user_id=user_id).model_dump_json()
    session.execute(select(func.pg_notify(CHANNEL, payload)))
