from uuid import uuid4

import pytest

from tests.assistant.support import build_message, create_conversation, list_messages, send_message
from tests.factories import create_material
from tests.support import record_statements, upload_image


def list_conversations(client):
    return client.get("/conversations").json["items"]


def test_repeating_create_returns_the_same_conversation(client, conversation_id):
    send_message(client, conversation_id)

    response = client.post("/conversations", json={"id": conversation_id})

    assert response.json["title"] == "Which floor?"
    assert len(list_conversations(client)) == 1


def test_list_omits_conversation_without_messages(client, conversation_id):
    assert list_conversations(client) == []


def test_list_orders_by_latest_message(client):
    first_id, second_id = create_conversation(client), create_conversation(client)
    for conversation_id in (first_id, second_id, first_id):
        send_message(client, conversation_id)

    assert [item["id"] for item in list_conversations(client)] == [first_id, second_id]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("  Damp\n bedroom wall ", "Damp bedroom wall"),
        ('<b>Hall</b> & "puja"', '<b>Hall</b> & "puja"'),
        ("plaster " * 20, " ".join(["plaster"] * 7) + "…"),
        ("x" * 100, "x" * 59 + "…"),
    ],
)
def test_title_comes_from_first_message(client, conversation_id, text, expected_title):
    send_message(client, conversation_id, build_message(text))
    send_message(client, conversation_id, build_message("A later question"))

    assert list_conversations(client)[0]["title"] == expected_title


def test_title_waits_for_text_when_first_message_is_only_a_photo(client, conversation_id):
    photo_url = upload_image(client).json["url"]
    send_message(client, conversation_id, build_message("", photoUrl=photo_url))
    send_message(client, conversation_id, build_message("Which paint?"))

    assert list_conversations(client)[0]["title"] == "Which paint?"


def test_preview_is_latest_reply_without_markup(client, conversation_id, assistant_model):
    assistant_model.reply = "Try:\n- **Kota stone**"

    send_message(client, conversation_id)

    assert list_conversations(client)[0]["preview"] == "Try: Kota stone"


def test_cover_is_first_item_that_a_reply_names(client, conversation_id, assistant_model):
    material = create_material(name="Kota stone")
    create_material(name="Linoleum")
    for reply in ("Which room?", "Kota stone, or linoleum.", "Linoleum."):
        assistant_model.reply = reply
        send_message(client, conversation_id)

    assert list_conversations(client)[0]["coverItemId"] == str(material.id)


def test_history_pages_newest_first_without_gaps(client, conversation_id):
    for index in range(20):
        send_message(client, conversation_id, build_message(f"Question {index}"))

    path = f"/conversations/{conversation_id}/messages"
    first_page = client.get(path).json
    second_page = client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    messages = first_page["items"] + second_page["items"]
    assert [message["role"] for message in messages] == ["assistant", "user"] * 20
    assert [message["text"] for message in messages[1::2]] == [
        f"Question {index}" for index in reversed(range(20))
    ]
    assert second_page["nextCursor"] is None


def test_delete_removes_conversation_and_messages(client, conversation_id):
    send_message(client, conversation_id)

    assert client.delete(f"/conversations/{conversation_id}").status_code == 204

    client.post("/conversations", json={"id": conversation_id})
    assert list_conversations(client) == []
    assert list_messages(client, conversation_id) == []


def test_another_user_cannot_reach_conversation(client, other_client, conversation_id):
    send_message(client, conversation_id)

    responses = [
        other_client.post("/conversations", json={"id": conversation_id}),
        other_client.get(f"/conversations/{conversation_id}/messages"),
        send_message(other_client, conversation_id),
        other_client.delete(f"/conversations/{conversation_id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert list_conversations(other_client) == []
    assert len(list_messages(client, conversation_id)) == 2


def test_unknown_conversation_returns_404(client):
    assert send_message(client, uuid4()).status_code == 404


def test_statement_count_is_independent_of_row_count(client, conversation_id):
    def count_statements():
        with record_statements() as statements:
            list_conversations(client)
            list_messages(client, conversation_id)
            send_message(client, conversation_id)
        return len(statements)

    send_message(client, conversation_id)
    expected_count = count_statements()
    for _ in range(5):
        send_message(client, conversation_id)
        send_message(client, create_conversation(client))

    assert count_statements() == expected_count
