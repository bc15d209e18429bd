"""Limits on model calls: a daily count per user, and a concurrency cap per process."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta, timezone
from threading import BoundedSemaphore
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import delete, func, select, update

from aangan.api.errors import ApiError
from aangan.assistant.model import ModelError, Prompt
from aangan.assistant.models import ModelCall, ModelCallKind
from aangan.clock import get_current_time
from aangan.database import acquire_transaction_lock, db
from aangan.dependencies import get_dependencies
from aangan.settings import get_settings

DAILY_CALL_LIMIT = 30
EXPIRY_MARGIN_SECONDS = 30
IST = timezone(timedelta(hours=5, minutes=30))


class AssistantBusyError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "assistant_busy", "The assistant is busy, try again in a moment")


class AssistantUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(502, "assistant_unavailable", "The assistant couldn't answer, try again")


class DailyLimitError(ApiError):
    def __init__(self) -> None:
        super().__init__(429, "daily_limit_reached", "Daily limit reached, resets at midnight IST")


def get_call_lifetime() -> timedelta:
    """Return the time after which an unfinished call is assumed to have lost its process."""
    return timedelta(seconds=get_settings().assistant_timeout_seconds + EXPIRY_MARGIN_SECONDS)


def lock_model_calls(user_id: UUID) -> None:
    """Serialize the assistant writes of `user_id` until the transaction ends."""
    acquire_transaction_lock(f"model_calls:{user_id}")


@contextmanager
def reserve_model_call(user_id: UUID, kind: ModelCallKind) -> Iterator[UUID]:
    """Reserve a concurrency slot and one unit of the daily limit, and yield the ModelCall's ID.

    The block's pending writes commit together with the confirmation. An exception releases the
    reservation.
    """
    with _acquire_concurrency_slot():
        call_id = _insert_reservation(user_id, kind)
        try:
            yield call_id
        except Exception:
            db.session.rollback()
            db.session.execute(delete(ModelCall).where(ModelCall.id == call_id))
            db.session.commit()
            raise
        db.session.execute(update(ModelCall).where(ModelCall.id == call_id).values(expires_at=None))
        db.session.commit()


def call_model(prompt: Prompt) -> str:
    """Commit the open transaction, then return the model's reply."""
    # Release the connection and its locks: the call can block for ASSISTANT_TIMEOUT_SECONDS.
    db.session.commit()
    try:
        return get_dependencies().assistant_model.generate_reply(prompt)
    except ModelError as error:
        current_app.logger.warning("Model call failed: %s", error)
        raise AssistantUnavailableError from error


@contextmanager
def _acquire_concurrency_slot() -> Iterator[None]:
    semaphore: BoundedSemaphore = current_app.extensions.setdefault(
        "aangan.model_call_slots", BoundedSemaphore(get_settings().assistant_max_concurrent_calls)
    )
    # Queueing would occupy the threads that the cap reserves for other requests.
    if not semaphore.acquire(blocking=False):
        raise AssistantBusyError
    try:
        yield
    finally:
        semaphore.release()


def _insert_reservation(user_id: UUID, kind: ModelCallKind) -> UUID:
    lock_model_calls(user_id)
    now = get_current_time()
    ist_date = now.astimezone(IST).date()
    is_obsolete = (ModelCall.ist_date < ist_date) | (ModelCall.expires_at <= now)
    db.session.execute(delete(ModelCall).where(ModelCall.user_id == user_id, is_obsolete))
    call_count = db.session.execute(
        select(func.count()).where(ModelCall.user_id == user_id, ModelCall.kind == kind)
    ).scalar_one()
    if call_count >= DAILY_CALL_LIMIT:
        raise DailyLimitError
    expires_at = now + get_call_lifetime()
    call = ModelCall(
        id=uuid4(), user_id=user_id, kind=kind, ist_date=ist_date, expires_at=expires_at
    )
    db.session.add(call)
    return call.id
