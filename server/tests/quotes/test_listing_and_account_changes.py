from functools import partial

from aangan.database import db
from aangan.notifications.delivery import deliver_due_notifications
from aangan.quotes.service import decline_open_requests, withdraw_user_requests
from tests.factories import create_user
from tests.quotes.factories import QUOTE, build_quote_request, create_quote_request, create_vendor
from tests.support import run_concurrently


def test_decline_open_requests_affects_only_open_requests_of_that_vendor(client, user, vendor):
    create_quote_request(user, create_vendor())
    create_quote_request(user, vendor, "quoted")
    create_quote_request(user, vendor, "viewed")
    decline_open_requests(vendor)
    db.session.commit()
    statuses = [item["status"] for item in client.get("/quotes").json["items"]]
    assert statuses == ["declined", "quoted", "sent"]


def test_decline_open_requests_mails_each_homeowner(vendor, mailer):
    homeowners = [create_user(), create_user()]
    for homeowner in homeowners:
        create_quote_request(homeowner, vendor)
    decline_open_requests(vendor)
    db.session.commit()
    deliver_due_notifications()
    recipients = sorted(message.recipient for message in mailer.messages)
    assert recipients == sorted(homeowner.email for homeowner in homeowners)


def test_request_racing_an_unlinking_never_stays_open(client, curator_client):
    for _ in range(10):
        vendor = create_vendor()
        _, unlink_response = run_concurrently(
            [
                partial(client.post, "/quotes", json=build_quote_request(vendor)),
                partial(curator_client.delete, f"/admin/vendors/{vendor.id}/owner"),
            ]
        )
        assert unlink_response.status_code == 200
    assert {item["status"] for item in client.get("/quotes").json["items"]} <= {"declined"}


def test_relinking_ends_previous_owners_access(vendor_client, vendor, quote_request):
    vendor.owner_user_id = create_user().id
    db.session.commit()
    assert vendor_client.get(f"/quotes/inbox/{quote_request.id}").status_code == 404
    assert vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE).status_code == 404


def test_withdraw_user_requests_hides_them_from_the_vendor(vendor_client, user, vendor):
    quoted_request = create_quote_request(user, vendor, "quoted")
    create_quote_request(user, vendor)
    other_request = create_quote_request(create_user(), vendor)
    withdraw_user_requests(user)
    db.session.commit()
    items = vendor_client.get("/quotes/inbox").json["items"]
    assert [item["id"] for item in items] == [str(other_request.id)]
    assert vendor_client.get("/quotes/counts").json["newRequestCount"] == 1
    assert vendor_client.patch(f"/quotes/{quoted_request.id}", json=QUOTE).status_code == 404


def test_withdraw_user_requests_cancels_unsent_mail(client, user, vendor, mailer):
    assert client.post("/quotes", json=build_quote_request(vendor)).status_code == 201
    withdraw_user_requests(user)
    db.session.commit()
    deliver_due_notifications()
    assert mailer.messages == []
