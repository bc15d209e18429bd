"""Reads of quote requests, each scoped to the party that may see them."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from aangan.accounts.models import User
from aangan.api.errors import ForbiddenError, NotFoundError
from aangan.api.pagination import Page, PageQuery, fetch_page
from aangan.database import db
from aangan.quotes.models import QuoteRequest
from aangan.quotes.schemas import InboxPage, InboxQuery, QuoteCounts, QuoteRequestPage
from aangan.quotes.statuses import REPLIED_STATUSES, QuoteStatus
from aangan.vendors.models import Vendor
from aangan.vendors.service import find_owned_vendor_id

PAGE_SIZE = 30


def load_homeowner_page(user_id: UUID, query: PageQuery) -> QuoteRequestPage:
    return QuoteRequestPage.model_validate(_fetch_newest(_select_sent_by(user_id), query))


def get_homeowner_request(user_id: UUID, request_id: UUID) -> QuoteRequest:
    return _get_by_id(_select_sent_by(user_id), request_id)


def load_inbox_page(user_id: UUID, query: InboxQuery) -> InboxPage:
    vendor_id = find_owned_vendor_id(user_id)
    if vendor_id is None:
        raise ForbiddenError("Your account isn't linked to a vendor listing")
    statement = _select_received_by(vendor_id)
    if query.status:
        statement = statement.where(QuoteRequest.status.in_(query.status))
    return InboxPage.model_validate(_fetch_newest(statement, query))


def get_inbox_request(user_id: UUID, request_id: UUID) -> QuoteRequest:
    vendor_id = find_owned_vendor_id(user_id)
    if vendor_id is None:
        raise NotFoundError
    return _get_by_id(_select_received_by(vendor_id), request_id)


def count_new_items(user_id: UUID) -> QuoteCounts:
    unread_replies = select(func.count()).where(
        QuoteRequest.user_id == user_id,
        QuoteRequest.status.in_(REPLIED_STATUSES),
        QuoteRequest.homeowner_read_at.is_(None),
    )
    new_requests = select(func.count()).where(
        QuoteRequest.vendor_id == Vendor.id,
        Vendor.owner_user_id == user_id,
        QuoteRequest.status == QuoteStatus.SENT,
    )
    counts = select(
        unread_replies.label("unread_reply_count"), new_requests.label("new_request_count")
    )
    return QuoteCounts.model_validate(db.session.execute(counts).one())


def _select_sent_by(user_id: UUID) -> Select[QuoteRequest]:
    return (
        select(QuoteRequest)
        .where(QuoteRequest.user_id == user_id)
        .options(joinedload(QuoteRequest.vendor, innerjoin=True))
    )


def _select_received_by(vendor_id: UUID) -> Select[QuoteRequest]:
    return (
        select(QuoteRequest)
        .where(QuoteRequest.vendor_id == vendor_id, ~QuoteRequest.hidden)
        .options(joinedload(QuoteRequest.homeowner, innerjoin=True).joinedload(User.city))
    )


def _fetch_newest(statement: Select[QuoteRequest], query: PageQuery) -> Page[QuoteRequest]:
    return fetch_page(statement, QuoteRequest.created_at, QuoteRequest.id, query.cursor, PAGE_SIZE)


def _get_by_id(statement: Select[QuoteRequest], request_id: UUID) -> QuoteRequest:
    quote_request = db.session.scalar(statement.where(QuoteRequest.id == request_id))
    if quote_request is None:
        raise NotFoundError
    return quote_request
