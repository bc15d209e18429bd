from collections import Counter
from uuid import uuid4

import pytest
from sqlalchemy import insert

from aangan.air_kits.models import AirKit
from aangan.clock import get_current_time
from aangan.database import db
from tests.factories import (
    UPDATED_AT,
    build_air_kit,
    build_estimate,
    build_estimate_line,
    create_material,
    create_plant,
)
from tests.support import run_concurrently
from tests.sync.conftest import BODY_BUILDERS

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def put_new_record(client, list_path, **overrides):
    return client.put(f"{list_path}/{uuid4()}", json=BODY_BUILDERS[list_path](**overrides))


@pytest.mark.parametrize("list_path", BODY_BUILDERS)
def test_record_round_trips_exactly(client, list_path):
    record_id = str(uuid4())
    body = BODY_BUILDERS[list_path](name='<b>Hall</b> & "puja" घर')

    client.put(f"{list_path}/{record_id}", json=body)

    assert client.get(list_path).json["items"] == [{"id": record_id, **body}]


def test_dimension_converted_from_feet_round_trips_exactly(client):
    length_m = (10 + 7 / 12) / 3.2808

    put_new_record(client, "/estimates", lengthM=length_m)

    assert client.get("/estimates").json["items"][0]["lengthM"] == length_m


def test_largest_possible_estimate_is_accepted(client):
    area_sqft = (30 * 3.2808) ** 2
    units_needed = area_sqft * 1.1 / 0.01
    amount_inr = round(units_needed * 1_000_000)
    line = build_estimate_line(
        create_material(), areaSqft=area_sqft, unitsNeeded=units_needed, highInr=amount_inr
    )

    response = put_new_record(
        client, "/estimates", lines=[line] * 10, totalHighInr=round(amount_inr * 12.5)
    )

    assert response.status_code == 200


def test_timestamp_is_normalized_to_utc_milliseconds_and_its_replay_succeeds(client):
    path = f"/airkits/{uuid4()}"
    body = build_air_kit(updatedAt="2027-01-10T15:30:00.123456+05:30")

    timestamp = client.put(path, json=body).json["updatedAt"]

    assert timestamp == "2027-01-10T10:00:00.123Z"
    assert client.put(path, json=body | {"updatedAt": timestamp}).status_code == 200


@pytest.mark.parametrize(("length", "expected_status"), [(40, 200), (41, 422)])
def test_kit_name_length_counts_code_points_after_trimming(client, length, expected_status):
    response = put_new_record(client, "/airkits", name=f" {'🌿' * length} ")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("list_path", "field_name", "value"),
    [
        ("/estimates", "name", " "),
        ("/estimates", "name", "Hall\x00"),
        ("/estimates", "name", 7),
        ("/estimates", "lengthM", 0.49),
        ("/estimates", "lengthM", "4"),
        ("/estimates", "widthM", 30.01),
        ("/estimates", "heightM", 8),
        ("/estimates", "heightM", float("nan")),
        ("/estimates", "lines", []),
        ("/estimates", "totalHighInr", 100),
        ("/estimates", "totalLowInr", 10**30),
        ("/estimates", "updatedAt", "2027-01-10T10:00:00"),
        ("/estimates", "updatedAt", "0001-01-01T00:00:00+05:30"),
        ("/estimates", "userId", UNKNOWN_ID),
        ("/airkits", "room", "garage"),
        ("/airkits", "items", [{"plantId": UNKNOWN_ID, "quantity": 1}]),
        ("/moodboards", "styleId", UNKNOWN_ID),
        ("/moodboards", "materialIds", [UNKNOWN_ID]),
        ("/moodboards", "palette", ["red"]),
        ("/moodboards", "variantIndex", 2**31),
    ],
)
def test_invalid_field_is_rejected_and_nothing_is_stored(client, list_path, field_name, value):
    response = put_new_record(client, list_path, **{field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
    assert client.get(list_path).json["items"] == []


@pytest.mark.parametrize("quantities", [[0], [21], [1, 1]])
def test_kit_rejects_out_of_range_quantity_and_repeated_plant(client, quantities):
    plant_id = str(create_plant().id)
    items = [{"plantId": plant_id, "quantity": quantity} for quantity in quantities]

    assert list(put_new_record(client, "/airkits", items=items).json["fieldErrors"]) == ["items"]


def test_archived_material_stays_valid_in_estimate(client):
    line = build_estimate_line(create_material(archived=True))

    assert client.put(f"/estimates/{uuid4()}", json=build_estimate(lines=[line])).status_code == 200


@pytest.mark.parametrize(("item_type", "expected_status"), [("material", 422), ("style", 404)])
def test_favorite_requires_item_of_its_type(client, item_type, expected_status):
    path = f"/favorites/{item_type}/{create_plant().id}"

    assert client.put(path, json={"updatedAt": UPDATED_AT}).status_code == expected_status


def test_concurrent_creations_stop_at_limit_and_edits_continue(client, user):
    row = {"user_id": user.id, "name": "Kit", "room": "study", "updated_at": get_current_time()}
    db.session.execute(insert(AirKit), [{**row, "id": uuid4(), "items": []} for _ in range(99)])
    db.session.commit()
    body = build_air_kit()

    responses = run_concurrently([lambda: client.put(f"/airkits/{uuid4()}", json=body)] * 5)

    codes = Counter(response.json.get("code") for response in responses)
    assert codes == {None: 1, "limit_reached": 4}
    [path] = [response.request.path for response in responses if response.status_code == 200]
    assert client.put(path, json=body | {"updatedAt": "2027-01-11T00:00:00Z"}).status_code == 200
