"""Enumerations that several features share. Each becomes a named OpenAPI component."""

from enum import StrEnum, auto


class Role(StrEnum):
    HOMEOWNER = auto()
    VENDOR = auto()
    CURATOR = auto()


class ClimateZone(StrEnum):
    HOT_DRY = auto()
    WARM_HUMID = auto()
    COMPOSITE = auto()
    TEMPERATE = auto()
    COLD = auto()


class BudgetBand(StrEnum):
    ECONOMY = auto()
    MID = auto()
    PREMIUM = auto()


class MaterialCategory(StrEnum):
    FLOORING = auto()
    WALL_FINISH = auto()
    PAINT = auto()
    ROOFING = auto()
    STRUCTURE = auto()
    INSULATION = auto()
    FURNITURE_BOARD = auto()


class VocLevel(StrEnum):
    ZERO = auto()
    LOW = auto()
    MEDIUM = auto()


class MaterialUnit(StrEnum):
    SQFT = auto()
    LITRE = auto()
    PIECE = auto()


class Surface(StrEnum):
    FLOOR = auto()
    WALLS = auto()
    CEILING = auto()


class RoomType(StrEnum):
    LIVING = auto()
    BEDROOM = auto()
    KITCHEN = auto()
    BATHROOM = auto()
    BALCONY = auto()
    STUDY = auto()


class PlantLight(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    BRIGHT_INDIRECT = auto()
    DIRECT_SUN = auto()


class PlantCare(StrEnum):
    EASY = auto()
    MODERATE = auto()
    DEMANDING = auto()


class ItemType(StrEnum):
    MATERIAL = auto()
    PLANT = auto()
