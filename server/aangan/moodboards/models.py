from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.enums import RoomType
from aangan.sync.models import SyncedRecord


class Moodboard(SyncedRecord):
    __tablename__ = "moodboards"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    room_type: Mapped[RoomType]
    style_id: Mapped[UUID] = mapped_column(ForeignKey("styles.id"))
    palette: Mapped[list[str]]
    material_ids: Mapped[list[UUID]]
    plant_ids: Mapped[list[UUID]]
    notes: Mapped[str | None]
    variant_index: Mapped[int]
    created_at: Mapped[datetime]
