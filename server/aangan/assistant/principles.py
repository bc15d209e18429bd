"""Reads the design principles for a climate zone from the seed directory."""

import re
from functools import cache

from aangan.enums import ClimateZone
from aangan.settings import SEED_DIRECTORY

PRINCIPLES_PATH = SEED_DIRECTORY / "climate-principles.md"
SECTION_PATTERN = re.compile(r"^## ", re.MULTILINE)
ALL_ZONES_MARKER = "(all zones)"


@cache
def load_principles(climate_zone: ClimateZone | None) -> tuple[str, ...]:
    """Return the bullet lines for `climate_zone`, followed by those for all zones."""
    _introduction, *sections = SECTION_PATTERN.split(PRINCIPLES_PATH.read_text(encoding="utf-8"))
    bullets: list[str] = []
    for section in sections:
        heading, *lines = section.splitlines()
        if f"`{climate_zone}`" in heading or ALL_ZONES_MARKER in heading:
            bullets += [line for line in lines if line.startswith("- ")]
    return tuple(bullets)
