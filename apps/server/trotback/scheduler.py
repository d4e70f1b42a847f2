"""Runs the background jobs. Each is idempotent and runs at start, so downtime is caught up."""

import signal
from collections.abc import Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from trotback.auth.jobs import delete_expired_credentials
from trotback.clock import get_current_time
from trotback.lost_reports.alerts import enqueue_lost_alerts
from trotback.lost_reports.expiry import expire_stale_reports
from trotback.notifications.email_delivery import deliver_pending_emails
from trotback.notifications.push_delivery import deliver_pending_pushes
from trotback.notifications.push_receipts import check_push_receipts
from trotback.photos.jobs import delete_scheduled_media
from trotback.rate_limits.jobs import delete_expired_rate_limit_events
from trotback.vet.jobs import enqueue_vet_reminders

JOB_INTERVALS: dict[Callable[[], None], timedelta] = {
    deliver_pending_pushes: timedelta(seconds=1),
    enqueue_lost_alerts: timedelta(seconds=2),
    deliver_pending_emails: timedelta(seconds=1),
    check_push_receipts: timedelta(minutes=5),
    delete_scheduled_media: timedelta(seconds=5),
    enqueue_vet_reminders: timedelta(minutes=1),
    delete_expired_rate_limit_events: timedelta(minutes=10),
    delete_expired_credentials: timedelta(minutes=10),
    expire_stale_reports: timedelta(hours=1),
}
STOP_SIGNALS = {signal.SIGINT, signal.SIGTERM}


def run_job(app: Flask, job: Callable[[], None]) -> None:
    with app.app_context():
        job()


def run_scheduler(app: Flask) -> None:
    """Run the jobs until SIGINT or SIGTERM, then wait for the running ones."""
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[app, job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
        )
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    scheduler.start()
    signal.sigwait(STOP_SIGNALS)
    scheduler.shutdown()
