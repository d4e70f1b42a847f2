from sqlalchemy import delete

from trotback.auth.models import SignInCode, UserSession
from trotback.auth.sessions import SESSION_IDLE_TIMEOUT
from trotback.clock import get_current_time
from trotback.database import db


def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    db.session.execute(
        delete(UserSession).where(UserSession.last_used_at < now - SESSION_IDLE_TIMEOUT)
    )
    db.session.commit()
