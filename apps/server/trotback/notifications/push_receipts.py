"""Reads the receipts that tell whether Apple or Google accepted a push."""

import logging
from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from trotback.clock import get_current_time
from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.notifications.models import PendingReceipt, PushToken
from trotback.notifications.push_sender import MAX_RECEIPT_BATCH_SIZE, PushServiceError

logger = logging.getLogger(__name__)

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)


def handle_push_error(push_token: str, error_code: str) -> None:
    if error_code == "DeviceNotRegistered":
        # One token per transaction, so that this cannot deadlock with a request that locks many.
        db.session.execute(delete(PushToken).where(PushToken.token == push_token))
        db.session.commit()
    else:
        logger.error("Push refused with error_code=%s", error_code)


def schedule_receipt_checks(push_tokens_by_ticket_id: Mapping[str, str]) -> None:
    """Store the ticket ids, except those whose token a sign-out has deleted or is deleting."""
    registered_tokens = set(
        db.session.scalars(
            select(PushToken.token)
            .where(PushToken.token.in_(push_tokens_by_ticket_id.values()))
            .with_for_update(read=True, key_share=True, skip_locked=True)
        )
    )
    db.session.add_all(
        PendingReceipt(ticket_id=ticket_id, push_token=push_token)
        for ticket_id, push_token in push_tokens_by_ticket_id.items()
        if push_token in registered_tokens
    )


def delete_pending_receipts(receipt_filter: ColumnElement[bool]) -> None:
    ticket_ids = (
        select(PendingReceipt.ticket_id).where(receipt_filter).with_for_update(skip_locked=True)
    )
    db.session.execute(delete(PendingReceipt).where(PendingReceipt.ticket_id.in_(ticket_ids)))
    db.session.commit()


def load_due_tickets(*, after_ticket_id: str) -> dict[str, str]:
    """Return one page of push tokens by ticket id, ordered by ticket id."""
    rows = db.session.execute(
        select(PendingReceipt.ticket_id, PendingReceipt.push_token)
        .where(
            PendingReceipt.ticket_id > after_ticket_id,
            PendingReceipt.sent_at <= get_current_time() - RECEIPT_DELAY,
        )
        .order_by(PendingReceipt.ticket_id)
        .limit(MAX_RECEIPT_BATCH_SIZE)
    )
    return {row.ticket_id: row.push_token for row in rows}


def check_push_receipts() -> None:
    """Apply the receipts that are ready. The others are requested again at the next run."""
    delete_pending_receipts(PendingReceipt.sent_at < get_current_time() - RECEIPT_LIFETIME)
    last_ticket_id = ""
    while push_tokens_by_ticket_id := load_due_tickets(after_ticket_id=last_ticket_id):
        ticket_ids = list(push_tokens_by_ticket_id)
        try:
            receipts = get_dependencies().push_sender.fetch_receipts(ticket_ids)
        except PushServiceError as error:
            logger.warning("Postponing receipt_count=%d: %s", len(ticket_ids), error)
            return
        for ticket_id, receipt in receipts.items():
            if receipt.error_code:
                handle_push_error(push_tokens_by_ticket_id[ticket_id], receipt.error_code)
        delete_pending_receipts(PendingReceipt.ticket_id.in_(list(receipts)))
        last_ticket_id = ticket_ids[-1]
