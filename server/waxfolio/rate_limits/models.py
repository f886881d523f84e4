from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.database import Base


class RateLimitWindow(Base):
    """Requests in one clock hour. The key is hashed, since it can hold an email or IP address."""

    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    request_count: Mapped[int]
