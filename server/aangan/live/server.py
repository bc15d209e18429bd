"""The Socket.IO endpoint. Clients authenticate with `{token}` and only receive events."""

from flask import Flask, request

# The type stubs omit this documented export.
from flask_socketio import ConnectionRefusedError, SocketIO  # type: ignore[attr-defined]
from sqlalchemy.exc import SQLAlchemyError

from aangan.accounts.sessions import Caller, find_caller
from aangan.live.clients import ClientRegistry
from aangan.live.listener import ChangeListener

MAX_MESSAGE_BYTES = 4096


def init_live_updates(app: Flask) -> None:
    socketio = SocketIO(
        app,
        # Under gunicorn's gevent worker, these threads are greenlets.
        async_mode="threading",
        # The credential is an explicit token, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        cors_credentials=False,
        manage_session=False,
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    clients = ClientRegistry(socketio)
    listener = ChangeListener(app, clients)

    @socketio.on("connect")
    def handle_connect(auth: object) -> None:
        caller = _authenticate_socket(auth)
        listener.ensure_started()
        clients.add_socket(_get_socket_id(), caller)

    @socketio.on("disconnect")
    def handle_disconnect(_reason: str) -> None:
        clients.remove_socket(_get_socket_id())


def _authenticate_socket(auth: object) -> Caller:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        caller = find_caller(token) if isinstance(token, str) else None
    except SQLAlchemyError:
        # An unhandled exception would leave the client waiting for an answer.
        raise ConnectionRefusedError("service_unavailable") from None
    if caller is None:
        raise ConnectionRefusedError("unauthorized")
    return caller


def _get_socket_id() -> str:
    # Flask-SocketIO sets this attribute on the request, which Flask's types do not declare.
    socket_id: str = vars(request)["sid"]
    return socket_id
