from uuid import UUID

from flask import Blueprint, Response

from aangan.accounts.access import authenticate_request, get_caller
from aangan.api.errors import ForbiddenError, NotFoundError
from aangan.api.operations import operation
from aangan.database import db
from aangan.enums import Role
from aangan.media.models import Media, MediaPurpose, format_media_url
from aangan.media.schemas import MediaQuery, MediaUpload, UploadedMedia
from aangan.media.service import MAX_UPLOAD_BYTES, read_catalog_image, read_image, store_upload

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
@operation(status=201, max_body_bytes=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_media(form: MediaUpload) -> UploadedMedia:
    """Only curators can upload with the `catalog` purpose."""
    caller = get_caller()
    if form.purpose is MediaPurpose.CATALOG and caller.role is not Role.CURATOR:
        raise ForbiddenError
    media = store_upload(form.file.read(), form.purpose, caller.user_id)
    return UploadedMedia(url=format_media_url(media.id))


@blueprint.get("/media/<uuid:id>")
@operation(public=True)
def get_media(id: UUID, query: MediaQuery) -> Response:
    """A catalog image is public. A chat photo has one size and requires its owner's token."""
    media = db.session.get(Media, id)
    if media is None:
        raise NotFoundError
    if media.purpose is MediaPurpose.CATALOG:
        # Release the pooled connection: a first request for a thumbnail encodes it.
        db.session.close()
        return Response(
            read_catalog_image(id, query.size),
            content_type="image/webp",
            headers={"Cache-Control": "public, max-age=31536000, immutable"},
        )
    if authenticate_request().user_id != media.owner_user_id:
        raise NotFoundError
    return Response(
        read_image(id), content_type="image/jpeg", headers={"Cache-Control": "private, no-store"}
    )
