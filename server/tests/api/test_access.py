import json
import re
from uuid import uuid4

import pytest

from aangan.api.openapi import build_openapi_document
from aangan.enums import Role
from dev.openapi import OPENAPI_PATH
from tests.factories import create_user
from tests.support import create_client

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/auth/codes"),
    ("POST", "/auth/session"),
    ("GET", "/media/<uuid:id>"),
}


def request_every_route(app, client, path_prefix="/"):
    """Return the response status of each (method, rule)."""
    return {
        (method, rule.rule): client.open(
            re.sub(r"<[^>]+>", str(uuid4()), rule.rule), method=method
        ).status_code
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.rule.startswith(path_prefix)
    }


def test_only_public_routes_admit_anonymous_caller(app, anonymous_client):
    statuses = request_every_route(app, anonymous_client)

    assert {route for route, status in statuses.items() if status != 401} == PUBLIC_ROUTES


@pytest.mark.parametrize("role", [Role.HOMEOWNER, Role.VENDOR])
def test_every_admin_route_refuses_non_curator(app, role):
    statuses = request_every_route(app, create_client(create_user(role=role)), "/admin")

    assert set(statuses.values()) == {403}


def test_head_request_requires_session(anonymous_client):
    assert anonymous_client.head("/materials").status_code == 401


def test_openapi_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_bytes()) == build_openapi_document(app)
