from collections.abc import Iterable
from uuid import UUID

from aangan.api.schemas import ResponseSchema, Timestamp
from aangan.enums import ItemType
from aangan.sync.schemas import SyncedWrite


class FavoriteWrite(SyncedWrite):
    pass


class FavoriteSchema(ResponseSchema):
    item_type: ItemType
    item_id: UUID
    updated_at: Timestamp


class FavoriteList(ResponseSchema):
    items: Iterable[FavoriteSchema]
