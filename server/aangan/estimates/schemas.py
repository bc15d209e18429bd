from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

from pydantic import Field

from aangan.api.schemas import (
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
    require_not_below,
)
from aangan.catalog.schemas import CarbonKg, CoverageSqft, ItemName, PriceInr
from aangan.enums import MaterialCategory, MaterialUnit, RoomType, Surface
from aangan.sync.schemas import SyncedWrite

# The upper bounds admit the largest room with the catalog's extreme price and coverage.
AmountInr = Annotated[int, Field(ge=0, le=10**14)]
SideLengthM = Annotated[float, Field(ge=0.5, le=30)]


class EstimateLine(RequestSchema):
    surface: Surface
    material_id: UUID
    material_name: ItemName
    category: MaterialCategory
    unit: MaterialUnit
    price_min_inr: PriceInr
    price_max_inr: Annotated[PriceInr, require_not_below("price_min_inr")]
    coverage_per_unit_sqft: CoverageSqft
    installed_min_inr_per_sqft: PriceInr | None
    installed_max_inr_per_sqft: PriceInr | None
    carbon_kg_per_unit: CarbonKg
    area_sqft: Annotated[float, Field(gt=0, le=10_000)]
    units_needed: Annotated[float, Field(gt=0, le=2_000_000)]
    low_inr: AmountInr
    high_inr: Annotated[AmountInr, require_not_below("low_inr")]


class EstimateWrite(SyncedWrite):
    name: Annotated[Text, Field(min_length=1, max_length=60)]
    room_type: RoomType
    length_m: SideLengthM
    width_m: SideLengthM
    height_m: Annotated[float, Field(ge=2, le=6)]
    lines: Annotated[list[EstimateLine], Field(min_length=1, max_length=10)]
    total_low_inr: AmountInr
    total_high_inr: Annotated[AmountInr, require_not_below("total_low_inr")]


class EstimateSchema(ResponseSchema):
    id: UUID
    name: str
    room_type: RoomType
    length_m: float
    width_m: float
    height_m: float
    lines: list[EstimateLine]
    total_low_inr: int
    total_high_inr: int
    updated_at: Timestamp


class EstimateList(ResponseSchema):
    items: Iterable[EstimateSchema]
