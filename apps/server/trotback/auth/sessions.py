"""Opaque session tokens, stored hashed."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update

from trotback.accounts.models import User
from trotback.auth.errors import AccountDisabledError
from trotback.auth.models import UserSession
from trotback.autocommit_queries import fetch_first_row
from trotback.clock import get_current_time
from trotback.database import db
from trotback.notifications.models import PushToken
from trotback.realtime.events import publish_session_end
from trotback.tokens import generate_token, hash_token

SESSION_IDLE_TIMEOUT = timedelta(days=365)
# Limits the writes that read-only requests cause.
LAST_USED_RESOLUTION = timedelta(days=1)
SESSION_STATEMENT = select(UserSession.id, UserSession.user_id, UserSession.last_used_at).where(
    UserSession.token_hash == bindparam("token_hash")
)


@dataclass(frozen=True)
class ActiveSession:
    """The principal that Flask-Login holds in `current_user`."""

    id: UUID
    user_id: str

    is_authenticated = True


def start_session(user: User) -> str:
    """Return the bearer token of a new session for `user`."""
    # FOR SHARE, so that disabling the account waits for this session and then ends it.
    disabled_at = select(User.disabled_at).where(User.id == user.id).with_for_update(read=True)
    if db.session.scalar(disabled_at) is not None:
        raise AccountDisabledError(f"User with id={user.id} is disabled")
    token = generate_token()
    db.session.add(UserSession(user=user, token_hash=hash_token(token)))
    return token


def find_session(token: str) -> ActiveSession | None:
    """Return the unexpired session of `token`, and extend its lifetime."""
    row = fetch_first_row(SESSION_STATEMENT, {"token_hash": hash_token(token)})
    now = get_current_time()
    if row is None or now - row.last_used_at >= SESSION_IDLE_TIMEOUT:
        return None
    if now - row.last_used_at > LAST_USED_RESOLUTION:
        db.session.execute(update(UserSession).filter_by(id=row.id).values(last_used_at=now))
        db.session.commit()
    return ActiveSession(row.id, row.user_id)


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(PushToken).where(PushToken.session_id == session_id))
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    publish_session_end(session_id)


def end_sessions(user_id: str, *, kept_session: ActiveSession | None = None) -> None:
    """End all of the user's sessions except `kept_session`, and remove their push tokens."""
    # Includes the push tokens that outlived an expired session.
    delete_tokens = delete(PushToken).where(PushToken.user_id == user_id)
    session_ids = select(UserSession.id).where(UserSession.user_id == user_id)
    if kept_session is not None:
        delete_tokens = delete_tokens.where(PushToken.session_id.is_distinct_from(kept_session.id))
        session_ids = session_ids.where(UserSession.id != kept_session.id)
    db.session.execute(delete_tokens)
    for session_id in db.session.scalars(session_ids):
        end_session(session_id)
