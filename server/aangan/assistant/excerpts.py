"""Single-line excerpts of message text, for conversation titles and previews."""

import re

MARKUP_PATTERN = re.compile(r"\*\*|^\s*[-*] ", re.MULTILINE)


def format_excerpt(text: str, max_length: int) -> str:
    """Remove markup and line breaks, and truncate to `max_length` at a space if there is one."""
    line = " ".join(MARKUP_PATTERN.sub("", text).split())
    if len(line) <= max_length:
        return line
    return (line[:max_length].rpartition(" ")[0] or line[: max_length - 1]) + "…"
