from dataclasses import replace
from itertools import pairwise, product

import pytest

from aangan.assistant.household import Household
from aangan.catalog.items import ListedCatalog
from aangan.enums import BudgetBand, ClimateZone, RoomType
from aangan.moodboards.generation import BOARD_CATEGORIES, BoardItems, generate_board
from tests.assistant.starter_catalog import CATALOG, IDS_BY_SLUG, ITEMS_BY_ID, read_seed_file

HOUSEHOLD = Household(ClimateZone.TEMPERATE, BudgetBand.PREMIUM, has_pets=False)
HOUSEHOLDS = [Household(*values) for values in product(ClimateZone, BudgetBand, [False, True])]
VARIANT_COUNT = 7


def build_template(material_slugs, plant_slugs=()):
    return BoardItems(
        [IDS_BY_SLUG[slug] for slug in material_slugs], [IDS_BY_SLUG[slug] for slug in plant_slugs]
    )


def generate_boards(template, room_type=RoomType.LIVING, household=HOUSEHOLD):
    return [
        generate_board(CATALOG, template, room_type, household, variant_index)
        for variant_index in range(VARIANT_COUNT)
    ]


def get_items(item_ids):
    return [ITEMS_BY_ID[item_id] for item_id in item_ids]


def list_floor_slugs(template, household):
    boards = generate_boards(template, household=household)
    return [ITEMS_BY_ID[board.material_ids[0]].slug for board in boards[:3]]


STARTER_TEMPLATES = [
    pytest.param(
        build_template(template["materialSlugs"], template["plantSlugs"]),
        RoomType(room_type),
        id=f"{style['slug']} {room_type}",
    )
    for style in read_seed_file("styles.json")
    for room_type, template in style["templates"].items()
]
MISSING_TEMPLATES = [pytest.param(None, room, id=f"no template {room}") for room in RoomType]


@pytest.mark.parametrize(("template", "room_type"), STARTER_TEMPLATES + MISSING_TEMPLATES)
def test_every_board_is_complete(template, room_type):
    for household in HOUSEHOLDS:
        for board in generate_boards(template, room_type, household):
            materials, plants = get_items(board.material_ids), get_items(board.plant_ids)
            assert tuple(material.category for material in materials) == BOARD_CATEGORIES
            assert not any(material.conventional for material in materials)
            assert len(set(board.plant_ids)) == 3
            assert not household.has_pets or all(plant.pet_safe for plant in plants)


@pytest.mark.parametrize(("template", "room_type"), STARTER_TEMPLATES + MISSING_TEMPLATES)
def test_consecutive_boards_differ(template, room_type):
    for household in HOUSEHOLDS:
        boards = generate_boards(template, room_type, household)
        item_sets = [{*board.material_ids, *board.plant_ids} for board in boards]
        assert all(first != second for first, second in pairwise(item_sets))


def test_rotation_follows_template_order():
    template = build_template(["kota-stone", "cork-flooring"])

    assert list_floor_slugs(template, HOUSEHOLD) == ["kota-stone", "cork-flooring", "kota-stone"]


def test_material_unsuited_to_climate_is_skipped():
    template = build_template(["kota-stone", "cork-flooring"])
    household = replace(HOUSEHOLD, climate_zone=ClimateZone.COLD)

    assert set(list_floor_slugs(template, household)) == {"cork-flooring"}


def test_unsuited_material_is_used_when_category_has_no_other():
    household = replace(HOUSEHOLD, climate_zone=ClimateZone.COLD)

    assert set(list_floor_slugs(build_template(["kota-stone"]), household)) == {"kota-stone"}


def test_material_within_budget_comes_first():
    template = build_template(["reclaimed-teak-flooring", "kota-stone"])
    household = replace(HOUSEHOLD, budget_band=BudgetBand.ECONOMY)

    assert list_floor_slugs(template, household)[:2] == ["kota-stone", "reclaimed-teak-flooring"]


def test_pet_safe_template_plant_precedes_catalog_plants():
    template = build_template(["kota-stone"], ["snake-plant", "moth-orchid"])

    board = generate_boards(template, household=replace(HOUSEHOLD, has_pets=True))[0]

    assert board.plant_ids[0] == IDS_BY_SLUG["moth-orchid"]


def test_template_without_alternatives_still_varies():
    template = build_template(["kota-stone"], ["snake-plant", "tulsi", "zz-plant"])

    first_board, second_board, *_ = generate_boards(template)

    assert set(first_board.plant_ids) != set(second_board.plant_ids)


def test_bathroom_without_template_uses_wet_area_materials():
    for board in generate_boards(None, RoomType.BATHROOM):
        assert all(material.wet_area_safe for material in get_items(board.material_ids))


def test_empty_catalog_gives_empty_board():
    board = generate_board(ListedCatalog([], []), None, RoomType.STUDY, HOUSEHOLD, 3)

    assert board == BoardItems([], [])
