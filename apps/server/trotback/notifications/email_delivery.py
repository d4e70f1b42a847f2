"""The worker job that drains emails from the notification outbox."""

import logging

from sqlalchemy import select

from trotback.accounts.models import User
from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.notifications.leases import lease_due_notifications, release_leases
from trotback.notifications.mail_sender import Mail, MailDeliveryError, MailRefusedError
from trotback.notifications.models import OutboxNotification, Transport

logger = logging.getLogger(__name__)


def deliver_email(notification: OutboxNotification) -> None:
    recipient = db.session.scalar(select(User.email).where(User.id == notification.user_id))
    if recipient is None:
        # The account was deleted after the lease began, and this row with it.
        return
    mail = Mail(recipient=recipient, subject=notification.title, body=notification.body)
    try:
        get_dependencies().mail_sender.send_mail(mail)
    except MailRefusedError as error:
        logger.error("Dropping email id=%d: %s", notification.id, error)
    except MailDeliveryError as error:
        logger.warning("Retrying email id=%d: %s", notification.id, error)
        release_leases(retry_ids=[notification.id])
        return
    release_leases(finished_ids=[notification.id])


def deliver_pending_emails() -> None:
    while notifications := lease_due_notifications(Transport.EMAIL, limit=1):
        deliver_email(notifications[0])
