"""Rate limits on a finder's messages."""

from datetime import timedelta

from trotback.messaging.errors import MessageRateLimitError
from trotback.messaging.models import Thread
from trotback.rate_limits.client_address import get_client_address_key
from trotback.rate_limits.service import RateLimit, consume_rate_limit, count_remaining_events

THREAD_LIMIT = RateLimit("messages_per_thread", 5, timedelta(hours=1), MessageRateLimitError)
ADDRESS_LIMIT = RateLimit("messages_per_address", 20, timedelta(days=1), MessageRateLimitError)


def consume_message_limits(thread: Thread) -> None:
    consume_rate_limit(ADDRESS_LIMIT, get_client_address_key())
    consume_rate_limit(THREAD_LIMIT, str(thread.id))


def count_remaining_messages(thread: Thread) -> int:
    return min(
        count_remaining_events(ADDRESS_LIMIT, get_client_address_key()),
        count_remaining_events(THREAD_LIMIT, str(thread.id)),
    )
