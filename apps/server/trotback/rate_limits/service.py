"""Rolling-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, func, select

from trotback.clock import get_current_time
from trotback.database import acquire_transaction_lock, db
from trotback.errors import ApiError
from trotback.rate_limits.models import RateLimitEvent
from trotback.tokens import compute_keyed_hash

EVENT_COUNT_STATEMENT = select(func.count(), func.min(RateLimitEvent.expires_at)).where(
    RateLimitEvent.key_hash == bindparam("key_hash"), RateLimitEvent.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    error_type: type[ApiError]


def check_rate_limit(limit: RateLimit, subject: str) -> None:
    """Raise `limit.error_type` if `subject` has reached `limit`.

    The subject stays locked until the transaction ends, so concurrent requests count exactly.
    """
    key_hash = compute_keyed_hash(limit.name, subject)
    acquire_transaction_lock(key_hash)
    now = get_current_time()
    event_count, first_expires_at = db.session.execute(
        EVENT_COUNT_STATEMENT, {"key_hash": key_hash, "now": now}
    ).one()
    if event_count >= limit.max_count:
        raise limit.error_type(
            f"Rate limit name={limit.name} reached max_count={limit.max_count}",
            retry_after_seconds=math.ceil((first_expires_at - now).total_seconds()),
        )


def count_remaining_events(limit: RateLimit, subject: str) -> int:
    """Return how many more events `limit` allows. Takes no lock, so the result is advisory."""
    parameters = {"key_hash": compute_keyed_hash(limit.name, subject), "now": get_current_time()}
    event_count, _ = db.session.execute(EVENT_COUNT_STATEMENT, parameters).one()
    return max(limit.max_count - event_count, 0)


def record_rate_limit_event(limit: RateLimit, subject: str) -> RateLimitEvent:
    event = RateLimitEvent(
        key_hash=compute_keyed_hash(limit.name, subject),
        expires_at=get_current_time() + limit.window,
    )
    db.session.add(event)
    return event


def consume_rate_limit(limit: RateLimit, subject: str) -> RateLimitEvent:
    check_rate_limit(limit, subject)
    return record_rate_limit_event(limit, subject)
