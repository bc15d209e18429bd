"""The interface between the application and a language model."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Exchange:
    """An earlier question and its reply. Chat templates require strictly alternating roles."""

    question: str
    reply: str


@dataclass(frozen=True)
class Prompt:
    """One model request. It holds at most one image, because servers can reject a second."""

    instructions: str
    question: str
    history: tuple[Exchange, ...] = ()
    photo_jpeg: bytes | None = None


class ModelError(Exception):
    """The model timed out, was unreachable, or returned no usable text."""


class AssistantModel(Protocol):
    def generate_reply(self, prompt: Prompt) -> str:
        """Return non-empty reply text for `prompt`, or raise ModelError."""
