"""The production entry point of `celery --app aangan.jobs.worker`, for `worker` and `beat`."""

from aangan.jobs.celery_app import create_celery_app
from aangan.production import create_production_app
from aangan.settings import ProductionSettings, load_settings

settings = load_settings(ProductionSettings)
celery_app = create_celery_app(create_production_app(settings), settings.redis_url)
