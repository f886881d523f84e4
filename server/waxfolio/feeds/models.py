from datetime import datetime

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.database import Base


class FeedImport(Base):
    """A finished import of one version of a file. An interrupted one has no row and runs again."""

    __tablename__ = "feed_imports"

    path: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    modified_at: Mapped[datetime] = mapped_column(primary_key=True)
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
