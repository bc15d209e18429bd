import random
from functools import partial
from itertools import permutations

import pytest

from tests.support import record_statements, run_concurrently

RESOURCES_WITH_IDS = ["/airkits", "/estimates", "/moodboards"]


def test_list_returns_own_records_newest_first(client, other_client, resource):
    records = {
        minute: resource.put_record(client, resource.create_record_path(), minute).json
        for minute in (2, 3, 1)
    }

    assert resource.list_records(client) == [records[3], records[2], records[1]]
    assert resource.list_records(other_client) == []


def test_replayed_write_succeeds_without_duplicate(client, resource):
    path = resource.create_record_path()
    record = resource.put_record(client, path, 1).json

    assert resource.put_record(client, path, 1).json == record
    assert resource.list_records(client) == [record]


def test_older_write_and_older_delete_return_stale_write(client, resource):
    path = resource.create_record_path()
    record = resource.put_record(client, path, 5).json

    for send_write in (resource.put_record, resource.delete_record):
        response = send_write(client, path, 0)
        assert (response.status_code, response.json["code"]) == (409, "stale_write")
    assert resource.list_records(client) == [record]


def test_replayed_delete_succeeds(client, resource):
    path = resource.create_record_path()
    resource.put_record(client, path, 1)

    assert [resource.delete_record(client, path, 2).status_code for _ in range(2)] == [204, 204]
    assert resource.list_records(client) == []


def test_delete_of_unknown_record_blocks_older_write(client, resource):
    path = resource.create_record_path()

    assert resource.delete_record(client, path, 5).status_code == 204
    assert resource.put_record(client, path, 4).json["code"] == "stale_write"


def test_delete_wins_tie_in_either_order(client, resource):
    for writes in permutations([resource.put_record, resource.delete_record]):
        path = resource.create_record_path()
        for send_write in writes:
            send_write(client, path, 1)

    assert resource.list_records(client) == []


def test_other_users_delete_leaves_record_writable(client, other_client, resource):
    path = resource.create_record_path()
    resource.delete_record(other_client, path, 9)

    assert resource.put_record(client, path, 1).status_code == 200


@pytest.mark.parametrize("resource", RESOURCES_WITH_IDS, indirect=True)
def test_other_users_record_returns_404_and_is_unchanged(client, other_client, resource):
    path = resource.create_record_path()
    record = resource.put_record(client, path, 1).json

    assert resource.put_record(other_client, path, 2).status_code == 404
    assert resource.delete_record(other_client, path, 2).status_code == 404
    assert resource.list_records(client) == [record]


@pytest.mark.parametrize("resource", ["/airkits"], indirect=True)
def test_every_arrival_order_keeps_latest_write(client, resource):
    writes = [
        partial(resource.put_record, minute=1),
        partial(resource.put_record, minute=2),
        partial(resource.delete_record, minute=3),
        partial(resource.put_record, minute=4),
    ]

    for ordered_writes in permutations(writes):
        path = resource.create_record_path()
        for send_write in ordered_writes:
            send_write(client, path)

    assert [record["name"] for record in resource.list_records(client)] == ["Version 4"] * 24


@pytest.mark.parametrize("is_latest_write_a_delete", [False, True])
def test_concurrent_writes_keep_latest_write(client, resource, is_latest_write_a_delete):
    generator = random.Random(1)
    write_functions = [resource.put_record, resource.delete_record]
    round_count = 4

    for _ in range(round_count):
        path = resource.create_record_path()
        writes = [partial(generator.choice(write_functions), client, path, n) for n in range(7)]
        writes.append(partial(write_functions[is_latest_write_a_delete], client, path, 7))
        generator.shuffle(writes)
        outcomes = {(response.json or {}).get("code") for response in run_concurrently(writes)}
        assert outcomes <= {None, "stale_write"}

    timestamps = [record["updatedAt"] for record in resource.list_records(client)]
    assert timestamps == [resource.format_timestamp(7)] * (
        0 if is_latest_write_a_delete else round_count
    )


def test_statement_counts_are_independent_of_row_count(client, resource):
    def count_statements():
        path = resource.create_record_path()
        with record_statements() as statements:
            resource.put_record(client, path, 1)
            resource.list_records(client)
            resource.delete_record(client, path, 2)
        return len(statements)

    initial_count = count_statements()
    for _ in range(10):
        resource.put_record(client, resource.create_record_path(), 1)

    assert count_statements() == initial_count
