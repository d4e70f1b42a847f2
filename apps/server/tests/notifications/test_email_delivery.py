from datetime import timedelta

import pytest
import time_machine

from tests.factories.accounts import create_user
from tests.factories.settings import build_settings
from tests.support.smtp_server import FakeSmtpServer
from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.notifications.email_delivery import deliver_pending_emails
from trotback.notifications.models import NotificationCategory
from trotback.notifications.outbox import Notification, enqueue_email
from trotback.notifications.smtp_mail_sender import SmtpMailSender

NOTIFICATION = Notification(NotificationCategory.MESSAGES, "About Biscuit", "Open Trotback", {})


@pytest.fixture
def smtp_server(monkeypatch):
    with FakeSmtpServer() as server:
        sender = SmtpMailSender(build_settings(smtp_port=server.port, smtp_security="none"))
        monkeypatch.setattr(get_dependencies().mail_sender, "on_send", sender.send_mail)
        yield server


def commit_email(user):
    enqueue_email(NOTIFICATION, user.id)
    db.session.commit()


def deliver_after(delay):
    with time_machine.travel(delay):
        deliver_pending_emails()


def test_email_is_sent_once_to_the_account_address(owner, sent_mails):
    commit_email(owner)

    deliver_pending_emails()
    deliver_after(timedelta(hours=1))

    assert [(mail.recipient, mail.subject, mail.body) for mail in sent_mails] == [
        (owner.email, "About Biscuit", "Open Trotback")
    ]


def test_email_is_sent_when_push_notifications_are_disabled(sent_mails):
    commit_email(create_user(notifications_enabled=False))

    deliver_pending_emails()

    assert len(sent_mails) == 1


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(("reply", "expected_count"), [("451 Try later", 1), ("550 Refused", 0)])
def test_only_transient_failure_is_retried(owner, smtp_server, reply_name, reply, expected_count):
    commit_email(owner)
    setattr(smtp_server, reply_name, reply)
    deliver_pending_emails()

    setattr(smtp_server, reply_name, "250 OK")
    deliver_after(timedelta(hours=1))

    assert len(smtp_server.messages) == expected_count


def test_email_that_fails_for_three_days_is_dropped(owner, smtp_server):
    commit_email(owner)
    smtp_server.recipient_reply = "452 Mailbox full"
    deliver_after(timedelta(days=3))

    smtp_server.recipient_reply = "250 OK"
    deliver_after(timedelta(days=4))

    assert smtp_server.messages == []
