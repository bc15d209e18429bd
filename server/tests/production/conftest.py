import pytest

from aangan.settings import ProductionSettings
from tests.production_environment import build_production_environment


@pytest.fixture
def production_environment(monkeypatch, tmp_path, database_url):
    """Sets the required variables, and no others."""
    for field_name in ProductionSettings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)
    variables = build_production_environment(database_url, tmp_path)
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv("SMTP_SECURITY")
