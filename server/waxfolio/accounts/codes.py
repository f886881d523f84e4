"""Six-digit sign-in codes, of which only a hash is stored."""

import secrets
from datetime import UTC, datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waxfolio.accounts.models import SignInCode
from waxfolio.errors import ApiError, ErrorCode

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def create_code(session: Session, *, email: str) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(1_000_000):06}"
    values = {
        "code_hash": pbkdf2_sha256.hash(code),
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code


def redeem_code(session: Session, *, email: str, code: str) -> bool:
    """Delete the stored code and return True if `code` matches it; otherwise count an attempt."""
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise ApiError(ErrorCode.CODE_EXPIRED, "The code expired or has no attempts left.")
    if not pbkdf2_sha256.verify(code, stored_code.code_hash):
        stored_code.attempt_count += 1
        return False
    session.delete(stored_code)
    return True


def delete_code(session: Session, *, email: str) -> None:
    session.execute(delete(SignInCode).where(SignInCode.email == email))


def delete_expired_codes(session: Session) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at < func.now()))
