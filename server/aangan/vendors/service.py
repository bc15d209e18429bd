from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from aangan.api.errors import NotFoundError
from aangan.catalog.models import City
from aangan.database import db
from aangan.vendors.models import Vendor
from aangan.vendors.schemas import VendorPage, VendorQuery

PAGE_SIZE = 30


def search_vendors(query: VendorQuery) -> VendorPage:
    conditions: list[ColumnElement[bool]] = [Vendor.active.is_(True)]
    if query.city:
        city_id = select(City.id).where(func.lower(City.name) == func.lower(query.city))
        conditions.append(Vendor.city_id == city_id.scalar_subquery())
    if query.category:
        conditions.append(Vendor.categories.bool_op("&&")(list(query.category)))

    offset = int(query.cursor or 0)
    vendors = db.session.scalars(
        select(Vendor)
        .where(*conditions)
        .order_by(Vendor.owner_user_id.is_(None), Vendor.rating.desc(), Vendor.name, Vendor.id)
        .offset(offset)
        .limit(PAGE_SIZE)
    ).all()
    total_count = db.session.execute(select(func.count()).where(*conditions)).scalar_one()
    next_cursor = str(offset + PAGE_SIZE) if offset + PAGE_SIZE < total_count else None
    return VendorPage.model_validate(
        {"items": vendors, "next_cursor": next_cursor, "total_count": total_count}
    )


def get_active_vendor(vendor_id: UUID) -> Vendor:
    vendor = db.session.get(Vendor, vendor_id)
    if vendor is None or not vendor.active:
        raise NotFoundError("This vendor is no longer listed")
    return vendor


def find_owned_vendor_id(user_id: UUID) -> UUID | None:
    return db.session.scalar(select(Vendor.id).where(Vendor.owner_user_id == user_id))
