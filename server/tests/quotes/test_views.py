from uuid import uuid4

import pytest

from aangan.quotes.queries import PAGE_SIZE
from tests.factories import build_estimate, create_city, create_user
from tests.quotes.factories import (
    QUOTE,
    WITHDRAWAL,
    build_quote_request,
    create_quote_request,
    create_vendor,
)
from tests.support import record_statements

LATER_TIMESTAMP = "2027-01-11T10:00:00.000Z"


@pytest.fixture
def estimate(client):
    return client.put(f"/estimates/{uuid4()}", json=build_estimate()).json


@pytest.fixture
def request_id(client, vendor, estimate):
    body = build_quote_request(vendor, estimateId=estimate["id"], mobileNumber="9876543210")
    return client.post("/quotes", json=body).json["id"]


def get_unread_count(client):
    return client.get("/quotes/counts").json["unreadReplyCount"]


def test_snapshot_is_unchanged_by_later_edit(client, estimate, request_id):
    edit = build_estimate(name="Edited", updatedAt=LATER_TIMESTAMP)
    assert client.put(f"/estimates/{estimate['id']}", json=edit).status_code == 200
    assert client.get(f"/quotes/{request_id}").json["estimateSnapshot"] == estimate


def test_snapshot_outlives_deleted_estimate(client, estimate, request_id):
    client.delete(f"/estimates/{estimate['id']}?updatedAt={LATER_TIMESTAMP}")
    body = client.get(f"/quotes/{request_id}").json
    assert (body["estimateId"], body["estimateSnapshot"]) == (None, estimate)


def test_vendor_sees_quantities_without_prices(vendor_client, estimate, request_id):
    [line] = estimate["lines"]
    line_fields = ("surface", "materialId", "materialName", "category", "unit", "areaSqft")
    assert vendor_client.get(f"/quotes/inbox/{request_id}").json["estimateSnapshot"] == {
        "name": "Hall",
        "roomType": "living",
        "lengthM": 4,
        "widthM": 3,
        "heightM": 3,
        "lines": [{field: line[field] for field in (*line_fields, "unitsNeeded")}],
    }


def test_vendor_sees_contact_details_without_email(vendor_client, user, request_id):
    response = vendor_client.get("/quotes/inbox")
    [item] = response.json["items"]
    contact_details = (item["homeownerName"], item["homeownerCity"], item["mobileNumber"])
    assert contact_details == ("Meera", "Pune", "+919876543210")
    assert user.email not in response.text


def test_inbox_shows_homeowner_without_profile(vendor_client, vendor):
    create_quote_request(create_user(display_name=None, city=None), vendor)
    [item] = vendor_client.get("/quotes/inbox").json["items"]
    assert (item["homeownerName"], item["homeownerCity"]) == (None, None)


def test_withdrawal_removes_mobile_number(client, vendor_client, request_id):
    client.patch(f"/quotes/{request_id}", json=WITHDRAWAL)
    assert vendor_client.get(f"/quotes/inbox/{request_id}").json["mobileNumber"] is None


def test_vendor_cannot_read_the_homeowners_view(vendor_client, request_id):
    assert vendor_client.get(f"/quotes/{request_id}").status_code == 404
    assert vendor_client.post(f"/quotes/{request_id}/read").status_code == 403
    assert vendor_client.get("/quotes").json["items"] == []


def test_another_vendor_cannot_read_the_request(vendor_client, user):
    foreign_request = create_quote_request(user, create_vendor())
    assert vendor_client.get(f"/quotes/inbox/{foreign_request.id}").status_code == 404
    assert vendor_client.get("/quotes/inbox").json["items"] == []


def test_stranger_cannot_read_the_request(other_client, request_id):
    assert other_client.get(f"/quotes/{request_id}").status_code == 404
    assert other_client.get(f"/quotes/inbox/{request_id}").status_code == 404
    assert other_client.post(f"/quotes/{request_id}/read").status_code == 404


def test_inbox_requires_a_listing(client):
    assert client.get("/quotes/inbox").status_code == 403


def test_inbox_filters_by_statuses(vendor_client, vendor):
    for status in ("sent", "viewed", "quoted", "withdrawn"):
        create_quote_request(create_user(), vendor, status)
    items = vendor_client.get("/quotes/inbox?status=sent,viewed").json["items"]
    assert [item["status"] for item in items] == ["viewed", "sent"]


def test_new_request_count_includes_only_sent_requests_to_own_listing(vendor_client, vendor, user):
    create_quote_request(user, create_vendor())
    for status in ("sent", "sent", "viewed", "quoted"):
        create_quote_request(create_user(), vendor, status)
    assert vendor_client.get("/quotes/counts").json == {"unreadReplyCount": 0, "newRequestCount": 2}


@pytest.mark.parametrize("reply", [QUOTE, {"status": "declined"}])
def test_reply_is_unread_until_marked(client, vendor_client, request_id, reply):
    client.post(f"/quotes/{request_id}/read")
    vendor_client.patch(f"/quotes/{request_id}", json=reply)
    assert get_unread_count(client) == 1
    assert client.post(f"/quotes/{request_id}/read").json["hasUnreadReply"] is False
    assert get_unread_count(client) == 0


def test_correction_makes_reply_unread_again(client, vendor_client, request_id):
    vendor_client.patch(f"/quotes/{request_id}", json=QUOTE)
    client.post(f"/quotes/{request_id}/read")
    vendor_client.patch(f"/quotes/{request_id}", json=QUOTE | {"replyAmountInr": 48000})
    assert get_unread_count(client) == 1


def test_pages_list_requests_newest_first(client, user, vendor):
    ids = [str(create_quote_request(user, vendor, "declined").id) for _ in range(PAGE_SIZE + 1)]
    first_page = client.get("/quotes").json
    second_page = client.get(f"/quotes?cursor={first_page['nextCursor']}").json
    assert [item["id"] for item in first_page["items"] + second_page["items"]] == ids[::-1]


def test_list_statement_counts_are_independent_of_row_count(client, vendor_client, user, vendor):
    def count_statements_after_adding(row_count):
        for index in range(row_count):
            city = create_city(f"City {index}")
            create_quote_request(user, create_vendor(city=city))
            create_quote_request(create_user(city=city), vendor)
        with record_statements() as statements:
            client.get("/quotes")
            vendor_client.get("/quotes/inbox")
        return len(statements)

    assert count_statements_after_adding(1) == count_statements_after_adding(5)
