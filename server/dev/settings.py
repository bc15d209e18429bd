"""The development defaults: no variable is required."""

import secrets
from pathlib import Path

from pydantic import Field, PositiveInt, SecretStr

from aangan.settings import SERVER_DIRECTORY, DatabaseUrl, Settings
from dev.databases import get_database_name

TEMPORARY_DIRECTORY = SERVER_DIRECTORY / ".tmp"
RAISED_RATE_LIMIT = 100_000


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
