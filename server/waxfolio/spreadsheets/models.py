from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.catalog.schemas import CardRef
from waxfolio.columns import PydanticJson
from waxfolio.database import Base
from waxfolio.vault.models import UserOwned


class ImportBatch(UserOwned, Base):
    """A part of the user's latest previewed file. It is emptied once it is in the Vault."""

    __tablename__ = "import_batches"

    import_id: Mapped[UUID] = mapped_column(primary_key=True)
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    owner_cards: Mapped[list[CardRef]] = mapped_column(PydanticJson(list[CardRef]))
    fields_by_item_id: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
