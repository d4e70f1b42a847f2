import ssl

import pytest
import trustme

from tests.factories.settings import build_settings
from tests.support.smtp_server import FakeSmtpServer
from trotback.notifications.mail_sender import Mail, MailDeliveryError, RecipientRefusedError
from trotback.notifications.smtp_mail_sender import SmtpMailSender

MAIL = Mail(recipient="ana@example.com", subject="About Zoë", body="She’s safe")
CERTIFICATE_AUTHORITY = trustme.CA()


def create_server_tls_context():
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    CERTIFICATE_AUTHORITY.issue_cert("127.0.0.1").configure_cert(context)
    return context


def send_mail(server, security="none"):
    SmtpMailSender(build_settings(smtp_port=server.port, smtp_security=security)).send_mail(MAIL)


def test_send_mail_delivers_unicode_text():
    with FakeSmtpServer() as server:
        send_mail(server)

    (message,) = server.messages
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


@pytest.mark.parametrize(
    ("security", "option"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
def test_send_mail_accepts_trusted_certificate(monkeypatch, tmp_path, security, option):
    CERTIFICATE_AUTHORITY.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    with FakeSmtpServer(**{option: create_server_tls_context()}) as server:
        send_mail(server, security)

    assert len(server.messages) == 1


def test_send_mail_refuses_untrusted_certificate():
    server = FakeSmtpServer(tls_context=create_server_tls_context())

    with server, pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_mail(server, "starttls")


@pytest.mark.parametrize(
    ("reply", "expected_type"),
    [("450 Try later", MailDeliveryError), ("550 No such user", RecipientRefusedError)],
)
def test_reply_code_tells_transient_from_permanent_failure(reply, expected_type):
    server = FakeSmtpServer()
    server.recipient_reply = reply

    with server, pytest.raises(MailDeliveryError) as error:
        send_mail(server)

    assert error.type is expected_type
