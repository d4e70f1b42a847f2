import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

from trotback.notifications.mail_sender import (
    Mail,
    MailDeliveryError,
    MailRefusedError,
    RecipientRefusedError,
)
from trotback.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        # smtplib's default context verifies no certificate.
        self.tls_context = ssl.create_default_context()

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = mail.recipient
        # A subject may hold a pet's name, and a header cannot hold a line break.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=urlsplit(self.settings.public_base_url).hostname)
        message.set_content(mail.body, cte="quoted-printable")
        return message

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def send_mail(self, mail: Mail) -> None:
        try:
            with self.open_connection() as connection:
                if self.settings.smtp_security == "starttls":
                    connection.starttls(context=self.tls_context)
                if self.settings.smtp_username:
                    password = self.settings.smtp_password.get_secret_value()
                    connection.login(self.settings.smtp_username, password)
                connection.send_message(self.build_message(mail))
        except smtplib.SMTPRecipientsRefused as error:
            ((reply_code, _),) = error.recipients.values()
            error_type = RecipientRefusedError if reply_code >= 500 else MailDeliveryError
            raise error_type(f"SMTP RCPT failed with reply_code={reply_code}") from error
        except smtplib.SMTPDataError as error:
            data_error_type = MailRefusedError if error.smtp_code >= 500 else MailDeliveryError
            raise data_error_type(f"SMTP DATA failed with reply_code={error.smtp_code}") from error
        except OSError as error:
            raise MailDeliveryError(f"SMTP failed with {type(error).__name__}") from error
