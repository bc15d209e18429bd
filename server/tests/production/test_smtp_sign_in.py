"""Sign-in through the production dependencies and a local SMTP server."""

import re
import socket

import pytest

from aangan.database import db
from aangan.production import create_production_app
from aangan.settings import ProductionSettings
from tests.notifications.smtp_server import LocalSmtpServer


@pytest.fixture
def smtp_server():
    server = LocalSmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def create_production_client(app, production_environment):
    production_apps = []

    def create_client(**overrides):
        settings = ProductionSettings(smtp_host="127.0.0.1", **overrides)
        production_apps.append(create_production_app(settings))
        return production_apps[-1].test_client()

    yield create_client
    for production_app in production_apps:
        with production_app.app_context():
            db.engine.dispose()


def request_code(client, language="en"):
    return client.post(
        "/auth/codes", json={"email": "meera@example.com"}, headers={"Accept-Language": language}
    )


@pytest.mark.parametrize("language", ["en", "hi"])
def test_mailed_code_signs_in(create_production_client, smtp_server, language):
    client = create_production_client(smtp_port=smtp_server.port, smtp_security="none")
    challenge = request_code(client, language).json

    [message] = smtp_server.messages
    code = re.search(r"\d{6}", message.get_body().get_content())[0]

    assert (message["From"], message["To"]) == ("Aangan <mail@example.com>", "meera@example.com")
    assert code in message["Subject"]
    assert client.post("/auth/session", json={**challenge, "code": code}).status_code == 200


def test_default_security_refuses_server_without_starttls(create_production_client, smtp_server):
    response = request_code(create_production_client(smtp_port=smtp_server.port))

    assert response.json["code"] == "mail_unavailable"
    assert smtp_server.messages == []


def test_unresponsive_smtp_server_times_out(create_production_client):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        client = create_production_client(
            smtp_port=unresponsive_server.getsockname()[1], smtp_timeout_seconds=0.1
        )

        assert request_code(client).json["code"] == "mail_unavailable"
