"""The worker job that drains pushes from the notification outbox."""

import logging
import time
from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor

from sqlalchemy import func, select

from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.notifications.leases import lease_due_notifications, release_leases
from trotback.notifications.models import OutboxNotification, Transport
from trotback.notifications.push_receipts import handle_push_error, schedule_receipt_checks
from trotback.notifications.push_sender import (
    MAX_PUSH_BATCH_SIZE,
    MAX_PUSHES_PER_SECOND,
    RETRYABLE_ERROR_CODES,
    PushMessage,
    PushServiceError,
    PushTicket,
)

logger = logging.getLogger(__name__)

MAX_CONCURRENT_REQUESTS = 6
# If network latency makes two batches arrive too close together, Expo's 429 causes a retry.
REQUEST_INTERVAL_SECONDS = MAX_PUSH_BATCH_SIZE / MAX_PUSHES_PER_SECOND

# Outbox row id -> its message, in request order.
PushBatch = dict[int, PushMessage]


def build_push_message(notification: OutboxNotification) -> PushMessage:
    assert notification.push_token is not None
    return PushMessage(
        push_token=notification.push_token,
        channel_id=notification.category,
        title=notification.title,
        body=notification.body,
        data=notification.data,
    )


def lease_batch() -> PushBatch:
    notifications = lease_due_notifications(Transport.PUSH, MAX_PUSH_BATCH_SIZE)
    return {notification.id: build_push_message(notification) for notification in notifications}


def record_tickets(batch: PushBatch, tickets: Sequence[PushTicket]) -> None:
    finished_ids, retry_ids = [], []
    push_tokens_by_ticket_id = {}
    for (notification_id, message), ticket in zip(batch.items(), tickets, strict=True):
        if ticket.error_code in RETRYABLE_ERROR_CODES:
            retry_ids.append(notification_id)
            continue
        finished_ids.append(notification_id)
        if ticket.id:
            push_tokens_by_ticket_id[ticket.id] = message.push_token
        elif ticket.error_code:
            handle_push_error(message.push_token, ticket.error_code)
    schedule_receipt_checks(push_tokens_by_ticket_id)
    release_leases(finished_ids=finished_ids, retry_ids=retry_ids)


def record_response(batch: PushBatch, request: Future[list[PushTicket]]) -> None:
    try:
        tickets = request.result()
    except PushServiceError as error:
        logger.warning("Retrying message_count=%d: %s", len(batch), error)
        release_leases(retry_ids=list(batch))
    else:
        record_tickets(batch, tickets)


def drain_outbox(executor: ThreadPoolExecutor) -> None:
    """Start one request per interval without waiting for earlier ones, until no row is due."""
    push_sender = get_dependencies().push_sender
    batches_by_request: dict[Future[list[PushTicket]], PushBatch] = {}
    next_request_time = time.monotonic()
    while True:
        batch = lease_batch() if len(batches_by_request) < MAX_CONCURRENT_REQUESTS else {}
        time.sleep(max(0, next_request_time - time.monotonic()))
        next_request_time = time.monotonic() + REQUEST_INTERVAL_SECONDS
        if batch:
            request = executor.submit(push_sender.send_pushes, list(batch.values()))
            batches_by_request[request] = batch
        for request in [request for request in batches_by_request if request.done()]:
            record_response(batches_by_request.pop(request), request)
        if not batch and not batches_by_request:
            return


def deliver_pending_pushes() -> None:
    # The rate limit applies to the whole Expo project, so only one worker sends at a time.
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtextextended("push_delivery", 0)))
    with db.engine.begin() as lock_connection:
        if lock_connection.scalar(try_lock):
            with ThreadPoolExecutor(MAX_CONCURRENT_REQUESTS) as executor:
                drain_outbox(executor)
