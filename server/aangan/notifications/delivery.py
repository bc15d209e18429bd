"""At-least-once delivery of the outbox. Any number of workers can run it concurrently."""

from datetime import timedelta

from flask import current_app
from sqlalchemy import delete, select

from aangan.clock import get_current_time
from aangan.database import db
from aangan.dependencies import get_dependencies
from aangan.mail import MailDeliveryError
from aangan.notifications.messages import compose_message
from aangan.notifications.models import Notification

# Must exceed the duration of one SMTP exchange, or a second worker would send a duplicate.
FIRST_RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(hours=1)
# About seven days of retries.
MAX_ATTEMPT_COUNT = 172
MAX_NOTIFICATIONS_PER_RUN = 100


def deliver_due_notifications() -> None:
    for _ in range(MAX_NOTIFICATIONS_PER_RUN):
        notification = _claim_due_notification()
        if notification is None:
            return
        _deliver_notification(notification)


def _claim_due_notification() -> Notification | None:
    """Commit the retry before the attempt: a failed or killed worker then needs no clean-up."""
    now = get_current_time()
    notification = db.session.scalar(
        select(Notification)
        .where(Notification.next_attempt_at <= now)
        .order_by(Notification.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if notification:
        backoff_factor = min(2**notification.attempt_count, MAX_RETRY_DELAY / FIRST_RETRY_DELAY)
        notification.next_attempt_at = now + FIRST_RETRY_DELAY * backoff_factor
        notification.attempt_count += 1
    db.session.commit()
    return notification


def _deliver_notification(notification: Notification) -> None:
    message = compose_message(notification.kind, notification.quote_request)
    # Release the pooled connection, since SMTP can block for SMTP_TIMEOUT_SECONDS, and discard
    # the loaded rows, so that the next notification reads current ones.
    db.session.close()
    try:
        if message:
            get_dependencies().mailer.send(message)
    except MailDeliveryError as error:
        current_app.logger.warning(
            "Notification %s failed on attempt %d of %d: %s",
            notification.id,
            notification.attempt_count,
            MAX_ATTEMPT_COUNT,
            error,
        )
        if notification.attempt_count < MAX_ATTEMPT_COUNT:
            return
    db.session.execute(delete(Notification).where(Notification.id == notification.id))
    db.session.commit()
