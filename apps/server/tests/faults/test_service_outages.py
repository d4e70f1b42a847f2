from sqlalchemy import func, select

from tests.support.concurrency import wait_until
from tests.support.expo_server import FakeExpoServer
from tests.support.smtp_server import FakeSmtpServer
from trotback.database import db
from trotback.notifications.models import OutboxNotification


def test_notifications_are_sent_after_outage(
    deployment, workload, service_stack, smtp_server, expo_server
):
    deployment.start_worker()
    service_stack.close()

    workload.assert_stored_once(workload.send_writes())
    wait_until(lambda: db.session.scalar(select(func.min(OutboxNotification.attempt_count))))

    with (
        FakeSmtpServer(smtp_server.port) as restarted_smtp_server,
        FakeExpoServer(expo_server.server.port) as restarted_expo_server,
    ):
        workload.wait_for_notifications(restarted_smtp_server, restarted_expo_server)


def test_sign_in_reports_smtp_outage(client, service_stack):
    service_stack.close()

    response = client.post("/auth/request-code", json={"email": "ana@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
