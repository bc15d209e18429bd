"""A curator's writes to vendor listings."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from aangan.accounts.service import lock_active_user
from aangan.admin.schemas import VendorWrite
from aangan.api.errors import FieldValidationError, NotFoundError
from aangan.catalog.service import get_city_by_name
from aangan.database import db
from aangan.media.service import resolve_catalog_image_url
from aangan.quotes.service import decline_open_requests
from aangan.vendors.models import Vendor
from aangan.vendors.ownership import link_owner, lock_ownership_changes, unlink_owner
from aangan.vendors.service import find_owned_vendor_id

UNKNOWN_ACCOUNT_MESSAGE = "No account has this ID"


def load_vendors() -> Sequence[Vendor]:
    return db.session.scalars(select(Vendor).order_by(Vendor.name, Vendor.id)).all()


def save_vendor(vendor_id: UUID, write: VendorWrite) -> Vendor:
    city = get_city_by_name(write.city)
    image_id = resolve_catalog_image_url(write.image_url)
    vendor = _lock_vendor(vendor_id) or Vendor(id=vendor_id)
    is_deactivated = vendor.active and not write.active
    vendor.name = write.name
    vendor.city = city
    vendor.categories = write.categories
    vendor.rating = write.rating
    vendor.phone_number = write.phone_number
    vendor.image_id = image_id
    vendor.active = write.active
    db.session.add(vendor)
    if is_deactivated:
        decline_open_requests(vendor)
    db.session.commit()
    return vendor


def set_vendor_owner(vendor_id: UUID, user_id: UUID) -> Vendor:
    lock_ownership_changes()
    user = lock_active_user(user_id)
    vendor = _lock_existing_vendor(vendor_id)
    if user is None:
        raise FieldValidationError({"userId": UNKNOWN_ACCOUNT_MESSAGE})
    if find_owned_vendor_id(user.id) not in (None, vendor.id):
        raise FieldValidationError({"userId": "This account is linked to another listing"})
    link_owner(vendor, user)
    db.session.commit()
    return vendor


def clear_vendor_owner(vendor_id: UUID) -> Vendor:
    lock_ownership_changes()
    vendor = _lock_existing_vendor(vendor_id)
    unlink_owner(vendor)
    db.session.commit()
    return vendor


def _lock_vendor(vendor_id: UUID) -> Vendor | None:
    return db.session.get(Vendor, vendor_id, with_for_update={"of": Vendor})


def _lock_existing_vendor(vendor_id: UUID) -> Vendor:
    vendor = _lock_vendor(vendor_id)
    if vendor is None:
        raise NotFoundError
    return vendor
