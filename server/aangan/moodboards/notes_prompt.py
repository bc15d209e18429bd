"""Builds the prompt for a moodboard's note, and checks the result."""

from collections.abc import Sequence

from aangan.api.language import Language
from aangan.assistant.household import Household, describe_household
from aangan.assistant.model import Prompt
from aangan.assistant.prompt import CATALOG_HEADING, LANGUAGE_RULES, format_entry
from aangan.assistant.ranking import CatalogEntry
from aangan.moodboards.schemas import MAX_NOTES_LENGTH

NOTE_MIN_WORDS = 60
NOTE_MAX_WORDS = 120
NOTE_RULES = (
    "You write the designer's note on a moodboard for an Indian home. Explain how the materials "
    "and plants listed below work together and why they suit the household. Mention no other "
    "products. Write one paragraph of about 90 words of plain text, with no heading or formatting."
)


def build_note_prompt(
    *,
    household: Household,
    language: Language,
    room_type: str,
    style_name: str,
    style_description: str,
    entries: Sequence[CatalogEntry],
) -> Prompt:
    lines = [
        NOTE_RULES,
        LANGUAGE_RULES[language],
        describe_household(household),
        CATALOG_HEADING,
        *map(format_entry, entries),
    ]
    question = f"Room: {room_type}. Style: {style_name}. {style_description}"
    return Prompt("\n".join(lines), question)


def parse_note(reply: str) -> str | None:
    """Return `reply` as one plain paragraph, or None if its length is out of range."""
    words = reply.replace("**", "").split()
    note = " ".join(words)
    has_valid_word_count = NOTE_MIN_WORDS <= len(words) <= NOTE_MAX_WORDS
    return note if has_valid_word_count and len(note) <= MAX_NOTES_LENGTH else None
