"""The worker job that drains pushes from the notification outbox."""

import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select

from trotback.clock import get_current_time
from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.notifications.models import OutboxNotification, PushToken, Transport
from trotback.notifications.push_sender import (
    MAX_PUSH_BATCH_SIZE,
    PushMessage,
    PushServiceError,
    PushTicket,
)

logger = logging.getLogger(__name__)

MAX_BACKOFF_SECONDS = 60


def lock_due_pushes() -> Sequence[OutboxNotification]:
    return db.session.scalars(
        select(OutboxNotification)
        .where(
            OutboxNotification.transport == Transport.PUSH,
            OutboxNotification.next_attempt_at <= get_current_time(),
        )
        .order_by(OutboxNotification.priority, OutboxNotification.id)
        .limit(MAX_PUSH_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()


def schedule_retry(notification: OutboxNotification) -> None:
    backoff_seconds = min(2**notification.attempt_count, MAX_BACKOFF_SECONDS)
    notification.attempt_count += 1
    notification.next_attempt_at = get_current_time() + timedelta(seconds=backoff_seconds)


def build_push_message(notification: OutboxNotification) -> PushMessage:
    assert notification.push_token is not None
    return PushMessage(
        push_token=notification.push_token,
        channel_id=notification.category,
        title=notification.title,
        body=notification.body,
        data=notification.data,
    )


def apply_ticket(notification: OutboxNotification, ticket: PushTicket) -> None:
    if ticket.error_code == "MessageRateExceeded":
        schedule_retry(notification)
        return
    db.session.delete(notification)
    if ticket.error_code == "DeviceNotRegistered":
        db.session.execute(delete(PushToken).where(PushToken.token == notification.push_token))
    elif ticket.error_code:
        logger.error("Push id=%d refused with error_code=%s", notification.id, ticket.error_code)


def deliver_batch(notifications: Sequence[OutboxNotification]) -> None:
    messages = [build_push_message(notification) for notification in notifications]
    try:
        tickets = get_dependencies().push_sender.send_pushes(messages)
    except PushServiceError as error:
        logger.warning("Retrying message_count=%d: %s", len(messages), error)
        for notification in notifications:
            schedule_retry(notification)
        return
    for notification, ticket in zip(notifications, tickets, strict=True):
        apply_ticket(notification, ticket)


def deliver_pending_pushes() -> None:
    while notifications := lock_due_pushes():
        deliver_batch(notifications)
        db.session.commit()
