from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from aangan.api.errors import FieldValidationError
from aangan.api.schemas import RequestSchema, ResponseSchema, Text, Timestamp
from aangan.assistant.models import MessageRole, MessageStatus
from aangan.media.schemas import MediaUrl

MAX_MESSAGE_LENGTH = 2000
MAX_FOCUS_ITEM_COUNT = 5


class ConversationCreate(RequestSchema):
    id: UUID


class ConversationSchema(ResponseSchema):
    id: UUID
    title: str
    preview: str | None
    cover_item_id: UUID | None
    created_at: Timestamp
    updated_at: Timestamp


class ConversationPage(ResponseSchema):
    items: list[ConversationSchema]
    next_cursor: str | None


class MessageCreate(RequestSchema):
    id: UUID
    text: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)]
    photo_url: MediaUrl | None = None
    focus_item_ids: list[UUID] = Field(default=[], max_length=MAX_FOCUS_ITEM_COUNT)

    @model_validator(mode="after")
    def require_text_or_photo(self) -> Self:
        if not self.text and self.photo_url is None:
            raise FieldValidationError({"text": "Type a question or add a photo"})
        return self


class MessageSchema(ResponseSchema):
    id: UUID
    conversation_id: UUID
    role: MessageRole
    text: str
    photo_url: str | None
    focus_item_ids: list[UUID]
    item_refs: list[UUID]
    status: MessageStatus
    created_at: Timestamp


class MessagePage(ResponseSchema):
    """Newest first."""

    conversation: ConversationSchema
    items: list[MessageSchema]
    next_cursor: str | None


class MessageExchange(ResponseSchema):
    """`reply` is null while an earlier request for the same message is still running."""

    conversation: ConversationSchema
    message: MessageSchema
    reply: MessageSchema | None
