from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, BeforeValidator, Field, ValidationInfo, field_validator

from aangan.api.comma_separated import CommaSeparated
from aangan.api.pagination import PageQuery
from aangan.api.schemas import RequestSchema, ResponseSchema, Text, Timestamp
from aangan.enums import MaterialCategory, MaterialUnit, RoomType, Surface
from aangan.estimates.schemas import EstimateSchema
from aangan.quotes.models import Timeline
from aangan.quotes.statuses import QuoteStatus
from aangan.vendors.phone_numbers import MobileNumber
from aangan.vendors.schemas import VendorSchema

MAX_REPLY_AMOUNT_INR = 1_000_000_000


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BLANK_AS_NONE = BeforeValidator(_convert_blank_to_none)
ReplyText = Annotated[Annotated[Text, Field(max_length=1000)] | None, BLANK_AS_NONE]


class QuoteCreation(RequestSchema):
    id: UUID
    vendor_id: UUID
    estimate_id: UUID | None = None
    description: Annotated[Text, Field(min_length=20, max_length=1000)]
    timeline: Timeline
    contact_time: Annotated[Text, Field(min_length=1, max_length=100)]
    mobile_number: Annotated[MobileNumber | None, BLANK_AS_NONE] = None


class QuoteUpdate(RequestSchema):
    status: QuoteStatus
    reply_amount_inr: Annotated[int, Field(ge=1, le=MAX_REPLY_AMOUNT_INR)] | None = None
    reply_note: ReplyText = None
    decline_reason: ReplyText = None

    @field_validator("reply_amount_inr", "reply_note", "decline_reason")
    @classmethod
    def require_matching_status(cls, value: object, info: ValidationInfo) -> object:
        is_decline_field = info.field_name == "decline_reason"
        required_status = QuoteStatus.DECLINED if is_decline_field else QuoteStatus.QUOTED
        if value is not None and info.data.get("status") is not required_status:
            raise ValueError(f"This applies only to a {required_status} request")
        return value


class InboxQuery(PageQuery):
    status: CommaSeparated[QuoteStatus] | None = None


class QuoteStateSchema(ResponseSchema):
    """The fields that a status change affects and that both parties see."""

    id: UUID
    status: QuoteStatus
    reply_amount_inr: int | None
    previous_amount_inr: int | None
    reply_note: str | None
    decline_reason: str | None
    mobile_number: str | None
    updated_at: Timestamp


class _SharedQuoteFields(QuoteStateSchema):
    description: str
    timeline: Timeline
    contact_time: str
    created_at: Timestamp


class QuoteRequestSchema(_SharedQuoteFields):
    """The homeowner's view."""

    vendor: VendorSchema
    estimate_id: UUID | None
    estimate_snapshot: EstimateSchema | None
    homeowner_read_at: Timestamp | None
    has_unread_reply: bool


class QuantityLine(ResponseSchema):
    surface: Surface
    material_id: UUID
    material_name: str
    category: MaterialCategory
    unit: MaterialUnit
    area_sqft: float
    units_needed: float


class EstimateQuantities(ResponseSchema):
    name: str
    room_type: RoomType
    length_m: float
    width_m: float
    height_m: float
    lines: list[QuantityLine]


class InboxRequestSchema(_SharedQuoteFields):
    """The vendor's view, without the estimate's prices or the homeowner's email address."""

    homeowner_name: str | None = Field(validation_alias=AliasPath("homeowner", "display_name"))
    homeowner_city: str | None = Field(
        None, validation_alias=AliasPath("homeowner", "city", "name")
    )
    estimate_snapshot: EstimateQuantities | None


class QuoteRequestPage(ResponseSchema):
    items: list[QuoteRequestSchema]
    next_cursor: str | None


class InboxPage(ResponseSchema):
    items: list[InboxRequestSchema]
    next_cursor: str | None


class QuoteCounts(ResponseSchema):
    unread_reply_count: int
    new_request_count: int
