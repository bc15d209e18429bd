from uuid import UUID

from sqlalchemy import select

from aangan.accounts.models import User
from aangan.accounts.schemas import ProfileUpdate, UserSchema
from aangan.catalog.service import get_city_by_name
from aangan.database import acquire_transaction_lock, db
from aangan.vendors.service import find_owned_vendor_id

_ACTIVE_USERS = select(User).where(User.deleted_at.is_(None))


def find_active_user(user_id: UUID) -> User | None:
    return db.session.scalar(_ACTIVE_USERS.where(User.id == user_id))


def lock_active_user(user_id: UUID) -> User | None:
    return db.session.scalar(
        _ACTIVE_USERS.where(User.id == user_id).with_for_update(key_share=True)
    )


def get_or_create_user(email: str) -> User:
    acquire_transaction_lock(f"user-email:{email}")
    user = db.session.scalar(_ACTIVE_USERS.where(User.email == email))
    if user is None:
        user = User(email=email)
        db.session.add(user)
        db.session.flush()
    return user


def update_profile(user: User, profile: ProfileUpdate) -> None:
    user.city = get_city_by_name(profile.city)
    user.display_name = profile.display_name
    user.climate_zone = profile.climate_zone
    user.budget_band = profile.budget_band
    user.has_pets = profile.has_pets
    db.session.commit()


def serialize_user(user: User) -> UserSchema:
    return UserSchema(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        role=user.role,
        city=user.city.name if user.city else None,
        climate_zone=user.climate_zone,
        budget_band=user.budget_band,
        has_pets=user.has_pets,
        vendor_id=find_owned_vendor_id(user.id),
        created_at=user.created_at,
    )
