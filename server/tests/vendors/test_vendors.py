import pytest
from sqlalchemy import func, select

from aangan.database import db
from aangan.vendors.models import Vendor
from aangan.vendors.service import PAGE_SIZE
from dev.logins import seed_test_logins
from dev.sample_vendors import SAMPLE_VENDORS_BY_CITY, seed_sample_vendors
from tests.factories import create_city
from tests.quotes.factories import create_vendor
from tests.support import record_statements


def list_names(client, **query):
    return [item["name"] for item in client.get("/vendors", query_string=query).json["items"]]


@pytest.mark.parametrize("city", ["Pune", " pune "])
def test_list_filters_by_city(client, city):
    create_vendor(name="In Pune")
    create_vendor(name="In Kochi", city=create_city("Kochi"))
    assert list_names(client, city=city) == ["In Pune"]


def test_list_is_empty_for_city_without_vendors(client):
    create_vendor()
    assert client.get("/vendors?city=Agra").json == {
        "items": [],
        "nextCursor": None,
        "totalCount": 0,
    }


def test_list_matches_any_of_several_categories(client):
    create_vendor(name="Floors", categories=["flooring", "structure"])
    create_vendor(name="Paints", categories=["paint"])
    create_vendor(name="Roofs", categories=["roofing"])
    assert list_names(client, category="flooring,paint") == ["Floors", "Paints"]


def test_list_rejects_unknown_category(client):
    response = client.get("/vendors?category=flooring,plumbing")
    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["category"])


def test_list_orders_linked_vendors_first_then_by_rating(client):
    create_vendor(name="Unlinked", rating=5, owner_user_id=None)
    create_vendor(name="Unrated", rating=0)
    create_vendor(name="Best", rating=4.9)
    assert list_names(client) == ["Best", "Unrated", "Unlinked"]


def test_pages_contain_every_vendor_once(client):
    expected_ids = {str(create_vendor(owner_user_id=None).id) for _ in range(PAGE_SIZE + 2)}
    first_page = client.get("/vendors").json
    second_page = client.get(f"/vendors?cursor={first_page['nextCursor']}").json
    items = first_page["items"] + second_page["items"]
    assert sorted(item["id"] for item in items) == sorted(expected_ids)
    assert (first_page["totalCount"], second_page["nextCursor"]) == (PAGE_SIZE + 2, None)


def test_inactive_vendor_is_not_listed_or_found(client):
    vendor = create_vendor(active=False)
    assert list_names(client) == []
    assert client.get(f"/vendors/{vendor.id}").status_code == 404


def test_unlinked_vendor_shows_phone_number_and_accepts_no_requests(client):
    vendor = create_vendor(owner_user_id=None)
    body = client.get(f"/vendors/{vendor.id}").json
    assert (body["acceptsRequests"], body["phoneNumber"]) == (False, "+912025550100")


def test_vendor_follows_renamed_city(client):
    vendor = create_vendor()
    vendor.city.name = "Punyanagari"
    db.session.commit()
    assert client.get(f"/vendors/{vendor.id}").json["city"] == "Punyanagari"


def test_list_statement_count_is_independent_of_row_count(client):
    create_vendor()
    with record_statements() as statements_for_one:
        client.get("/vendors")
    for index in range(5):
        create_vendor(city=create_city(f"City {index}"))
    with record_statements() as statements_for_many:
        client.get("/vendors")
    assert len(statements_for_many) == len(statements_for_one)


def test_seeding_sample_vendors_twice_adds_each_once(app):
    for city_name in SAMPLE_VENDORS_BY_CITY:
        create_city(city_name)
    seed_test_logins()
    seed_sample_vendors()
    seed_sample_vendors()
    expected_count = sum(map(len, SAMPLE_VENDORS_BY_CITY.values()))
    assert db.session.scalar(select(func.count(Vendor.id))) == expected_count
