"""Hourly rate limits, counted in PostgreSQL so that all API processes share them."""

import hashlib
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waxfolio.errors import ApiError, ErrorCode
from waxfolio.rate_limits.models import RateLimitWindow

WINDOW_LENGTH = timedelta(hours=1)


def get_window_start() -> datetime:
    return datetime.now(UTC).replace(minute=0, second=0, microsecond=0)


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def count_request(session: Session, *, key: str, hourly_limit: int) -> None:
    """Count one request for `key`, or raise if `hourly_limit` requests were already counted."""
    starts_at = get_window_start()
    request_count = session.scalar(
        insert(RateLimitWindow)
        .values(key_hash=hash_key(key), starts_at=starts_at, request_count=1)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash, RateLimitWindow.starts_at],
            set_={"request_count": RateLimitWindow.request_count + 1},
            where=RateLimitWindow.request_count < hourly_limit,
        )
        .returning(RateLimitWindow.request_count)
    )
    if request_count is None:
        remaining_time = starts_at + WINDOW_LENGTH - datetime.now(UTC)
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit of {hourly_limit} requests per hour is reached.",
            retry_after_seconds=int(remaining_time.total_seconds()) + 1,
        )


def refund_request(session: Session, *, key: str) -> None:
    session.execute(
        update(RateLimitWindow)
        .where(
            RateLimitWindow.key_hash == hash_key(key),
            RateLimitWindow.starts_at == get_window_start(),
        )
        .values(request_count=RateLimitWindow.request_count - 1)
    )


def delete_past_windows(session: Session) -> None:
    session.execute(delete(RateLimitWindow).where(RateLimitWindow.starts_at < get_window_start()))
