"""Orders catalog entries by relevance to a question."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from aangan.assistant.tokens import split_tokens

# Function words that occur in aliases, such as "mother-in-law's tongue" and "mitti ki eent".
STOP_TOKENS = frozenset(split_tokens("a and in ka ki no of one s the"))
NAME_MATCH_WEIGHT = 2


@dataclass(frozen=True)
class CatalogEntry:
    """A listed material or plant, as one user's prompt presents it."""

    id: UUID
    name: str
    facts: str
    description: str
    name_tokens: frozenset[str]
    topic_tokens: frozenset[str]
    #: 0 when the item suits the user's climate, budget and pets; higher is a worse fit.
    fit_penalty: int
    conventional: bool = False


def rank_entries(
    entries: Sequence[CatalogEntry],
    question: str,
    focus_item_ids: Collection[UUID] = (),
    discussed_item_ids: Collection[UUID] = (),
) -> list[CatalogEntry]:
    """Sort by focus, then mention in the previous reply, then the question's words, then fit.

    A conventional material is omitted unless the user asks about it.
    """
    question_tokens = frozenset(split_tokens(question)) - STOP_TOKENS
    candidates = [
        entry
        for entry in entries
        if not entry.conventional
        or entry.id in focus_item_ids
        or count_name_matches(entry, question_tokens) > 0
    ]
    return sorted(
        candidates,
        key=lambda entry: (
            entry.id not in focus_item_ids,
            entry.id not in discussed_item_ids,
            -calculate_relevance(entry, question_tokens),
            entry.conventional,
            entry.fit_penalty,
            entry.name,
        ),
    )


def calculate_relevance(entry: CatalogEntry, question_tokens: frozenset[str]) -> int:
    topic_match_count = len(entry.topic_tokens & question_tokens)
    return NAME_MATCH_WEIGHT * count_name_matches(entry, question_tokens) + topic_match_count


def count_name_matches(entry: CatalogEntry, question_tokens: frozenset[str]) -> int:
    # Topic words are excluded, so that "plant" does not favour "Snake plant" over "Areca palm".
    return len((entry.name_tokens - entry.topic_tokens) & question_tokens)
