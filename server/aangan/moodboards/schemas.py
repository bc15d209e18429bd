from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

from pydantic import Field

from aangan.api.schemas import ResponseSchema, Text, Timestamp
from aangan.catalog.schemas import Palette
from aangan.enums import RoomType
from aangan.sync.schemas import SyncedWrite

MAX_NOTES_LENGTH = 2000

BoardItemIds = Annotated[list[UUID], Field(max_length=20)]
VariantIndex = Annotated[int, Field(ge=0, le=1_000_000)]


class MoodboardWrite(SyncedWrite):
    name: Annotated[Text, Field(min_length=1, max_length=60)]
    room_type: RoomType
    style_id: UUID
    palette: Palette
    material_ids: BoardItemIds
    plant_ids: BoardItemIds
    notes: Annotated[Text, Field(max_length=MAX_NOTES_LENGTH)] | None
    variant_index: VariantIndex
    created_at: Timestamp


class MoodboardSchema(ResponseSchema):
    id: UUID
    name: str
    room_type: RoomType
    style_id: UUID
    palette: list[str]
    material_ids: list[UUID]
    plant_ids: list[UUID]
    notes: str | None
    variant_index: int
    created_at: Timestamp
    updated_at: Timestamp


class MoodboardList(ResponseSchema):
    items: Iterable[MoodboardSchema]
