from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.accounts.models import User
from waxfolio.database import Base


class DesignReference(Base):
    """The features of one card front whose release is known."""

    __tablename__ = "design_references"
    __table_args__ = (Index(None, "year", "set_name", "subset"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    # Null for a reference that an operator imported.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    # A hash of the features, so that adding a front again adds nothing.
    fingerprint: Mapped[str] = mapped_column(unique=True)
    year: Mapped[int]
    set_name: Mapped[str]
    # Empty for a base card.
    subset: Mapped[str]
    features: Mapped[bytes]


class DesignWord(Base):
    """The inverted index from a visual word to the references that contain it."""

    __tablename__ = "design_words"

    word: Mapped[int] = mapped_column(primary_key=True)
    reference_id: Mapped[int] = mapped_column(
        ForeignKey(DesignReference.id, ondelete="CASCADE"), primary_key=True, index=True
    )
