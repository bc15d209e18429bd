from uuid import uuid4

import pytest

from aangan.assistant.household import Household
from aangan.assistant.model import Exchange
from aangan.assistant.principles import load_principles
from aangan.assistant.prompt import CHAT_RULES, PHOTO_ONLY_QUESTION, build_chat_prompt
from aangan.assistant.ranking import CatalogEntry
from aangan.enums import BudgetBand, ClimateZone
from dev.fake_model import parse_catalog_names

ENTRIES = [
    CatalogEntry(uuid4(), f"Item {index}", "fact, " * 12, "", [], frozenset(), 0)
    for index in range(500)
]
HISTORY = [Exchange(f"Question {index}", "word " * 100) for index in range(40)]


def build_prompt(**overrides):
    defaults = {
        "household": Household(ClimateZone.COLD, BudgetBand.ECONOMY, has_pets=True),
        "language": "en",
        "ranked_entries": ENTRIES,
        "focus_item_ids": [],
        "history": HISTORY,
        "question": "Which floor?",
        "photo_jpeg": None,
        "max_characters": 10_000,
    }
    return build_chat_prompt(**defaults | overrides)


@pytest.mark.parametrize("max_characters", [5_000, 10_000, 40_000])
@pytest.mark.parametrize("question", ["Why?", "x" * 2000], ids=["short", "longest"])
def test_500_items_and_40_exchanges_fit_budget_with_rules_intact(max_characters, question):
    prompt = build_prompt(question=question, max_characters=max_characters)

    history_text = "".join(exchange.question + exchange.reply for exchange in prompt.history)
    assert len(prompt.instructions + history_text + prompt.question) <= max_characters
    assert prompt.instructions.startswith(CHAT_RULES)
    assert prompt.question == question
    assert "Item 0" in parse_catalog_names(prompt.instructions)


def test_truncation_drops_least_relevant_items():
    names = parse_catalog_names(build_prompt().instructions)

    assert 20 < len(names) < 500
    assert names == [entry.name for entry in ENTRIES[: len(names)]]


def test_truncation_drops_oldest_exchanges():
    history = build_prompt().history

    assert 2 < len(history) < 40
    assert list(history) == HISTORY[-len(history) :]


def test_instructions_describe_household():
    assert "climate cold; budget economy; pets yes" in build_prompt().instructions


def test_instructions_hold_principles_of_own_zone_and_indoor_air():
    instructions = build_prompt().instructions

    assert "Trombe wall" in instructions
    assert "carbon monoxide" in instructions
    assert "khus screens" not in instructions


@pytest.mark.parametrize("climate_zone", ClimateZone)
def test_every_climate_zone_has_own_principles(climate_zone):
    assert len(load_principles(climate_zone)) > len(load_principles(None))


def test_photo_without_text_gets_default_question():
    prompt = build_prompt(question="", history=[Exchange("", "A bright room.")])

    assert prompt.question == prompt.history[0].question == PHOTO_ONLY_QUESTION
