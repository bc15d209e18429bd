import os

from tests.support import SECRET_KEY


def build_production_environment(database_url, media_directory, **overrides):
    """The environment of a production process under test. The broker and model are never called."""
    return {
        "PATH": os.environ["PATH"],
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "DATABASE_URL": database_url,
        "DATABASE_TIMEOUT_SECONDS": "60",
        "SECRET_KEY": SECRET_KEY,
        "REDIS_URL": "redis://broker.invalid",
        "ASSISTANT_BASE_URL": "http://model.invalid/v1",
        "ASSISTANT_MODEL": "unused",
        "MEDIA_DIRECTORY": str(media_directory),
        "MAIL_SENDER": "Aangan <mail@example.com>",
        "SMTP_HOST": "smtp.invalid",
        "SMTP_SECURITY": "none",
    } | overrides
