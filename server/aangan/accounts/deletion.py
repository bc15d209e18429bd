"""Account deletion: an immediate step in the request, then a periodic purge."""

from uuid import UUID

from sqlalchemy import delete, select

from aangan.accounts.models import AuthSession, SignInChallenge, User
from aangan.accounts.service import lock_active_user
from aangan.clock import get_current_time
from aangan.database import db
from aangan.media.models import Media
from aangan.media.service import delete_media
from aangan.quotes.service import withdraw_user_requests
from aangan.vendors.ownership import lock_owned_vendor, lock_ownership_changes, unlink_owner


def delete_account(user_id: UUID) -> None:
    """Revoke every session, free the address, and end the user's dealings with other users."""
    lock_ownership_changes()
    user = lock_active_user(user_id)
    if user is None:
        return
    user.deleted_at = get_current_time()
    db.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.email == user.email))
    withdraw_user_requests(user)
    if vendor := lock_owned_vendor(user.id):
        unlink_owner(vendor)
    db.session.commit()


def purge_deleted_accounts() -> None:
    """Remove every row and file of deleted accounts. Safe to repeat and to run concurrently."""
    claim_next_user = (
        select(User.id)
        .where(User.deleted_at.is_not(None))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while user_id := db.session.scalar(claim_next_user):
        delete_media(Media.owner_user_id == user_id)
        # Every other table follows through ON DELETE CASCADE.
        db.session.execute(delete(User).where(User.id == user_id))
        db.session.commit()
