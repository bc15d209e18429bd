"""Orders catalog entries by relevance to a question."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from aangan.assistant.tokens import split_tokens

# Words that identify no item alone, as in "mother-in-law's tongue" and "Low-VOC emulsion".
STOP_TOKENS = frozenset(split_tokens("a and in ka ki low no of one s the"))
FULL_NAME_WEIGHT = 5


@dataclass(frozen=True)
class CatalogEntry:
    """A listed material or plant, as one user's prompt presents it."""

    id: UUID
    name: str
    facts: str
    description: str
    #: One set for the name, and one for each alias.
    name_token_sets: Sequence[frozenset[str]]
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
    question_tokens = frozenset(split_tokens(question))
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
    specific_names = [name for name in entry.name_token_sets if name - entry.topic_tokens]
    is_named = any(name <= question_tokens for name in specific_names)
    topic_match_count = len(entry.topic_tokens & question_tokens)
    partial_match_count = count_name_matches(entry, question_tokens)
    return FULL_NAME_WEIGHT * is_named + partial_match_count + topic_match_count


def count_name_matches(entry: CatalogEntry, question_tokens: frozenset[str]) -> int:
    # Topic words are excluded, so that "plant" does not favour "Snake plant" over "Areca palm".
    name_tokens = frozenset[str]().union(*entry.name_token_sets) - entry.topic_tokens - STOP_TOKENS
    return len(name_tokens & question_tokens)
