from datetime import timedelta

import jwt
import pytest
import time_machine
from flask_jwt_extended import decode_token
from sqlalchemy import func, select

from aangan.accounts.models import AuthSession
from aangan.accounts.sessions import delete_expired_sessions
from aangan.clock import get_current_time
from aangan.database import db
from tests.support import create_client


@pytest.mark.parametrize(
    "authorization",
    ["", "Bearer", "Bearer ", "Bearer abc", "Bearer a.b.c", "Bearer é", "Basic YQ=="],
)
def test_malformed_authorization_returns_401(anonymous_client, authorization):
    response = anonymous_client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another-key" * 4, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_server_signature_returns_401(client, key, algorithm):
    client.set_token(jwt.encode(decode_token(client.token), key, algorithm))

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(179, 200), (181, 401)])
def test_token_expires_after_180_days(client, elapsed_days, expected_status):
    assert client.get("/me").status_code == 200

    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        assert client.get("/me").status_code == expected_status


def test_sign_out_revokes_only_its_own_session(client, user):
    second_device = create_client(user)

    assert client.post("/auth/signout").status_code == 204

    assert client.get("/me").status_code == 401
    assert second_device.get("/me").status_code == 200


def test_delete_expired_sessions_keeps_live_sessions(client, user):
    with time_machine.travel(get_current_time() - timedelta(days=181)):
        create_client(user)

    delete_expired_sessions()

    assert db.session.scalar(select(func.count(AuthSession.id))) == 1
    assert client.get("/me").status_code == 200
