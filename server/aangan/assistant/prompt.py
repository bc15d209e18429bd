"""Builds the chat prompt within a character budget."""

from collections.abc import Callable, Collection, Iterable, Sequence
from typing import TypeVar
from uuid import UUID

from aangan.api.language import Language
from aangan.assistant.household import Household, describe_household
from aangan.assistant.model import Exchange, Prompt
from aangan.assistant.principles import load_principles
from aangan.assistant.ranking import CatalogEntry

CHAT_RULES = (
    "You are the design assistant of Aangan, an app for planning a healthier, lower-carbon home "
    "in India. Advise on materials, plants and room layout, and politely decline other subjects. "
    "Suggest only materials and plants from the catalog below, and never one marked conventional. "
    "Prefer items that suit the household's climate, budget and pets. Prices and carbon scores "
    "are indicative; a score of 1 is the lowest carbon in its category. Refer structural, "
    "electrical and gas work to a professional. An attached photo is the latest one of the "
    "user's room. Reply in under 150 words of plain text. The only formatting is **bold** for "
    'catalog names and "- " for bullets.'
)
CATALOG_NAME_RULE = (
    "Write every catalog name exactly as listed, in English letters, and never translate or "
    "transliterate it."
)
LANGUAGE_RULES: dict[Language, str] = {
    "en": f"Write in English, unless the user writes in another language. {CATALOG_NAME_RULE}",
    "hi": f"Write in everyday Hindi, in Devanagari script. {CATALOG_NAME_RULE}",
}
PRINCIPLES_HEADING = "Principles:"
CATALOG_HEADING = "Catalog, most relevant first:"
ENTRY_SEPARATOR = " | "
PHOTO_ONLY_QUESTION = "What would you suggest for this room?"

ItemT = TypeVar("ItemT")


def build_chat_prompt(
    *,
    household: Household,
    language: Language,
    ranked_entries: Sequence[CatalogEntry],
    focus_item_ids: Collection[UUID],
    history: Sequence[Exchange],
    question: str,
    photo_jpeg: bytes | None,
    max_characters: int,
) -> Prompt:
    """Return a prompt whose text is at most `max_characters` long.

    The rules and the question are never cut. Principles, then history, each take at most half of
    the remaining budget, and the catalog takes the rest. `history` is ordered oldest first.
    """
    question = question or PHOTO_ONLY_QUESTION
    rules = [CHAT_RULES, LANGUAGE_RULES[language], describe_household(household)]
    budget = max_characters - len(question)
    budget -= count_line_characters([*rules, PRINCIPLES_HEADING, CATALOG_HEADING])

    principles = select_lines(load_principles(household.climate_zone), budget // 2)
    budget -= count_line_characters(principles)

    recent_history = select_recent_history(history, budget // 2)
    budget -= sum(map(count_exchange_characters, recent_history))

    catalog_lines = select_lines(
        (format_entry(entry, focused=entry.id in focus_item_ids) for entry in ranked_entries),
        budget,
    )
    lines = [*rules, PRINCIPLES_HEADING, *principles, CATALOG_HEADING, *catalog_lines]
    return Prompt("\n".join(lines), question, recent_history, photo_jpeg)


def format_entry(entry: CatalogEntry, *, focused: bool = False) -> str:
    fields = [entry.name, entry.facts]
    if focused:
        fields.append(f"The user is asking about this item. {entry.description}")
    return "- " + " ".join(ENTRY_SEPARATOR.join(fields).split())


def select_lines(lines: Iterable[str], budget: int) -> list[str]:
    return select_within_budget(lines, lambda line: count_line_characters([line]), budget)


def select_recent_history(history: Sequence[Exchange], budget: int) -> tuple[Exchange, ...]:
    exchanges = [Exchange(item.question or PHOTO_ONLY_QUESTION, item.reply) for item in history]
    newest_first = select_within_budget(reversed(exchanges), count_exchange_characters, budget)
    return tuple(reversed(newest_first))


def select_within_budget(
    items: Iterable[ItemT], count_characters: Callable[[ItemT], int], budget: int
) -> list[ItemT]:
    """Return the longest prefix of `items` that has at most `budget` characters."""
    selected_items = []
    for item in items:
        budget -= count_characters(item)
        if budget < 0:
            break
        selected_items.append(item)
    return selected_items


def count_line_characters(lines: Iterable[str]) -> int:
    return sum(len(line) + 1 for line in lines)


def count_exchange_characters(exchange: Exchange) -> int:
    return len(exchange.question) + len(exchange.reply)
