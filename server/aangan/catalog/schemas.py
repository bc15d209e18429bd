import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from aangan.api.schemas import ResponseSchema, Text
from aangan.enums import (
    BudgetBand,
    ClimateZone,
    MaterialCategory,
    MaterialUnit,
    PlantCare,
    PlantLight,
    Surface,
    VocLevel,
)

HEX_COLOR_PATTERN = re.compile(r"#?([0-9a-fA-F]{6})")


def _normalize_hex_color(color: str) -> str:
    match = HEX_COLOR_PATTERN.fullmatch(color)
    if match is None:
        raise ValueError("Use hex colours such as #A4513A")
    return f"#{match[1].upper()}"


Palette = Annotated[
    list[Annotated[Text, AfterValidator(_normalize_hex_color)]], Field(min_length=1, max_length=10)
]

# Bounds that catalog entries and the estimate lines copied from them share.
ItemName = Annotated[Text, Field(min_length=1, max_length=80)]
PriceInr = Annotated[int, Field(ge=0, le=1_000_000)]
CoverageSqft = Annotated[float, Field(ge=0.01, le=10_000)]
CarbonKg = Annotated[float, Field(ge=0, le=100_000)]


class CitySchema(ResponseSchema):
    id: UUID
    name: str
    state: str
    aliases: list[str]
    climate_zone: ClimateZone


class CatalogItemSchema(ResponseSchema):
    id: UUID
    slug: str
    name: str
    description: str
    image_url: str | None
    thumbnail_url: str | None
    archived: bool


class MaterialColumns(CatalogItemSchema):
    """The fields of a material that do not depend on other materials."""

    category: MaterialCategory
    aliases: list[str]
    carbon_score: int
    carbon_kg_per_unit: float
    voc_level: VocLevel
    unit: MaterialUnit
    price_min_inr: int
    price_max_inr: int
    coverage_per_unit_sqft: float
    installed_min_inr_per_sqft: int | None
    installed_max_inr_per_sqft: int | None
    climates: list[ClimateZone]
    surfaces: list[Surface]
    wet_area_safe: bool
    conventional: bool


class MaterialSchema(MaterialColumns):
    price_band: BudgetBand


class PlantSchema(CatalogItemSchema):
    botanical_name: str
    aliases: list[str]
    light: PlantLight
    care: PlantCare
    pet_safe: bool
    pollutants: list[str]
    water_every_days: int
    size_cm: int


class StyleSchema(CatalogItemSchema):
    palette: list[str]


class CityList(ResponseSchema):
    items: list[CitySchema]


class MaterialList(ResponseSchema):
    items: list[MaterialSchema]


class PlantList(ResponseSchema):
    items: list[PlantSchema]


class StyleList(ResponseSchema):
    items: list[StyleSchema]
