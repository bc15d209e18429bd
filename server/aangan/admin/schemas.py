from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from aangan.api.schemas import (
    RequestSchema,
    ResponseSchema,
    Text,
    reject_duplicates,
    require_not_below,
)
from aangan.catalog.schemas import CarbonKg, CoverageSqft, ItemName, Palette, PriceInr
from aangan.enums import (
    ClimateZone,
    MaterialCategory,
    MaterialUnit,
    PlantCare,
    PlantLight,
    RoomType,
    Surface,
    VocLevel,
)
from aangan.media.schemas import MediaUrl
from aangan.vendors.phone_numbers import PhoneNumber
from aangan.vendors.schemas import VendorSchema

Unique = AfterValidator(reject_duplicates)
ShortText = Annotated[Text, Field(min_length=1, max_length=60)]
ShortTextList = Annotated[list[ShortText], Field(max_length=20)]
TemplateItemIds = Annotated[list[UUID], Field(min_length=1, max_length=50), Unique]


class CityWrite(RequestSchema):
    name: ShortText
    state: ShortText
    aliases: ShortTextList
    climate_zone: ClimateZone


class CatalogItemWrite(RequestSchema):
    name: ItemName
    description: Annotated[Text, Field(min_length=1, max_length=1000)]
    image_url: MediaUrl | None
    archived: bool


class MaterialWrite(CatalogItemWrite):
    category: MaterialCategory
    aliases: ShortTextList
    carbon_score: Annotated[int, Field(ge=1, le=5)]
    carbon_kg_per_unit: CarbonKg
    voc_level: VocLevel
    unit: MaterialUnit
    price_min_inr: PriceInr
    price_max_inr: Annotated[PriceInr, require_not_below("price_min_inr")]
    coverage_per_unit_sqft: CoverageSqft
    installed_min_inr_per_sqft: PriceInr | None
    installed_max_inr_per_sqft: Annotated[
        PriceInr | None, require_not_below("installed_min_inr_per_sqft")
    ]
    climates: Annotated[list[ClimateZone], Field(min_length=1), Unique]
    surfaces: Annotated[list[Surface], Field(min_length=1), Unique]
    wet_area_safe: bool
    conventional: bool

    @field_validator("coverage_per_unit_sqft")
    @classmethod
    def require_unit_coverage_for_sqft(cls, coverage: float, info: ValidationInfo) -> float:
        if info.data.get("unit") is MaterialUnit.SQFT and coverage != 1:
            raise ValueError("Coverage is 1 for a material priced per sqft")
        return coverage

    @field_validator("installed_max_inr_per_sqft")
    @classmethod
    def require_both_installed_rates(cls, maximum: int | None, info: ValidationInfo) -> int | None:
        # An invalid minimum is absent from info.data and has its own error.
        minimum = info.data.get("installed_min_inr_per_sqft", maximum)
        if (minimum is None) != (maximum is None):
            raise ValueError("Enter both installed rates, or neither")
        return maximum


class PlantWrite(CatalogItemWrite):
    botanical_name: ItemName
    aliases: ShortTextList
    light: PlantLight
    care: PlantCare
    pet_safe: bool
    pollutants: ShortTextList
    water_every_days: Annotated[int, Field(ge=1, le=365)]
    size_cm: Annotated[int, Field(ge=1, le=1000)]


class StyleWrite(CatalogItemWrite):
    palette: Palette


class TemplateWrite(RequestSchema):
    style_id: UUID
    room_type: RoomType
    material_ids: TemplateItemIds
    plant_ids: TemplateItemIds
    image_url: MediaUrl | None
    archived: bool


class TemplateSchema(ResponseSchema):
    id: UUID
    style_id: UUID
    room_type: RoomType
    material_ids: list[UUID]
    plant_ids: list[UUID]
    image_url: str | None
    thumbnail_url: str | None
    archived: bool


class TemplateList(ResponseSchema):
    items: list[TemplateSchema]


class VendorWrite(RequestSchema):
    name: ItemName
    city: ShortText
    categories: Annotated[list[MaterialCategory], Field(min_length=1), Unique]
    rating: Annotated[float, Field(ge=0, le=5)]
    phone_number: PhoneNumber
    image_url: MediaUrl | None
    active: bool


class AdminVendor(VendorSchema):
    active: bool
    owner_user_id: UUID | None


class AdminVendorList(ResponseSchema):
    items: list[AdminVendor]


class VendorOwnerWrite(RequestSchema):
    user_id: UUID
