"""Runs the periodic jobs inside the development server, which has no broker."""

import time
from threading import Thread

from flask import Flask

from aangan.jobs.schedule import PERIODIC_JOBS, PeriodicJob


def start_job_threads(app: Flask) -> None:
    for job in PERIODIC_JOBS:
        Thread(target=_repeat_job, args=(app, job), name=job.name, daemon=True).start()


def _repeat_job(app: Flask, job: PeriodicJob) -> None:
    while True:
        try:
            job.run(app)
        except Exception:
            app.logger.exception("Job %s failed", job.name)
        time.sleep(job.interval.total_seconds())
