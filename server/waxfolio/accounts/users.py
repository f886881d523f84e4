from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waxfolio.accounts.models import DeletedAccount, User
from waxfolio.errors import ApiError, ErrorCode
from waxfolio.schemas import Currency, Language


def get_user(session: Session, *, user_id: UUID, lock: bool = False) -> User:
    """Return the user. `lock` serializes the account's writes, and its deletion, until commit."""
    user = session.get(
        User,
        user_id,
        with_for_update={"key_share": True} if lock else None,  # FOR NO KEY UPDATE
        populate_existing=lock,
    )
    if user is None:
        raise build_deleted_error(user_id)
    return user


def prevent_account_deletion(session: Session, *, user_id: UUID | None) -> None:
    """Hold the lock that a foreign key would, before writing rows that only have an owner key."""
    if user_id is None:
        return
    query = select(User.id).filter_by(id=user_id)
    if session.scalar(query.with_for_update(read=True, key_share=True)) is None:  # FOR KEY SHARE
        raise build_deleted_error(user_id)


def build_deleted_error(user_id: UUID) -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, f"The account {user_id} was deleted.")


def is_account_deleted(session: Session, *, user_id: UUID | None) -> bool:
    return user_id is not None and session.get(DeletedAccount, user_id) is not None


def find_user(session: Session, *, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def get_or_create_user(
    session: Session, *, email: str, language: Language, currency: Currency
) -> User:
    session.execute(
        insert(User)
        .values(email=email, language=language, currency=currency)
        .on_conflict_do_nothing()
    )
    return session.scalars(select(User).where(User.email == email)).one()
