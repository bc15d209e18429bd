"""`create_*` commits a row with defaults. `build_*` returns a valid request body."""

from uuid import uuid4

from aangan.accounts.models import User
from aangan.catalog.models import City, Material, MoodboardTemplate, Plant, Style
from aangan.catalog.service import find_city_by_name
from aangan.database import db
from aangan.enums import (
    BudgetBand,
    ClimateZone,
    MaterialCategory,
    MaterialUnit,
    PlantCare,
    PlantLight,
    RoomType,
    Surface,
    VocLevel,
)

UPDATED_AT = "2027-01-10T10:00:00.000Z"


def create_row(model, **values):
    row = model(**values)
    db.session.add(row)
    db.session.commit()
    return row


def create_city(name="Pune", **overrides):
    """Return the existing city if one has this name."""
    defaults = {"state": "Maharashtra", "aliases": [], "climate_zone": ClimateZone.WARM_HUMID}
    return find_city_by_name(name) or create_row(City, name=name, **defaults | overrides)


def create_user(**overrides):
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "display_name": "Meera",
        "city": create_city(),
        "climate_zone": ClimateZone.WARM_HUMID,
        "budget_band": BudgetBand.MID,
    }
    return create_row(User, **defaults | overrides)


def create_material(**overrides):
    defaults = {
        "slug": uuid4().hex,
        "name": "Clay tile",
        "description": "A fired clay floor tile.",
        "category": MaterialCategory.FLOORING,
        "aliases": [],
        "carbon_score": 2,
        "carbon_kg_per_unit": 0.6,
        "voc_level": VocLevel.ZERO,
        "unit": MaterialUnit.SQFT,
        "price_min_inr": 80,
        "price_max_inr": 120,
        "coverage_per_unit_sqft": 1.0,
        "installed_min_inr_per_sqft": 150,
        "installed_max_inr_per_sqft": 240,
        "climates": list(ClimateZone),
        "surfaces": [Surface.FLOOR],
        "wet_area_safe": True,
        "conventional": False,
    }
    return create_row(Material, **defaults | overrides)


def create_plant(**overrides):
    defaults = {
        "slug": uuid4().hex,
        "name": "Areca palm",
        "description": "A palm with feathery fronds.",
        "botanical_name": "Dypsis lutescens",
        "aliases": [],
        "light": PlantLight.BRIGHT_INDIRECT,
        "care": PlantCare.EASY,
        "pet_safe": True,
        "pollutants": ["formaldehyde"],
        "water_every_days": 5,
        "size_cm": 150,
    }
    return create_row(Plant, **defaults | overrides)


def create_style(**overrides):
    defaults = {
        "slug": uuid4().hex,
        "name": "Minimal",
        "description": "Few things and plenty of daylight.",
        "palette": ["#FFFFFF", "#D8D2C4", "#3A3A38"],
    }
    return create_row(Style, **defaults | overrides)


def create_template(style, **overrides):
    defaults = {"room_type": RoomType.BEDROOM, "material_ids": [], "plant_ids": []}
    return create_row(MoodboardTemplate, style_id=style.id, **defaults | overrides)


def build_estimate_line(material, **overrides):
    return {
        "surface": "floor",
        "materialId": str(material.id),
        "materialName": material.name,
        "category": material.category,
        "unit": material.unit,
        "priceMinInr": material.price_min_inr,
        "priceMaxInr": material.price_max_inr,
        "coveragePerUnitSqft": material.coverage_per_unit_sqft,
        "installedMinInrPerSqft": material.installed_min_inr_per_sqft,
        "installedMaxInrPerSqft": material.installed_max_inr_per_sqft,
        "carbonKgPerUnit": material.carbon_kg_per_unit,
        "areaSqft": 129.16378368000002,
        "unitsNeeded": 142.08016204800003,
        "lowInr": 11366,
        "highInr": 17050,
    } | overrides


def build_estimate(**overrides):
    return {
        "name": "Hall",
        "roomType": "living",
        "lengthM": 4,
        "widthM": 3,
        "heightM": 3,
        "lines": [build_estimate_line(create_material())],
        "totalLowInr": 14200,
        "totalHighInr": 21300,
        "updatedAt": UPDATED_AT,
    } | overrides


def build_air_kit(**overrides):
    return {
        "name": "Bedside",
        "room": "bedroom",
        "items": [{"plantId": str(create_plant().id), "quantity": 2}],
        "updatedAt": UPDATED_AT,
    } | overrides


def build_moodboard(**overrides):
    return {
        "name": "Calm bedroom",
        "roomType": "bedroom",
        "styleId": str(create_style().id),
        "palette": ["#FFFFFF", "#3A3A38"],
        "materialIds": [str(create_material().id)],
        "plantIds": [str(create_plant().id)],
        "notes": None,
        "variantIndex": 0,
        "createdAt": UPDATED_AT,
        "updatedAt": UPDATED_AT,
    } | overrides
