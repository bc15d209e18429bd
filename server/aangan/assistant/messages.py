"""Sending a message: replay detection, the model call, and storing its outcome."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from aangan.accounts.models import User
from aangan.api.errors import NotFoundError
from aangan.api.language import Language
from aangan.assistant.catalog_entries import build_catalog_entries
from aangan.assistant.chat_context import load_chat_prompt
from aangan.assistant.conversations import fail_expired_messages, get_conversation
from aangan.assistant.excerpts import format_excerpt
from aangan.assistant.household import Household
from aangan.assistant.item_refs import find_item_refs
from aangan.assistant.model import Prompt
from aangan.assistant.model_calls import call_model, lock_model_calls, reserve_model_call
from aangan.assistant.models import Conversation, Message, MessageRole, MessageStatus, ModelCallKind
from aangan.assistant.schemas import MessageCreate
from aangan.catalog.items import load_listed_catalog
from aangan.clock import get_current_time
from aangan.database import db
from aangan.media.service import resolve_chat_photo_url

MAX_TITLE_LENGTH = 60
MAX_PREVIEW_LENGTH = 120
TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


@dataclass(frozen=True)
class SendResult:
    conversation: Conversation
    message: Message
    reply: Message | None


def send_message(
    user: User, conversation_id: UUID, body: MessageCreate, language: Language
) -> SendResult:
    """Answer a new or failed message. Any other repeat of `body.id` returns the stored state."""
    lock_model_calls(user.id)
    conversation = get_conversation(user.id, conversation_id)
    fail_expired_messages(conversation)
    message = db.session.get(Message, body.id)
    if message is None:
        message = Message(id=body.id, conversation_id=conversation.id, role=MessageRole.USER)
    elif message.conversation_id != conversation.id or message.role is not MessageRole.USER:
        raise NotFoundError
    elif message.status is not MessageStatus.FAILED:
        stored_reply = db.session.scalar(select(Message).where(Message.reply_to_id == message.id))
        return SendResult(conversation, message, stored_reply)

    photo_id = None if body.photo_url is None else resolve_chat_photo_url(body.photo_url, user.id)
    with reserve_model_call(user.id, ModelCallKind.MESSAGE) as call_id:
        _start_attempt(conversation, message, body, photo_id, call_id)
        household = Household.from_user(user)
        entries = build_catalog_entries(load_listed_catalog(), household)
        prompt = load_chat_prompt(message, entries, household, language)
        reply_text = _request_reply(message, prompt)
        item_refs = find_item_refs(reply_text, {entry.id: entry.name for entry in entries})
        reply = _store_reply(conversation, message, reply_text, item_refs)
    if reply is None:
        # Raised after the reservation is confirmed: deleting a conversation refunds nothing.
        raise NotFoundError
    return SendResult(conversation, message, reply)


def _start_attempt(
    conversation: Conversation,
    message: Message,
    body: MessageCreate,
    photo_id: UUID | None,
    call_id: UUID,
) -> None:
    message.text = body.text
    message.photo_id = photo_id
    message.focus_item_ids = body.focus_item_ids
    message.status = MessageStatus.SENDING
    message.model_call_id = call_id
    conversation.title = conversation.title or format_excerpt(body.text, MAX_TITLE_LENGTH)
    _append_message(conversation, message)


def _request_reply(message: Message, prompt: Prompt) -> str:
    try:
        return call_model(prompt)
    except Exception:
        _end_attempt(message, MessageStatus.FAILED)
        db.session.commit()
        raise


def _store_reply(
    conversation: Conversation, message: Message, text: str, item_refs: list[UUID]
) -> Message | None:
    lock_model_calls(conversation.user_id)
    if not _end_attempt(message, MessageStatus.SENT):
        return None
    db.session.refresh(conversation)
    if item_refs and conversation.cover_item_id is None:
        conversation.cover_item_id = item_refs[0]
    reply = Message(
        conversation_id=conversation.id,
        role=MessageRole.ASSISTANT,
        text=text,
        item_refs=item_refs,
        status=MessageStatus.SENT,
        reply_to_id=message.id,
    )
    _append_message(conversation, reply)
    return reply


def _end_attempt(message: Message, status: MessageStatus) -> bool:
    """Set `status`. Return False if the message was deleted or retried during the model call."""
    updated_id = db.session.scalar(
        update(Message)
        .where(Message.id == message.id, Message.model_call_id == message.model_call_id)
        .values(status=status)
        .returning(Message.id)
    )
    return updated_id is not None


def _append_message(conversation: Conversation, message: Message) -> None:
    # Strictly increasing timestamps keep the order when the clocks of two servers differ.
    message.created_at = max(get_current_time(), conversation.updated_at + TIMESTAMP_RESOLUTION)
    conversation.updated_at = message.created_at
    conversation.preview = format_excerpt(message.text, MAX_PREVIEW_LENGTH)
    db.session.add(message)
