"""The interface to the mail server."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    """A plain-text email."""

    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server did not accept the email."""


class MailRefusedError(MailDeliveryError):
    """The mail server refused this email permanently, so a retry cannot succeed."""


class RecipientRefusedError(MailRefusedError):
    """The mail server refused the recipient permanently."""


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Hand `mail` to the mail server, or raise MailDeliveryError."""
