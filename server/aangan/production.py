"""Assembles the application with its real dependencies."""

from flask import Flask
from pydantic import SecretStr

from aangan.accounts.sign_in import generate_random_code
from aangan.app import create_app
from aangan.assistant.chat_completions import ChatCompletionsModel
from aangan.dependencies import Dependencies
from aangan.mail import SmtpMailer, SmtpServer
from aangan.media.storage import DirectoryStorage
from aangan.settings import ProductionSettings


def reveal_secret(secret: SecretStr | None) -> str | None:
    return secret.get_secret_value() if secret else None


def create_production_app(settings: ProductionSettings) -> Flask:
    smtp_server = SmtpServer(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        timeout_seconds=settings.smtp_timeout_seconds,
        username=settings.smtp_username,
        password=reveal_secret(settings.smtp_password),
    )
    mailer = SmtpMailer(smtp_server, str(settings.mail_sender))
    dependencies = Dependencies(
        assistant_model=ChatCompletionsModel(
            settings.assistant_base_url,
            settings.assistant_model,
            reveal_secret(settings.assistant_api_key),
            settings.assistant_timeout_seconds,
        ),
        mailer=mailer,
        media_storage=DirectoryStorage(settings.media_directory),
        generate_sign_in_code=generate_random_code,
    )
    app = create_app(settings, dependencies)
    mailer.init_app(app)
    return app
