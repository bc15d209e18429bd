"""Base classes and field types for request and response schemas."""

from collections.abc import Hashable
from datetime import UTC, datetime
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)

HashableT = TypeVar("HashableT", bound=Hashable)


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
    )


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def reject_duplicates(values: list[HashableT]) -> list[HashableT]:
    if len(set(values)) != len(values):
        raise ValueError("Remove the repeated entry")
    return values


def require_not_below(minimum_field_name: str) -> AfterValidator:
    """Validate the upper end of a range against a field that is declared before it."""

    def validate_maximum(maximum: int | None, info: ValidationInfo) -> int | None:
        minimum = info.data.get(minimum_field_name)
        if minimum is not None and maximum is not None and maximum < minimum:
            raise ValueError("The maximum can't be below the minimum")
        return maximum

    return AfterValidator(validate_maximum)


def _normalize_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError("Check the date and time on your phone")
    # Responses carry milliseconds. A finer stored value would differ from its own replay.
    return timestamp.astimezone(UTC).replace(microsecond=timestamp.microsecond // 1000 * 1000)


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# Trimmed text. Length limits count code points. PostgreSQL cannot store NUL.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(_normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
