from uuid import UUID

from flask import Blueprint

from aangan.api.conditional import ConditionalJson
from aangan.api.operations import operation
from aangan.vendors.schemas import VendorPage, VendorQuery, VendorSchema
from aangan.vendors.service import get_active_vendor, search_vendors

blueprint = Blueprint("vendors", __name__)


@blueprint.get("/vendors")
@operation()
def list_vendors(query: VendorQuery) -> ConditionalJson[VendorPage]:
    """Active vendors: those that accept requests first, then by rating.

    `category` is a comma-separated list, of which a vendor must have at least one.
    """
    return ConditionalJson.from_content(search_vendors(query))


@blueprint.get("/vendors/<uuid:id>")
@operation()
def get_vendor(id: UUID) -> VendorSchema:
    return VendorSchema.model_validate(get_active_vendor(id))
