"""The real client, over HTTP, against a local server that replays each engine's wire format."""

import base64
import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from aangan.assistant.chat_completions import ChatCompletionsModel
from aangan.assistant.model import Exchange, ModelError, Prompt

PROMPT = Prompt(instructions="Rules", question="Which floor?")
REPLY = "Try Kota stone."
# Long enough for a loaded machine to send the request.
SHORT_TIMEOUT_SECONDS = 2


def build_completion(content, message_fields=None, **fields):
    message = {"role": "assistant", "content": content, **(message_fields or {})}
    return {
        "id": "chatcmpl-1",
        "object": "chat.completion",
        "choices": [{"index": 0, "message": message, "finish_reason": "stop"}],
        "usage": {"prompt_tokens": 44, "completion_tokens": 5, "total_tokens": 49},
        **fields,
    }


class MockHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_path = self.path
        self.server.request_headers = self.headers
        self.server.request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.write_response(self.wfile)

    def log_message(self, *_arguments):
        pass


class MockServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), MockHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.stopped = threading.Event()
        self.client_disconnected = threading.Event()
        self.set_response(200, build_completion(REPLY))

    def set_response(self, status, body):
        content = (body if isinstance(body, str) else json.dumps(body)).encode()
        head = f"HTTP/1.1 {status} Status\r\nContent-Length: {len(content)}\r\n\r\n".encode()
        self.write_response = lambda stream: stream.write(head + content)

    def set_endless_response(self, prefix):
        def write_response(stream):
            try:
                stream.write(prefix)
                while not self.stopped.wait(0.05):
                    stream.write(b" ")
            except ConnectionError:
                self.client_disconnected.set()

        self.write_response = write_response


@pytest.fixture
def server():
    with MockServer() as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.stopped.set()
        server.shutdown()


def create_model(server, api_key=None, timeout_seconds=30):
    return ChatCompletionsModel(server.base_url, "room-model", api_key, timeout_seconds)


@pytest.mark.parametrize(
    "completion",
    [
        build_completion(REPLY, {"reasoning_content": "Hmm."}, timings={"predicted_n": 5}),
        build_completion(REPLY, {"reasoning": "Hmm."}, system_fingerprint="fp_ollama"),
        build_completion(REPLY, {"refusal": None, "tool_calls": []}, prompt_logprobs=None),
    ],
    ids=["llama.cpp", "ollama", "vllm"],
)
def test_returns_message_content(server, completion):
    server.set_response(200, completion)

    assert create_model(server).generate_reply(PROMPT) == REPLY


def test_sends_system_message_then_alternating_roles(server):
    prompt = Prompt("Rules", "And walls?", history=(Exchange("Which floor?", REPLY),))

    create_model(server).generate_reply(prompt)

    assert server.request_body == {
        "model": "room-model",
        "messages": [
            {"role": "system", "content": "Rules"},
            {"role": "user", "content": "Which floor?"},
            {"role": "assistant", "content": REPLY},
            {"role": "user", "content": "And walls?"},
        ],
        "max_tokens": 700,
        "stream": False,
    }


@pytest.mark.parametrize("suffix", ["", "/"])
def test_appends_endpoint_path_to_base_url(server, suffix):
    ChatCompletionsModel(server.base_url + suffix, "room-model", None, 30).generate_reply(PROMPT)

    assert server.request_path == "/v1/chat/completions"


def test_sends_photo_as_one_jpeg_data_url(server):
    photo_jpeg = b"\xff\xd8\xff\xe0 photo"

    create_model(server).generate_reply(Prompt("Rules", "This wall?", photo_jpeg=photo_jpeg))

    expected_url = "data:image/jpeg;base64," + base64.b64encode(photo_jpeg).decode()
    assert server.request_body["messages"][-1]["content"] == [
        {"type": "image_url", "image_url": {"url": expected_url}},
        {"type": "text", "text": "This wall?"},
    ]


@pytest.mark.parametrize(("api_key", "expected_header"), [("key", "Bearer key"), (None, None)])
def test_sends_bearer_token_only_when_api_key_is_set(server, api_key, expected_header):
    create_model(server, api_key).generate_reply(PROMPT)

    assert server.request_headers["Authorization"] == expected_header


@pytest.mark.parametrize("status", [400, 401, 404, 429, 500, 503])
def test_raises_on_error_status(server, status):
    server.set_response(status, {"error": {"code": status, "message": "Loading model"}})

    with pytest.raises(ModelError, match=f"status {status}"):
        create_model(server).generate_reply(PROMPT)


@pytest.mark.parametrize(
    "body",
    [
        "<html><body>Gateway login</body></html>",
        "",
        '{"choices": [{"message": {"content": "Try',
        [],
        {"choices": []},
        build_completion(None),
        build_completion(""),
        build_completion(" \n"),
        build_completion(42),
        build_completion("<think>The user asks about"),
    ],
)
def test_raises_on_status_200_without_reply_text(server, body):
    server.set_response(200, body)

    with pytest.raises(ModelError):
        create_model(server).generate_reply(PROMPT)


@pytest.mark.parametrize("status", [200, 400])
def test_error_does_not_quote_response_body(server, status):
    server.set_response(status, {"error": {"input": PROMPT.question}})

    with pytest.raises(ModelError) as error_info:
        create_model(server).generate_reply(PROMPT)

    assert PROMPT.question not in str(error_info.value)


def test_removes_reasoning_block_from_reply(server):
    server.set_response(200, build_completion(f"<think>\nVinyl? No.\n</think>\n\n{REPLY}"))

    assert create_model(server).generate_reply(PROMPT) == REPLY


def test_removes_nul_from_reply(server):
    server.set_response(200, build_completion("Kota\x00 stone"))

    assert create_model(server).generate_reply(PROMPT) == "Kota stone"


def test_raises_when_server_closes_connection_without_response(server):
    server.write_response = lambda stream: None

    with pytest.raises(ModelError, match="request failed"):
        create_model(server).generate_reply(PROMPT)


def test_times_out_when_server_never_responds(server):
    server.write_response = lambda stream: server.stopped.wait()

    with pytest.raises(ModelError, match="timeout_seconds"):
        create_model(server, timeout_seconds=SHORT_TIMEOUT_SECONDS).generate_reply(PROMPT)


@pytest.mark.parametrize(
    "prefix",
    [b"HTTP/1.1 200 OK\r\nX-Padding: a", b"HTTP/1.1 200 OK\r\nContent-Length: 1000000\r\n\r\n"],
    ids=["headers", "body"],
)
def test_times_out_and_disconnects_when_server_sends_one_byte_at_a_time(server, prefix):
    server.set_endless_response(prefix)

    with pytest.raises(ModelError, match="timeout_seconds"):
        create_model(server, timeout_seconds=SHORT_TIMEOUT_SECONDS).generate_reply(PROMPT)

    assert server.client_disconnected.wait(30)
