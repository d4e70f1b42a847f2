"""Authenticates a user by emailed code or by password."""

from datetime import timedelta

from sqlalchemy import select

from trotback.accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from trotback.auth.codes import consume_code
from trotback.auth.errors import AuthRateLimitError, InvalidCredentialsError
from trotback.auth.passwords import hash_password, reject_common_password, verify_password
from trotback.auth.schemas import CodeVerificationRequest
from trotback.auth.sessions import ActiveSession, end_sessions
from trotback.database import db
from trotback.rate_limits.service import RateLimit, check_rate_limit, record_rate_limit_event

PASSWORD_FAILURES = RateLimit("password_failure", 10, timedelta(minutes=15), AuthRateLimitError)


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def authenticate_with_code(
    body: CodeVerificationRequest, current_session: ActiveSession | None
) -> User:
    """Return the user of a proved email, creating the account if there is none.

    Setting a password ends all of the user's sessions except `current_session`.
    """
    # Checked first, so that a refused password does not use up the code.
    if body.password is not None:
        reject_common_password(body.password)
    consume_code(body.email, body.code)

    user = find_user_by_email(body.email)
    if user is None:
        default_name = body.email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH]
        user = User(email=body.email, display_name=body.display_name or default_name)
        db.session.add(user)
        db.session.flush()
    if body.password is not None:
        user.password_hash = hash_password(body.password)
        end_sessions(user.id, kept_session=current_session)
    return user


def authenticate_with_password(email: str, password: str) -> User:
    """Return the user if `password` matches. Else commit the failure and raise."""
    check_rate_limit(PASSWORD_FAILURES, email)
    user = find_user_by_email(email)
    is_match = verify_password(password, user.password_hash if user else None)
    if user is None or not is_match:
        record_rate_limit_event(PASSWORD_FAILURES, email)
        db.session.commit()
        raise InvalidCredentialsError("email is unknown or password does not match")
    return user
