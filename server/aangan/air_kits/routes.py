from uuid import UUID

from flask import Blueprint

from aangan.accounts.access import get_caller
from aangan.air_kits.models import AirKit
from aangan.air_kits.schemas import AirKitList, AirKitSchema, AirKitWrite
from aangan.api.conditional import ConditionalJson
from aangan.api.operations import operation
from aangan.catalog.models import Plant
from aangan.catalog.service import require_catalog_items
from aangan.sync.collection import RecordLimit, SyncedCollection
from aangan.sync.listing import list_records
from aangan.sync.schemas import SyncedDeletion

blueprint = Blueprint("air_kits", __name__)
air_kits = SyncedCollection(AirKit, RecordLimit(100, "air kits"))


@blueprint.get("/airkits")
@operation()
def list_air_kits() -> ConditionalJson[AirKitList]:
    return list_records(AirKit, get_caller().user_id, AirKitList)


@blueprint.put("/airkits/<uuid:id>")
@operation()
def put_air_kit(id: UUID, body: AirKitWrite) -> AirKitSchema:
    require_catalog_items(Plant, (item.plant_id for item in body.items), "items")
    record = air_kits.put_record(get_caller().user_id, {"id": id}, body)
    return AirKitSchema.model_validate(record)


@blueprint.delete("/airkits/<uuid:id>")
@operation()
def delete_air_kit(id: UUID, query: SyncedDeletion) -> None:
    air_kits.delete_record(get_caller().user_id, {"id": id}, query.updated_at)
