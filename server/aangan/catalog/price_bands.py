"""A material's price band: the third of its category that its mid price per sqft falls in."""

from bisect import bisect_left
from collections.abc import Sequence

from aangan.catalog.schemas import MaterialColumns, MaterialSchema
from aangan.enums import BudgetBand, MaterialCategory

BUDGET_BAND_ORDER = list(BudgetBand)


def add_price_bands(materials: Sequence[MaterialColumns]) -> list[MaterialSchema]:
    """Only unarchived materials define the thirds. Equal prices share the lower band."""
    listed_prices: dict[MaterialCategory, list[float]] = {
        category: [] for category in MaterialCategory
    }
    for material in sorted(materials, key=_calculate_mid_price_per_sqft):
        if not material.archived:
            listed_prices[material.category].append(_calculate_mid_price_per_sqft(material))
    return [
        MaterialSchema(
            **dict(material), price_band=_select_band(material, listed_prices[material.category])
        )
        for material in materials
    ]


def _calculate_mid_price_per_sqft(material: MaterialColumns) -> float:
    return (material.price_min_inr + material.price_max_inr) / 2 / material.coverage_per_unit_sqft


def _select_band(material: MaterialColumns, sorted_prices: Sequence[float]) -> BudgetBand:
    cheaper_count = bisect_left(sorted_prices, _calculate_mid_price_per_sqft(material))
    # An archived material can cost more than every listed one, or have none to compare with.
    band_index = cheaper_count * len(BUDGET_BAND_ORDER) // max(len(sorted_prices), 1)
    return BUDGET_BAND_ORDER[min(band_index, len(BUDGET_BAND_ORDER) - 1)]
