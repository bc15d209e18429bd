"""Curator routes. A PUT creates or replaces; `archived` and `active` are ordinary fields.

The catalog's own lists, which flag archived items, serve the admin screens too.
"""

from uuid import UUID

from flask import Blueprint

from aangan.accounts.schemas import UserSchema
from aangan.accounts.service import find_active_user, serialize_user
from aangan.admin import catalog, vendors
from aangan.admin.schemas import (
    AdminVendor,
    AdminVendorList,
    CityWrite,
    MaterialWrite,
    PlantWrite,
    StyleWrite,
    TemplateList,
    TemplateSchema,
    TemplateWrite,
    VendorOwnerWrite,
    VendorWrite,
)
from aangan.api.conditional import ConditionalJson
from aangan.api.errors import NotFoundError
from aangan.api.operations import operation
from aangan.catalog.items import load_materials
from aangan.catalog.models import Material, Plant, Style
from aangan.catalog.schemas import CitySchema, MaterialSchema, PlantSchema, StyleSchema
from aangan.enums import Role

blueprint = Blueprint("admin", __name__, url_prefix="/admin")
curator_operation = operation(role=Role.CURATOR)


@blueprint.put("/materials/<uuid:id>")
@curator_operation
def put_material(id: UUID, body: MaterialWrite) -> MaterialSchema:
    """A price change can also move other materials of the category to another `priceBand`."""
    catalog.save_item(Material, id, body)
    return next(material for material in load_materials() if material.id == id)


@blueprint.put("/plants/<uuid:id>")
@curator_operation
def put_plant(id: UUID, body: PlantWrite) -> PlantSchema:
    return PlantSchema.model_validate(catalog.save_item(Plant, id, body))


@blueprint.put("/styles/<uuid:id>")
@curator_operation
def put_style(id: UUID, body: StyleWrite) -> StyleSchema:
    return StyleSchema.model_validate(catalog.save_item(Style, id, body))


@blueprint.put("/cities/<uuid:id>")
@curator_operation
def put_city(id: UUID, body: CityWrite) -> CitySchema:
    return CitySchema.model_validate(catalog.save_city(id, body))


@blueprint.get("/templates")
@curator_operation
def list_templates() -> ConditionalJson[TemplateList]:
    return ConditionalJson.from_content(
        TemplateList.model_validate({"items": catalog.load_templates()})
    )


@blueprint.put("/templates/<uuid:id>")
@curator_operation
def put_template(id: UUID, body: TemplateWrite) -> TemplateSchema:
    return TemplateSchema.model_validate(catalog.save_template(id, body))


@blueprint.get("/vendors")
@curator_operation
def list_all_vendors() -> ConditionalJson[AdminVendorList]:
    """Every listing, including inactive ones."""
    return ConditionalJson.from_content(
        AdminVendorList.model_validate({"items": vendors.load_vendors()})
    )


@blueprint.put("/vendors/<uuid:id>")
@curator_operation
def put_vendor(id: UUID, body: VendorWrite) -> AdminVendor:
    """Deactivating a listing declines its open requests."""
    return AdminVendor.model_validate(vendors.save_vendor(id, body))


@blueprint.put("/vendors/<uuid:id>/owner")
@curator_operation
def link_vendor(id: UUID, body: VendorOwnerWrite) -> AdminVendor:
    """Replacing an owner unlinks the previous one first."""
    return AdminVendor.model_validate(vendors.set_vendor_owner(id, body.user_id))


@blueprint.delete("/vendors/<uuid:id>/owner")
@curator_operation
def unlink_vendor(id: UUID) -> AdminVendor:
    """Unlinking a listing declines its open requests."""
    return AdminVendor.model_validate(vendors.clear_vendor_owner(id))


@blueprint.get("/users/<uuid:id>")
@curator_operation
def get_user(id: UUID) -> UserSchema:
    user = find_active_user(id)
    if user is None:
        raise NotFoundError(vendors.UNKNOWN_ACCOUNT_MESSAGE)
    return serialize_user(user)
