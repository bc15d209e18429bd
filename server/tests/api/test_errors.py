import socket

import pytest
from sqlalchemy import text

from aangan.api.errors import ForbiddenError
from aangan.api.operations import operation
from aangan.app import create_app
from aangan.database import db
from tests.factories import create_user
from tests.support import create_client


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"null", b"\xff\xfe", b'{"email": "\\ud800"}', b"[" * 10_000],
    ids=["empty", "truncated", "array", "null", "not-utf8", "lone-surrogate", "deeply-nested"],
)
def test_malformed_json_returns_400(anonymous_client, body):
    response = anonymous_client.post("/auth/codes", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_oversized_json_body_returns_413(anonymous_client):
    response = anonymous_client.post("/auth/codes", json={"email": "a" * 70_000})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", 404, "not_found"),
        ("GET", "/socket.io/?EIO=4&transport=polling", 404, "not_found"),
        ("PUT", "/estimates/not-a-uuid", 404, "not_found"),
        ("DELETE", "/materials", 405, "method_not_allowed"),
    ],
)
def test_routing_error_has_error_shape(client, method, path, expected_status, expected_code):
    response = client.open(path, method=method)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)
    assert set(response.json) == {"code", "message", "fieldErrors"}


def test_unhandled_exception_returns_500_without_details(app):
    @app.get("/failure")
    @operation(public=True)
    def raise_error() -> None:
        raise RuntimeError("internal detail")

    response = app.test_client().get("/failure")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_health_returns_ok(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_unreachable_database_returns_503_instead_of_401(client, settings, dependencies):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql+psycopg://127.0.0.1:{closed_socket.getsockname()[1]}/aangan"
        app = create_app(settings.model_copy(update={"database_url": database_url}), dependencies)
        headers = {"Authorization": f"Bearer {client.token}"}

        responses = [app.test_client().get(path, headers=headers) for path in ("/health", "/me")]

    assert [response.status_code for response in responses] == [503, 503]


def test_pool_replaces_terminated_connections(client):
    db.session.connection()
    client.get("/me")

    terminated_connections = db.session.scalars(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
    ).all()

    assert any(terminated_connections)
    assert client.get("/me").status_code == 200


def test_error_response_is_not_cacheable(anonymous_client):
    assert anonymous_client.get("/unknown").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("settings_overrides", [{"database_pool_size": 1}])
def test_write_after_read_on_the_same_pooled_connection_is_atomic(app):
    @app.post("/partial-write")
    @operation()
    def write_then_fail() -> None:
        db.session.execute(text("UPDATE users SET display_name = 'Uncommitted'"))
        raise ForbiddenError

    client = create_client(create_user(display_name="Meera"))
    client.get("/me")

    client.post("/partial-write")

    assert client.get("/me").json["displayName"] == "Meera"
