"""Word tokenization shared by catalog ranking and item-name matching."""

import re
import unicodedata

# Latin and Devanagari runs are separate tokens, so a Hindi suffix does not alter an English name.
# \w is unsuitable: it excludes Devanagari vowel signs.
WORD_PATTERN = re.compile(r"[0-9a-z\u00df-\u024f]+|[\u0900-\u0963\u0966-\u097f]+")
# The size of the caches of tokenized catalog text: enough for about 3,000 items.
TOKEN_CACHE_SIZE = 16_384


def split_tokens(text: str) -> list[str]:
    """Return the words of `text`, case-folded and with English plurals removed."""
    normalized_text = unicodedata.normalize("NFKC", text).casefold()
    return [stem_word(word) for word in WORD_PATTERN.findall(normalized_text)]


def stem_word(word: str) -> str:
    """Map an English singular and its regular plural to one stem: lily and lilies to "lili"."""
    if len(word) <= 2:
        return word
    stem = (word if word.endswith("ss") else word.removesuffix("s")).removesuffix("e")
    return stem.removesuffix("y") + "i" if stem.endswith("y") else stem
