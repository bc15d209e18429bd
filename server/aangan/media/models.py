from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.clock import get_current_time
from aangan.database import Base


class MediaPurpose(StrEnum):
    CHAT = auto()
    CATALOG = auto()


class ImageSize(StrEnum):
    FULL = auto()
    MEDIUM = auto()
    SMALL = auto()


class Media(Base):
    """An uploaded image: a private JPEG for chat, or a public, ownerless WebP for the catalog."""

    __tablename__ = "media"
    __table_args__ = (
        CheckConstraint("(purpose = 'chat') = (owner_user_id IS NOT NULL)", name="owner"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    purpose: Mapped[MediaPurpose]
    owner_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


def format_media_url(media_id: UUID, size: ImageSize = ImageSize.FULL) -> str:
    return f"/media/{media_id}" if size is ImageSize.FULL else f"/media/{media_id}?size={size}"


class CatalogImageMixin:
    """An optional public image, for any table that curators maintain."""

    thumbnail_size = ImageSize.MEDIUM

    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))

    @property
    def image_url(self) -> str | None:
        return format_media_url(self.image_id) if self.image_id else None

    @property
    def thumbnail_url(self) -> str | None:
        return format_media_url(self.image_id, self.thumbnail_size) if self.image_id else None
