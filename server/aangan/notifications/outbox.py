"""Outbox writes. They join the caller's transaction, so mail and status commit together."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from aangan.database import db
from aangan.notifications.models import Notification, NotificationKind


def enqueue_notifications(kind: NotificationKind, quote_request_ids: Sequence[UUID]) -> None:
    db.session.add_all(
        Notification(kind=kind, quote_request_id=request_id) for request_id in quote_request_ids
    )


def cancel_notifications(quote_request_ids: Sequence[UUID]) -> None:
    db.session.execute(
        delete(Notification).where(Notification.quote_request_id.in_(quote_request_ids))
    )
