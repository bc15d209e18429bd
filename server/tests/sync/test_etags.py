import pytest

from tests.support import record_statements


def get_etag(client, resource):
    return client.get(resource.list_path).headers["ETag"]


def test_every_accepted_write_gives_an_etag_that_never_occurred(client, resource):
    first_path, second_path = resource.create_record_path(), resource.create_record_path()
    writes = [
        (resource.put_record, first_path, 30),
        # Older than the list's latest edit, as from a device that was offline.
        (resource.put_record, second_path, 10),
        (resource.put_record, second_path, 20),
        (resource.delete_record, second_path, 20),
        (resource.put_record, second_path, 21),
        (resource.delete_record, second_path, 22),
        (resource.delete_record, first_path, 31),
    ]
    etags = [get_etag(client, resource)]

    for write, path, minute in writes:
        assert write(client, path, minute).status_code in (200, 204)
        etags.append(get_etag(client, resource))

    assert len(set(etags)) == len(etags)


@pytest.mark.parametrize("minute", [10, 20], ids=["stale", "replay"])
def test_write_without_effect_keeps_etag(client, resource, minute):
    path = resource.create_record_path()
    resource.put_record(client, path, 20)
    etag = get_etag(client, resource)

    resource.put_record(client, path, minute)

    assert get_etag(client, resource) == etag


def test_etag_of_another_user_does_not_match(client, other_client, resource):
    for signed_in_client in (client, other_client):
        resource.put_record(signed_in_client, resource.create_record_path(), 10)

    headers = {"If-None-Match": get_etag(other_client, resource)}

    assert client.get(resource.list_path, headers=headers).status_code == 200


def test_304_reads_only_the_session_and_the_version(client, resource):
    resource.put_record(client, resource.create_record_path(), 10)
    headers = {"If-None-Match": get_etag(client, resource)}

    with record_statements() as statements:
        response = client.get(resource.list_path, headers=headers)

    assert (response.status_code, len(statements)) == (304, 2)
