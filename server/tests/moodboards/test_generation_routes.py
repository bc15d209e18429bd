from uuid import uuid4

import pytest

from tests.assistant.support import RecordingModel, create_conversation, send_message
from tests.factories import UPDATED_AT, create_material, create_plant, create_style, create_template
from tests.support import create_client


@pytest.fixture
def assistant_model():
    return RecordingModel()


@pytest.fixture
def style(app):
    return create_style()


def request_draft(client, style_id, **fields):
    body = {"roomType": "bedroom", "styleId": str(style_id), **fields}
    return client.post("/moodboards/drafts", json=body)


def request_note(client, style, **options):
    draft = request_draft(client, style.id).json
    body = {key: draft[key] for key in ("roomType", "styleId", "materialIds", "plantIds")}
    return client.post("/moodboards/notes", json=body, **options)


def test_draft_uses_listed_template_items_and_style_palette(client, style, assistant_model):
    create_material(name="Not in template")
    materials = [create_material(archived=True), create_material(), create_material()]
    plant = create_plant()
    create_template(style, material_ids=[item.id for item in materials], plant_ids=[plant.id])

    assert request_draft(client, style.id, variantIndex=1).json == {
        "roomType": "bedroom",
        "styleId": str(style.id),
        "palette": style.palette,
        "materialIds": [str(materials[2].id)],
        "plantIds": [str(plant.id)],
        "variantIndex": 1,
    }
    assert assistant_model.prompts == []


def test_draft_ignores_archived_template(client, style):
    low_carbon_material = create_material(carbon_score=1)
    create_template(style, material_ids=[create_material(carbon_score=4).id], archived=True)

    assert request_draft(client, style.id).json["materialIds"] == [str(low_carbon_material.id)]


def test_draft_follows_profile_pets(user, style):
    create_plant(pet_safe=False)
    safe_plant = create_plant(pet_safe=True)
    user.has_pets = True

    assert request_draft(create_client(user), style.id).json["plantIds"] == [str(safe_plant.id)]


def test_draft_rejects_unknown_or_archived_style(client):
    for style_id in (uuid4(), create_style(archived=True).id):
        assert list(request_draft(client, style_id).json["fieldErrors"]) == ["styleId"]


@pytest.mark.parametrize(("language", "expected_text"), [("en", "sample note"), ("hi", "नोट")])
def test_note_follows_language_and_names_board_items(client, style, language, expected_text):
    create_material(name="Kota stone")

    note = request_note(client, style, headers={"Accept-Language": language}).json["notes"]

    assert expected_text in note
    assert "Kota stone" in note


@pytest.mark.parametrize(
    ("word_count", "is_kept"), [(59, False), (60, True), (120, True), (121, False)]
)
def test_note_outside_60_to_120_words_is_null(client, style, assistant_model, word_count, is_kept):
    assistant_model.reply = " ".join(["word"] * word_count)

    assert request_note(client, style).json["notes"] == (assistant_model.reply if is_kept else None)


def test_board_saves_without_note_when_model_is_down(client, style, assistant_model):
    assistant_model.is_available = False
    board = request_draft(client, style.id).json | request_note(client, style).json
    board |= {"name": "Bedroom", "createdAt": UPDATED_AT, "updatedAt": UPDATED_AT}

    response = client.put(f"/moodboards/{uuid4()}", json=board)

    assert (response.status_code, response.json["notes"]) == (200, None)


@pytest.mark.usefixtures("clock")
def test_notes_have_own_daily_limit(client, style):
    statuses = [request_note(client, style).status_code for _ in range(31)]

    assert statuses == [200] * 30 + [429]
    assert send_message(client, create_conversation(client)).status_code == 200
