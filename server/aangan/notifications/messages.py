"""Renders notifications as plain-text mail, in which users' text needs no escaping."""

from babel.numbers import format_decimal
from jinja2 import Environment, PackageLoader, StrictUndefined

from aangan.accounts.models import User
from aangan.database import db
from aangan.mail import MailMessage
from aangan.notifications.models import NotificationKind
from aangan.quotes.models import QuoteRequest

KINDS_FOR_VENDOR = (NotificationKind.REQUESTED, NotificationKind.WITHDRAWN)
# Accounts store no language; a homeowner's is recorded with each request.
VENDOR_LANGUAGE = "en"


def format_rupees(amount_inr: int) -> str:
    return "₹" + format_decimal(amount_inr, locale="en_IN")


_templates = Environment(
    loader=PackageLoader("aangan.notifications"),
    undefined=StrictUndefined,
    trim_blocks=True,
    keep_trailing_newline=True,
)
_templates.filters["rupees"] = format_rupees


def compose_message(kind: NotificationKind, quote_request: QuoteRequest) -> MailMessage | None:
    """Return None if the recipient has deleted their account or no longer owns the listing."""
    if kind in KINDS_FOR_VENDOR:
        recipient_id, language = quote_request.vendor.owner_user_id, VENDOR_LANGUAGE
    else:
        recipient_id, language = quote_request.user_id, quote_request.homeowner_language
    recipient = db.session.get(User, recipient_id) if recipient_id else None
    if recipient is None or recipient.deleted_at or quote_request.hidden:
        return None

    # The first line of a template is the subject, so the names in it must not contain line breaks.
    rendered = _templates.get_template(f"{language}/{kind}.txt").render(
        request=quote_request,
        vendor_name=" ".join(quote_request.vendor.name.split()),
        homeowner_name=" ".join((quote_request.homeowner.display_name or "A homeowner").split()),
    )
    subject, _, text = rendered.partition("\n\n")
    return MailMessage(recipient=recipient.email, subject=subject, text=text)
