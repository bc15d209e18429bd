from uuid import UUID

from flask import Blueprint

from aangan.accounts.access import get_caller
from aangan.api.conditional import ConditionalJson
from aangan.api.operations import operation
from aangan.catalog.models import Material, Plant
from aangan.catalog.service import require_catalog_items
from aangan.enums import ItemType
from aangan.favorites.models import Favorite
from aangan.favorites.schemas import FavoriteList, FavoriteSchema, FavoriteWrite
from aangan.sync.collection import SyncedCollection
from aangan.sync.listing import list_records
from aangan.sync.schemas import SyncedDeletion

blueprint = Blueprint("favorites", __name__)
favorites = SyncedCollection(Favorite)


@blueprint.get("/favorites")
@operation()
def list_favorites() -> ConditionalJson[FavoriteList]:
    return list_records(Favorite, get_caller().user_id, FavoriteList)


@blueprint.put("/favorites/<item_type>/<uuid:item_id>")
@operation()
def put_favorite(item_type: ItemType, item_id: UUID, body: FavoriteWrite) -> FavoriteSchema:
    model = Material if item_type is ItemType.MATERIAL else Plant
    require_catalog_items(model, [item_id], "itemId")
    user_id = get_caller().user_id
    key = {"user_id": user_id, "item_type": item_type, "item_id": item_id}
    return FavoriteSchema.model_validate(favorites.put_record(user_id, key, body))


@blueprint.delete("/favorites/<item_type>/<uuid:item_id>")
@operation()
def delete_favorite(item_type: ItemType, item_id: UUID, query: SyncedDeletion) -> None:
    user_id = get_caller().user_id
    key = {"user_id": user_id, "item_type": item_type, "item_id": item_id}
    favorites.delete_record(user_id, key, query.updated_at)
