"""Checks the database, the media volume and the worker's progress."""

import logging
from datetime import timedelta

from sqlalchemy import select

from trotback.clock import get_current_time
from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.notifications.models import OutboxNotification
from trotback.operations.schemas import HealthResponse
from trotback.thread_pool import run_in_thread_pool

logger = logging.getLogger(__name__)

MAX_NOTIFICATION_AGE = timedelta(minutes=5)
PROBE_STORAGE_KEY = "health"
PROBE_CONTENT = bytes(64 * 1024)


def is_media_volume_writable() -> bool:
    write_file = get_dependencies().media_store.write_file
    try:
        run_in_thread_pool(lambda: write_file(PROBE_STORAGE_KEY, "probe", PROBE_CONTENT))
    except OSError as error:
        logger.error("Media probe failed with errno=%s", error.errno)
        return False
    return True


def find_oldest_notification_age() -> timedelta | None:
    created_at = db.session.scalar(
        select(OutboxNotification.created_at).order_by(OutboxNotification.id).limit(1)
    )
    return None if created_at is None else get_current_time() - created_at


def check_health() -> HealthResponse:
    age = find_oldest_notification_age()
    # Return the connection to the pool before waiting for the volume.
    db.session.close()
    is_writable = is_media_volume_writable()
    is_outbox_stalled = age is not None and age > MAX_NOTIFICATION_AGE
    return HealthResponse(
        status="ok" if is_writable and not is_outbox_stalled else "degraded",
        database="ok",
        media_volume="ok" if is_writable else "unwritable",
        oldest_notification_age_seconds=None if age is None else int(age.total_seconds()),
    )
