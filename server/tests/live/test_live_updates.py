"""Real sockets on production live-update processes. The test process makes the API requests."""

import socket
import subprocess
import sys
from contextlib import ExitStack, closing, contextmanager
from datetime import timedelta

import pytest
from sqlalchemy import text, update

from aangan.accounts.models import AuthSession
from aangan.clock import get_current_time
from aangan.database import db
from aangan.live.publishing import publish_quote_change
from aangan.settings import SERVER_DIRECTORY
from tests.live.socket_client import SocketClient
from tests.production_environment import build_production_environment
from tests.quotes.factories import QUOTE, build_quote_request
from tests.support import create_client

CHANGE = ["resourceChanged", {"resource": "quotes"}]
DISCONNECTION = ["disconnect"]


@contextmanager
def run_live_process(environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "gunicorn", "--config", "gunicorn.live.conf.py"]
        with subprocess.Popen(
            [*command, "--bind", f"fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        ) as process:
            try:
                yield listener.getsockname()[1]
            finally:
                process.terminate()


@pytest.fixture(scope="module")
def live_ports(database_url, tmp_path_factory):
    environment = build_production_environment(database_url, tmp_path_factory.mktemp("media"))
    with run_live_process(environment) as first_port, run_live_process(environment) as second_port:
        yield first_port, second_port


@pytest.fixture
def connect_socket(live_ports):
    with ExitStack() as stack:

        def connect(auth, process_index=0):
            socket_client = stack.enter_context(closing(SocketClient(live_ports[process_index])))
            socket_client.authenticate(auth)
            return socket_client

        yield connect


def test_reply_reaches_homeowner_on_both_processes(
    connect_socket, client, vendor_client, quote_request
):
    connections = [connect_socket({"token": client.token}, index) for index in (0, 1)]
    vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE)
    assert [connection.receive_event() for connection in connections] == [CHANGE, CHANGE]


def test_new_request_reaches_the_vendor(connect_socket, client, vendor, vendor_client):
    connection = connect_socket({"token": vendor_client.token})
    client.post("/quotes", json=build_quote_request(vendor))
    assert connection.receive_event() == CHANGE


def test_another_user_receives_no_event(connect_socket, client, other_client, vendor):
    own_connection = connect_socket({"token": client.token})
    other_connection = connect_socket({"token": other_client.token})
    client.post("/quotes", json=build_quote_request(vendor))
    assert own_connection.receive_event() == CHANGE

    # A socket's packets are ordered, so a leaked event would precede this disconnection.
    other_client.post("/auth/signout")
    assert other_connection.receive_event() == DISCONNECTION


def test_rolled_back_change_emits_no_event(connect_socket, client, user):
    connection = connect_socket({"token": client.token})
    publish_quote_change([user.id])
    db.session.rollback()
    client.post("/auth/signout")
    assert connection.receive_event() == DISCONNECTION


def test_signed_out_session_loses_its_socket_and_other_sessions_keep_theirs(
    connect_socket, client, user, vendor_client, quote_request
):
    revoked_connection = connect_socket({"token": client.token})
    valid_connection = connect_socket({"token": create_client(user).token})
    client.post("/auth/signout")
    vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE)
    assert (revoked_connection.receive_event(), valid_connection.receive_event()) == (
        DISCONNECTION,
        CHANGE,
    )


def test_deleted_account_loses_its_socket(connect_socket, client):
    connection = connect_socket({"token": client.token})
    client.delete("/me")
    assert connection.receive_event() == DISCONNECTION


def test_expired_session_loses_its_socket(connect_socket, client):
    connection = connect_socket({"token": client.token})
    db.session.execute(update(AuthSession).values(expires_at=get_current_time() - timedelta(1)))
    db.session.commit()
    assert connection.receive_event() == DISCONNECTION


@pytest.mark.parametrize("auth", [None, "token", {"token": 7}, {"token": "not.a.token"}])
def test_connection_without_valid_token_is_refused(app, connect_socket, auth):
    with pytest.raises(ConnectionRefusedError, match="unauthorized"):
        connect_socket(auth)


def test_clients_refetch_and_events_resume_after_listener_connection_is_lost(
    connect_socket, client, vendor_client, quote_request
):
    connection = connect_socket({"token": client.token})
    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )
    assert connection.receive_event() == CHANGE
    vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE)
    assert connection.receive_event() == CHANGE
