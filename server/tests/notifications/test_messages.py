from uuid import uuid4

import pytest

from aangan.database import db
from aangan.notifications.delivery import deliver_due_notifications
from tests.factories import build_estimate, create_user
from tests.quotes.factories import (
    DESCRIPTION,
    QUOTE,
    WITHDRAWAL,
    build_quote_request,
    create_quote_request,
)


@pytest.fixture
def deliver_messages(app, mailer):
    def deliver():
        with app.app_context():
            deliver_due_notifications()
        return mailer.messages

    return deliver


def test_request_mail_shows_estimate_name_as_typed(client, vendor, vendor_owner, deliver_messages):
    name = '<b>Hall</b> & "puja" {{ 1 }}'
    estimate = client.put(f"/estimates/{uuid4()}", json=build_estimate(name=name)).json
    client.post("/quotes", json=build_quote_request(vendor, estimateId=estimate["id"]))
    [message] = deliver_messages()
    assert message.recipient == vendor_owner.email
    assert message.subject == "New quote request from Meera"
    assert message.text == (
        f"Meera has asked Sahyadri Lime Works for a quote:\n\n{DESCRIPTION}\n\n"
        f"Estimate: {name}\nStart: in 1–3 months\nBest time to contact: Weekdays after 6 pm\n\n"
        "Open Inbox in the Aangan app to see the details and reply.\n"
    )


def test_withdrawal_mails_the_vendor(client, quote_request, vendor_owner, deliver_messages):
    client.patch(f"/quotes/{quote_request.id}", json=WITHDRAWAL)
    [message] = deliver_messages()
    assert message.recipient == vendor_owner.email
    assert message.subject == "Meera withdrew a quote request"


@pytest.mark.parametrize("language", ["en", "hi"])
@pytest.mark.parametrize(
    ("status", "change", "expected_fragments"),
    [
        ("sent", QUOTE | {"replyAmountInr": 12345600}, ["₹1,23,45,600", "Three coats."]),
        ("quoted", QUOTE | {"replyAmountInr": 145000}, ["₹1,45,000", "₹40,000", "+912025550100"]),
        ("sent", {"status": "declined", "declineReason": "Booked."}, ["Booked."]),
    ],
)
def test_reply_mails_the_homeowner(
    user, vendor, vendor_client, deliver_messages, language, status, change, expected_fragments
):
    quote_request = create_quote_request(user, vendor, status, homeowner_language=language)
    vendor_client.patch(f"/quotes/{quote_request.id}", json=change)
    [message] = deliver_messages()
    assert message.recipient == user.email
    assert [fragment for fragment in expected_fragments if fragment not in message.text] == []


def test_reply_mail_uses_the_language_of_the_request(
    client, vendor, vendor_client, deliver_messages
):
    body = build_quote_request(vendor)
    client.post("/quotes", json=body, headers={"Accept-Language": "hi"})
    vendor_client.patch(f"/quotes/{body['id']}", json=QUOTE)
    assert deliver_messages()[-1].subject == "Sahyadri Lime Works ने ₹45,000 का कोटेशन भेजा है"


def test_viewing_sends_no_mail(vendor_client, quote_request, deliver_messages):
    response = vendor_client.patch(f"/quotes/{quote_request.id}", json={"status": "viewed"})
    assert (response.status_code, deliver_messages()) == (200, [])


def test_repeated_quote_sends_one_mail(vendor_client, quote_request, deliver_messages):
    for _ in range(2):
        vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE)
    assert len(deliver_messages()) == 1


def test_unsent_mail_goes_to_the_current_owner_of_the_listing(client, vendor, deliver_messages):
    client.post("/quotes", json=build_quote_request(vendor))
    new_owner = create_user()
    vendor.owner_user_id = new_owner.id
    db.session.commit()
    assert [message.recipient for message in deliver_messages()] == [new_owner.email]


def test_unsent_mail_to_an_unlinked_listing_is_dropped(client, vendor, deliver_messages):
    client.post("/quotes", json=build_quote_request(vendor))
    vendor.owner_user_id = None
    db.session.commit()
    assert deliver_messages() == []
