from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from aangan.enums import Role
from tests.factories import create_city, create_user
from tests.quotes.factories import build_quote_request, create_vendor
from tests.support import (
    create_client,
    record_statements,
    run_concurrently,
    upload_image,
    wait_until_blocking_another_connection,
)

VENDOR = {
    "name": "Deccan Stone",
    "city": "Pune",
    "categories": ["flooring"],
    "rating": 4.5,
    "phoneNumber": "098765 43210",
    "imageUrl": None,
    "active": True,
}


def link_vendor(curator_client, listing, user_id):
    return curator_client.put(f"/admin/vendors/{listing.id}/owner", json={"userId": str(user_id)})


def get_role_and_vendor_id(client):
    profile = client.get("/me").json
    return profile["role"], profile["vendorId"]


def test_created_vendor_appears_in_its_city(curator_client, client):
    image_url = upload_image(curator_client, purpose="catalog").json["url"]

    curator_client.put(f"/admin/vendors/{uuid4()}", json=VENDOR | {"imageUrl": image_url})

    [vendor] = client.get("/vendors?city=Pune").json["items"]
    assert (vendor["name"], vendor["phoneNumber"]) == ("Deccan Stone", "+919876543210")
    assert vendor["imageUrl"] == image_url


def test_inactive_vendor_is_listed_for_curators_only(curator_client, client):
    vendor = curator_client.put(f"/admin/vendors/{uuid4()}", json=VENDOR | {"active": False}).json

    assert curator_client.get("/admin/vendors").json["items"] == [vendor]
    assert client.get("/vendors?city=Pune").json["items"] == []


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("city", "Atlantis"), ("categories", []), ("rating", 5.1), ("phoneNumber", "12345")],
)
def test_put_vendor_returns_field_error(curator_client, field_name, value):
    response = curator_client.put(f"/admin/vendors/{uuid4()}", json=VENDOR | {field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


def test_get_user_shows_whose_account_an_id_is(curator_client, user):
    account = curator_client.get(f"/admin/users/{user.id}").json

    assert (account["displayName"], account["email"]) == (user.display_name, user.email)


def test_deleted_account_cannot_be_looked_up_or_linked(curator_client, client, user):
    client.delete("/me")

    assert curator_client.get(f"/admin/users/{user.id}").status_code == 404
    assert list(
        link_vendor(curator_client, create_vendor(owner_user_id=None), user.id).json["fieldErrors"]
    ) == ["userId"]


def test_role_follows_link_and_unlink(curator_client, client, user):
    listing = create_vendor(owner_user_id=None)

    assert link_vendor(curator_client, listing, user.id).json["ownerUserId"] == str(user.id)
    assert get_role_and_vendor_id(client) == ("vendor", str(listing.id))

    curator_client.delete(f"/admin/vendors/{listing.id}/owner")
    assert get_role_and_vendor_id(client) == ("homeowner", None)


def test_curator_keeps_role_through_link_and_unlink(curator_client, curator):
    listing = create_vendor(owner_user_id=None)

    link_vendor(curator_client, listing, curator.id)
    assert get_role_and_vendor_id(curator_client) == ("curator", str(listing.id))

    curator_client.delete(f"/admin/vendors/{listing.id}/owner")
    assert get_role_and_vendor_id(curator_client) == ("curator", None)


def test_relinking_ends_previous_owners_access(curator_client, client, user):
    listing = create_vendor(owner_user_id=None)
    link_vendor(curator_client, listing, user.id)

    link_vendor(curator_client, listing, create_user().id)

    assert get_role_and_vendor_id(client) == ("homeowner", None)


def test_concurrent_links_give_an_account_one_listing(curator_client, user):
    listings = [create_vendor(owner_user_id=None) for _ in range(4)]

    responses = run_concurrently(
        [lambda listing=item: link_vendor(curator_client, listing, user.id) for item in listings]
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


@pytest.mark.parametrize(
    ("method", "path_suffix", "body", "expected_status"),
    [
        ("PUT", "", VENDOR, "sent"),
        ("PUT", "", VENDOR | {"active": False}, "declined"),
        ("DELETE", "/owner", None, "declined"),
    ],
    ids=["edit", "deactivate", "unlink"],
)
def test_listing_change_sets_status_of_open_request(
    curator_client, client, method, path_suffix, body, expected_status
):
    listing = create_vendor()
    client.post("/quotes", json=build_quote_request(listing))

    curator_client.open(f"/admin/vendors/{listing.id}{path_suffix}", method=method, json=body)

    assert client.get("/quotes").json["items"][0]["status"] == expected_status


def test_repeated_link_keeps_open_requests(curator_client, client):
    owner = create_user()
    listing = create_vendor(owner)
    client.post("/quotes", json=build_quote_request(listing))

    link_vendor(curator_client, listing, owner.id)

    assert create_client(owner).get("/quotes/inbox").json["items"][0]["status"] == "sent"


def test_vendor_list_statement_count_is_independent_of_row_count(curator_client):
    def count_statements():
        with record_statements() as statements:
            curator_client.get("/admin/vendors")
        return len(statements)

    create_vendor()
    initial_count = count_statements()
    for index in range(5):
        create_vendor(city=create_city(f"City {index}"))

    assert count_statements() == initial_count


def test_unlinking_during_owner_deletion_does_not_deadlock(curator_client, monkeypatch):
    owner = create_user(role=Role.VENDOR)
    path = f"/admin/vendors/{create_vendor(owner).id}/owner"
    unlink_futures = []

    with ThreadPoolExecutor(1) as executor:

        def start_unlinking(_user):
            unlink_futures.append(executor.submit(curator_client.delete, path))
            wait_until_blocking_another_connection()

        # Deletion calls this after locking the user and before locking the listing.
        monkeypatch.setattr("aangan.accounts.deletion.withdraw_user_requests", start_unlinking)
        deletion_response = create_client(owner).delete("/me")

    assert (deletion_response.status_code, unlink_futures[0].result().status_code) == (204, 200)
