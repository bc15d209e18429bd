"""Settings, each read from the environment variable with the field's name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar
from urllib.parse import urlsplit

from flask import current_app
from pydantic import (
    AfterValidator,
    DirectoryPath,
    Field,
    NameEmail,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
SEED_DIRECTORY = SERVER_DIRECTORY / "seed"
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


def _require_url_scheme(*schemes: str) -> AfterValidator:
    def validate_scheme(url: str) -> str:
        scheme = urlsplit(url).scheme
        if scheme not in schemes:
            raise ValueError(f'must use the {schemes[0]} scheme, got "{scheme}"')
        return url

    return AfterValidator(validate_scheme)


DatabaseUrl = Annotated[str, _require_url_scheme("postgresql", "postgres", "postgresql+psycopg")]
RedisUrl = Annotated[str, _require_url_scheme("redis", "rediss")]
HttpUrl = Annotated[str, _require_url_scheme("http", "https")]


class Settings(BaseSettings):
    """The settings that `create_app` reads."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: PositiveInt = 5
    secret_key: SecretStr
    trusted_proxy_count: NonNegativeInt = 0

    sign_in_codes_per_address_and_ip_per_hour: PositiveInt = 5
    sign_in_codes_per_address_per_day: PositiveInt = 20
    sign_in_codes_per_ip_per_hour: PositiveInt = 300
    uploads_per_user_per_day: PositiveInt = 200

    assistant_base_url: HttpUrl | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None
    assistant_timeout_seconds: PositiveFloat = 60
    assistant_prompt_max_characters: Annotated[int, Field(ge=5_000)] = 10_000
    assistant_max_concurrent_calls: PositiveInt = 8

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        return "postgresql+psycopg:" + database_url.partition(":")[2]

    @model_validator(mode="after")
    def require_model_name_with_base_url(self) -> Self:
        if self.assistant_base_url and not self.assistant_model:
            raise ValueError("ASSISTANT_MODEL is required when ASSISTANT_BASE_URL is set")
        return self


class ProductionSettings(Settings):
    """Adds what the real mailer, media storage, assistant model and broker require."""

    redis_url: RedisUrl
    assistant_base_url: HttpUrl
    assistant_model: str
    media_directory: DirectoryPath

    mail_sender: NameEmail
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: PositiveFloat = 10

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @model_validator(mode="after")
    def require_complete_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


SettingsT = TypeVar("SettingsT", bound=Settings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class.model_validate({})
    except ValidationError as error:
        lines = ["Invalid settings:"]
        for detail in error.errors():
            variable_name = "".join(map(str, detail["loc"])).upper()
            reason = "is required" if detail["type"] == "missing" else detail["msg"]
            lines.append(f"{variable_name} {reason.removeprefix('Value error, ')}".strip())
        raise SystemExit("\n  ".join(lines)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["aangan.settings"]
    return settings
