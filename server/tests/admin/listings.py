from uuid import uuid4

from aangan.database import db
from aangan.vendors.models import Vendor
from aangan.vendors.ownership import link_owner
from tests.factories import create_city, create_row


def create_listing(owner=None):
    listing = create_row(
        Vendor,
        name="Lime Works",
        city=create_city(),
        categories=["wall_finish"],
        phone_number="+919876543210",
    )
    if owner:
        link_owner(listing, owner)
        db.session.commit()
    return listing


def send_quote_request(client, listing, **overrides):
    body = {
        "id": str(uuid4()),
        "vendorId": str(listing.id),
        "description": "Lime plaster for two bedrooms and the hall",
        "timeline": "later",
        "contactTime": "Evenings",
    }
    return client.post("/quotes", json=body | overrides)
