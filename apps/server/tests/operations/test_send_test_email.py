import pytest

from tests.support.deployment import Deployment
from tests.support.expo_server import FakeExpoServer
from tests.support.smtp_server import FakeSmtpServer

COMMAND = ["flask", "--app", "trotback.wsgi", "send-test-email", "ana@example.com"]


@pytest.fixture
def smtp_server():
    with FakeSmtpServer() as server:
        yield server


@pytest.fixture
def deployment(smtp_server, database_url):
    with (
        FakeExpoServer() as expo_server,
        Deployment(smtp_server, expo_server, database_url=database_url) as deployment,
    ):
        yield deployment


def test_email_reaches_smtp_server(deployment, smtp_server):
    assert deployment.start_module(*COMMAND).wait() == 0
    assert [message["To"] for message in smtp_server.messages] == ["ana@example.com"]


def test_rejection_is_printed_with_server_reply(deployment, smtp_server, capfd):
    smtp_server.data_reply = "554 Sender is not verified"

    assert deployment.start_module(*COMMAND).wait() == 1
    assert "Sender is not verified" in capfd.readouterr().err
