"""Session tokens: JWTs whose subject is the ID of a revocable `auth_sessions` row."""

from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select

from aangan.accounts.models import AuthSession, User
from aangan.catalog.models import CatalogVersion
from aangan.clock import get_current_time
from aangan.database import db
from aangan.enums import Role

SESSION_LIFETIME = timedelta(days=180)
DECODED_TOKEN_CACHE_SIZE = 4096

# Built once, because every request executes it.
_CALLER_QUERY = (
    select(User.id, User.role, select(CatalogVersion.version).scalar_subquery())
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.expires_at > bindparam("now"),
        User.deleted_at.is_(None),
    )
)


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    user_id: UUID
    role: Role
    # Read in the same statement, which saves each catalog request a round trip.
    catalog_version: UUID


def create_session_token(user: User) -> str:
    """Add a session for `user` to the current transaction and return its token."""
    session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(str(session.id), expires_delta=SESSION_LIFETIME)
    return token


def find_caller(token: str) -> Caller | None:
    """Return None if `token` is malformed, forged, expired or revoked."""
    try:
        session_id = _decode_session_id(token)
    except (PyJWTError, JWTExtendedException, ValueError):
        return None
    parameters = {"session_id": session_id, "now": get_current_time()}
    row = db.session.connection().execute(_CALLER_QUERY, parameters).first()
    return Caller(session_id, *row) if row else None


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def _decode_session_id(token: str) -> UUID:
    """Only a verified token is cached. `_CALLER_QUERY` checks expiry and revocation each time."""
    return UUID(decode_token(token)["sub"])


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()


def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at < get_current_time()))
    db.session.commit()
