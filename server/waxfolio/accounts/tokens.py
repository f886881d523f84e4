"""Bearer tokens: signed JWTs whose id must also have a row, so that sign-out revokes them."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from waxfolio.accounts.models import AccessToken, User
from waxfolio.errors import ApiError, ErrorCode

TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"


def issue_token(session: Session, *, user_id: UUID, signing_secret: str) -> str:
    token = AccessToken(id=uuid4(), user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(token)
    key = jwt.Key.from_secret(signing_secret, ALGORITHM)
    return jwt.encode({"jti": str(token.id), "exp": token.expires_at}, key, ALGORITHM)


def decode_token_id(token: str, *, signing_secret: str) -> UUID:
    key = jwt.Key.from_secret(signing_secret, ALGORITHM)
    try:
        return UUID(jwt.decode(token, key, [ALGORITHM])["jti"])
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is invalid or expired.") from error


def get_token_user(session: Session, *, token_id: UUID) -> User:
    user = session.scalar(select(User).join(AccessToken).where(AccessToken.id == token_id))
    if user is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token was revoked.")
    return user


def revoke_token(session: Session, *, token_id: UUID) -> None:
    session.execute(delete(AccessToken).where(AccessToken.id == token_id))


def delete_expired_tokens(session: Session) -> None:
    session.execute(delete(AccessToken).where(AccessToken.expires_at < func.now()))
