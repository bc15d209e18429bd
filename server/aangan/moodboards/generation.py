"""Selects a board's materials and plants. The functions are pure and deterministic."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from aangan.assistant.household import Household
from aangan.catalog.items import ListedCatalog
from aangan.catalog.schemas import CatalogItemSchema, MaterialSchema, PlantSchema
from aangan.enums import MaterialCategory, PlantCare, PlantLight, RoomType

BOARD_CATEGORIES = (
    MaterialCategory.FLOORING,
    MaterialCategory.WALL_FINISH,
    MaterialCategory.PAINT,
    MaterialCategory.FURNITURE_BOARD,
)
BOARD_PLANT_COUNT = 3
WET_ROOM_TYPES = frozenset({RoomType.BATHROOM, RoomType.BALCONY})

ItemT = TypeVar("ItemT", bound=CatalogItemSchema)


@dataclass(frozen=True)
class BoardItems:
    """The items of a generated board, or the candidates of a template in order of preference."""

    material_ids: Sequence[UUID]
    plant_ids: Sequence[UUID]


def generate_board(
    catalog: ListedCatalog,
    template: BoardItems | None,
    room_type: RoomType,
    household: Household,
    variant_index: int,
) -> BoardItems:
    material_pools = build_material_pools(catalog, template, room_type, household)
    # One spare plant keeps consecutive boards different when no material has an alternative.
    has_alternative = any(len(pool) > 1 for pool in material_pools)
    min_plant_count = BOARD_PLANT_COUNT if has_alternative else BOARD_PLANT_COUNT + 1
    plant_pool = build_plant_pool(catalog, template, room_type, household, min_plant_count)
    return BoardItems(
        [rotate_items(pool, variant_index)[0].id for pool in material_pools],
        [plant.id for plant in rotate_items(plant_pool, variant_index)[:BOARD_PLANT_COUNT]],
    )


def build_material_pools(
    catalog: ListedCatalog, template: BoardItems | None, room_type: RoomType, household: Household
) -> list[list[MaterialSchema]]:
    """Return the non-empty list of eligible materials for each of BOARD_CATEGORIES that has one."""
    materials = [material for material in catalog.materials if not material.conventional]
    if template:
        materials = select_by_id(materials, template.material_ids)
    else:
        materials = [
            material
            for material in sorted(materials, key=lambda material: material.carbon_score)
            if material.wet_area_safe or room_type not in WET_ROOM_TYPES
        ]
    materials.sort(key=lambda material: not household.is_within_budget(material))

    pools = []
    for category in BOARD_CATEGORIES:
        candidates = [material for material in materials if material.category is category]
        if candidates:
            pools.append(list(filter(household.is_climate_suited, candidates)) or candidates)
    return pools


def build_plant_pool(
    catalog: ListedCatalog,
    template: BoardItems | None,
    room_type: RoomType,
    household: Household,
    min_count: int,
) -> list[PlantSchema]:
    """Return the template's eligible plants, extended from the catalog to `min_count`."""
    plants = sorted(
        filter(household.is_plant_safe, catalog.plants),
        key=lambda plant: (not is_light_suited(plant, room_type), plant.care is not PlantCare.EASY),
    )
    if template:
        pool = select_by_id(plants, template.plant_ids)
    else:
        pool = [plant for plant in plants if is_light_suited(plant, room_type)]
    pool_ids = {plant.id for plant in pool}
    other_plants = [plant for plant in plants if plant.id not in pool_ids]
    return pool + other_plants[: max(0, min_count - len(pool))]


def is_light_suited(plant: PlantSchema, room_type: RoomType) -> bool:
    if room_type is RoomType.BALCONY:
        return plant.light in (PlantLight.BRIGHT_INDIRECT, PlantLight.DIRECT_SUN)
    return plant.light is not PlantLight.DIRECT_SUN


def select_by_id(items: Sequence[ItemT], item_ids: Sequence[UUID]) -> list[ItemT]:
    items_by_id = {item.id: item for item in items}
    return [items_by_id[item_id] for item_id in item_ids if item_id in items_by_id]


def rotate_items(items: list[ItemT], offset: int) -> list[ItemT]:
    start_index = offset % len(items) if items else 0
    return items[start_index:] + items[:start_index]
