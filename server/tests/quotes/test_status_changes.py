from functools import partial

import pytest

from tests.factories import create_user
from tests.quotes.factories import QUOTE, WITHDRAWAL, create_quote_request, create_vendor
from tests.support import create_client, run_concurrently

STATUSES = ("sent", "viewed", "quoted", "declined", "withdrawn")
ACTIONS = {
    "reopen": {"status": "sent"},
    "view": {"status": "viewed"},
    "quote": QUOTE,
    "decline": {"status": "declined"},
    "withdraw": WITHDRAWAL,
}
# One column per entry of STATUSES: the resulting status, or the HTTP status of the refusal.
EXPECTED_OUTCOMES = {
    ("homeowner", "reopen"): (409, 409, 409, 409, 409),
    ("homeowner", "view"): (403, 403, 403, 403, 403),
    ("homeowner", "quote"): (403, 403, 403, 403, 403),
    ("homeowner", "decline"): (403, 403, 403, 403, 403),
    ("homeowner", "withdraw"): ("withdrawn", "withdrawn", 409, 409, "withdrawn"),
    ("owning_vendor", "reopen"): (409, 409, 409, 409, 409),
    ("owning_vendor", "view"): ("viewed", "viewed", "quoted", "declined", "withdrawn"),
    ("owning_vendor", "quote"): ("quoted", "quoted", "quoted", 409, 409),
    ("owning_vendor", "decline"): ("declined", "declined", 409, "declined", 409),
    ("owning_vendor", "withdraw"): (403, 403, 403, 403, 403),
    **{("another_vendor", action): (404,) * 5 for action in ACTIONS},
    **{("stranger", action): (404,) * 5 for action in ACTIONS},
}


@pytest.fixture
def clients_by_actor(client, vendor_client, other_client):
    another_owner = create_user(role="vendor")
    create_vendor(another_owner)
    return {
        "homeowner": client,
        "owning_vendor": vendor_client,
        "another_vendor": create_client(another_owner),
        "stranger": other_client,
    }


@pytest.mark.parametrize(("actor", "action"), EXPECTED_OUTCOMES)
@pytest.mark.parametrize("status", STATUSES)
def test_status_action_and_actor_determine_outcome(
    clients_by_actor, client, user, vendor, status, actor, action
):
    path = f"/quotes/{create_quote_request(user, vendor, status).id}"
    outcome = EXPECTED_OUTCOMES[actor, action][STATUSES.index(status)]
    expected = (outcome, status) if isinstance(outcome, int) else (200, outcome)

    response = clients_by_actor[actor].patch(path, json=ACTIONS[action])

    assert (response.status_code, client.get(path).json["status"]) == expected


def test_withdrawal_racing_a_reply_has_exactly_one_winner(client, vendor_client, user, vendor):
    for _ in range(10):
        path = f"/quotes/{create_quote_request(user, vendor).id}"
        responses = run_concurrently(
            [
                partial(client.patch, path, json=WITHDRAWAL),
                partial(vendor_client.patch, path, json=QUOTE),
            ]
        )
        winner, loser = sorted(responses, key=lambda response: response.status_code)
        final_status = client.get(path).json["status"]
        assert (winner.status_code, winner.json["status"]) == (200, final_status)
        assert (loser.status_code, loser.json["code"]) == (409, f"request_already_{final_status}")


def test_homeowner_sees_quoted_amount_and_vendor_number(client, vendor_client, quote_request):
    vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE)
    [item] = client.get("/quotes").json["items"]
    assert {field: item[field] for field in QUOTE} == QUOTE
    assert item["vendor"]["phoneNumber"] == "+912025550100"


@pytest.mark.parametrize(
    ("later_changes", "expected_amounts"),
    [
        ([{}], (45000, None)),
        ([{"replyNote": "Two coats."}], (45000, None)),
        ([{"replyAmountInr": 48000}], (48000, 45000)),
        ([{"replyAmountInr": 48000}, {"replyAmountInr": 48000}], (48000, 45000)),
    ],
)
def test_previous_amount_changes_only_with_the_amount(
    vendor_client, quote_request, later_changes, expected_amounts
):
    for change in [{}, *later_changes]:
        body = vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE | change).json
    assert (body["replyAmountInr"], body["previousAmountInr"]) == expected_amounts


def test_homeowner_sees_decline_reason(client, vendor_client, quote_request):
    path = f"/quotes/{quote_request.id}"
    vendor_client.patch(path, json={"status": "declined", "declineReason": " Booked until May. "})
    assert client.get(path).json["declineReason"] == "Booked until May."


@pytest.mark.parametrize(
    "amount", ["45,000", "45.000", "₹ 45000", "Rs. 1,45,000", 45.5, 0, -1, 10**9 + 1, True, None]
)
def test_amount_other_than_a_positive_integer_is_never_stored(vendor_client, quote_request, amount):
    response = vendor_client.patch(
        f"/quotes/{quote_request.id}", json=QUOTE | {"replyAmountInr": amount}
    )
    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["replyAmountInr"])


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        ({"status": "declined", "replyAmountInr": 100}, "replyAmountInr"),
        ({"status": "viewed", "replyNote": "Seen."}, "replyNote"),
        (QUOTE | {"declineReason": "Busy."}, "declineReason"),
    ],
)
def test_field_of_another_status_is_rejected(vendor_client, quote_request, body, expected_field):
    response = vendor_client.patch(f"/quotes/{quote_request.id}", json=body)
    assert list(response.json["fieldErrors"]) == [expected_field]
