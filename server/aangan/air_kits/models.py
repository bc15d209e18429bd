from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aangan.enums import RoomType
from aangan.sync.models import SyncedRecord


class AirKit(SyncedRecord):
    __tablename__ = "air_kits"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    room: Mapped[RoomType]
    # AirKitItem objects with snake_case keys. A kit is always read and written whole.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
