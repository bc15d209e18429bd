from uuid import UUID

from flask import Blueprint

from aangan.accounts.access import get_caller
from aangan.api.conditional import ConditionalJson
from aangan.api.operations import operation
from aangan.catalog.models import Material, Plant, Style
from aangan.catalog.service import require_catalog_items
from aangan.moodboards.models import Moodboard
from aangan.moodboards.schemas import MoodboardList, MoodboardSchema, MoodboardWrite
from aangan.sync.collection import RecordLimit, SyncedCollection
from aangan.sync.listing import list_records
from aangan.sync.schemas import SyncedDeletion

blueprint = Blueprint("moodboards", __name__)
moodboards = SyncedCollection(Moodboard, RecordLimit(200, "moodboards"))


@blueprint.get("/moodboards")
@operation()
def list_moodboards() -> ConditionalJson[MoodboardList]:
    return list_records(Moodboard, get_caller().user_id, MoodboardList)


@blueprint.put("/moodboards/<uuid:id>")
@operation()
def put_moodboard(id: UUID, body: MoodboardWrite) -> MoodboardSchema:
    require_catalog_items(Style, [body.style_id], "styleId")
    require_catalog_items(Material, body.material_ids, "materialIds")
    require_catalog_items(Plant, body.plant_ids, "plantIds")
    record = moodboards.put_record(get_caller().user_id, {"id": id}, body)
    return MoodboardSchema.model_validate(record)


@blueprint.delete("/moodboards/<uuid:id>")
@operation()
def delete_moodboard(id: UUID, query: SyncedDeletion) -> None:
    moodboards.delete_record(get_caller().user_id, {"id": id}, query.updated_at)
