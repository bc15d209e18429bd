"""Converts materials and plants to the entries that ranking and prompts use."""

from functools import lru_cache

from aangan.assistant.household import Household
from aangan.assistant.ranking import CatalogEntry
from aangan.assistant.tokens import TOKEN_CACHE_SIZE, split_tokens
from aangan.catalog.items import ListedCatalog
from aangan.catalog.schemas import MaterialSchema, PlantSchema
from aangan.enums import MaterialCategory, PlantCare, PlantLight

# Words that a question uses for a property, in English, Hindi and romanized Hindi.
MATERIAL_WORDS = "material मटीरियल"
CATEGORY_WORDS = {
    MaterialCategory.FLOORING: "floor flooring tile farsh फ़र्श फर्श फ़्लोर टाइल",
    MaterialCategory.WALL_FINISH: "wall finish plaster tile cladding deewar दीवार दीवारों प्लास्टर",
    MaterialCategory.PAINT: "paint painting colour color wall rang deewar पेंट रंग दीवार दीवारों",
    MaterialCategory.ROOFING: "roof roofing terrace chhat छत",
    MaterialCategory.STRUCTURE: "structure build masonry brick block partition ईंट ब्लॉक",
    MaterialCategory.INSULATION: "insulation insulate heat cool warm noise गर्मी ठंड ठंडा शोर",
    MaterialCategory.FURNITURE_BOARD: "furniture board wardrobe cabinet shelf फ़र्नीचर अलमारी",
}
WET_AREA_WORDS = "bathroom balcony wet damp monsoon rain seelan बाथरूम बालकनी सीलन बारिश"
PLANT_WORDS = "plant greenery paudha paudhe पौधा पौधे पौधों"
PET_SAFE_WORDS = "pet cat kitten dog puppy safe पालतू बिल्ली कुत्ता कुत्ते सुरक्षित"
EASY_CARE_WORDS = "easy beginner maintenance आसान"
LIGHT_WORDS = {
    PlantLight.LOW: "dark dim shade corner अंधेरे कोने",
    PlantLight.MEDIUM: "shade",
    PlantLight.BRIGHT_INDIRECT: "bright window खिड़की",
    PlantLight.DIRECT_SUN: "sun sunny balcony terrace धूप बालकनी",
}

# An unsuitable climate or a risk to pets outweighs the other penalties combined.
UNSUITABLE_PENALTY = 3
MAX_LOW_CARBON_SCORE = 2


def build_catalog_entries(catalog: ListedCatalog, household: Household) -> list[CatalogEntry]:
    return [
        *(build_material_entry(material, household) for material in catalog.materials),
        *(build_plant_entry(plant, household) for plant in catalog.plants),
    ]


def build_material_entry(material: MaterialSchema, household: Household) -> CatalogEntry:
    facts = [
        material.category.replace("_", " "),
        f"carbon {material.carbon_score}",
        f"{material.voc_level} VOC",
        f"Rs {material.price_min_inr}-{material.price_max_inr}/{material.unit}",
    ]
    topic_words = [MATERIAL_WORDS, CATEGORY_WORDS[material.category]]
    fit_penalty = int(material.carbon_score > MAX_LOW_CARBON_SCORE)
    if material.wet_area_safe:
        facts.append("suits wet areas")
        topic_words.append(WET_AREA_WORDS)
    if not household.is_climate_suited(material):
        facts.append("unsuited to this climate")
        fit_penalty += UNSUITABLE_PENALTY
    if not household.is_within_budget(material):
        facts.append("above budget")
        fit_penalty += 1
    if material.conventional:
        facts.append("conventional")
    return CatalogEntry(
        id=material.id,
        name=material.name,
        facts=", ".join(facts),
        description=material.description,
        name_token_sets=[collect_tokens(name) for name in (material.name, *material.aliases)],
        topic_tokens=collect_tokens(*topic_words),
        fit_penalty=fit_penalty,
        conventional=material.conventional,
    )


def build_plant_entry(plant: PlantSchema, household: Household) -> CatalogEntry:
    facts = [
        "plant",
        f"{plant.light.replace('_', ' ')} light",
        f"{plant.care} care",
        f"water every {plant.water_every_days} days",
        "pet-safe" if plant.pet_safe else "keep away from pets",
    ]
    topic_words = [PLANT_WORDS, LIGHT_WORDS[plant.light]]
    fit_penalty = 0 if household.is_plant_safe(plant) else UNSUITABLE_PENALTY
    if plant.pet_safe:
        topic_words.append(PET_SAFE_WORDS)
    if plant.care is PlantCare.EASY:
        topic_words.append(EASY_CARE_WORDS)
    else:
        fit_penalty += 1
    return CatalogEntry(
        id=plant.id,
        name=plant.name,
        facts=", ".join(facts),
        description=plant.description,
        name_token_sets=[
            collect_tokens(name) for name in (plant.name, plant.botanical_name, *plant.aliases)
        ],
        topic_tokens=collect_tokens(*topic_words),
        fit_penalty=fit_penalty,
    )


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def collect_tokens(*phrases: str) -> frozenset[str]:
    return frozenset(split_tokens(" ".join(phrases)))
