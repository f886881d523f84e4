from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.columns import PydanticJson
from waxfolio.database import Base
from waxfolio.grading.schemas import ConditionEstimate
from waxfolio.identification.schemas import Identification
from waxfolio.media.models import StoredImage
from waxfolio.recognition.reading import SideReading


class ScanRecord(Base):
    __tablename__ = "scans"
    __table_args__ = (Index(None, "created_at", postgresql_where="is_design_pending"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_key: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    release_id: Mapped[str | None]
    front_image_id: Mapped[UUID] = mapped_column(ForeignKey(StoredImage.id), index=True)
    back_image_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredImage.id), index=True)
    front_reading: Mapped[SideReading] = mapped_column(PydanticJson(SideReading))
    identification: Mapped[Identification] = mapped_column(PydanticJson(Identification))
    condition_estimate: Mapped[ConditionEstimate | None] = mapped_column(
        PydanticJson(ConditionEstimate)
    )
    is_counted: Mapped[bool] = mapped_column(default=False)
    # True for a verified scan until its front has been offered to the design index.
    is_design_pending: Mapped[bool] = mapped_column(default=False)
