"""Loads the materials and plants as response objects, ordered by name."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from aangan.catalog.cache import cache_by_catalog_version
from aangan.catalog.models import Material, Plant
from aangan.catalog.price_bands import add_price_bands
from aangan.catalog.schemas import MaterialColumns, MaterialSchema, PlantSchema
from aangan.database import db


@dataclass(frozen=True)
class ListedCatalog:
    """The unarchived materials and plants."""

    materials: Sequence[MaterialSchema]
    plants: Sequence[PlantSchema]


def load_materials() -> list[MaterialSchema]:
    rows = db.session.scalars(select(Material).order_by(Material.name, Material.id))
    return add_price_bands([MaterialColumns.model_validate(row) for row in rows])


def load_plants() -> list[PlantSchema]:
    rows = db.session.scalars(select(Plant).order_by(Plant.name, Plant.id))
    return [PlantSchema.model_validate(row) for row in rows]


@cache_by_catalog_version
def load_listed_catalog() -> ListedCatalog:
    return ListedCatalog(
        [material for material in load_materials() if not material.archived],
        [plant for plant in load_plants() if not plant.archived],
    )
