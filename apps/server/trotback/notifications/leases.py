"""The worker's access to the notification outbox.

A row is leased in a short transaction and sent after the commit, so a slow outside service holds
no row lock. If the worker crashes, the lease expires and the row is sent again.
"""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select, update

from trotback.clock import get_current_time
from trotback.database import db
from trotback.notifications.models import OutboxNotification, Transport

# Longer than the timeouts of a push request or of a whole SMTP exchange.
LEASE_DURATION = timedelta(minutes=2)
MAX_BACKOFF_SECONDS = {Transport.PUSH: 60, Transport.EMAIL: 600}
MAX_RETRY_AGE = timedelta(days=3)


def lease_due_notifications(transport: Transport, limit: int) -> Sequence[OutboxNotification]:
    """Commit a lease on the most urgent due rows, and return them."""
    now = get_current_time()
    notifications = db.session.scalars(
        select(OutboxNotification)
        .where(OutboxNotification.transport == transport, OutboxNotification.next_attempt_at <= now)
        .order_by(OutboxNotification.priority, OutboxNotification.id)
        .limit(limit)
        .with_for_update(skip_locked=True)
    ).all()
    if leased_ids := [notification.id for notification in notifications]:
        db.session.execute(
            update(OutboxNotification)
            .where(OutboxNotification.id.in_(leased_ids))
            .values(next_attempt_at=now + LEASE_DURATION)
        )
    db.session.commit()
    return notifications


def release_leases(*, finished_ids: Sequence[int] = (), retry_ids: Sequence[int] = ()) -> None:
    """Delete the rows of `finished_ids`, reschedule those of `retry_ids`, and commit."""
    now = get_current_time()
    # A locked row is being deleted by a sign-out. Waiting for it could deadlock.
    notifications = db.session.scalars(
        select(OutboxNotification)
        .where(OutboxNotification.id.in_([*finished_ids, *retry_ids]))
        .with_for_update(skip_locked=True)
    ).all()
    deleted_ids = []
    for notification in notifications:
        if notification.id in retry_ids and now - notification.created_at < MAX_RETRY_AGE:
            notification.next_attempt_at = now + compute_backoff(notification)
            notification.attempt_count += 1
        else:
            deleted_ids.append(notification.id)
    db.session.execute(delete(OutboxNotification).where(OutboxNotification.id.in_(deleted_ids)))
    db.session.commit()


def compute_backoff(notification: OutboxNotification) -> timedelta:
    max_seconds = MAX_BACKOFF_SECONDS[notification.transport]
    return timedelta(seconds=min(2**notification.attempt_count, max_seconds))
