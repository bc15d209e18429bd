"""JSON responses with an ETag, If-None-Match handling and gzip."""

import gzip
import hashlib
from functools import cached_property
from typing import Generic, TypeVar

from flask import Response, request
from pydantic import BaseModel

GZIP_LEVEL = 6

SchemaT = TypeVar("SchemaT", bound=BaseModel)


class ConditionalJson(Generic[SchemaT]):
    """A serialized response body. An instance can be cached and reused across requests."""

    def __init__(self, content: SchemaT) -> None:
        self._body = content.model_dump_json().encode()
        self._etag = hashlib.blake2b(self._body, digest_size=12).hexdigest()

    @cached_property
    def _gzip_body(self) -> bytes:
        return gzip.compress(self._body, GZIP_LEVEL)

    def create_response(self) -> Response:
        # The ETag is weak because the gzip and identity encodings share it.
        headers = {"ETag": f'W/"{self._etag}"', "Vary": "Accept-Encoding"}
        if request.if_none_match.contains_weak(self._etag):
            return Response(status=304, headers=headers)
        if request.accept_encodings["gzip"]:
            headers["Content-Encoding"] = "gzip"
            return Response(self._gzip_body, headers=headers, content_type="application/json")
        return Response(self._body, headers=headers, content_type="application/json")
