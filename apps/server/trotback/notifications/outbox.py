"""Queues notifications in the caller's transaction. The worker sends them after the commit."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB

from trotback.accounts.models import User
from trotback.database import db
from trotback.notifications.models import (
    NotificationCategory,
    OutboxNotification,
    PushToken,
    Transport,
)

PRIORITIES = {
    NotificationCategory.MESSAGES: 0,
    NotificationCategory.LOST_ALERTS: 1,
    NotificationCategory.REMINDERS: 2,
}


@dataclass(frozen=True)
class Notification:
    """Passes through outside services, so it holds the pet's name and ids but no message text.

    `data["type"]` selects the screen that a tap opens.
    """

    category: NotificationCategory
    title: str
    body: str
    data: dict[str, str]


def enqueue_push(notification: Notification, user_filter: ColumnElement[bool]) -> None:
    """Queue a push for each device of the matching users who have notifications enabled."""
    columns: dict[str, ColumnElement[Any]] = {
        "user_id": PushToken.user_id.expression,
        "push_token": PushToken.token.expression,
        "transport": literal(Transport.PUSH.value),
        "category": literal(notification.category.value),
        "priority": literal(PRIORITIES[notification.category]),
        "title": literal(notification.title),
        "body": literal(notification.body),
        "data": literal(notification.data, JSONB),
    }
    rows = (
        select(*columns.values())
        .join_from(PushToken, User)
        .where(user_filter, User.notifications_enabled)
        # Skips a token that a sign-out is deleting, instead of waiting or failing the foreign key.
        .with_for_update(read=True, key_share=True, skip_locked=True, of=PushToken)
    )
    db.session.execute(insert(OutboxNotification).from_select(list(columns), rows))


def enqueue_email(notification: Notification, user_id: str) -> None:
    """Queue an email with `notification.title` as its subject and `body` as its plain text.

    Email is the fallback for a push that does not arrive, so it ignores `notifications_enabled`.
    """
    db.session.add(
        OutboxNotification(
            user_id=user_id,
            transport=Transport.EMAIL,
            category=notification.category,
            priority=PRIORITIES[notification.category],
            title=notification.title,
            body=notification.body,
            data=notification.data,
        )
    )
