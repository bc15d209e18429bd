from uuid import uuid4

import pytest
from sqlalchemy import Text, cast, select

from aangan.accounts.deletion import purge_deleted_accounts
from aangan.accounts.models import User
from aangan.catalog.models import CatalogVersion
from aangan.database import Base, db
from aangan.media.storage import DirectoryStorage
from tests.factories import (
    UPDATED_AT,
    build_air_kit,
    build_estimate,
    build_moodboard,
    create_material,
    create_user,
)
from tests.quotes.factories import build_quote_request, create_vendor
from tests.support import create_client, sign_in, upload_image


def dump_tables():
    """Return each table's rows as text."""
    return {
        table.name: set(db.session.scalars(select(cast(table.table_valued(), Text))))
        for table in Base.metadata.sorted_tables
        if table is not CatalogVersion.__table__
    }


def list_files(directory):
    return {path for path in directory.rglob("*") if path.is_file()}


@pytest.fixture
def add_user_with_data(app):
    """A function that signs in a new user who then uses every feature. It adds no shared row."""
    material = create_material()
    listing = create_vendor()
    estimate, air_kit, moodboard = build_estimate(), build_air_kit(), build_moodboard()

    def add_user(email):
        client = app.test_client()
        sign_in(client, email)
        estimate_id, conversation_id = str(uuid4()), str(uuid4())
        message = {"id": str(uuid4()), "text": "Hi", "photoUrl": upload_image(client).json["url"]}
        responses = [
            client.put(f"/estimates/{estimate_id}", json=estimate),
            client.put(f"/airkits/{uuid4()}", json=air_kit),
            client.put(f"/moodboards/{uuid4()}", json=moodboard),
            client.put(f"/favorites/material/{material.id}", json={"updatedAt": UPDATED_AT}),
            client.delete(f"/estimates/{uuid4()}?updatedAt={UPDATED_AT}"),
            client.post("/conversations", json={"id": conversation_id}),
            client.post(f"/conversations/{conversation_id}/messages", json=message),
            client.post("/quotes", json=build_quote_request(listing, estimateId=estimate_id)),
        ]
        assert [response.json for response in responses if response.status_code >= 300] == []
        return client

    return add_user


def test_delete_account_revokes_every_session(client, user):
    second_device = create_client(user)

    assert client.delete("/me").status_code == 204

    assert client.get("/me").status_code == 401
    assert second_device.get("/me").status_code == 401


def test_sign_in_after_deletion_creates_empty_account(add_user_with_data):
    client = add_user_with_data("meera@example.com")
    deleted_user_id = client.get("/me").json["id"]
    client.delete("/me")

    assert sign_in(client, "meera@example.com")["user"]["id"] != deleted_user_id
    purge_deleted_accounts()

    for path in (
        "/estimates",
        "/airkits",
        "/moodboards",
        "/favorites",
        "/conversations",
        "/quotes",
    ):
        assert client.get(path).json["items"] == []


def test_purge_restores_every_table_and_file_to_state_before_account(
    add_user_with_data, media_directory
):
    add_user_with_data("kept@example.com")
    expected_tables, expected_files = dump_tables(), list_files(media_directory)
    client = add_user_with_data("deleted@example.com")
    unchanged_tables = {
        name for name, rows in dump_tables().items() if rows == expected_tables[name]
    }

    client.delete("/me")
    purge_deleted_accounts()

    assert dump_tables() == expected_tables
    assert list_files(media_directory) == expected_files
    # A new per-user table must be filled by add_user_with_data for this test to cover it.
    assert unchanged_tables == {
        "cities",
        "materials",
        "moodboard_templates",
        "plants",
        "styles",
        "vendors",
    }


def test_purge_completes_when_repeated_after_storage_failure(
    client, user, media_directory, monkeypatch
):
    def raise_storage_error(_storage, _key):
        raise OSError("storage unavailable")

    user_query = select(User.id).where(User.id == user.id)
    upload_image(client)
    client.delete("/me")
    with monkeypatch.context() as patch:
        patch.setattr(DirectoryStorage, "delete", raise_storage_error)
        with pytest.raises(OSError, match="storage unavailable"):
            purge_deleted_accounts()
    db.session.rollback()

    purge_deleted_accounts()

    assert db.session.scalar(user_query) is None
    assert list_files(media_directory) == set()


def test_purging_curator_keeps_catalog_images(curator_client, anonymous_client):
    image_url = upload_image(curator_client, purpose="catalog").json["url"]

    curator_client.delete("/me")
    purge_deleted_accounts()

    assert anonymous_client.get(image_url).status_code == 200


def test_deleting_homeowner_hides_requests_from_vendor(client):
    owner = create_user()
    vendor_client = create_client(owner)
    client.post("/quotes", json=build_quote_request(create_vendor(owner)))
    assert len(vendor_client.get("/quotes/inbox").json["items"]) == 1

    client.delete("/me")

    assert vendor_client.get("/quotes/inbox").json["items"] == []


def test_deleting_vendor_unlinks_listing_and_declines_open_requests(client):
    owner = create_user()
    listing = create_vendor(owner)
    client.post("/quotes", json=build_quote_request(listing))

    create_client(owner).delete("/me")

    assert client.get("/quotes").json["items"][0]["status"] == "declined"
    assert client.get(f"/vendors/{listing.id}").json["acceptsRequests"] is False
