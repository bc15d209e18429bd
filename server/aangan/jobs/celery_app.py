"""Runs the periodic jobs with Celery.

Pending work is stored in PostgreSQL. The broker carries only the triggers, so losing its data
loses no work.
"""

from celery import Celery
from flask import Flask

from aangan.jobs.schedule import PERIODIC_JOBS

JOBS_BY_NAME = {job.name: job for job in PERIODIC_JOBS}


def create_celery_app(app: Flask, broker_url: str) -> Celery:
    celery_app = Celery(app.name, broker=broker_url, set_as_current=False)

    @celery_app.task(name="run_periodic_job", ignore_result=True, shared=False)
    def run_periodic_job(job_name: str) -> None:
        JOBS_BY_NAME[job_name].run(app)

    celery_app.conf.update(
        broker_connection_max_retries=None,
        beat_schedule={
            job.name: {
                "task": run_periodic_job.name,
                "args": (job.name,),
                "schedule": job.interval,
                # The next trigger supersedes this one, so a restarted worker skips its backlog.
                "options": {"expires": job.interval.total_seconds()},
            }
            for job in PERIODIC_JOBS
        },
    )
    return celery_app
