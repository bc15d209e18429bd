"""Fictional, model-written vendors for development and end-to-end tests."""

from typing import NamedTuple
from uuid import NAMESPACE_URL, uuid5

from aangan.accounts.models import User
from aangan.accounts.service import get_or_create_user
from aangan.catalog.models import City
from aangan.catalog.service import get_city_by_name
from aangan.database import db
from aangan.enums import BudgetBand, MaterialCategory
from aangan.vendors.models import Vendor
from aangan.vendors.ownership import link_owner


class SampleVendor(NamedTuple):
    name: str
    categories: str
    rating: float
    # The owner signs in as <login>@example.test. None leaves the listing unlinked.
    login: str | None


SAMPLE_VENDORS_BY_CITY = {
    "Pune": (
        SampleVendor("Sahyadri Lime Works", "wall_finish paint", 4.8, "vendor"),
        SampleVendor("Mitti Floors", "flooring", 4.6, "mitti"),
        SampleVendor("Deccan Earth Builders", "structure roofing", 4.4, "deccan"),
        SampleVendor("Mula Cane and Board", "furniture_board flooring", 4.2, "mula"),
        SampleVendor("Sheetal Cool Roofs", "insulation roofing", 0, "sheetal"),
        SampleVendor("Kasba Rang Ghar", "paint", 4.1, None),
    ),
    "Mumbai": (
        SampleVendor("Konkan Clay Studio", "flooring roofing", 4.7, "konkan"),
        SampleVendor("Saaf Hawa Painters", "paint wall_finish", 4.5, "saafhawa"),
        SampleVendor("Dockyard Reclaimed Timber", "furniture_board flooring", 4.3, "dockyard"),
    ),
    "Bengaluru": (
        SampleVendor("Mannu Mane Builders", "structure wall_finish", 4.9, "mannumane"),
        SampleVendor("Kempu Oxide Floors", "flooring", 4.7, "kempu"),
        SampleVendor("Bidiru Bamboo Works", "furniture_board flooring structure", 4.4, "bidiru"),
        SampleVendor("Nandi Natural Colours", "paint", 4.0, "nandi"),
    ),
    "Delhi": (
        SampleVendor("Aravalli Chuna Company", "wall_finish paint", 4.6, "aravalli"),
        SampleVendor("Thandi Chhat Insulation", "insulation roofing", 4.3, "thandichhat"),
        SampleVendor("Yamuna Stone Yard", "flooring structure", 4.1, "yamuna"),
    ),
    "Chennai": (
        SampleVendor("Thinnai Handmade Tiles", "flooring", 4.8, "thinnai"),
        SampleVendor("Sunnambu Plasterers", "wall_finish paint", 4.5, "sunnambu"),
    ),
    "Hyderabad": (
        SampleVendor("Kakatiya Stone Floors", "flooring", 4.5, "kakatiya"),
        SampleVendor("Musi Earth Blocks", "structure insulation", 4.2, "musi"),
    ),
    "Jaipur": (
        SampleVendor("Gulabi Araish Karigar", "wall_finish flooring", 4.9, "gulabi"),
        SampleVendor("Maru Roof and Shade", "roofing insulation", 4.3, "maru"),
    ),
    "Kochi": (
        SampleVendor("Periyar Laterite Homes", "structure roofing", 4.6, "periyar"),
        SampleVendor("Kayal Coir Boards", "furniture_board insulation", 4.4, "kayal"),
    ),
    "Kolkata": (SampleVendor("Poramati Terracotta", "flooring roofing", 4.5, "poramati"),),
    "Ahmedabad": (SampleVendor("Pol Lime and Colour", "wall_finish paint", 4.4, "pol"),),
}

# No Indian mobile series starts with 5, so a tap on Call does not reach a mobile subscriber.
PHONE_NUMBER = "+915555500000"


def seed_sample_vendors() -> None:
    """Add the missing samples. An existing one keeps a curator's edits."""
    for city_name, samples in SAMPLE_VENDORS_BY_CITY.items():
        for sample in samples:
            vendor_id = uuid5(NAMESPACE_URL, sample.name)
            if db.session.get(Vendor, vendor_id):
                continue
            city = get_city_by_name(city_name)
            vendor = Vendor(
                id=vendor_id,
                name=sample.name,
                city=city,
                categories=[MaterialCategory(name) for name in sample.categories.split()],
                rating=sample.rating,
                phone_number=PHONE_NUMBER,
            )
            db.session.add(vendor)
            if sample.login:
                link_owner(vendor, _prepare_owner(sample, city))
    db.session.commit()


def _prepare_owner(sample: SampleVendor, city: City) -> User:
    owner = get_or_create_user(f"{sample.login}@example.test")
    if owner.display_name is None:
        owner.display_name = sample.name
        owner.city = city
        owner.climate_zone = city.climate_zone
        owner.budget_band = BudgetBand.MID
    return owner
