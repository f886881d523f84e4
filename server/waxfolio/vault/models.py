import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Numeric, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.accounts.models import User
from waxfolio.columns import PydanticJson
from waxfolio.database import Base
from waxfolio.pricing.schemas import ValuePoint
from waxfolio.scans.models import ScanRecord
from waxfolio.schemas import Money
from waxfolio.vault.fields import CopyAttributes, ItemSale, OwnValue
from waxfolio.vault.schemas import Valuation


class UserOwned:
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class ItemRecord(UserOwned, Base):
    __tablename__ = "vault_items"
    __table_args__ = (Index(None, "user_id", "revision"), Index(None, "user_id", "card_ref_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # Per field name, the revision of its last update or the `lost_cursor` of its last resend.
    field_revisions: Mapped[dict[str, int]] = mapped_column(
        JSONB, server_default="{}", deferred=True
    )

    card_ref_id: Mapped[str]
    scan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(ScanRecord.id, ondelete="SET NULL"), index=True
    )
    attributes: Mapped[CopyAttributes | None] = mapped_column(PydanticJson(CopyAttributes))
    quantity: Mapped[int]
    purchase_price: Mapped[Money | None] = mapped_column(PydanticJson(Money))
    condition: Mapped[str]
    grader: Mapped[str | None]
    grade: Mapped[float | None]
    cert_number: Mapped[str | None]
    folder: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    notes: Mapped[str]
    own_value: Mapped[OwnValue | None] = mapped_column(PydanticJson(OwnValue))
    sale: Mapped[ItemSale | None] = mapped_column(PydanticJson(ItemSale))
    added_at: Mapped[datetime.datetime]

    valuation: Mapped[Valuation | None] = mapped_column(PydanticJson(Valuation))
    value_history: Mapped[list[ValuePoint]] = mapped_column(PydanticJson(list[ValuePoint]))
    last_priced_at: Mapped[datetime.datetime]


class Tombstone(UserOwned, Base):
    __tablename__ = "vault_tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)


class SnapshotRecord(UserOwned, Base):
    __tablename__ = "vault_snapshots"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    total_value: Mapped[Decimal] = mapped_column(Numeric(21, 2))
    currency: Mapped[str]
    item_count: Mapped[int]


class AppliedChange(UserOwned, Base):
    """Keeps a repeated request from overwriting what another device wrote in between."""

    __tablename__ = "vault_applied_changes"

    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime.datetime] = mapped_column(server_default=func.now(), index=True)


class RevisionRange(UserOwned, Base):
    """The consecutive revisions that one write assigned."""

    __tablename__ = "vault_revision_ranges"

    last_revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    first_revision: Mapped[int] = mapped_column(BigInteger)
