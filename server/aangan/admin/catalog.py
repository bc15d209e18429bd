"""A curator's writes to the catalog. Each creates the row if its client-generated ID is new."""

import re
from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import exists, select

from aangan.admin.schemas import CatalogItemWrite, CityWrite, TemplateWrite
from aangan.api.errors import FieldValidationError
from aangan.catalog.models import CatalogItem, City, Material, MoodboardTemplate, Plant, Style
from aangan.catalog.service import find_city_by_name, require_catalog_items
from aangan.database import acquire_transaction_lock, db
from aangan.media.service import resolve_catalog_image_url

ItemT = TypeVar("ItemT", bound=CatalogItem)

# Curators write rarely, so one lock makes every uniqueness check and upsert atomic.
CATALOG_LOCK_NAME = "catalog-write"


def save_item(model: type[ItemT], item_id: UUID, write: CatalogItemWrite) -> ItemT:
    acquire_transaction_lock(CATALOG_LOCK_NAME)
    existing_item = db.session.get(model, item_id)
    slug = existing_item.slug if existing_item else _create_slug(write.name, item_id)
    item = db.session.merge(model(id=item_id, slug=slug, **_get_column_values(write)))
    db.session.commit()
    return item


def save_city(city_id: UUID, write: CityWrite) -> City:
    acquire_transaction_lock(CATALOG_LOCK_NAME)
    city_with_name = find_city_by_name(write.name)
    if city_with_name and city_with_name.id != city_id:
        raise FieldValidationError({"name": "This city is already in the list"})
    city = db.session.merge(City(id=city_id, **write.model_dump(by_alias=False)))
    db.session.commit()
    return city


def load_templates() -> Sequence[MoodboardTemplate]:
    return db.session.scalars(
        select(MoodboardTemplate).join(Style).order_by(Style.name, MoodboardTemplate.room_type)
    ).all()


def save_template(template_id: UUID, write: TemplateWrite) -> MoodboardTemplate:
    acquire_transaction_lock(CATALOG_LOCK_NAME)
    require_catalog_items(Style, [write.style_id], "styleId")
    require_catalog_items(Material, write.material_ids, "materialIds")
    require_catalog_items(Plant, write.plant_ids, "plantIds")
    duplicate_exists = exists().where(
        MoodboardTemplate.style_id == write.style_id,
        MoodboardTemplate.room_type == write.room_type,
        MoodboardTemplate.id != template_id,
    )
    if db.session.scalar(select(duplicate_exists)):
        raise FieldValidationError(
            {"roomType": "This style already has a template for this room. Edit or restore it"}
        )
    template = db.session.merge(MoodboardTemplate(id=template_id, **_get_column_values(write)))
    db.session.commit()
    return template


def _get_column_values(write: CatalogItemWrite | TemplateWrite) -> dict[str, object]:
    values = write.model_dump(by_alias=False, exclude={"image_url"})
    return {**values, "image_id": resolve_catalog_image_url(write.image_url)}


def _create_slug(name: str, item_id: UUID) -> str:
    """The ID suffix keeps the slug distinct from those of namesakes and future starter items."""
    return "-".join([*re.findall(r"[a-z0-9]+", name.lower()), item_id.hex])
