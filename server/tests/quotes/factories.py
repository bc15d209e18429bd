from uuid import uuid4

from aangan.enums import MaterialCategory, Role
from aangan.quotes.models import QuoteRequest, Timeline
from aangan.quotes.statuses import QuoteStatus
from aangan.vendors.models import Vendor
from tests.factories import create_city, create_row, create_user

DESCRIPTION = "Lime plaster and limewash for one bedroom."
QUOTE = {"status": "quoted", "replyAmountInr": 45000, "replyNote": "Three coats."}
WITHDRAWAL = {"status": "withdrawn"}


def create_vendor(owner=None, **overrides):
    """The listing is linked to `owner`, or to a new account unless `owner_user_id` is given."""
    if "owner_user_id" not in overrides:
        overrides["owner_user_id"] = (owner or create_user(role=Role.VENDOR)).id
    defaults = {
        "name": "Sahyadri Lime Works",
        "city": create_city(),
        "categories": [MaterialCategory.WALL_FINISH, MaterialCategory.PAINT],
        "rating": 4.5,
        "phone_number": "+912025550100",
    }
    return create_row(Vendor, **defaults | overrides)


def create_quote_request(user, vendor, status="sent", **overrides):
    defaults = {
        "id": uuid4(),
        "user_id": user.id,
        "vendor_id": vendor.id,
        "description": DESCRIPTION,
        "timeline": Timeline.LATER,
        "contact_time": "Evenings",
        "mobile_number": "+919876543210",
        "homeowner_language": "en",
        "status": QuoteStatus(status),
        "reply_amount_inr": 40000 if status == "quoted" else None,
    }
    return create_row(QuoteRequest, **defaults | overrides)


def build_quote_request(vendor, **overrides):
    return {
        "id": str(uuid4()),
        "vendorId": str(vendor.id),
        "description": DESCRIPTION,
        "timeline": "1_to_3_months",
        "contactTime": "Weekdays after 6 pm",
    } | overrides
