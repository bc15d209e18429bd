from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, exists, func, select

from aangan.api.errors import (
    FieldValidationError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
)
from aangan.clock import get_current_time
from aangan.database import Base, db
from aangan.dependencies import get_dependencies
from aangan.media.images import encode_catalog_image, encode_chat_photo, encode_thumbnail
from aangan.media.models import ImageSize, Media, MediaPurpose
from aangan.settings import get_settings

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
UNREFERENCED_MEDIA_LIFETIME = timedelta(hours=24)
THUMBNAIL_EDGE_PIXELS = {ImageSize.SMALL: 270, ImageSize.MEDIUM: 400}


def get_storage_key(media_id: UUID, size: ImageSize = ImageSize.FULL) -> str:
    return f"{media_id}-{size}"


def store_upload(content: bytes, purpose: MediaPurpose, uploader_id: UUID) -> Media:
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError("Choose a photo of at most 10 MB")
    if purpose is MediaPurpose.CHAT:
        _enforce_upload_limit(uploader_id)
    # Release the pooled connection: encoding can wait for other requests' images.
    db.session.close()
    if purpose is MediaPurpose.CHAT:
        encoded = encode_chat_photo(content)
        media = Media(id=uuid4(), purpose=purpose, owner_user_id=uploader_id)
    else:
        encoded = encode_catalog_image(content)
        media = Media(id=uuid4(), purpose=purpose)
    # The row is committed first: the clean-up jobs can only find a file through its row.
    db.session.add(media)
    db.session.commit()
    get_dependencies().media_storage.write(get_storage_key(media.id), encoded)
    return media


def find_image(media_id: UUID) -> bytes | None:
    return get_dependencies().media_storage.read(get_storage_key(media_id))


def read_image(media_id: UUID) -> bytes:
    content = find_image(media_id)
    if content is None:
        raise NotFoundError
    return content


def read_catalog_image(media_id: UUID, size: ImageSize) -> bytes:
    """A thumbnail is encoded and stored on its first request."""
    if size is ImageSize.FULL:
        return read_image(media_id)
    storage = get_dependencies().media_storage
    key = get_storage_key(media_id, size)
    thumbnail = storage.read(key)
    if thumbnail is None:
        thumbnail = encode_thumbnail(read_image(media_id), THUMBNAIL_EDGE_PIXELS[size])
        storage.write(key, thumbnail)
    return thumbnail


def resolve_chat_photo_url(photo_url: str, owner_id: UUID) -> UUID:
    """Return the media ID of `photo_url`, which must be a chat upload of `owner_id`."""
    return _resolve_media_url(photo_url, "photoUrl", Media.owner_user_id == owner_id)


def resolve_catalog_image_url(image_url: str | None) -> UUID | None:
    if image_url is None:
        return None
    return _resolve_media_url(image_url, "imageUrl", Media.purpose == MediaPurpose.CATALOG)


def delete_media(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows and their files. A failure before the commit keeps the rows."""
    storage = get_dependencies().media_storage
    for media_id in db.session.scalars(delete(Media).where(*conditions).returning(Media.id)):
        for size in ImageSize:
            storage.delete(get_storage_key(media_id, size))


def delete_unreferenced_media() -> None:
    """Delete old uploads that no foreign key in any table points to."""
    unreferenced_conditions = [
        ~exists().where(foreign_key.parent == Media.id)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
    cutoff = get_current_time() - UNREFERENCED_MEDIA_LIFETIME
    delete_media(Media.created_at < cutoff, *unreferenced_conditions)
    db.session.commit()


def _resolve_media_url(url: str, field_name: str, condition: ColumnElement[bool]) -> UUID:
    error = FieldValidationError({field_name: "Upload the photo again"})
    try:
        media_id = UUID(url.removeprefix("/media/"))
    except ValueError:
        raise error from None
    if not db.session.scalar(select(exists().where(Media.id == media_id, condition))):
        raise error
    return media_id


def _enforce_upload_limit(owner_id: UUID) -> None:
    upload_count = db.session.execute(
        select(func.count()).where(
            Media.owner_user_id == owner_id,
            Media.created_at > get_current_time() - timedelta(days=1),
        )
    ).scalar_one()
    if upload_count >= get_settings().uploads_per_user_per_day:
        raise RateLimitedError("Too many photos for one day, try again tomorrow")
