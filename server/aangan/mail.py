"""The mailer interface and its SMTP implementation."""

import smtplib
import ssl
from dataclasses import dataclass
from typing import Literal, Protocol

from flask import Flask
from flask_mail import Connection, Mail, Message


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    text: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    def send(self, message: MailMessage) -> None:
        """Deliver `message`, or raise `MailDeliveryError`."""


@dataclass(frozen=True)
class SmtpServer:
    host: str
    port: int
    security: Literal["starttls", "tls", "none"]
    timeout_seconds: float
    username: str | None = None
    password: str | None = None


class _SmtpConnection(Connection):
    """Adds the timeout and certificate verification that Flask-Mail has no setting for."""

    def __init__(self, mail: Mail, server: SmtpServer) -> None:
        super().__init__(mail)
        self._server = server

    def configure_host(self) -> smtplib.SMTP:
        server = self._server
        client: smtplib.SMTP
        if server.security == "tls":
            client = smtplib.SMTP_SSL(
                server.host,
                server.port,
                timeout=server.timeout_seconds,
                context=ssl.create_default_context(),
            )
        else:
            client = smtplib.SMTP(server.host, server.port, timeout=server.timeout_seconds)
        if server.security == "starttls":
            client.starttls(context=ssl.create_default_context())
        if server.username and server.password:
            client.login(server.username, server.password)
        return client


class SmtpMailer:
    """Sends each message over a new connection. Requires `init_app` and an app context."""

    def __init__(self, server: SmtpServer, sender: str) -> None:
        self._server = server
        self._sender = sender
        self._mail = Mail()

    def init_app(self, app: Flask) -> None:
        self._mail = Mail(app)

    def send(self, message: MailMessage) -> None:
        mime_message = Message(
            sender=self._sender,
            recipients=[message.recipient],
            subject=" ".join(message.subject.split()),
            body=message.text,
        )
        try:
            with _SmtpConnection(self._mail, self._server) as connection:
                connection.send(mime_message)
        except OSError as error:
            # SMTP error text can quote the recipient, so only the exception type is reported.
            raise MailDeliveryError(
                f"SMTP delivery through {self._server.host}:{self._server.port} failed: "
                f"{type(error).__name__}"
            ) from None
