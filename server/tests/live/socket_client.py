"""A blocking Socket.IO client. python-socketio's threaded one can stall for 30 s on disconnect."""

import json

import websocket

TIMEOUT_SECONDS = 60
PING_PACKET = "2"
PONG_PACKET = "3"
CONNECT_PREFIX = "40"
CONNECT_ERROR_PREFIX = "44"
EVENT_PREFIX = "42"
DISCONNECT_PACKET = "41"


class SocketClient:
    def __init__(self, port):
        url = f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket"
        self._websocket = websocket.create_connection(url, timeout=TIMEOUT_SECONDS)
        # The Engine.IO handshake.
        self._websocket.recv()

    def authenticate(self, auth):
        self._websocket.send(CONNECT_PREFIX + ("" if auth is None else json.dumps(auth)))
        packet = self._receive_packet()
        if packet.startswith(CONNECT_ERROR_PREFIX):
            error = json.loads(packet.removeprefix(CONNECT_ERROR_PREFIX))
            raise ConnectionRefusedError(error["message"])
        assert packet.startswith(CONNECT_PREFIX)

    def receive_event(self):
        """Return the next event as [name, payload], or ["disconnect"]."""
        packet = self._receive_packet()
        if packet == DISCONNECT_PACKET:
            return ["disconnect"]
        return json.loads(packet.removeprefix(EVENT_PREFIX))

    def close(self):
        self._websocket.close()

    def _receive_packet(self):
        while (packet := self._websocket.recv()) == PING_PACKET:
            self._websocket.send(PONG_PACKET)
        return packet
