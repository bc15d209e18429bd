import asyncio
import socket
from email import message_from_bytes, policy
from threading import Event, Thread

from aiosmtpd.smtp import SMTP


class LocalSmtpServer:
    """An SMTP server that holds its loopback port throughout, and listens once started."""

    def __init__(self):
        self.messages = []
        self.is_stalled = False
        self.has_stalled = Event()
        self._stop_requested = Event()
        self._thread = Thread(target=lambda: asyncio.run(self._serve_until_stopped()))
        self._socket = socket.socket()
        self._socket.bind(("127.0.0.1", 0))
        self.port = self._socket.getsockname()[1]

    def start(self):
        self._socket.listen()
        self._thread.start()

    def stop(self):
        self._stop_requested.set()
        if self._thread.is_alive():
            self._thread.join()
        self._socket.close()

    async def _serve_until_stopped(self):
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), sock=self._socket
        )
        await asyncio.to_thread(self._stop_requested.wait)
        server.close()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_stalled:
            self.has_stalled.set()
            await asyncio.Event().wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
