from dataclasses import replace

import pytest

from aangan.assistant.catalog_entries import build_catalog_entries
from aangan.assistant.household import Household
from aangan.assistant.ranking import rank_entries
from aangan.enums import BudgetBand, ClimateZone
from tests.assistant.starter_catalog import CATALOG, IDS_BY_SLUG, ITEMS_BY_ID

HOUSEHOLD = Household(ClimateZone.WARM_HUMID, BudgetBand.MID, has_pets=False)


def rank_items(question, household=HOUSEHOLD, **options):
    entries = rank_entries(build_catalog_entries(CATALOG, household), question, **options)
    return [ITEMS_BY_ID[entry.id] for entry in entries]


@pytest.mark.parametrize(
    ("question", "expected_slug"),
    [
        ("Is KOTA good in a kitchen?", "kota-stone"),
        ("How long does safedi last?", "limewash"),
        ("My pothos has yellow leaves", "money-plant"),
        ("Is tulsi a safe plant for my cat?", "tulsi"),
    ],
)
def test_item_named_by_name_or_alias_ranks_in_top_two(question, expected_slug):
    assert expected_slug in [item.slug for item in rank_items(question)[:2]]


@pytest.mark.parametrize("question", ["Which plants are safe for my cat?", "बिल्ली के लिए पौधे?"])
def test_pet_question_ranks_safe_plants_first(question):
    assert all(plant.pet_safe for plant in rank_items(question)[:5])


def test_household_with_pets_ranks_safe_plants_first():
    plants = rank_items("Suggest some plants", replace(HOUSEHOLD, has_pets=True))[:5]

    assert all(plant.pet_safe for plant in plants)


@pytest.mark.parametrize("climate_zone", ClimateZone)
def test_fit_orders_equally_relevant_items(climate_zone):
    materials = rank_items(
        "Which low-carbon floor fits my budget?", replace(HOUSEHOLD, climate_zone=climate_zone)
    )[:2]

    assert all(material.category == "flooring" for material in materials)
    assert all(climate_zone in material.climates for material in materials)


def test_focus_precedes_previous_reply_which_precedes_question_words():
    items = rank_items(
        "What about Kota?",
        focus_item_ids=[IDS_BY_SLUG["tulsi"]],
        discussed_item_ids=[IDS_BY_SLUG["limewash"]],
    )

    assert [item.slug for item in items[:3]] == ["tulsi", "limewash", "kota-stone"]


@pytest.mark.parametrize(
    ("question", "expected_names"),
    [("Which floor tiles?", []), ("Is vitrified bad?", ["Vitrified tiles"])],
)
def test_conventional_material_is_omitted_unless_named(question, expected_names):
    items = rank_items(question)

    assert [item.name for item in items if getattr(item, "conventional", False)] == expected_names
