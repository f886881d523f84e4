from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.accounts.models import User
from waxfolio.database import Base


class Entitlement(Base):
    """A store subscription or an operator's grant. It entitles one account at a time."""

    __tablename__ = "entitlements"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
