import shutil
from datetime import timedelta
from functools import partial

import pytest
import time_machine

from aangan.assistant.model import Exchange
from aangan.clock import get_current_time
from tests.assistant.support import build_message, create_conversation, list_messages, send_message
from tests.factories import create_material, create_plant
from tests.support import encode_image, upload_image


def list_statuses(client, conversation_id):
    return [message["status"] for message in list_messages(client, conversation_id)]


def test_reply_references_only_listed_items(client, conversation_id, assistant_model):
    plant = create_plant(name="Snake plant")
    material = create_material(name="Lime plaster")
    create_material(name="Cork flooring", archived=True)
    assistant_model.reply = "Lime plaster, cork flooring, Italian marble and two snake plants."

    exchange = send_message(client, conversation_id).json

    assert exchange["message"]["status"] == "sent"
    assert exchange["reply"]["itemRefs"] == [str(material.id), str(plant.id)]
    assert list_messages(client, conversation_id) == [exchange["reply"], exchange["message"]]


def test_hindi_reply_keeps_item_refs(client, conversation_id, assistant_model):
    create_material(name="Araish plaster", carbon_score=1)
    plant = create_plant(name="Spider plant")

    response = send_message(
        client,
        conversation_id,
        build_message("बिल्ली के लिए कौन से पौधे ठीक हैं?"),
        headers={"Accept-Language": "hi"},
    )

    assert "Write in everyday Hindi" in assistant_model.prompts[0].instructions
    assert "catalog name exactly as listed" in assistant_model.prompts[0].instructions
    assert "नमूने का जवाब" in response.json["reply"]["text"]
    assert response.json["reply"]["itemRefs"][0] == str(plant.id)


def test_focus_item_ranks_first_with_its_description(client, conversation_id, assistant_model):
    create_material(name="Athangudi tiles")
    plant = create_plant()

    response = send_message(client, conversation_id, build_message(focusItemIds=[str(plant.id)]))

    assert response.json["reply"]["itemRefs"][0] == str(plant.id)
    assert plant.description in assistant_model.prompts[0].instructions


def test_prompt_history_omits_unanswered_messages(client, conversation_id, assistant_model):
    assistant_model.reply = "Kota stone."
    send_message(client, conversation_id, build_message("Which floor?"))
    assistant_model.is_available = False
    send_message(client, conversation_id, build_message("Unanswered"))

    send_message(client, conversation_id, build_message("And walls?"))

    assert assistant_model.prompts[-1].history == (Exchange("Which floor?", "Kota stone."),)


def test_prompt_holds_only_latest_photo_as_jpeg(client, conversation_id, assistant_model):
    for color in ("red", "blue"):
        photo_url = upload_image(client, encode_image(image_format="WEBP", color=color)).json["url"]
        send_message(client, conversation_id, build_message(photoUrl=photo_url))

    send_message(client, conversation_id, build_message("And the ceiling?"))

    assert assistant_model.prompts[-1].photo_jpeg == client.get(photo_url).data
    assert assistant_model.prompts[-1].photo_jpeg.startswith(b"\xff\xd8\xff")


def test_conversation_continues_after_photo_file_is_lost(client, conversation_id, media_directory):
    send_message(client, conversation_id, build_message(photoUrl=upload_image(client).json["url"]))
    shutil.rmtree(media_directory)

    assert send_message(client, conversation_id).status_code == 200


def test_rejects_photo_of_another_user(client, other_client, conversation_id, assistant_model):
    photo_url = upload_image(other_client).json["url"]

    response = send_message(client, conversation_id, build_message(photoUrl=photo_url))

    assert list(response.json["fieldErrors"]) == ["photoUrl"]
    assert assistant_model.prompts == []


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"text": " \n"}, "text"),
        ({"text": "x" * 2001}, "text"),
        ({"text": "a\x00b"}, "text"),
        ({"photoUrl": "https://example.test/room.jpg"}, "photoUrl"),
        ({"catalogSummary": "Only marble"}, "catalogSummary"),
    ],
)
def test_invalid_message_returns_422(client, conversation_id, fields, expected_field):
    response = send_message(client, conversation_id, build_message(**fields))

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == [expected_field]
    assert list_messages(client, conversation_id) == []


def test_model_error_marks_message_failed(client, conversation_id):
    response = send_message(client, conversation_id, build_message("Help [error]"))

    assert (response.status_code, response.json["code"]) == (502, "assistant_unavailable")
    assert list_statuses(client, conversation_id) == ["failed"]


def test_retry_answers_failed_message_and_moves_it_last(client, conversation_id):
    message = build_message("Help [error]")
    send_message(client, conversation_id, message)
    send_message(client, conversation_id)

    send_message(client, conversation_id, message)

    assert list_statuses(client, conversation_id) == ["sent"] * 4
    assert list_messages(client, conversation_id)[1]["id"] == message["id"]


def test_replay_returns_stored_reply_without_model_call(client, conversation_id, assistant_model):
    message = build_message()
    first_response = send_message(client, conversation_id, message)

    assert send_message(client, conversation_id, message).json == first_response.json
    assert len(assistant_model.prompts) == 1


def test_replay_during_model_call_starts_no_second_call(client, conversation_id, assistant_model):
    send = partial(send_message, client, conversation_id, build_message())

    with assistant_model.block_requests([send]):
        exchange = send().json

    assert (exchange["message"]["status"], exchange["reply"]) == ("sending", None)
    assert len(assistant_model.prompts) == 1


def test_message_id_of_another_user_returns_404(client, other_client, conversation_id):
    message = build_message()
    send_message(client, conversation_id, message)

    assert send_message(other_client, create_conversation(other_client), message).status_code == 404


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(89, "sending"), (91, "failed")])
def test_message_fails_30_seconds_after_model_timeout(
    client, conversation_id, assistant_model, elapsed_seconds, expected_status
):
    with (
        time_machine.travel(get_current_time(), tick=False) as clock,
        assistant_model.block_requests([partial(send_message, client, conversation_id)]),
    ):
        clock.shift(timedelta(seconds=elapsed_seconds))

        assert list_statuses(client, conversation_id) == [expected_status]


def test_superseded_attempt_adds_no_second_reply(client, conversation_id, assistant_model):
    send = partial(send_message, client, conversation_id, build_message())

    with time_machine.travel(get_current_time()) as clock, assistant_model.block_requests([send]):
        clock.shift(timedelta(seconds=91))
        send()

    assert list_statuses(client, conversation_id) == ["sent", "sent"]


def test_returns_404_when_conversation_is_deleted_during_model_call(
    client, conversation_id, assistant_model
):
    send = partial(send_message, client, conversation_id)

    with assistant_model.block_requests([send]) as [future]:
        client.delete(f"/conversations/{conversation_id}")

    assert future.result().status_code == 404
