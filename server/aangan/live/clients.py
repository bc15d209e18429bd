"""The authenticated sockets of this process."""

from collections.abc import Mapping
from threading import Lock
from uuid import UUID

from flask_socketio import SocketIO, disconnect
from sqlalchemy import ARRAY, Uuid, any_, cast, select

from aangan.accounts.models import AuthSession
from aangan.accounts.sessions import Caller
from aangan.clock import get_current_time
from aangan.database import db

CHANGE_EVENT = "resourceChanged"


class ClientRegistry:
    """Thread-safe. The methods that notify or disconnect require an app context."""

    def __init__(self, socketio: SocketIO) -> None:
        self._socketio = socketio
        self._lock = Lock()
        self._callers_by_socket_id: dict[str, Caller] = {}

    def add_socket(self, socket_id: str, caller: Caller) -> None:
        with self._lock:
            self._callers_by_socket_id[socket_id] = caller

    def remove_socket(self, socket_id: str) -> None:
        with self._lock:
            self._callers_by_socket_id.pop(socket_id, None)

    def notify_clients(self, user_id: UUID | None = None) -> None:
        """Emit the change event to the sockets of `user_id`, or to all sockets for None."""
        for socket_id in self._disconnect_revoked(self._get_callers(user_id)):
            self._socketio.emit(CHANGE_EVENT, {"resource": "quotes"}, to=socket_id)

    def disconnect_revoked_clients(self) -> None:
        self._disconnect_revoked(self._get_callers(None))

    def _get_callers(self, user_id: UUID | None) -> dict[str, Caller]:
        with self._lock:
            return {
                socket_id: caller
                for socket_id, caller in self._callers_by_socket_id.items()
                if user_id is None or caller.user_id == user_id
            }

    def _disconnect_revoked(self, callers: Mapping[str, Caller]) -> list[str]:
        """Return the IDs of the sockets whose sessions are still valid."""
        if not callers:
            return []
        session_ids = cast([caller.session_id for caller in callers.values()], ARRAY(Uuid))
        valid_session_ids = set(
            db.session.scalars(
                select(AuthSession.id).where(
                    AuthSession.id == any_(session_ids), AuthSession.expires_at > get_current_time()
                )
            )
        )
        valid_socket_ids = []
        for socket_id, caller in callers.items():
            if caller.session_id in valid_session_ids:
                valid_socket_ids.append(socket_id)
            else:
                disconnect(socket_id, namespace="/")
        return valid_socket_ids
