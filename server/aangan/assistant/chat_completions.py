"""Client for the chat-completions protocol that llama.cpp, Ollama and vLLM serve."""

import base64
import re
from concurrent.futures import ThreadPoolExecutor

import httpx
from pydantic import BaseModel, Field, ValidationError

from aangan.assistant.model import ModelError, Prompt

MAX_REPLY_TOKENS = 700
# A server without a reasoning parser leaves this block in the content, unclosed if it is cut off.
REASONING_PATTERN = re.compile(r"<think>.*?(</think>|$)", re.DOTALL)


class CompletionMessage(BaseModel):
    content: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsModel:
    """Calls POST {base_url}/chat/completions. `timeout_seconds` bounds the whole call."""

    def __init__(
        self, base_url: str, model: str, api_key: str | None, timeout_seconds: float
    ) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._model = model
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        self._timeout_seconds = timeout_seconds
        self._ssl_context = httpx.create_ssl_context()

    def generate_reply(self, prompt: Prompt) -> str:
        body = {
            "model": self._model,
            "messages": build_messages(prompt),
            "max_tokens": MAX_REPLY_TOKENS,
            "stream": False,
        }
        try:
            response = self._send_request(body)
        except (TimeoutError, httpx.TimeoutException) as error:
            raise ModelError(
                f"Model request exceeded timeout_seconds={self._timeout_seconds}"
            ) from error
        except httpx.HTTPError as error:
            raise ModelError(f"Model request failed: {error!r}") from error
        return parse_reply(response)

    def _send_request(self, body: dict[str, object]) -> httpx.Response:
        # httpx applies its timeout per socket operation, so a server that sends one byte at a
        # time never triggers it. The future enforces the total; closing the client then closes
        # the socket, which terminates the worker thread.
        with httpx.Client(timeout=self._timeout_seconds, verify=self._ssl_context) as client:
            executor = ThreadPoolExecutor(max_workers=1)
            future = executor.submit(client.post, self._url, json=body, headers=self._headers)
            executor.shutdown(wait=False)
            return future.result(timeout=self._timeout_seconds)


def build_messages(prompt: Prompt) -> list[dict[str, object]]:
    messages: list[dict[str, object]] = [{"role": "system", "content": prompt.instructions}]
    for exchange in prompt.history:
        messages.append({"role": "user", "content": exchange.question})
        messages.append({"role": "assistant", "content": exchange.reply})
    messages.append({"role": "user", "content": build_question_content(prompt)})
    return messages


def build_question_content(prompt: Prompt) -> str | list[dict[str, object]]:
    if prompt.photo_jpeg is None:
        return prompt.question
    # A JPEG data URL is portable: Ollama rejects remote URLs and llama.cpp cannot decode WebP.
    data_url = f"data:image/jpeg;base64,{base64.b64encode(prompt.photo_jpeg).decode()}"
    return [
        {"type": "image_url", "image_url": {"url": data_url}},
        {"type": "text", "text": prompt.question},
    ]


def parse_reply(response: httpx.Response) -> str:
    # The errors are logged, so they omit the body: it can quote the user's message.
    if not response.is_success:
        raise ModelError(f"Model server returned status {response.status_code}")
    try:
        completion = Completion.model_validate_json(response.content)
    except ValidationError:
        content_type = response.headers.get("Content-Type")
        raise ModelError(f"Body of type {content_type!r} is not a chat completion") from None
    content = REASONING_PATTERN.sub("", completion.choices[0].message.content or "")
    # PostgreSQL cannot store NUL in a text column.
    reply = content.replace("\x00", "").strip()
    if not reply:
        raise ModelError("choices[0].message.content is null or empty")
    return reply
