import re

import pytest

from aangan.settings import SERVER_DIRECTORY, ProductionSettings, load_settings

REQUIRED_VARIABLES = {
    "ASSISTANT_BASE_URL",
    "ASSISTANT_MODEL",
    "DATABASE_URL",
    "MAIL_SENDER",
    "MEDIA_DIRECTORY",
    "REDIS_URL",
    "SECRET_KEY",
    "SMTP_HOST",
}


def test_every_missing_setting_is_named(production_environment, monkeypatch):
    for name in REQUIRED_VARIABLES:
        monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit) as exit_info:
        load_settings(ProductionSettings)

    assert set(re.findall(r"(\w+) is required", str(exit_info.value))) == REQUIRED_VARIABLES


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "changeme", "SECRET_KEY must be at least 32 random characters"),
        ("SECRET_KEY", "ab" * 32, "SECRET_KEY must be at least 32 random characters"),
        (
            "DATABASE_URL",
            "mysql://aangan:password@database.invalid/aangan",
            'DATABASE_URL must use the postgresql scheme, got "mysql"',
        ),
        ("ASSISTANT_BASE_URL", "model.invalid/v1", "ASSISTANT_BASE_URL must use the http scheme"),
        ("MEDIA_DIRECTORY", "/nonexistent/media", "MEDIA_DIRECTORY"),
        ("SMTP_PASSWORD", "smtp-secret", "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
    ],
)
def test_invalid_setting_is_named_without_its_value(
    production_environment, monkeypatch, name, value, expected_message
):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected_message) as exit_info:
        load_settings(ProductionSettings)

    assert value not in str(exit_info.value)


@pytest.mark.parametrize("scheme", ["postgresql", "postgres"])
def test_database_url_selects_psycopg_driver(production_environment, monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://aangan:p%40ss@database.invalid/aangan")

    database_url = load_settings(ProductionSettings).database_url

    assert database_url == "postgresql+psycopg://aangan:p%40ss@database.invalid/aangan"


@pytest.mark.parametrize("path", [".env.example", "../docs/deployment.md"])
def test_every_setting_is_documented(path):
    documented_names = set(re.findall(r"[A-Z_]+", (SERVER_DIRECTORY / path).read_text("utf-8")))

    assert {name.upper() for name in ProductionSettings.model_fields} <= documented_names


def test_production_code_imports_no_development_module():
    import_pattern = re.compile(r"^\s*(from|import) (dev|tests|flask_cors)\b", re.MULTILINE)
    source_paths = (SERVER_DIRECTORY / "aangan").rglob("*.py")

    assert [path for path in source_paths if import_pattern.search(path.read_text("utf-8"))] == []
