"""Converts Pydantic's validation errors to messages that a form shows beside its fields."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails

from aangan.api.errors import ApiError, FieldValidationError

MAX_FIELD_ERROR_COUNT = 30
DEFAULT_MESSAGE = "This value isn't valid"
MESSAGE_TEMPLATES = {
    "missing": "This is required",
    "extra_forbidden": "This field isn't allowed",
    "string_too_short": "Use at least {min_length} characters",
    "string_too_long": "Use at most {max_length} characters",
    "string_pattern_mismatch": "This contains characters that aren't allowed",
    "too_short": "Add at least {min_length}",
    "too_long": "Use at most {max_length}",
    "greater_than": "Must be more than {gt:.15g}",
    "greater_than_equal": "Must be at least {ge:.15g}",
    "less_than": "Must be less than {lt:.15g}",
    "less_than_equal": "Must be at most {le:.15g}",
    "int_type": "Enter a whole number",
    "float_type": "Enter a number",
    "enum": "Choose one of the listed options",
    "value_error": "{error}",
}


def _format_message(detail: ErrorDetails) -> str:
    context = detail.get("ctx", {})
    if detail["type"] == "string_too_short" and context["min_length"] == 1:
        return MESSAGE_TEMPLATES["missing"]
    return MESSAGE_TEMPLATES.get(detail["type"], DEFAULT_MESSAGE).format(**context)


def convert_validation_error(error: ValidationError) -> ApiError:
    """Key each message by its top-level field: an error in `palette[2]` is keyed `palette`."""
    field_errors: dict[str, str] = {}
    for detail in error.errors(include_url=False, include_input=False)[:MAX_FIELD_ERROR_COUNT]:
        if detail["loc"]:
            field_errors.setdefault(str(detail["loc"][0]), _format_message(detail))
        elif detail["type"] == "value_error":
            return ApiError(422, "validation_failed", _format_message(detail))
        else:
            return ApiError(400, "bad_request", "The request must be a JSON object")
    return FieldValidationError(field_errors)
