import gzip
import json

import pytest
from sqlalchemy import text

from aangan.database import db
from tests.factories import create_material
from tests.support import record_statements

LIST_PATHS = [
    "/cities",
    "/materials",
    "/plants",
    "/styles",
    "/favorites",
    "/airkits",
    "/estimates",
    "/moodboards",
]


@pytest.mark.parametrize("path", LIST_PATHS)
def test_matching_etag_returns_empty_304(client, path):
    etag = client.get(path).headers["ETag"]

    response = client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")
    assert response.headers["Cache-Control"] == "no-store"


def test_list_is_gzipped_only_when_accepted(client):
    create_material()

    compressed = client.get("/materials", headers={"Accept-Encoding": "gzip, br"})
    uncompressed = client.get("/materials", headers={"Accept-Encoding": "gzip;q=0"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(compressed.data)) == uncompressed.json


def test_write_outside_the_api_invalidates_cached_list(client):
    create_material()
    etag = client.get("/materials").headers["ETag"]
    db.session.execute(text("UPDATE materials SET price_max_inr = 999"))
    db.session.commit()

    response = client.get("/materials", headers={"If-None-Match": etag})

    assert response.json["items"][0]["priceMaxInr"] == 999


def test_cached_list_executes_only_the_session_query(client):
    create_material()
    client.get("/materials")

    with record_statements() as statements:
        client.get("/materials")

    [statement] = statements
    assert "auth_sessions" in statement


def test_revoked_session_cannot_read_cached_list(client):
    client.get("/materials")
    client.post("/auth/signout")

    assert client.get("/materials").status_code == 401
