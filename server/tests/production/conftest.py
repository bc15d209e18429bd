import pytest

from aangan.settings import ProductionSettings


@pytest.fixture
def production_environment(monkeypatch, tmp_path, database_url):
    """Sets the required variables, and no others."""
    for field_name in ProductionSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    variables = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "3f9a1c7e5b2d8046af13c9e7b5d20864",
        "REDIS_URL": "redis://redis.invalid",
        "MEDIA_DIRECTORY": str(tmp_path),
        "MAIL_SENDER": "Aangan <hello@example.com>",
        "SMTP_HOST": "smtp.invalid",
        "ASSISTANT_BASE_URL": "http://model.invalid/v1",
        "ASSISTANT_MODEL": "test-model",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables
