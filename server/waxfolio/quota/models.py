import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.accounts.models import User
from waxfolio.database import Base


class ScanCharge(Base):
    """One counted scan. It outlives its account, so that deleting one grants no further scans."""

    __tablename__ = "scan_charges"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    device_key: Mapped[str] = mapped_column(index=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    date: Mapped[datetime.date]
