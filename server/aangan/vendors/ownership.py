"""The link between a listing and an account. Callers hold the listing's row lock and commit."""

from uuid import UUID

from sqlalchemy import select, update

from aangan.accounts.models import User
from aangan.database import acquire_transaction_lock, db
from aangan.enums import Role
from aangan.quotes.service import decline_open_requests
from aangan.vendors.models import Vendor


def lock_ownership_changes() -> None:
    """Call first in a transaction that can change a link.

    Account deletion locks a user and then a listing, and unlinking locks them in the opposite
    order. Without this lock, the two can deadlock.
    """
    acquire_transaction_lock("vendor-ownership")


def lock_owned_vendor(user_id: UUID) -> Vendor | None:
    return db.session.scalar(
        select(Vendor).where(Vendor.owner_user_id == user_id).with_for_update(of=Vendor)
    )


def link_owner(vendor: Vendor, user: User) -> None:
    """Replace the listing's owner, if it has one. A curator keeps the curator role."""
    if vendor.owner_user_id == user.id:
        return
    unlink_owner(vendor)
    vendor.owner_user_id = user.id
    if user.role is Role.HOMEOWNER:
        user.role = Role.VENDOR


def unlink_owner(vendor: Vendor) -> None:
    if vendor.owner_user_id is None:
        return
    decline_open_requests(vendor)
    db.session.execute(
        update(User)
        .where(User.id == vendor.owner_user_id, User.role == Role.VENDOR)
        .values(role=Role.HOMEOWNER)
    )
    vendor.owner_user_id = None
