import pytest

from tests.factories import create_city
from tests.support import sign_in

PROFILE = {
    "displayName": "Asha",
    "city": "Jaipur",
    "climateZone": "hot_dry",
    "budgetBand": "premium",
    "hasPets": True,
}


@pytest.fixture(autouse=True)
def city(app):
    return create_city("Jaipur")


def test_put_profile_stores_trimmed_name_and_canonical_city(client):
    response = client.put("/me", json=PROFILE | {"displayName": " Asha ", "city": "jaipur "})

    assert response.json.items() >= PROFILE.items()
    assert client.get("/me").json == response.json


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "  "),
        ("displayName", "a" * 61),
        ("city", "Atlantis"),
        ("climateZone", "arctic"),
        ("hasPets", "yes"),
        ("role", "curator"),
    ],
)
def test_put_profile_rejects_invalid_field_and_changes_nothing(client, field_name, value):
    original_profile = client.get("/me").json

    response = client.put("/me", json=PROFILE | {field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
    assert client.get("/me").json == original_profile


def test_grant_curator_applies_to_existing_session(app, client, user):
    result = app.test_cli_runner().invoke(args=["accounts", "grant-curator", user.email.upper()])

    assert str(user.id) in result.output
    assert client.get("/me").json["role"] == "curator"


def test_grant_curator_creates_missing_account(app, anonymous_client):
    app.test_cli_runner().invoke(args=["accounts", "grant-curator", "anita@example.com"])

    assert sign_in(anonymous_client, "anita@example.com")["user"]["role"] == "curator"


def test_grant_curator_rejects_invalid_email(app):
    result = app.test_cli_runner().invoke(args=["accounts", "grant-curator", "anita"])

    assert result.exit_code == 2
    assert "Enter a valid email address" in result.output
