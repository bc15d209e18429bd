"""Status changes of existing quote requests."""

from uuid import UUID

from sqlalchemy import case, or_, select, update
from sqlalchemy.orm import contains_eager

from aangan.accounts.models import User
from aangan.api.errors import ApiError, FieldValidationError, ForbiddenError, NotFoundError
from aangan.clock import get_current_time
from aangan.database import db
from aangan.live.publishing import publish_quote_change
from aangan.notifications.models import NotificationKind
from aangan.notifications.outbox import cancel_notifications, enqueue_notifications
from aangan.quotes.models import QuoteRequest
from aangan.quotes.schemas import QuoteUpdate
from aangan.quotes.statuses import OPEN_STATUSES, TRANSITIONS, Party, QuoteStatus
from aangan.vendors.models import Vendor


def update_request(user_id: UUID, request_id: UUID, change: QuoteUpdate) -> QuoteRequest:
    if change.status is QuoteStatus.QUOTED and change.reply_amount_inr is None:
        raise FieldValidationError({"replyAmountInr": "Enter an amount"})

    quote_request = _lock_request(user_id, request_id)
    transition = TRANSITIONS.get(change.status)
    if transition is None:
        raise _create_conflict_error(quote_request)
    party = Party.HOMEOWNER if quote_request.user_id == user_id else Party.VENDOR
    if party is not transition.party:
        raise ForbiddenError
    if quote_request.status in transition.ignored_from or _is_repeated_quote(quote_request, change):
        return quote_request
    if quote_request.status not in transition.allowed_from:
        raise _create_conflict_error(quote_request)

    if notification_kind := _apply_change(quote_request, change):
        enqueue_notifications(notification_kind, [quote_request.id])
    publish_quote_change([quote_request.user_id, quote_request.vendor.owner_user_id])
    db.session.commit()
    return quote_request


def mark_reply_read(user_id: UUID, request_id: UUID) -> QuoteRequest:
    quote_request = _lock_request(user_id, request_id)
    if quote_request.user_id != user_id:
        raise ForbiddenError
    if quote_request.has_unread_reply:
        quote_request.homeowner_read_at = get_current_time()
        publish_quote_change([user_id])
        db.session.commit()
    return quote_request


def decline_open_requests(vendor: Vendor) -> None:
    """Call in the transaction that deactivates or unlinks `vendor`. Does not commit."""
    declined_rows = db.session.execute(
        update(QuoteRequest)
        .where(QuoteRequest.vendor_id == vendor.id, QuoteRequest.status.in_(OPEN_STATUSES))
        .values(status=QuoteStatus.DECLINED, updated_at=get_current_time())
        .returning(QuoteRequest.id, QuoteRequest.user_id)
    ).all()
    enqueue_notifications(NotificationKind.DECLINED, [row.id for row in declined_rows])
    publish_quote_change([vendor.owner_user_id, *(row.user_id for row in declined_rows)])


def withdraw_user_requests(user: User) -> None:
    """Call after marking `user` deleted, in the same transaction. Does not commit."""
    is_open = QuoteRequest.status.in_(OPEN_STATUSES)
    hidden_rows = db.session.execute(
        update(QuoteRequest)
        .where(QuoteRequest.user_id == user.id)
        .values(
            status=case((is_open, QuoteStatus.WITHDRAWN), else_=QuoteRequest.status),
            mobile_number=None,
            hidden=True,
            updated_at=get_current_time(),
        )
        .returning(QuoteRequest.id, QuoteRequest.vendor_id)
    ).all()
    cancel_notifications([row.id for row in hidden_rows])
    vendor_ids = {row.vendor_id for row in hidden_rows}
    owner_ids = db.session.scalars(select(Vendor.owner_user_id).where(Vendor.id.in_(vendor_ids)))
    publish_quote_change(owner_ids)


def _lock_request(user_id: UUID, request_id: UUID) -> QuoteRequest:
    """The row lock orders concurrent changes: the second one sees the status of the first."""
    quote_request = db.session.scalar(
        select(QuoteRequest)
        .join(QuoteRequest.vendor)
        .options(contains_eager(QuoteRequest.vendor))
        .where(
            QuoteRequest.id == request_id,
            ~QuoteRequest.hidden,
            or_(QuoteRequest.user_id == user_id, Vendor.owner_user_id == user_id),
        )
        .with_for_update(key_share=True, of=QuoteRequest)
    )
    if quote_request is None:
        raise NotFoundError
    return quote_request


def _is_repeated_quote(quote_request: QuoteRequest, change: QuoteUpdate) -> bool:
    return (
        change.status is QuoteStatus.QUOTED
        and change.reply_amount_inr == quote_request.reply_amount_inr
        and change.reply_note == quote_request.reply_note
    )


def _apply_change(quote_request: QuoteRequest, change: QuoteUpdate) -> NotificationKind | None:
    """Return the kind of mail that the other party receives, if any."""
    is_correction = quote_request.status is QuoteStatus.QUOTED
    quote_request.status = change.status
    quote_request.updated_at = get_current_time()
    match change.status:
        case QuoteStatus.QUOTED:
            if change.reply_amount_inr != quote_request.reply_amount_inr:
                quote_request.previous_amount_inr = quote_request.reply_amount_inr
            quote_request.reply_amount_inr = change.reply_amount_inr
            quote_request.reply_note = change.reply_note
            quote_request.homeowner_read_at = None
            return NotificationKind.CORRECTED if is_correction else NotificationKind.QUOTED
        case QuoteStatus.DECLINED:
            quote_request.decline_reason = change.decline_reason
            return NotificationKind.DECLINED
        case QuoteStatus.WITHDRAWN:
            quote_request.mobile_number = None
            return NotificationKind.WITHDRAWN
        case _:
            return None


def _create_conflict_error(quote_request: QuoteRequest) -> ApiError:
    status = quote_request.status
    return ApiError(409, f"request_already_{status}", f"This request was already {status}")
