from sqlalchemy import delete

from trotback.clock import get_current_time
from trotback.database import db
from trotback.rate_limits.models import RateLimitEvent


def delete_expired_rate_limit_events() -> None:
    db.session.execute(delete(RateLimitEvent).where(RateLimitEvent.expires_at < get_current_time()))
    db.session.commit()
