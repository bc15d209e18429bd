from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aangan.enums import RoomType
from aangan.sync.models import SyncedRecord


class Estimate(SyncedRecord):
    """The figures that the user saw. The app calculates them; the server only checks bounds."""

    __tablename__ = "estimates"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    room_type: Mapped[RoomType]
    length_m: Mapped[float]
    width_m: Mapped[float]
    height_m: Mapped[float]
    # EstimateLine objects with snake_case keys, each with a copy of its material's prices.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    total_low_inr: Mapped[int] = mapped_column(BigInteger)
    total_high_inr: Mapped[int] = mapped_column(BigInteger)
