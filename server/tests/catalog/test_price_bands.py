import pytest

from aangan.enums import MaterialCategory, MaterialUnit
from tests.factories import create_material


def create_priced_material(name, price_inr, **overrides):
    create_material(name=name, price_min_inr=price_inr, price_max_inr=price_inr, **overrides)


def get_price_bands(client):
    return {item["name"]: item["priceBand"] for item in client.get("/materials").json["items"]}


@pytest.fixture
def three_floors(app):
    for name, price_inr in [("Oxide", 50), ("Kota", 100), ("Teak", 400)]:
        create_priced_material(name, price_inr)


@pytest.mark.usefixtures("three_floors")
def test_bands_are_thirds_of_each_category(client):
    create_priced_material("Paint", 900, category=MaterialCategory.PAINT)

    assert get_price_bands(client) == {
        "Oxide": "economy",
        "Kota": "mid",
        "Teak": "premium",
        "Paint": "economy",
    }


@pytest.mark.usefixtures("three_floors")
def test_price_is_compared_per_sqft_covered(client):
    create_priced_material("Slab", 900, unit=MaterialUnit.PIECE, coverage_per_unit_sqft=30)

    assert get_price_bands(client)["Slab"] == "economy"


@pytest.mark.usefixtures("three_floors")
@pytest.mark.parametrize(
    ("price_inr", "expected_band"), [(10, "economy"), (100, "mid"), (9000, "premium")]
)
def test_archived_material_has_band_and_moves_no_other(client, price_inr, expected_band):
    listed_bands = get_price_bands(client)

    create_priced_material("Archived", price_inr, archived=True)

    assert get_price_bands(client) == {**listed_bands, "Archived": expected_band}


def test_archived_material_without_listed_peers_is_economy(client):
    create_priced_material("Archived", 100, archived=True)

    assert get_price_bands(client) == {"Archived": "economy"}
