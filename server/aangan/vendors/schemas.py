from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from aangan.api.comma_separated import CommaSeparated
from aangan.api.schemas import RequestSchema, ResponseSchema, Text
from aangan.enums import MaterialCategory


class VendorQuery(RequestSchema):
    city: Annotated[Text, Field(max_length=60)] | None = None
    category: CommaSeparated[MaterialCategory] | None = None
    # The row offset. A city has few enough vendors that OFFSET stays cheap.
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,6}$")] | None = None


class VendorSchema(ResponseSchema):
    id: UUID
    name: str
    city: str = Field(validation_alias=AliasPath("city", "name"))
    categories: list[MaterialCategory]
    rating: float = Field(description="0 means not rated.")
    phone_number: str
    image_url: str | None
    thumbnail_url: str | None
    accepts_requests: bool


class VendorPage(ResponseSchema):
    items: list[VendorSchema]
    next_cursor: str | None
    total_count: int = Field(description="The number of matching vendors on all pages.")
