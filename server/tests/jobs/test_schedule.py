import pytest

from aangan.jobs.celery_app import create_celery_app
from aangan.jobs.schedule import PERIODIC_JOBS
from tests.quotes.factories import build_quote_request, create_vendor


@pytest.fixture
def celery_app(app):
    return create_celery_app(app, "memory://")


def test_beat_schedules_every_job_at_its_interval(celery_app):
    intervals = {name: entry["schedule"] for name, entry in celery_app.conf.beat_schedule.items()}
    assert intervals == {job.name: job.interval for job in PERIODIC_JOBS}


def test_every_scheduled_task_succeeds_and_pending_mail_is_sent(celery_app, client, mailer):
    client.post("/quotes", json=build_quote_request(create_vendor()))
    states = {
        celery_app.tasks[entry["task"]].apply(entry["args"]).state
        for entry in celery_app.conf.beat_schedule.values()
    }
    assert (states, len(mailer.messages)) == ({"SUCCESS"}, 1)
