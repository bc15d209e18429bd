from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select

from aangan.api.errors import FieldValidationError
from aangan.catalog.models import CatalogItem, City
from aangan.database import db


def find_city_by_name(name: str) -> City | None:
    return db.session.scalar(select(City).where(func.lower(City.name) == func.lower(name)))


def get_city_by_name(name: str) -> City:
    city = find_city_by_name(name)
    if city is None:
        raise FieldValidationError({"city": "Choose a city from the list"})
    return city


def require_catalog_items(
    model: type[CatalogItem], item_ids: Iterable[UUID], field_name: str
) -> None:
    """Raise a field error for `field_name` unless every ID exists. Archived items count."""
    distinct_ids = set(item_ids)
    row_count = db.session.scalar(select(func.count()).where(model.id.in_(distinct_ids)))
    if row_count != len(distinct_ids):
        raise FieldValidationError({field_name: "This item isn't in the catalog"})
