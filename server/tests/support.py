"""Test clients, a recording mailer and helpers for concurrency and statement counts."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from io import BytesIO
from threading import Barrier

from flask import current_app
from flask.testing import FlaskClient
from PIL import Image
from sqlalchemy import event, text

from aangan.accounts.sessions import create_session_token
from aangan.database import db
from aangan.mail import MailDeliveryError

SECRET_KEY = "test-secret-key-0123456789abcdefghij"
SIGN_IN_CODE = "482913"


class ApiClient(FlaskClient):
    token = None

    def open(self, *args, **kwargs):
        # Without its own app context, the request would share the test's database session.
        with self.application.app_context():
            return super().open(*args, **kwargs)

    def set_token(self, token):
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"


class RecordingMailer:
    def __init__(self):
        self.messages = []
        self.is_available = True

    def send(self, message):
        if not self.is_available:
            raise MailDeliveryError("is_available is False")
        self.messages.append(message)


def create_client(user):
    """Return a client with a new session of `user`."""
    client = current_app.test_client()
    client.set_token(create_session_token(user))
    db.session.commit()
    return client


def run_concurrently(functions):
    """Start each function in its own thread at the same moment and return the results."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


def wait_until_blocking_another_connection(timeout_seconds=60):
    """Return once another connection waits for a lock of the current transaction."""
    query = text("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
    deadline = time.monotonic() + timeout_seconds
    while db.session.scalar(query) is None:
        assert time.monotonic() < deadline, f"No blocked connection after {timeout_seconds=}"
        time.sleep(0.01)


@contextmanager
def record_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", color="green", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def upload_image(client, content=None, purpose="chat"):
    content = encode_image() if content is None else content
    return client.post("/media", data={"file": (BytesIO(content), "a.jpg"), "purpose": purpose})


def sign_in(client, email):
    """Sign `client` in through the API and return the session response's body."""
    challenge = client.post("/auth/codes", json={"email": email}).json
    session = client.post("/auth/session", json={**challenge, "code": SIGN_IN_CODE}).json
    client.set_token(session["token"])
    return session
