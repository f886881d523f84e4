from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.database import Base


class StoredImage(Base):
    """The row is committed before the files are written, so no file exists without a row."""

    __tablename__ = "images"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_key: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
