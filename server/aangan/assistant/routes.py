from uuid import UUID

from flask import Blueprint

from aangan.accounts.access import get_caller, get_current_user
from aangan.api.language import get_request_language
from aangan.api.operations import operation
from aangan.api.pagination import PageQuery
from aangan.assistant import conversations, messages
from aangan.assistant.schemas import (
    ConversationCreate,
    ConversationPage,
    ConversationSchema,
    MessageCreate,
    MessageExchange,
    MessagePage,
)

blueprint = Blueprint("assistant", __name__)


@blueprint.get("/conversations")
@operation()
def list_conversations(query: PageQuery) -> ConversationPage:
    """Conversations that have a message, most recently active first."""
    page = conversations.list_conversations(get_caller().user_id, query.cursor)
    return ConversationPage.model_validate(page)


@blueprint.post("/conversations")
@operation(status=201)
def create_conversation(body: ConversationCreate) -> ConversationSchema:
    """Repeating an ID returns the existing conversation."""
    conversation = conversations.create_conversation(get_caller().user_id, body.id)
    return ConversationSchema.model_validate(conversation)


@blueprint.delete("/conversations/<uuid:id>")
@operation()
def delete_conversation(id: UUID) -> None:
    conversations.delete_conversation(get_caller().user_id, id)


@blueprint.get("/conversations/<uuid:id>/messages")
@operation()
def list_messages(id: UUID, query: PageQuery) -> MessagePage:
    conversation = conversations.get_conversation(get_caller().user_id, id)
    page = conversations.list_messages(conversation, query.cursor)
    return MessagePage.model_validate(
        {"conversation": conversation, "items": page.items, "next_cursor": page.next_cursor}
    )


@blueprint.post("/conversations/<uuid:id>/messages")
@operation()
def send_message(id: UUID, body: MessageCreate) -> MessageExchange:
    """Blocks until the model replies, in the language of `Accept-Language`.

    Repeating the ID of a failed message retries it. Repeating any other ID returns the stored
    result, and neither calls the model nor counts towards the daily limit.
    """
    result = messages.send_message(get_current_user(), id, body, get_request_language())
    return MessageExchange.model_validate(result)
