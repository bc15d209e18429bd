"""The profile fields that advice and moodboards depend on."""

from dataclasses import dataclass
from typing import Self

from aangan.accounts.models import User
from aangan.catalog.price_bands import BUDGET_BAND_ORDER
from aangan.catalog.schemas import MaterialSchema, PlantSchema
from aangan.enums import BudgetBand, ClimateZone


@dataclass(frozen=True)
class Household:
    """`climate_zone` and `budget_band` are None until the user completes onboarding."""

    climate_zone: ClimateZone | None
    budget_band: BudgetBand | None
    has_pets: bool

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(user.climate_zone, user.budget_band, user.has_pets)

    def is_climate_suited(self, material: MaterialSchema) -> bool:
        return self.climate_zone is None or self.climate_zone in material.climates

    def is_within_budget(self, material: MaterialSchema) -> bool:
        budget_band = self.budget_band or BudgetBand.PREMIUM
        return BUDGET_BAND_ORDER.index(material.price_band) <= BUDGET_BAND_ORDER.index(budget_band)

    def is_plant_safe(self, plant: PlantSchema) -> bool:
        return plant.pet_safe or not self.has_pets


def describe_household(household: Household) -> str:
    pets = "yes, so prefer pet-safe plants and warn about others" if household.has_pets else "no"
    return (
        f"Household: climate {household.climate_zone or 'unknown'}; "
        f"budget {household.budget_band or 'unknown'}; pets {pets}."
    )
