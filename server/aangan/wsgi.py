"""The production entry point of gunicorn and of `flask --app aangan.wsgi`."""

from aangan.production import create_production_app
from aangan.settings import ProductionSettings, load_settings

app = create_production_app(load_settings(ProductionSettings))
