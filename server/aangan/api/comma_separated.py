"""The field type of a query parameter that lists several values, such as `?status=sent,viewed`."""

from typing import Annotated, TypeVar

from pydantic import BeforeValidator, WithJsonSchema

ItemT = TypeVar("ItemT")


def _split_values(text: str) -> list[str]:
    return text.replace(",", " ").split()


CommaSeparated = Annotated[
    tuple[ItemT, ...], BeforeValidator(_split_values), WithJsonSchema({"type": "string"})
]
