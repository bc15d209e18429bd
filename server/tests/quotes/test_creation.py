from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from aangan.clock import get_current_time
from aangan.quotes.creation import MAX_REQUESTS_PER_DAY
from tests.factories import build_estimate
from tests.quotes.factories import build_quote_request, create_quote_request, create_vendor
from tests.support import run_concurrently


def post_request(client, vendor, **overrides):
    return client.post("/quotes", json=build_quote_request(vendor, **overrides))


def post_concurrently(client, bodies):
    return run_concurrently([partial(client.post, "/quotes", json=body) for body in bodies])


def test_created_request_is_listed_as_sent(client, vendor):
    response = post_request(client, vendor)
    assert (response.status_code, response.json["status"]) == (201, "sent")
    assert client.get("/quotes").json["items"] == [response.json]


@pytest.mark.parametrize("status", ["sent", "viewed"])
def test_create_returns_409_when_open_request_exists(client, user, vendor, status):
    create_quote_request(user, vendor, status)
    response = post_request(client, vendor)
    assert (response.status_code, response.json["code"]) == (409, "open_request_exists")
    assert response.json["message"] == "You already have an open request"


@pytest.mark.parametrize("status", ["quoted", "declined", "withdrawn"])
def test_closed_request_allows_another(client, user, vendor, status):
    create_quote_request(user, vendor, status)
    assert post_request(client, vendor).status_code == 201


def test_ten_concurrent_requests_to_one_vendor_create_one(client, vendor):
    responses = post_concurrently(client, [build_quote_request(vendor) for _ in range(10)])
    codes = sorted(response.json.get("code", "created") for response in responses)
    assert codes == ["created"] + ["open_request_exists"] * 9
    assert len(client.get("/quotes").json["items"]) == 1


def test_concurrent_repeats_of_one_id_all_return_that_request(client, vendor):
    body = build_quote_request(vendor)
    responses = post_concurrently(client, [body] * 5)
    assert [response.json["id"] for response in responses] == [body["id"]] * 5
    assert len(client.get("/quotes").json["items"]) == 1


def test_id_of_another_users_request_returns_404(other_client, vendor, quote_request):
    assert post_request(other_client, vendor, id=str(quote_request.id)).status_code == 404


def test_another_users_estimate_is_refused_like_an_unknown_one(client, other_client, vendor):
    estimate_id = other_client.put(f"/estimates/{uuid4()}", json=build_estimate()).json["id"]
    foreign_response = post_request(client, vendor, estimateId=estimate_id)
    unknown_response = post_request(client, vendor, estimateId=str(uuid4()))
    assert list(foreign_response.json["fieldErrors"]) == ["estimateId"]
    assert foreign_response.json == unknown_response.json


@pytest.mark.parametrize("overrides", [{"active": False}, {"owner_user_id": None}])
def test_inactive_or_unlinked_vendor_is_unavailable(client, overrides):
    response = post_request(client, create_vendor(**overrides))
    assert (response.status_code, response.json["code"]) == (409, "vendor_unavailable")


def test_unknown_vendor_returns_404(client, vendor):
    assert post_request(client, vendor, vendorId=str(uuid4())).status_code == 404


def test_request_to_own_listing_is_refused(vendor_client, vendor):
    response = post_request(vendor_client, vendor)
    assert (response.status_code, response.json["code"]) == (403, "own_listing")


def test_concurrent_requests_cannot_exceed_daily_limit(client, user, vendor):
    for _ in range(MAX_REQUESTS_PER_DAY - 1):
        create_quote_request(user, vendor, "withdrawn")
    responses = post_concurrently(client, [build_quote_request(create_vendor()) for _ in range(4)])
    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429]


def test_daily_limit_ignores_requests_older_than_one_day(client, user, vendor):
    created_at = get_current_time() - timedelta(days=1, minutes=1)
    for _ in range(MAX_REQUESTS_PER_DAY):
        create_quote_request(user, vendor, "withdrawn", created_at=created_at)
    assert post_request(client, vendor).status_code == 201


@pytest.mark.parametrize(
    ("text", "expected_number"),
    [("+91 98765-43210", "+919876543210"), ("098765 43210", "+919876543210"), (" ", None)],
)
def test_mobile_number_is_stored_normalized(client, vendor, text, expected_number):
    assert post_request(client, vendor, mobileNumber=text).json["mobileNumber"] == expected_number


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("description", "x" * 19 + "  ", "Use at least 20 characters"),
        ("description", "x" * 1001, "Use at most 1000 characters"),
        ("contactTime", " ", "This is required"),
        ("timeline", "tomorrow", "Choose one of the listed options"),
        ("mobileNumber", "98765", "Enter a 10-digit Indian mobile number"),
    ],
)
def test_invalid_field_is_reported(client, vendor, field, value, expected_message):
    response = post_request(client, vendor, **{field: value})
    assert (response.status_code, response.json["fieldErrors"]) == (422, {field: expected_message})
