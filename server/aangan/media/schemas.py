from typing import Annotated

from pydantic import Field, InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from aangan.api.schemas import RequestSchema, ResponseSchema, Text
from aangan.media.models import ImageSize, MediaPurpose

MediaUrl = Annotated[Text, Field(max_length=100)]


class MediaUpload(RequestSchema):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]
    purpose: MediaPurpose


class UploadedMedia(ResponseSchema):
    url: str


class MediaQuery(RequestSchema):
    size: ImageSize = ImageSize.FULL
