from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    language: Mapped[str]
    currency: Mapped[str]
    pro_expires_at: Mapped[datetime | None]
    vault_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")

    @property
    def is_pro(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > datetime.now(UTC)


class DeletedAccount(Base):
    """Distinguishes an account that its user deleted from one that a restore removed."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class SignInCode(Base):
    """The newest code that was mailed to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class AccessToken(Base):
    """A bearer token is valid only while its row exists."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
