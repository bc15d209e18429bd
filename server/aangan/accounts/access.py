"""Request authentication. Every route requires a session unless it is declared public."""

from flask import current_app, g, request

from aangan.accounts.models import User
from aangan.accounts.sessions import Caller, find_caller
from aangan.api.errors import ForbiddenError, UnauthorizedError
from aangan.api.operations import get_operation
from aangan.database import db, enable_autocommit


def authenticate_request() -> Caller:
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    caller = find_caller(token) if scheme.lower() == "bearer" else None
    if caller is None:
        raise UnauthorizedError
    return caller


def enforce_access() -> None:
    """The `before_request` hook that applies the view's `public` and `role` declaration."""
    # Flask answers unmatched URLs and OPTIONS requests itself, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    declaration = get_operation(current_app.view_functions[request.endpoint])
    if declaration.public:
        return
    if request.method == "GET":
        # Saves two of the four round trips of a cached list.
        enable_autocommit()
    g.caller = authenticate_request()
    if declaration.role and g.caller.role is not declaration.role:
        raise ForbiddenError


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_current_user() -> User:
    """Load the caller's row. Use `get_caller` where the ID or the role is enough."""
    user = db.session.get(User, get_caller().user_id)
    if user is None:
        raise UnauthorizedError
    return user
