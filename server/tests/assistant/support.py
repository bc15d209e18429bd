"""A controllable model, and request helpers for conversations."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event, Semaphore
from uuid import uuid4

from aangan.assistant.model import ModelError
from dev.fake_model import FakeModel

WAIT_TIMEOUT_SECONDS = 60


class RecordingModel(FakeModel):
    """Records prompts. Set `reply` to override the text, or clear `is_available` to fail."""

    def __init__(self):
        super().__init__()
        self.prompts = []
        self.reply = None
        self.is_available = True
        self._gate = None
        self._blocked_calls = Semaphore(0)

    def generate_reply(self, prompt):
        self.prompts.append(prompt)
        if gate := self._gate:
            self._blocked_calls.release()
            gate.wait()
        if not self.is_available:
            raise ModelError("is_available is False")
        return self.reply or super().generate_reply(prompt)

    @contextmanager
    def block_requests(self, functions):
        """Run each function in a thread, blocked in its model call until the context exits."""
        gate = self._gate = Event()
        with ThreadPoolExecutor(len(functions)) as executor:
            try:
                futures = [executor.submit(function) for function in functions]
                for _ in futures:
                    assert self._blocked_calls.acquire(timeout=WAIT_TIMEOUT_SECONDS)
                self._gate = None
                yield futures
            finally:
                gate.set()


def create_conversation(client):
    return client.post("/conversations", json={"id": str(uuid4())}).json["id"]


def build_message(text="Which floor?", **fields):
    return {"id": str(uuid4()), "text": text, **fields}


def send_message(client, conversation_id, message=None, **options):
    path = f"/conversations/{conversation_id}/messages"
    return client.post(path, json=message or build_message(), **options)


def list_messages(client, conversation_id):
    return client.get(f"/conversations/{conversation_id}/messages").json["items"]
