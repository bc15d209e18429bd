"""Sends generated valid and invalid requests to every operation in openapi.json."""

import re
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH
from tests.factories import create_material, create_plant, create_style, create_user
from tests.quotes.factories import create_quote_request, create_vendor
from tests.support import create_client, upload_image

EXAMPLES_PER_OPERATION = 30
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
# Fields whose rules JSON Schema does not express. Without these, no generated body would pass.
VALID_FIELD_VALUES = {
    "city": "Pune",
    "email": "meera@example.com",
    "imageUrl": None,
    "mobileNumber": "9876543210",
    "palette": ["#A4513A"],
    "phoneNumber": "9876543210",
    "photoUrl": None,
}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

API_SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in API_SCHEMA.get_all_operations()]


@pytest.fixture
def existing_ids(curator, curator_client):
    """IDs of existing rows, by the field name or path prefix that refers to such a row."""
    material, plant, vendor, user = (
        create_material(),
        create_plant(),
        create_vendor(),
        create_user(),
    )
    own_vendor = create_vendor(curator)
    conversation = curator_client.post("/conversations", json={"id": str(uuid4())}).json
    return {
        "itemId": material.id,
        "materialId": material.id,
        "materialIds": material.id,
        "plantId": plant.id,
        "plantIds": plant.id,
        "styleId": create_style().id,
        "userId": user.id,
        "vendorId": vendor.id,
        "/admin/users": user.id,
        "/admin/vendors": vendor.id,
        "/conversations": conversation["id"],
        "/media": upload_image(curator_client).json["url"].removeprefix("/media/"),
        "/quotes": create_quote_request(curator, create_vendor()).id,
        "/quotes/inbox": create_quote_request(user, own_vendor).id,
        "/vendors": vendor.id,
    }


def substitute_ids(value, existing_ids, field_name=None):
    """Replace generated UUIDs, so that requests get past the existence checks."""
    if isinstance(value, dict):
        return {name: substitute_ids(item, existing_ids, name) for name, item in value.items()}
    if isinstance(value, list):
        return [substitute_ids(item, existing_ids, field_name) for item in value]
    if isinstance(value, str) and UUID_PATTERN.fullmatch(value):
        return str(existing_ids.get(field_name, value))
    return value


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_matches_schema_and_is_never_a_server_error(app, curator, existing_ids, operation):
    ids = existing_ids
    if path_id := existing_ids.get(operation.path.partition("/{id}")[0]):
        ids = existing_ids | {"id": path_id}

    def call_in_own_app_context(environ, start_response):
        with app.app_context():
            return app(environ, start_response)

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode))
    def check_case(case):
        case.path_parameters = substitute_ids(case.path_parameters, ids)
        case.body = substitute_ids(case.body, existing_ids)
        if case.meta.generation.mode.is_positive and isinstance(case.body, dict):
            case.body = {
                name: VALID_FIELD_VALUES.get(name, value) for name, value in case.body.items()
            }
        headers = {
            # A new session each time, because some operations revoke theirs.
            "Authorization": f"Bearer {create_client(curator).token}",
            # The in-process transport does not decompress.
            "Accept-Encoding": "identity",
        }
        response = case.call(app=call_in_own_app_context, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()
