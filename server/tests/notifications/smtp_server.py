import asyncio
import socket
from email import message_from_bytes, policy
from threading import Event

from aiosmtpd.controller import Controller


class LocalSmtpServer:
    """An SMTP server on a reserved loopback port, which refuses connections until started."""

    def __init__(self):
        self.messages = []
        self.is_stalled = False
        self.has_stalled = Event()
        self._controller = None
        self._reserved_socket = socket.socket()
        self._reserved_socket.bind(("127.0.0.1", 0))
        self.port = self._reserved_socket.getsockname()[1]

    def start(self):
        self._reserved_socket.close()
        self._controller = Controller(self, hostname="127.0.0.1", port=self.port, ready_timeout=30)
        self._controller.start()

    def stop(self):
        self._reserved_socket.close()
        if self._controller:
            self._controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_stalled:
            self.has_stalled.set()
            await asyncio.Event().wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
