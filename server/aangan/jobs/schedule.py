"""The periodic jobs. Each takes no arguments, commits its own work and is safe to repeat."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from flask import Flask

from aangan.accounts.deletion import purge_deleted_accounts
from aangan.accounts.sessions import delete_expired_sessions
from aangan.accounts.sign_in import delete_expired_challenges
from aangan.media.service import delete_unreferenced_media
from aangan.notifications.delivery import deliver_due_notifications


@dataclass(frozen=True)
class PeriodicJob:
    function: Callable[[], object]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.function.__name__

    def run(self, app: Flask) -> None:
        with app.app_context():
            self.function()


PERIODIC_JOBS = (
    PeriodicJob(deliver_due_notifications, timedelta(seconds=5)),
    PeriodicJob(purge_deleted_accounts, timedelta(hours=1)),
    PeriodicJob(delete_expired_challenges, timedelta(hours=1)),
    PeriodicJob(delete_expired_sessions, timedelta(hours=1)),
    PeriodicJob(delete_unreferenced_media, timedelta(hours=1)),
)
