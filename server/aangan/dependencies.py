from collections.abc import Callable
from dataclasses import dataclass

from flask import current_app

from aangan.assistant.model import AssistantModel
from aangan.mail import Mailer
from aangan.media.storage import MediaStorage


@dataclass(frozen=True)
class Dependencies:
    """The collaborators that an entry point passes to `create_app`."""

    assistant_model: AssistantModel
    mailer: Mailer
    media_storage: MediaStorage
    generate_sign_in_code: Callable[[], str]


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["aangan.dependencies"]
    return dependencies
