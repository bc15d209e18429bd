from datetime import timedelta
from uuid import UUID, uuid4

import time_machine

from aangan.clock import get_current_time
from aangan.media.service import delete_unreferenced_media
from tests.factories import create_material
from tests.support import upload_image


def test_chat_photo_is_served_to_its_owner_only(
    client, other_client, curator_client, anonymous_client
):
    url = upload_image(client).json["url"]

    assert client.get(url).headers["Cache-Control"] == "private, no-store"
    assert other_client.get(url).status_code == 404
    assert curator_client.get(f"{url}?size=small").status_code == 404
    assert anonymous_client.get(url).status_code == 401


def test_catalog_image_is_public_and_immutable(curator_client, anonymous_client):
    url = upload_image(curator_client, purpose="catalog").json["url"]

    response = anonymous_client.get(url)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_homeowner_cannot_upload_catalog_image(client):
    assert upload_image(client, purpose="catalog").status_code == 403


def test_delete_unreferenced_media_removes_only_old_unreferenced_uploads(
    curator_client, media_directory
):
    client = curator_client
    unreferenced_url, material_url = (
        upload_image(client, purpose="catalog").json["url"] for _ in range(2)
    )
    client.get(f"{unreferenced_url}?size=small")
    create_material(image_id=UUID(material_url.removeprefix("/media/")))
    photo_url = upload_image(client).json["url"]
    conversation_id = str(uuid4())
    client.post("/conversations", json={"id": conversation_id})
    client.post(
        f"/conversations/{conversation_id}/messages",
        json={"id": str(uuid4()), "text": "Which paint?", "photoUrl": photo_url},
    )

    with time_machine.travel(get_current_time() + timedelta(hours=25)):
        recent_url = upload_image(client).json["url"]
        delete_unreferenced_media()

    urls = [unreferenced_url, material_url, photo_url, recent_url]
    assert [client.get(url).status_code for url in urls] == [404, 200, 200, 200]
    assert sum(path.is_file() for path in media_directory.rglob("*")) == 3
