"""The rules for sending a new quote request."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select

from aangan.accounts.service import lock_active_user
from aangan.api.errors import (
    ApiError,
    FieldValidationError,
    NotFoundError,
    UnauthorizedError,
)
from aangan.api.language import Language
from aangan.clock import get_current_time
from aangan.database import db
from aangan.estimates.models import Estimate
from aangan.estimates.schemas import EstimateSchema
from aangan.live.publishing import publish_quote_change
from aangan.notifications.models import NotificationKind
from aangan.notifications.outbox import enqueue_notifications
from aangan.quotes.models import QuoteRequest
from aangan.quotes.schemas import QuoteCreation
from aangan.quotes.statuses import OPEN_STATUSES
from aangan.vendors.models import Vendor

MAX_REQUESTS_PER_DAY = 20


def create_request(user_id: UUID, creation: QuoteCreation, language: Language) -> QuoteRequest:
    """Create the request, or return the caller's existing request with `creation.id`."""
    # The lock orders this user's requests among themselves and with the account's deletion.
    if lock_active_user(user_id) is None:
        raise UnauthorizedError
    if existing_request := db.session.get(QuoteRequest, creation.id):
        if existing_request.user_id != user_id:
            raise NotFoundError
        return existing_request

    vendor = _lock_available_vendor(creation.vendor_id, user_id)
    _reject_second_open_request(user_id, vendor.id)
    _enforce_daily_limit(user_id)
    quote_request = QuoteRequest(
        **creation.model_dump(by_alias=False),
        user_id=user_id,
        vendor=vendor,
        estimate_snapshot=_create_snapshot(user_id, creation.estimate_id),
        homeowner_language=language,
    )
    db.session.add(quote_request)
    enqueue_notifications(NotificationKind.REQUESTED, [quote_request.id])
    publish_quote_change([user_id, vendor.owner_user_id])
    db.session.commit()
    return quote_request


def _lock_available_vendor(vendor_id: UUID, user_id: UUID) -> Vendor:
    # FOR SHARE makes a concurrent deactivation wait, so that it also declines this request.
    vendor = db.session.get(Vendor, vendor_id, with_for_update={"read": True, "of": Vendor})
    if vendor is None:
        raise NotFoundError("This vendor is no longer listed")
    if not vendor.accepts_requests:
        raise ApiError(409, "vendor_unavailable", "This vendor isn't taking requests yet")
    if vendor.owner_user_id == user_id:
        raise ApiError(403, "own_listing", "You can't request a quote from your own listing")
    return vendor


def _reject_second_open_request(user_id: UUID, vendor_id: UUID) -> None:
    open_request_exists = exists().where(
        QuoteRequest.user_id == user_id,
        QuoteRequest.vendor_id == vendor_id,
        QuoteRequest.status.in_(OPEN_STATUSES),
    )
    if db.session.scalar(select(open_request_exists)):
        raise ApiError(409, "open_request_exists", "You already have an open request")


def _enforce_daily_limit(user_id: UUID) -> None:
    request_count = db.session.execute(
        select(func.count()).where(
            QuoteRequest.user_id == user_id,
            QuoteRequest.created_at > get_current_time() - timedelta(days=1),
        )
    ).scalar_one()
    if request_count >= MAX_REQUESTS_PER_DAY:
        raise ApiError(
            429,
            "quote_limit_reached",
            f"You can send up to {MAX_REQUESTS_PER_DAY} requests a day. Try again later",
        )


def _create_snapshot(user_id: UUID, estimate_id: UUID | None) -> dict[str, Any] | None:
    if estimate_id is None:
        return None
    estimate = db.session.get(Estimate, estimate_id)
    if estimate is None or estimate.user_id != user_id:
        raise FieldValidationError({"estimateId": "Choose one of your saved estimates"})
    return EstimateSchema.model_validate(estimate).model_dump(mode="json", by_alias=False)
