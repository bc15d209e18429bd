import subprocess
import sys
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select, update

from aangan.clock import get_current_time
from aangan.database import db
from aangan.mail import SmtpMailer, SmtpServer
from aangan.notifications.delivery import (
    FIRST_RETRY_DELAY,
    MAX_ATTEMPT_COUNT,
    MAX_RETRY_DELAY,
    deliver_due_notifications,
)
from aangan.notifications.models import Notification
from aangan.settings import SERVER_DIRECTORY
from tests.factories import create_user
from tests.notifications.smtp_server import LocalSmtpServer
from tests.production_environment import build_production_environment
from tests.quotes.factories import QUOTE, build_quote_request
from tests.support import create_client, run_concurrently

WORKER_SCRIPT = """
from aangan.jobs.worker import celery_app
celery_app.tasks["run_periodic_job"]("deliver_due_notifications")
"""


@pytest.fixture
def smtp_server():
    server = LocalSmtpServer()
    yield server
    server.stop()


@pytest.fixture
def mailer(smtp_server):
    return SmtpMailer(SmtpServer("127.0.0.1", smtp_server.port, "none", 60), "mail@example.com")


@pytest.fixture(autouse=True)
def initialized_mailer(app, mailer):
    mailer.init_app(app)


@pytest.fixture
def pending_notification(client, vendor):
    assert client.post("/quotes", json=build_quote_request(vendor)).status_code == 201


def deliver_after(delay):
    with time_machine.travel(get_current_time() + delay):
        deliver_due_notifications()


def count_pending_notifications():
    return db.session.scalar(select(func.count(Notification.id)))


def test_mail_is_sent_once(smtp_server, vendor_owner, pending_notification):
    smtp_server.start()
    deliver_due_notifications()
    deliver_after(MAX_RETRY_DELAY)
    assert [message["To"] for message in smtp_server.messages] == [vendor_owner.email]


def test_mail_goes_out_after_smtp_outage(smtp_server, pending_notification):
    deliver_due_notifications()
    smtp_server.start()
    deliver_due_notifications()
    assert smtp_server.messages == []
    deliver_after(FIRST_RETRY_DELAY)
    assert len(smtp_server.messages) == 1


def test_mail_goes_out_after_worker_is_killed_during_delivery(
    smtp_server, pending_notification, database_url, tmp_path
):
    smtp_server.is_stalled = True
    smtp_server.start()
    environment = build_production_environment(
        database_url, tmp_path, SMTP_HOST="127.0.0.1", SMTP_PORT=str(smtp_server.port)
    )
    command = [sys.executable, "-c", WORKER_SCRIPT]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as worker:
        try:
            assert smtp_server.has_stalled.wait(timeout=60)
        finally:
            worker.kill()

    smtp_server.is_stalled = False
    deliver_after(FIRST_RETRY_DELAY)
    assert (len(smtp_server.messages), count_pending_notifications()) == (1, 0)


def test_concurrent_workers_send_each_mail_once(app, smtp_server, vendor):
    smtp_server.start()
    for _ in range(8):
        create_client(create_user()).post("/quotes", json=build_quote_request(vendor))

    def run_worker():
        with app.app_context():
            deliver_due_notifications()

    run_concurrently([run_worker] * 4)
    assert len(smtp_server.messages) == 8


def test_retry_delay_is_capped(pending_notification):
    db.session.execute(update(Notification).values(attempt_count=100))
    deliver_due_notifications()
    delay = db.session.scalar(select(Notification.next_attempt_at)) - get_current_time()
    assert MAX_RETRY_DELAY - timedelta(minutes=1) < delay <= MAX_RETRY_DELAY


def test_mail_is_dropped_after_the_last_attempt(pending_notification):
    db.session.execute(update(Notification).values(attempt_count=MAX_ATTEMPT_COUNT - 1))
    deliver_due_notifications()
    assert count_pending_notifications() == 0


def test_line_break_in_name_adds_no_header(smtp_server, vendor, vendor_client, quote_request):
    smtp_server.start()
    vendor.name = "Lime\r\n\r\nBcc: a@example.com"
    db.session.commit()
    vendor_client.patch(f"/quotes/{quote_request.id}", json=QUOTE)
    db.session.expire_all()
    deliver_due_notifications()
    [message] = smtp_server.messages
    assert (message["Subject"], message["Bcc"]) == ("Lime Bcc: a@example.com quoted ₹45,000", None)
