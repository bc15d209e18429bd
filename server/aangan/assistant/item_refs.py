"""Finds the catalog items that a reply names."""

import re
from collections.abc import Mapping
from functools import lru_cache
from uuid import UUID

from aangan.assistant.tokens import TOKEN_CACHE_SIZE, split_tokens

BRACKETED_PART_PATTERN = re.compile(r"\([^)]*\)")
CLAUSE_SEPARATOR_PATTERN = re.compile(r"[.,;:!?\n\u0964]")
CLAUSE_SEPARATOR_TOKEN = "."


def find_item_refs(reply: str, names_by_id: Mapping[UUID, str]) -> list[UUID]:
    """Return the IDs of the items named in `reply`, in order of first occurrence.

    Names match as whole words, ignoring case, plural and a bracketed part. The longest name
    consumes its words first, so "Cork insulation board" does not also match an item "Cork".
    """
    reply_tokens: list[str | None] = list(split_clause_tokens(reply))
    distinct_tokens = set(reply_tokens)
    patterns = [
        (list(name_tokens), item_id)
        for item_id, name in names_by_id.items()
        for name_tokens in split_name_variants(name)
        if distinct_tokens.issuperset(name_tokens)
    ]
    ids_by_index: dict[int, UUID] = {}
    for name_tokens, item_id in sorted(patterns, key=lambda pattern: -len(pattern[0])):
        for start, token in enumerate(reply_tokens):
            end = start + len(name_tokens)
            if token in name_tokens[:1] and reply_tokens[start:end] == name_tokens:
                ids_by_index[start] = item_id
                reply_tokens[start:end] = [None] * len(name_tokens)
    return list(dict.fromkeys(ids_by_index[index] for index in sorted(ids_by_index)))


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def split_name_variants(name: str) -> tuple[tuple[str, ...], ...]:
    """Return the tokens of `name`, with and without its bracketed part."""
    variants = (name, BRACKETED_PART_PATTERN.sub("", name))
    return tuple(tuple(split_clause_tokens(variant)) for variant in variants)


def split_clause_tokens(text: str) -> list[str]:
    """Tokenize `text` with a separator between clauses, so that no name matches across one."""
    tokens: list[str] = []
    for clause in CLAUSE_SEPARATOR_PATTERN.split(text):
        tokens += [*split_tokens(clause), CLAUSE_SEPARATOR_TOKEN]
    return tokens[:-1]
