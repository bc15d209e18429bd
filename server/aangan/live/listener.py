"""Relays PostgreSQL notifications to the sockets of this process."""

import time
from threading import Event, Lock, Thread
from uuid import UUID

import psycopg
from flask import Flask

from aangan.database import db
from aangan.live.clients import ClientRegistry
from aangan.live.publishing import QUOTE_CHANNEL
from aangan.settings import get_settings

SESSION_CHECK_INTERVAL_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10


class ChangeListener:
    """Starts with the first socket, so that creating the application opens no connection."""

    def __init__(self, app: Flask, clients: ClientRegistry) -> None:
        self._app = app
        self._clients = clients
        self._start_lock = Lock()
        self._thread: Thread | None = None
        self._has_listened = Event()

    def ensure_started(self) -> None:
        with self._start_lock:
            if self._thread is None:
                self._thread = Thread(target=self._relay_forever, name="listener", daemon=True)
                self._thread.start()
        self._has_listened.wait(get_settings().database_timeout_seconds)

    def _relay_forever(self) -> None:
        while True:
            try:
                with self._open_connection() as connection:
                    self._relay_notifications(connection)
            except Exception:
                self._app.logger.exception("LISTEN %s failed; reconnecting", QUOTE_CHANNEL)
                time.sleep(RECONNECT_DELAY_SECONDS)

    def _open_connection(self) -> psycopg.Connection:
        with self._app.app_context():
            url = db.engine.url.set(drivername="postgresql")
            timeout_seconds = get_settings().database_timeout_seconds
        # The connection only receives, so only TCP keepalives can detect a lost server.
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=timeout_seconds,
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
        )

    def _relay_notifications(self, connection: psycopg.Connection) -> None:
        connection.execute(f"LISTEN {QUOTE_CHANNEL}")
        # PostgreSQL does not replay what was sent while disconnected, so every client refetches.
        with self._app.app_context():
            self._clients.notify_clients()
        self._has_listened.set()

        while True:
            for notification in connection.notifies(timeout=SESSION_CHECK_INTERVAL_SECONDS):
                with self._app.app_context():
                    self._clients.notify_clients(UUID(notification.payload))
            with self._app.app_context():
                self._clients.disconnect_revoked_clients()
