from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from waxfolio.columns import PydanticJson
from waxfolio.database import Base
from waxfolio.vault.models import UserOwned
from waxfolio.watchlist.schemas import Crossing, Target


class WatchRecord(UserOwned, Base):
    __tablename__ = "watched_cards"

    card_ref_id: Mapped[str] = mapped_column(primary_key=True)
    target: Mapped[Target | None] = mapped_column(PydanticJson(Target))
    is_reached: Mapped[bool] = mapped_column(default=False)
    crossing: Mapped[Crossing | None] = mapped_column(PydanticJson(Crossing))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
