"""Assembles the application with the development stand-ins."""

from flask import Flask
from flask_cors import CORS

from aangan.app import create_app
from aangan.assistant.chat_completions import ChatCompletionsModel
from aangan.assistant.model import AssistantModel
from aangan.dependencies import Dependencies
from aangan.live.server import init_live_updates
from aangan.media.storage import DirectoryStorage
from aangan.production import reveal_secret
from aangan.settings import Settings
from dev.console_mailer import ConsoleMailer
from dev.fake_model import FakeModel
from dev.logins import SIGN_IN_CODE
from dev.settings import DevelopmentSettings

CORS_PREFLIGHT_MAX_AGE_SECONDS = 3600


def create_development_app(settings: DevelopmentSettings | None = None) -> Flask:
    settings = settings or DevelopmentSettings()
    dependencies = Dependencies(
        assistant_model=_create_assistant_model(settings),
        mailer=ConsoleMailer(),
        media_storage=DirectoryStorage(settings.media_directory),
        generate_sign_in_code=lambda: SIGN_IN_CODE,
    )
    app = create_app(settings, dependencies)
    init_live_updates(app)
    # The browser preview is served from another origin. Phones do not apply CORS.
    CORS(app, expose_headers=["ETag", "Date"], max_age=CORS_PREFLIGHT_MAX_AGE_SECONDS)
    return app


def _create_assistant_model(settings: Settings) -> AssistantModel:
    if settings.assistant_base_url and settings.assistant_model:
        return ChatCompletionsModel(
            settings.assistant_base_url,
            settings.assistant_model,
            reveal_secret(settings.assistant_api_key),
            settings.assistant_timeout_seconds,
        )
    return FakeModel()
