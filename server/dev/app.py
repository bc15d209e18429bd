"""Assembles the application with the development stand-ins."""

import secrets
from pathlib import Path

from flask import Flask
from flask_cors import CORS
from pydantic import Field, PositiveInt, SecretStr

from aangan.app import create_app
from aangan.assistant.chat_completions import ChatCompletionsModel
from aangan.assistant.model import AssistantModel
from aangan.dependencies import Dependencies
from aangan.media.storage import DirectoryStorage
from aangan.production import reveal_secret
from aangan.settings import SERVER_DIRECTORY, DatabaseUrl, Settings
from dev.console_mailer import ConsoleMailer
from dev.databases import get_database_name
from dev.fake_model import FakeModel
from dev.logins import SIGN_IN_CODE

TEMPORARY_DIRECTORY = SERVER_DIRECTORY / ".tmp"
RAISED_RATE_LIMIT = 100_000
CORS_PREFLIGHT_MAX_AGE_SECONDS = 3600


def _load_or_create_secret_key() -> SecretStr:
    """The key is kept in a file so that sessions survive a restart."""
    path = TEMPORARY_DIRECTORY / "secret-key"
    if not path.exists():
        path.parent.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return SecretStr(path.read_text())


class DevelopmentSettings(Settings):
    # All interfaces, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    port: PositiveInt = 5100
    database_url: DatabaseUrl = "postgresql://localhost/aangan_dev"
    secret_key: SecretStr = Field(default_factory=_load_or_create_secret_key)
    sign_in_codes_per_address_and_ip_per_hour: PositiveInt = RAISED_RATE_LIMIT
    sign_in_codes_per_address_per_day: PositiveInt = RAISED_RATE_LIMIT
    sign_in_codes_per_ip_per_hour: PositiveInt = RAISED_RATE_LIMIT

    @property
    def media_directory(self) -> Path:
        return TEMPORARY_DIRECTORY / "media" / get_database_name(self.database_url)


def create_development_app(settings: DevelopmentSettings | None = None) -> Flask:
    settings = settings or DevelopmentSettings()
    dependencies = Dependencies(
        assistant_model=_create_assistant_model(settings),
        mailer=ConsoleMailer(),
        media_storage=DirectoryStorage(settings.media_directory),
        generate_sign_in_code=lambda: SIGN_IN_CODE,
    )
    app = create_app(settings, dependencies)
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
