from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from trotback.clock import get_current_time
from trotback.database import Base


class PushToken(Base):
    """A device's Expo push token. It outlives an expired session, but not a sign-out."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="SET NULL"), index=True
    )


class Transport(StrEnum):
    PUSH = "push"
    EMAIL = "email"


class NotificationCategory(StrEnum):
    """Each value is the id of an Android notification channel that the app creates."""

    MESSAGES = "messages"
    LOST_ALERTS = "lost-alerts"
    REMINDERS = "reminders"


class OutboxNotification(Base):
    """One unsent notification for one device or mailbox. Delivery deletes the row."""

    __tablename__ = "notification_outbox"
    __table_args__ = (Index(None, "transport", "priority", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    transport: Mapped[Transport]
    push_token: Mapped[str | None] = mapped_column(
        ForeignKey("push_tokens.token", ondelete="CASCADE"), index=True
    )
    category: Mapped[NotificationCategory]
    # Lower values are sent first.
    priority: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str]]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PendingReceipt(Base):
    """A push that the push service accepted, whose receipt has not been read yet."""

    __tablename__ = "pending_receipts"

    ticket_id: Mapped[str] = mapped_column(primary_key=True)
    push_token: Mapped[str] = mapped_column(
        ForeignKey("push_tokens.token", ondelete="CASCADE"), index=True
    )
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
