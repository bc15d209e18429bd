from uuid import UUID

from flask import Blueprint

from aangan.accounts.access import get_caller
from aangan.api.conditional import ConditionalJson
from aangan.api.operations import operation
from aangan.catalog.models import Material
from aangan.catalog.service import require_catalog_items
from aangan.estimates.models import Estimate
from aangan.estimates.schemas import EstimateList, EstimateSchema, EstimateWrite
from aangan.sync.collection import RecordLimit, SyncedCollection
from aangan.sync.listing import list_records
from aangan.sync.schemas import SyncedDeletion

blueprint = Blueprint("estimates", __name__)
estimates = SyncedCollection(Estimate, RecordLimit(200, "estimates"))


@blueprint.get("/estimates")
@operation()
def list_estimates() -> ConditionalJson[EstimateList]:
    return list_records(Estimate, get_caller().user_id, EstimateList)


@blueprint.put("/estimates/<uuid:id>")
@operation()
def put_estimate(id: UUID, body: EstimateWrite) -> EstimateSchema:
    require_catalog_items(Material, (line.material_id for line in body.lines), "lines")
    record = estimates.put_record(get_caller().user_id, {"id": id}, body)
    return EstimateSchema.model_validate(record)


@blueprint.delete("/estimates/<uuid:id>")
@operation()
def delete_estimate(id: UUID, query: SyncedDeletion) -> None:
    estimates.delete_record(get_caller().user_id, {"id": id}, query.updated_at)
