"""The `operation` decorator: request parsing and response serialization from annotations."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any, get_type_hints

from flask import Response, request
from pydantic import BaseModel, TypeAdapter, ValidationError

from aangan.api.conditional import ConditionalJson
from aangan.api.errors import NotFoundError
from aangan.api.validation import convert_validation_error
from aangan.enums import Role

ViewResult = BaseModel | ConditionalJson[Any] | Response | None


@dataclass(frozen=True)
class Operation:
    """What the access check and the OpenAPI generator need to know about a view."""

    status: int
    public: bool
    role: Role | None
    body_schema: type[BaseModel] | None
    form_schema: type[BaseModel] | None
    query_schema: type[BaseModel] | None
    path_adapters: dict[str, TypeAdapter[Any]]
    return_type: Any


_operations_by_view: dict[Callable[..., object], Operation] = {}


def get_operation(view: Callable[..., object]) -> Operation:
    return _operations_by_view[view]


def operation(
    *,
    status: int = 200,
    public: bool = False,
    role: Role | None = None,
    max_body_bytes: int | None = None,
) -> Callable[[Callable[..., ViewResult]], Callable[..., Response]]:
    """Declare a view as an API operation.

    The parameters `body` (JSON), `form` (multipart) and `query` receive validated instances of
    their annotated schemas. Any other parameter is a path parameter. A view that returns None
    responds with 204. The caller needs a session unless `public` is set, and `role` if given.
    """

    def decorate_view(view: Callable[..., ViewResult]) -> Callable[..., Response]:
        annotations = get_type_hints(view, include_extras=True)
        declaration = Operation(
            status=status,
            public=public,
            role=role,
            return_type=annotations.pop("return"),
            body_schema=annotations.pop("body", None),
            form_schema=annotations.pop("form", None),
            query_schema=annotations.pop("query", None),
            path_adapters={name: TypeAdapter(hint) for name, hint in annotations.items()},
        )

        @wraps(view)
        def handle_request(**path_values: object) -> Response:
            if max_body_bytes is not None:
                request.max_content_length = max_body_bytes
            result = view(**_parse_path(declaration, path_values), **_parse_input(declaration))
            return _create_response(result, status)

        _operations_by_view[handle_request] = declaration
        return handle_request

    return decorate_view


def _parse_path(declaration: Operation, path_values: dict[str, object]) -> dict[str, object]:
    try:
        return {
            name: adapter.validate_python(path_values[name])
            for name, adapter in declaration.path_adapters.items()
        }
    except ValidationError:
        raise NotFoundError from None


def _parse_input(declaration: Operation) -> dict[str, BaseModel]:
    arguments = {}
    try:
        if schema := declaration.query_schema:
            arguments["query"] = schema.model_validate(request.args.to_dict(), by_name=False)
        if schema := declaration.body_schema:
            arguments["body"] = schema.model_validate_json(
                request.get_data(), strict=True, by_name=False
            )
        if schema := declaration.form_schema:
            form_fields = {**request.form.to_dict(), **request.files.to_dict()}
            arguments["form"] = schema.model_validate(form_fields, by_name=False)
    except ValidationError as error:
        raise convert_validation_error(error) from None
    return arguments


def _create_response(result: ViewResult, status: int) -> Response:
    if isinstance(result, Response):
        return result
    if isinstance(result, ConditionalJson):
        response = result.create_response()
    elif result is None:
        response = Response(status=204)
    else:
        response = Response(result.model_dump_json(), status, content_type="application/json")
    # The app keeps its own per-user cache; an HTTP cache would outlive sign-out.
    response.headers["Cache-Control"] = "no-store"
    return response
