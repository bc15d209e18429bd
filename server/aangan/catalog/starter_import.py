"""Imports the starter catalog from server/seed without changing any existing row.

Starter IDs are derived from slugs and names, so a row that a curator has edited or renamed still
conflicts with its starter version and is skipped.
"""

import hashlib
import json
from typing import Any
from uuid import UUID, uuid5

from pydantic.alias_generators import to_snake
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from aangan.catalog.models import CatalogItem, City, Material, MoodboardTemplate, Plant, Style
from aangan.database import Base, db
from aangan.dependencies import get_dependencies
from aangan.media.models import Media, MediaPurpose
from aangan.media.service import get_storage_key
from aangan.settings import SEED_DIRECTORY

Row = dict[str, Any]

STARTER_ID_NAMESPACE = UUID("6f1d3c0a-52b7-4c1e-9a44-0b7e2d9c8a15")
NON_COLUMN_FIELDS = {"sourceNotes", "templates"}


def import_starter_catalog() -> dict[str, int]:
    """Return the number of rows added to each table."""
    city_rows = [
        _build_row(City, record["name"], record) for record in _read_records(City.__tablename__)
    ]
    added_row_counts = {City.__tablename__: _insert_missing_rows(City, city_rows)}
    for model in (Material, Plant, Style):
        added_row_counts[model.__tablename__] = _import_items(model)
    added_row_counts[MoodboardTemplate.__tablename__] = _insert_missing_rows(
        MoodboardTemplate, _build_template_rows()
    )
    db.session.commit()
    return added_row_counts


def _derive_id(model: type[Base], key: str) -> UUID:
    return uuid5(STARTER_ID_NAMESPACE, f"{model.__tablename__}/{key}")


def _read_records(table_name: str) -> list[Row]:
    records: list[Row] = json.loads((SEED_DIRECTORY / f"{table_name}.json").read_bytes())
    return records


def _build_row(model: type[Base], key: str, record: Row) -> Row:
    row = {to_snake(name): value for name, value in record.items() if name not in NON_COLUMN_FIELDS}
    return {**row, "id": _derive_id(model, key)}


def _insert_missing_rows(model: type[Base], rows: list[Row]) -> int:
    statement = insert(model).on_conflict_do_nothing().returning(model.__table__.c.id)
    return len(db.session.scalars(statement, rows).all())


def _import_items(model: type[CatalogItem]) -> int:
    rows = []
    images: dict[UUID, bytes] = {}
    for record in _read_records(model.__tablename__):
        slug = record["slug"]
        image = (SEED_DIRECTORY / "images" / model.__tablename__ / f"{slug}.webp").read_bytes()
        # Derived from the content, because clients cache an image URL forever.
        image_id = _derive_id(Media, hashlib.sha256(image).hexdigest())
        images[image_id] = image
        rows.append({**_build_row(model, slug, record), "image_id": image_id})

    _insert_missing_rows(Media, [{"id": id, "purpose": MediaPurpose.CATALOG} for id in images])
    added_row_count = _insert_missing_rows(model, rows)

    storage = get_dependencies().media_storage
    for image_id in images.keys() & set(db.session.scalars(select(model.image_id))):
        if storage.read(get_storage_key(image_id)) is None:
            storage.write(get_storage_key(image_id), images[image_id])
    return added_row_count


def _build_template_rows() -> list[Row]:
    return [
        {
            "id": _derive_id(MoodboardTemplate, f"{style['slug']}/{room_type}"),
            "style_id": _derive_id(Style, style["slug"]),
            "room_type": room_type,
            "material_ids": [_derive_id(Material, slug) for slug in template["materialSlugs"]],
            "plant_ids": [_derive_id(Plant, slug) for slug in template["plantSlugs"]],
        }
        for style in _read_records(Style.__tablename__)
        for room_type, template in style["templates"].items()
    ]
