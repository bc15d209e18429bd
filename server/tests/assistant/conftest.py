import pytest

from tests.assistant.support import RecordingModel, create_conversation


@pytest.fixture
def assistant_model():
    return RecordingModel()


@pytest.fixture
def conversation_id(client):
    return create_conversation(client)
