from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.factories import build_air_kit, build_estimate, build_moodboard, create_material

BODY_BUILDERS = {
    "/airkits": build_air_kit,
    "/estimates": build_estimate,
    "/moodboards": build_moodboard,
}


@dataclass
class Resource:
    """One synced resource. Writes take their `updatedAt` as a minute of the same hour."""

    list_path: str
    body: dict

    def create_record_path(self):
        if self.list_path == "/favorites":
            return f"/favorites/material/{create_material().id}"
        return f"{self.list_path}/{uuid4()}"

    def format_timestamp(self, minute):
        return f"2027-01-10T10:{minute:02}:00.000Z"

    def put_record(self, client, path, minute):
        name_field = {"name": f"Version {minute}"} if "name" in self.body else {}
        timestamp_field = {"updatedAt": self.format_timestamp(minute)}
        return client.put(path, json=self.body | name_field | timestamp_field)

    def delete_record(self, client, path, minute):
        return client.delete(path, query_string={"updatedAt": self.format_timestamp(minute)})

    def list_records(self, client):
        return client.get(self.list_path).json["items"]


@pytest.fixture(params=["/favorites", *BODY_BUILDERS])
def resource(request, app):
    return Resource(request.param, BODY_BUILDERS.get(request.param, dict)())
