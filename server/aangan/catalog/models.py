from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from aangan.database import Base, create_enum_array_type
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
from aangan.media.models import CatalogImageMixin, ImageSize


class CatalogVersion(Base):
    """One row. A trigger replaces `version` on any write to a table in the catalog lists."""

    __tablename__ = "catalog_version"

    version: Mapped[UUID] = mapped_column(primary_key=True)


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (Index("ix_cities_name", text("lower(name)"), unique=True),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    state: Mapped[str]
    aliases: Mapped[list[str]]
    climate_zone: Mapped[ClimateZone]


class CatalogItem(CatalogImageMixin, Base):
    """Items are archived, never deleted, so saved records can refer to them by ID."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    slug: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    description: Mapped[str]
    archived: Mapped[bool] = mapped_column(server_default="false")


class Material(CatalogItem):
    __tablename__ = "materials"
    __table_args__ = (
        CheckConstraint("carbon_score BETWEEN 1 AND 5", name="carbon_score"),
        CheckConstraint("price_min_inr <= price_max_inr", name="price_range"),
        CheckConstraint("coverage_per_unit_sqft > 0", name="coverage"),
    )

    thumbnail_size = ImageSize.SMALL

    category: Mapped[MaterialCategory]
    aliases: Mapped[list[str]]
    carbon_score: Mapped[int]
    carbon_kg_per_unit: Mapped[float]
    voc_level: Mapped[VocLevel]
    unit: Mapped[MaterialUnit]
    price_min_inr: Mapped[int]
    price_max_inr: Mapped[int]
    coverage_per_unit_sqft: Mapped[float]
    installed_min_inr_per_sqft: Mapped[int | None]
    installed_max_inr_per_sqft: Mapped[int | None]
    climates: Mapped[list[ClimateZone]] = mapped_column(create_enum_array_type(ClimateZone))
    surfaces: Mapped[list[Surface]] = mapped_column(create_enum_array_type(Surface))
    wet_area_safe: Mapped[bool]
    conventional: Mapped[bool]


class Plant(CatalogItem):
    __tablename__ = "plants"

    botanical_name: Mapped[str]
    aliases: Mapped[list[str]]
    light: Mapped[PlantLight]
    care: Mapped[PlantCare]
    pet_safe: Mapped[bool]
    pollutants: Mapped[list[str]]
    water_every_days: Mapped[int]
    size_cm: Mapped[int]


class Style(CatalogItem):
    __tablename__ = "styles"

    palette: Mapped[list[str]]


class MoodboardTemplate(CatalogImageMixin, Base):
    """The candidate materials and plants for one style and room, in order of preference."""

    __tablename__ = "moodboard_templates"
    __table_args__ = (UniqueConstraint("style_id", "room_type"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    style_id: Mapped[UUID] = mapped_column(ForeignKey("styles.id"))
    room_type: Mapped[RoomType]
    material_ids: Mapped[list[UUID]]
    plant_ids: Mapped[list[UUID]]
    archived: Mapped[bool] = mapped_column(server_default="false")
