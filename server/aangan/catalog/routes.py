"""The catalog lists. Each is complete, with archived items flagged."""

from flask import Blueprint
from sqlalchemy import select

from aangan.api.conditional import ConditionalJson
from aangan.api.operations import operation
from aangan.catalog.cache import cache_by_catalog_version
from aangan.catalog.items import load_materials, load_plants
from aangan.catalog.models import City, Style
from aangan.catalog.schemas import CityList, MaterialList, PlantList, StyleList
from aangan.database import db

blueprint = Blueprint("catalog", __name__)


@blueprint.get("/cities")
@operation()
@cache_by_catalog_version
def list_cities() -> ConditionalJson[CityList]:
    cities = db.session.scalars(select(City).order_by(City.name))
    return ConditionalJson.from_content(CityList.model_validate({"items": cities}))


@blueprint.get("/materials")
@operation()
@cache_by_catalog_version
def list_materials() -> ConditionalJson[MaterialList]:
    return ConditionalJson.from_content(MaterialList(items=load_materials()))


@blueprint.get("/plants")
@operation()
@cache_by_catalog_version
def list_plants() -> ConditionalJson[PlantList]:
    return ConditionalJson.from_content(PlantList(items=load_plants()))


@blueprint.get("/styles")
@operation()
@cache_by_catalog_version
def list_styles() -> ConditionalJson[StyleList]:
    styles = db.session.scalars(select(Style).order_by(Style.name, Style.id))
    return ConditionalJson.from_content(StyleList.model_validate({"items": styles}))
