from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aangan.database import Base
from aangan.media.models import format_media_url


class MessageRole(StrEnum):
    USER = auto()
    ASSISTANT = auto()


class MessageStatus(StrEnum):
    SENDING = auto()
    SENT = auto()
    FAILED = auto()


class ModelCallKind(StrEnum):
    MESSAGE = auto()
    NOTE = auto()


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Empty until the first message that has text.
    title: Mapped[str] = mapped_column(default="")
    # The start of the latest message. NULL while the conversation has no message.
    preview: Mapped[str | None]
    # The first material or plant that a reply names.
    cover_item_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "conversation_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    role: Mapped[MessageRole]
    text: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    focus_item_ids: Mapped[list[UUID]] = mapped_column(default=list)
    item_refs: Mapped[list[UUID]] = mapped_column(default=list)
    status: Mapped[MessageStatus]
    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), unique=True
    )
    # The ModelCall of the latest attempt. An earlier attempt that ends late changes nothing.
    model_call_id: Mapped[UUID | None]
    # A retry resets it, which moves the message to the end of the conversation.
    created_at: Mapped[datetime]

    @property
    def photo_url(self) -> str | None:
        return format_media_url(self.photo_id) if self.photo_id else None


class ModelCall(Base):
    """One unit of a user's daily limit. It does not depend on a conversation's lifetime."""

    __tablename__ = "model_calls"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[ModelCallKind]
    ist_date: Mapped[date]
    # Set while the call runs, so that the reservation of a killed process lapses. NULL on success.
    expires_at: Mapped[datetime | None]
