from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from aangan.api.schemas import RequestSchema, ResponseSchema, Text, Timestamp, reject_duplicates
from aangan.enums import RoomType
from aangan.sync.schemas import SyncedWrite


class AirKitItem(RequestSchema):
    plant_id: UUID
    quantity: Annotated[int, Field(ge=1, le=20)]


class AirKitWrite(SyncedWrite):
    name: Annotated[Text, Field(min_length=1, max_length=40)]
    room: RoomType
    items: Annotated[list[AirKitItem], Field(max_length=100)]

    @field_validator("items")
    @classmethod
    def reject_duplicate_plants(cls, items: list[AirKitItem]) -> list[AirKitItem]:
        reject_duplicates([item.plant_id for item in items])
        return items


class AirKitSchema(ResponseSchema):
    id: UUID
    name: str
    room: RoomType
    items: list[AirKitItem]
    updated_at: Timestamp


class AirKitList(ResponseSchema):
    items: Iterable[AirKitSchema]
