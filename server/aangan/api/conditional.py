"""JSON responses with an ETag, If-None-Match handling and gzip."""

import gzip
import hashlib
from collections.abc import Callable
from functools import cache
from typing import Generic, Self, TypeVar

from flask import Response, request
from pydantic import BaseModel
from pydantic_core import to_json

GZIP_LEVEL = 6

SchemaT = TypeVar("SchemaT", bound=BaseModel)


class ConditionalJson(Generic[SchemaT]):
    """A response body and its ETag. An instance of `from_content` can serve many requests."""

    def __init__(self, etag: str, load_body: Callable[[], bytes]) -> None:
        self._etag = etag
        self._load_body = load_body
        self._load_gzip_body = cache(lambda: gzip.compress(load_body(), GZIP_LEVEL))

    @classmethod
    def from_content(cls, content: SchemaT) -> Self:
        body = to_json(content)
        return cls(_compute_etag(body), lambda: body)

    @classmethod
    def from_version(cls, version: str, load_content: Callable[[], SchemaT]) -> Self:
        """Call `load_content` only if the client does not have `version`."""
        return cls(_compute_etag(version.encode()), lambda: to_json(load_content()))

    def create_response(self) -> Response:
        # The ETag is weak because the gzip and identity encodings share it.
        headers = {"ETag": f'W/"{self._etag}"', "Vary": "Accept-Encoding"}
        if request.if_none_match.contains_weak(self._etag):
            return Response(status=304, headers=headers)
        if request.accept_encodings["gzip"]:
            headers["Content-Encoding"] = "gzip"
            body = self._load_gzip_body()
        else:
            body = self._load_body()
        return Response(body, headers=headers, content_type="application/json")


def _compute_etag(content: bytes) -> str:
    return hashlib.blake2b(content, digest_size=12).hexdigest()
