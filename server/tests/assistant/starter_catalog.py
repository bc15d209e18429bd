"""The starter catalog as in-memory values, for tests of pure functions."""

import json
from uuid import uuid4

from aangan.catalog.items import ListedCatalog
from aangan.catalog.price_bands import add_price_bands
from aangan.catalog.schemas import MaterialColumns, PlantSchema
from aangan.settings import SEED_DIRECTORY


def read_seed_file(file_name):
    return json.loads((SEED_DIRECTORY / file_name).read_text(encoding="utf-8"))


def load_items(schema, file_name):
    defaults = {"imageUrl": None, "thumbnailUrl": None, "archived": False}
    return [
        schema.model_validate({**item, **defaults, "id": uuid4()})
        for item in read_seed_file(file_name)
    ]


CATALOG = ListedCatalog(
    add_price_bands(load_items(MaterialColumns, "materials.json")),
    load_items(PlantSchema, "plants.json"),
)
ITEMS_BY_ID = {item.id: item for item in [*CATALOG.materials, *CATALOG.plants]}
IDS_BY_SLUG = {item.slug: item.id for item in ITEMS_BY_ID.values()}
