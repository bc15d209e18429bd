"""The one error shape, and the handlers that convert every exception to it."""

from flask import Flask, Response, current_app, request
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from aangan.api.schemas import ResponseSchema


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    field_errors: dict[str, str]


class ApiError(Exception):
    """An error response. `code` is stable; `message` is shown to the user."""

    def __init__(
        self, status: int, code: str, message: str, field_errors: dict[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.status = status
        self.code = code
        self.message = message
        self.field_errors = field_errors or {}


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "Please sign in again")


class ForbiddenError(ApiError):
    def __init__(self, message: str = "Your account can't do this") -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    def __init__(self, message: str = "We couldn't find that") -> None:
        super().__init__(404, "not_found", message)


class PayloadTooLargeError(ApiError):
    def __init__(self, message: str = "That is too large to send") -> None:
        super().__init__(413, "payload_too_large", message)


class FieldValidationError(ApiError):
    """`field_errors` maps camelCase field names to messages."""

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(422, "validation_failed", "Some details need a correction", field_errors)


class RateLimitedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(429, "rate_limited", message)


def _render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    response = Response(body.model_dump_json(), error.status, mimetype="application/json")
    # A cache may otherwise store a 404, such as that of an image which is restored later.
    response.headers["Cache-Control"] = "no-store"
    if error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _convert_http_exception(error: HTTPException) -> ApiError:
    match error.code:
        case 404:
            return NotFoundError()
        case 405:
            return ApiError(405, "method_not_allowed", "That action isn't available here")
        case 413:
            return PayloadTooLargeError()
        case int(status) if status < 500:
            return ApiError(status, "bad_request", "We couldn't read that request")
        case _:
            return ApiError(500, "internal_error", "Something went wrong, try again")


def _render_http_exception(error: HTTPException) -> Response:
    response = _render_api_error(_convert_http_exception(error))
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or ())
    return response


def _render_database_outage(error: Exception) -> Response:
    current_app.logger.error("Database unavailable in %s: %s", request.endpoint, error)
    return _render_api_error(
        ApiError(503, "service_unavailable", "Aangan is unavailable right now, try again shortly")
    )


def _render_constraint_violation(error: IntegrityError) -> Response:
    # Services validate first, so this is a lost race. The error's detail text quotes row values.
    current_app.logger.warning("%s in %s", type(error.orig).__name__, request.endpoint)
    return _render_api_error(ApiError(409, "conflict", "That was just changed, try again"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    # Flask logs an unhandled exception and passes it here as InternalServerError.
    app.register_error_handler(HTTPException, _render_http_exception)
    app.register_error_handler(IntegrityError, _render_constraint_violation)
    for error_class in (OperationalError, InterfaceError, PoolTimeoutError):
        app.register_error_handler(error_class, _render_database_outage)
