"""Creating, listing and deleting conversations, and reading their messages."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from aangan.api.errors import NotFoundError
from aangan.api.pagination import Page, fetch_page
from aangan.assistant.model_calls import get_call_lifetime, lock_model_calls
from aangan.assistant.models import Conversation, Message, MessageStatus
from aangan.clock import get_current_time
from aangan.database import db

PAGE_SIZE = 30


def create_conversation(user_id: UUID, conversation_id: UUID) -> Conversation:
    now = get_current_time()
    db.session.execute(
        insert(Conversation)
        .values(id=conversation_id, user_id=user_id, created_at=now, updated_at=now)
        .on_conflict_do_nothing()
    )
    db.session.commit()
    return get_conversation(user_id, conversation_id)


def get_conversation(user_id: UUID, conversation_id: UUID) -> Conversation:
    conversation = db.session.scalar(
        select(Conversation).where(
            Conversation.id == conversation_id, Conversation.user_id == user_id
        )
    )
    if conversation is None:
        raise NotFoundError
    return conversation


def list_conversations(user_id: UUID, cursor: str | None) -> Page[Conversation]:
    statement = select(Conversation).where(
        Conversation.user_id == user_id, Conversation.preview.is_not(None)
    )
    return fetch_page(statement, Conversation.updated_at, Conversation.id, cursor, PAGE_SIZE)


def delete_conversation(user_id: UUID, conversation_id: UUID) -> None:
    lock_model_calls(user_id)
    conversation = get_conversation(user_id, conversation_id)
    db.session.execute(delete(Conversation).where(Conversation.id == conversation.id))
    db.session.commit()


def list_messages(conversation: Conversation, cursor: str | None) -> Page[Message]:
    fail_expired_messages(conversation)
    db.session.commit()
    statement = select(Message).where(Message.conversation_id == conversation.id)
    return fetch_page(statement, Message.created_at, Message.id, cursor, PAGE_SIZE)


def fail_expired_messages(conversation: Conversation) -> None:
    """Mark as failed the messages whose process ended during the model call."""
    db.session.execute(
        update(Message)
        .where(
            Message.conversation_id == conversation.id,
            Message.status == MessageStatus.SENDING,
            Message.created_at <= get_current_time() - get_call_lifetime(),
        )
        .values(status=MessageStatus.FAILED)
    )
