from flask import Blueprint, request

from aangan.accounts.access import get_caller, get_current_user
from aangan.accounts.deletion import delete_account
from aangan.accounts.schemas import (
    ProfileUpdate,
    SessionRequest,
    SessionSchema,
    SignInChallengeSchema,
    SignInCodeRequest,
    UserSchema,
)
from aangan.accounts.service import get_or_create_user, serialize_user, update_profile
from aangan.accounts.sessions import create_session_token, revoke_session
from aangan.accounts.sign_in import redeem_sign_in_code, send_sign_in_code
from aangan.api.language import get_request_language
from aangan.api.operations import operation
from aangan.database import db

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/codes")
@operation(public=True)
def request_sign_in_code(body: SignInCodeRequest) -> SignInChallengeSchema:
    challenge_id = send_sign_in_code(body.email, request.remote_addr or "", get_request_language())
    return SignInChallengeSchema(challenge_id=challenge_id)


@blueprint.post("/auth/session")
@operation(public=True)
def create_session(body: SessionRequest) -> SessionSchema:
    """The first sign-in with an address creates its account."""
    user = get_or_create_user(redeem_sign_in_code(body.challenge_id, body.code))
    token = create_session_token(user)
    db.session.commit()
    return SessionSchema(token=token, user=serialize_user(user))


@blueprint.post("/auth/signout")
@operation()
def sign_out() -> None:
    revoke_session(get_caller().session_id)


@blueprint.get("/me")
@operation()
def get_profile() -> UserSchema:
    return serialize_user(get_current_user())


@blueprint.put("/me")
@operation()
def put_profile(body: ProfileUpdate) -> UserSchema:
    user = get_current_user()
    update_profile(user, body)
    return serialize_user(user)


@blueprint.delete("/me")
@operation()
def delete_own_account() -> None:
    """Signs out every device at once. A periodic job then removes the records and photos."""
    delete_account(get_caller().user_id)
