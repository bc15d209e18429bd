from collections import Counter
from uuid import uuid4

import pytest

from tests.factories import build_estimate, create_material, create_plant, create_style
from tests.support import run_concurrently, upload_image

ITEM = {"name": "Mud plaster", "description": "Earthy.", "imageUrl": None, "archived": False}
BODIES = {
    "materials": ITEM
    | {
        "category": "wall_finish",
        "aliases": ["mitti"],
        "carbonScore": 1,
        "carbonKgPerUnit": 0.1,
        "vocLevel": "zero",
        "unit": "sqft",
        "priceMinInr": 20,
        "priceMaxInr": 40,
        "coveragePerUnitSqft": 1,
        "installedMinInrPerSqft": 60,
        "installedMaxInrPerSqft": 90,
        "climates": ["hot_dry"],
        "surfaces": ["walls"],
        "wetAreaSafe": False,
        "conventional": False,
    },
    "plants": ITEM
    | {
        "botanicalName": "Ocimum tenuiflorum",
        "aliases": [],
        "light": "direct_sun",
        "care": "easy",
        "petSafe": False,
        "pollutants": [],
        "waterEveryDays": 2,
        "sizeCm": 60,
    },
    "styles": ITEM | {"palette": ["#A4513A"]},
    "cities": {"name": "Satara", "state": "Maharashtra", "aliases": [], "climateZone": "composite"},
}


def put_entry(client, resource, entry_id=None, **overrides):
    return client.put(f"/admin/{resource}/{entry_id or uuid4()}", json=BODIES[resource] | overrides)


def find_entry(client, resource, entry_id):
    return next(item for item in client.get(f"/{resource}").json["items"] if item["id"] == entry_id)


@pytest.fixture
def template_body(app):
    return {
        "styleId": str(create_style().id),
        "roomType": "study",
        "materialIds": [str(create_material().id), str(create_material().id)],
        "plantIds": [str(create_plant().id)],
        "imageUrl": None,
        "archived": False,
    }


@pytest.mark.parametrize("resource", BODIES)
def test_created_and_edited_entry_reaches_users_list(curator_client, client, resource):
    entry_id = put_entry(curator_client, resource).json["id"]
    assert find_entry(client, resource, entry_id).items() >= BODIES[resource].items()

    put_entry(curator_client, resource, entry_id, name="Renamed")

    assert find_entry(client, resource, entry_id)["name"] == "Renamed"


@pytest.mark.parametrize("resource", ["materials", "plants", "styles"])
def test_item_can_be_archived_and_restored(curator_client, client, resource):
    entry_id = put_entry(curator_client, resource).json["id"]

    for archived in (True, False):
        put_entry(curator_client, resource, entry_id, archived=archived)
        assert find_entry(client, resource, entry_id)["archived"] is archived


def test_items_with_equal_names_receive_distinct_slugs(curator_client):
    slugs = {put_entry(curator_client, "plants", name="तुलसी").json["slug"] for _ in range(2)}

    assert len(slugs) == 2


@pytest.mark.parametrize(
    ("resource", "overrides", "expected_field"),
    [
        ("materials", {"priceMinInr": 41}, "priceMaxInr"),
        ("materials", {"unit": "litre", "coveragePerUnitSqft": 0}, "coveragePerUnitSqft"),
        ("materials", {"coveragePerUnitSqft": 2}, "coveragePerUnitSqft"),
        ("materials", {"installedMinInrPerSqft": 91}, "installedMaxInrPerSqft"),
        ("materials", {"installedMaxInrPerSqft": None}, "installedMaxInrPerSqft"),
        ("materials", {"installedMinInrPerSqft": -1}, "installedMinInrPerSqft"),
        ("materials", {"carbonScore": 6}, "carbonScore"),
        ("materials", {"surfaces": ["walls", "walls"]}, "surfaces"),
        ("materials", {"imageUrl": "https://example.com/a.jpg"}, "imageUrl"),
        ("plants", {"waterEveryDays": 0}, "waterEveryDays"),
        ("styles", {"palette": ["#A4513A", "#GGGGGG"]}, "palette"),
        ("cities", {"name": "PUNE"}, "name"),
    ],
)
def test_invalid_entry_returns_error_for_its_field(
    curator_client, resource, overrides, expected_field
):
    response = put_entry(curator_client, resource, **overrides)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


def test_palette_colors_are_normalized(curator_client):
    response = put_entry(curator_client, "styles", palette=[" a4513a", "#ffffff"])

    assert response.json["palette"] == ["#A4513A", "#FFFFFF"]


def test_catalog_image_can_be_set_and_removed(curator_client, anonymous_client):
    image_url = upload_image(curator_client, purpose="catalog").json["url"]

    material = put_entry(curator_client, "materials", imageUrl=image_url).json

    assert anonymous_client.get(material["thumbnailUrl"]).status_code == 200
    assert put_entry(curator_client, "materials", material["id"]).json["imageUrl"] is None


def test_chat_photo_is_rejected_as_catalog_image(curator_client):
    photo_url = upload_image(curator_client, purpose="chat").json["url"]

    response = put_entry(curator_client, "materials", imageUrl=photo_url)

    assert list(response.json["fieldErrors"]) == ["imageUrl"]


def test_renamed_city_appears_in_profiles(curator_client, client, user):
    put_entry(curator_client, "cities", user.city_id, name="Punyanagari")

    assert client.get("/me").json["city"] == "Punyanagari"


def test_price_change_and_archiving_leave_saved_estimate_unchanged(curator_client, client):
    body = build_estimate()
    estimate = client.put(f"/estimates/{uuid4()}", json=body).json

    material_id = body["lines"][0]["materialId"]
    put_entry(curator_client, "materials", material_id, priceMaxInr=900, archived=True)

    assert find_entry(client, "materials", material_id)["priceMaxInr"] == 900
    assert client.get("/estimates").json["items"] == [estimate]


def test_template_can_be_created_and_edited(curator_client, template_body):
    path = f"/admin/templates/{uuid4()}"
    curator_client.put(path, json=template_body)
    edited_body = template_body | {"materialIds": template_body["materialIds"][::-1]}

    curator_client.put(path, json=edited_body)

    [template] = curator_client.get("/admin/templates").json["items"]
    assert template.items() >= edited_body.items()


def test_concurrent_templates_for_one_style_and_room_create_one(curator_client, template_body):
    responses = run_concurrently(
        [lambda: curator_client.put(f"/admin/templates/{uuid4()}", json=template_body)] * 4
    )

    error_fields = Counter(tuple(response.json.get("fieldErrors", ())) for response in responses)
    assert error_fields == {(): 1, ("roomType",): 3}


@pytest.mark.parametrize(
    "overrides",
    [
        {"styleId": "00000000-0000-4000-8000-000000000000"},
        {"materialIds": ["00000000-0000-4000-8000-000000000000"]},
        {"plantIds": ["00000000-0000-4000-8000-000000000000"]},
    ],
)
def test_template_with_unknown_reference_is_rejected(curator_client, template_body, overrides):
    response = curator_client.put(f"/admin/templates/{uuid4()}", json=template_body | overrides)

    assert list(response.json["fieldErrors"]) == list(overrides)
