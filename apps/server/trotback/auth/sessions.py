"""Opaque session tokens, stored hashed."""

from datetime import timedelta

from sqlalchemy import delete, select

from trotback.accounts.models import User
from trotback.auth.errors import AccountDisabledError
from trotback.auth.models import UserSession
from trotback.clock import get_current_time
from trotback.database import db
from trotback.notifications.models import PushToken
from trotback.realtime.events import publish_session_end
from trotback.tokens import generate_token, hash_token

SESSION_IDLE_TIMEOUT = timedelta(days=365)
# Limits the writes that read-only requests cause.
LAST_USED_RESOLUTION = timedelta(days=1)


def start_session(user: User) -> str:
    """Return the bearer token of a new session for `user`."""
    # FOR SHARE, so that disabling the account waits for this session and then ends it.
    disabled_at = select(User.disabled_at).where(User.id == user.id).with_for_update(read=True)
    if db.session.scalar(disabled_at) is not None:
        raise AccountDisabledError(f"User with id={user.id} is disabled")
    token = generate_token()
    db.session.add(UserSession(user=user, token_hash=hash_token(token)))
    return token


def find_session(token: str) -> UserSession | None:
    """Return the unexpired session of `token`, and extend its lifetime."""
    now = get_current_time()
    session = db.session.scalar(
        select(UserSession).where(
            UserSession.token_hash == hash_token(token),
            UserSession.last_used_at > now - SESSION_IDLE_TIMEOUT,
        )
    )
    if session is not None and now - session.last_used_at > LAST_USED_RESOLUTION:
        session.last_used_at = now
        db.session.commit()
    return session


def end_session(session: UserSession) -> None:
    db.session.execute(delete(PushToken).where(PushToken.session_id == session.id))
    db.session.execute(delete(UserSession).where(UserSession.id == session.id))
    publish_session_end(session.id)


def end_sessions(user_id: str, *, kept_session: UserSession | None = None) -> None:
    """End all of the user's sessions except `kept_session`, and remove their push tokens."""
    # Includes the push tokens that outlived an expired session.
    delete_tokens = delete(PushToken).where(PushToken.user_id == user_id)
    sessions = select(UserSession).where(UserSession.user_id == user_id)
    if kept_session is not None:
        delete_tokens = delete_tokens.where(PushToken.session_id.is_distinct_from(kept_session.id))
        sessions = sessions.where(UserSession.id != kept_session.id)
    db.session.execute(delete_tokens)
    for session in db.session.scalars(sessions):
        end_session(session)
