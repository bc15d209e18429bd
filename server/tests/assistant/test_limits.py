import time
from collections import Counter
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from aangan.assistant.model_calls import IST
from aangan.clock import get_current_time
from aangan.database import db
from tests.assistant.support import build_message, create_conversation, list_messages, send_message
from tests.factories import build_moodboard, create_user
from tests.support import create_client, run_concurrently

pytestmark = pytest.mark.usefixtures("clock")


def send_messages(client, conversation_id, count):
    return Counter(send_message(client, conversation_id).status_code for _ in range(count))


def test_exactly_30_of_40_concurrent_sends_are_answered(client, conversation_id, assistant_model):
    def send_until_not_busy():
        message = build_message()
        while (response := send_message(client, conversation_id, message)).status_code == 503:
            time.sleep(0.05)
        return response.status_code

    statuses = run_concurrently([send_until_not_busy] * 40)

    assert Counter(statuses) == {200: 30, 429: 10}
    assert len(assistant_model.prompts) == 30


def test_limit_resets_at_midnight_ist(client, conversation_id, clock):
    send_messages(client, conversation_id, 30)
    midnight = get_current_time().astimezone(IST).replace(hour=0, minute=0, second=0)
    midnight += timedelta(days=1)

    clock.move_to((midnight - timedelta(minutes=1)).timestamp())
    response = send_message(client, conversation_id)
    assert response.status_code == 429
    assert response.json["message"] == "Daily limit reached, resets at midnight IST"

    clock.move_to(midnight.timestamp())
    assert send_message(client, conversation_id).status_code == 200


def test_limit_is_per_user(client, other_client, conversation_id):
    send_messages(client, conversation_id, 30)

    assert send_message(other_client, create_conversation(other_client)).status_code == 200


def test_failed_message_is_not_counted(client, conversation_id):
    send_message(client, conversation_id, build_message("[error]"))

    assert send_messages(client, conversation_id, 31) == {200: 30, 429: 1}


def test_replayed_message_counts_once_and_succeeds_at_limit(client, conversation_id):
    message = build_message()
    send_message(client, conversation_id, message)
    send_message(client, conversation_id, message)

    assert send_messages(client, conversation_id, 30) == {200: 29, 429: 1}
    assert send_message(client, conversation_id, message).status_code == 200


def test_deleting_conversation_refunds_nothing(client, conversation_id, assistant_model):
    send_messages(client, conversation_id, 29)
    with assistant_model.block_requests([partial(send_message, client, conversation_id)]):
        client.delete(f"/conversations/{conversation_id}")

    assert send_message(client, create_conversation(client)).status_code == 429


def test_reservation_of_unfinished_call_lapses(client, conversation_id, assistant_model, clock):
    send_messages(client, conversation_id, 29)

    with assistant_model.block_requests([partial(send_message, client, conversation_id)]):
        assert send_message(client, conversation_id).status_code == 429
        clock.shift(timedelta(seconds=91))
        assert send_message(client, conversation_id).status_code == 200


@pytest.mark.parametrize("settings_overrides", [{"assistant_max_concurrent_calls": 1}])
def test_send_above_concurrency_cap_is_refused_as_busy(
    client, other_client, conversation_id, assistant_model
):
    other_send = partial(send_message, other_client, create_conversation(other_client))

    with assistant_model.block_requests([other_send]):
        response = send_message(client, conversation_id)

    assert (response.status_code, response.json["code"]) == (503, "assistant_busy")
    assert list_messages(client, conversation_id) == []
    assert send_message(client, conversation_id).status_code == 200


@pytest.mark.parametrize("settings_overrides", [{"assistant_max_concurrent_calls": 20}])
def test_20_blocked_model_calls_hold_no_database_connection(client, assistant_model):
    moodboard = build_moodboard()
    chat_clients = [create_client(create_user()) for _ in range(20)]
    sends = [partial(send_message, item, create_conversation(item)) for item in chat_clients]

    with assistant_model.block_requests(sends):
        assert db.engine.pool.checkedout() == 0
        assert client.get("/materials").status_code == 200
        assert client.put(f"/moodboards/{uuid4()}", json=moodboard).status_code == 200
