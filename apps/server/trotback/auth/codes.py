"""Emailed one-time codes."""

import hmac
import secrets
from collections.abc import Callable
from datetime import timedelta

from trotback.auth.errors import (
    AuthRateLimitError,
    InvalidCodeError,
    MailUnavailableError,
    UndeliverableEmailError,
)
from trotback.auth.models import SignInCode
from trotback.clock import get_current_time
from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.notifications.mail_sender import Mail, MailDeliveryError, RecipientRefusedError
from trotback.rate_limits.service import (
    RateLimit,
    check_rate_limit,
    consume_rate_limit,
    record_rate_limit_event,
)
from trotback.tokens import compute_keyed_hash

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
REQUESTS_PER_EMAIL = RateLimit("code_request_email", 5, timedelta(hours=1), AuthRateLimitError)
REQUESTS_PER_ADDRESS = RateLimit("code_request_ip", 100, timedelta(hours=1), AuthRateLimitError)
FAILURES_PER_EMAIL = RateLimit("code_failure", 10, timedelta(days=1), AuthRateLimitError)


def hash_email(email: str) -> str:
    return compute_keyed_hash("sign_in_email", email)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign_in_code", f"{email}:{code}")


def send_code(
    email: str, build_mail: Callable[[str, str], Mail], *, client_address_key: str
) -> None:
    """Replace the live code of `email`, commit, and send `build_mail(email, code)`."""
    rate_limit_events = [
        consume_rate_limit(REQUESTS_PER_ADDRESS, client_address_key),
        consume_rate_limit(REQUESTS_PER_EMAIL, email),
    ]
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.merge(
        SignInCode(
            email_hash=hash_email(email),
            code_hash=hash_code(email, code),
            attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    db.session.commit()

    try:
        get_dependencies().mail_sender.send_mail(build_mail(email, code))
    except RecipientRefusedError as error:
        raise UndeliverableEmailError(str(error)) from error
    except MailDeliveryError as error:
        # Retries during an SMTP outage must not lock the user out once it ends.
        for event in rate_limit_events:
            db.session.delete(event)
        db.session.commit()
        raise MailUnavailableError(str(error)) from error


def consume_code(email: str, code: str) -> None:
    """Delete the live code of `email` if it equals `code`. Else commit the failure and raise."""
    check_rate_limit(FAILURES_PER_EMAIL, email)
    stored_code = db.session.get(SignInCode, hash_email(email), with_for_update=True)
    if stored_code is not None:
        stored_code.attempt_count += 1
        if (
            stored_code.attempt_count <= MAX_ATTEMPTS_PER_CODE
            and stored_code.expires_at > get_current_time()
            and hmac.compare_digest(stored_code.code_hash, hash_code(email, code))
        ):
            db.session.delete(stored_code)
            return
    record_rate_limit_event(FAILURES_PER_EMAIL, email)
    db.session.commit()
    raise InvalidCodeError("code does not match a live SignInCode")
