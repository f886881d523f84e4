"""Relays PostgreSQL notifications to this process's WebSocket subscribers."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import make_url

from waxfolio.live.events import CHANNEL, EventType, Notification

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class Subscription:
    """Pending events. Repeats of a type collapse, so a slow client needs no growing buffer."""

    def __init__(self) -> None:
        self.pending_types: set[EventType] = set()
        self.has_pending = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        self.pending_types.add(event_type)
        self.has_pending.set()

    async def wait_for_events(self) -> set[EventType]:
        await self.has_pending.wait()
        self.has_pending.clear()
        event_types, self.pending_types = self.pending_types, set()
        return event_types


class EventHub:
    def __init__(self) -> None:
        self.subscriptions_by_user: dict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions_by_user[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions_by_user[user_id].remove(subscription)
            if not self.subscriptions_by_user[user_id]:
                del self.subscriptions_by_user[user_id]

    def dispatch_notification(self, notification: Notification) -> None:
        user_ids = [notification.user_id] if notification.user_id else self.subscriptions_by_user
        for user_id in user_ids:
            for subscription in self.subscriptions_by_user.get(user_id, ()):
                subscription.add_event(notification.type)

    async def relay_notifications(self, database_url: str) -> None:
        """Listen until cancelled, and reconnect whenever the connection is lost."""
        url = make_url(database_url).set(drivername="postgresql")
        while True:
            try:
                await self.listen_until_disconnected(url.render_as_string(hide_password=False))
            except psycopg.OperationalError:
                logger.warning("notification_listener_disconnected")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnected(self, libpq_url: str) -> None:
        async with await psycopg.AsyncConnection.connect(libpq_url, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not keep the notifications sent while nobody listened.
            for event_type in EventType:
                self.dispatch_notification(Notification(type=event_type, user_id=None))
            async for notify in connection.notifies():
                self.dispatch_notification(Notification.model_validate_json(notify.payload))
