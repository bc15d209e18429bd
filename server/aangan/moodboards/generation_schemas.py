from uuid import UUID

from aangan.api.schemas import RequestSchema, ResponseSchema
from aangan.enums import RoomType
from aangan.moodboards.schemas import BoardItemIds, VariantIndex


class MoodboardDraftRequest(RequestSchema):
    room_type: RoomType
    style_id: UUID
    variant_index: VariantIndex = 0


class MoodboardDraft(ResponseSchema):
    room_type: RoomType
    style_id: UUID
    palette: list[str]
    material_ids: list[UUID]
    plant_ids: list[UUID]
    variant_index: int


class MoodboardNoteRequest(RequestSchema):
    room_type: RoomType
    style_id: UUID
    material_ids: BoardItemIds
    plant_ids: BoardItemIds


class MoodboardNote(ResponseSchema):
    notes: str | None
