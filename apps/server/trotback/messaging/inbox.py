"""Lists the threads in which a user is the owner or the finder."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import aliased, contains_eager

from trotback.database import db
from trotback.messaging.models import Message, ParticipantRole, Thread
from trotback.messaging.schemas import (
    InboxFinderThreadResponse,
    InboxThreadResponse,
    MessageResponse,
)
from trotback.messaging.threads import (
    THREAD_PET_OPTIONS,
    build_finder_message,
    build_thread_token,
    find_thread_code,
)
from trotback.pets.models import Pet
from trotback.public_profiles.service import build_photo_path

REDACTED_TEXT = {"body": "", "sender_name": None, "contact_shared": None, "seen_location": None}


class ThreadSummary(NamedTuple):
    thread: Thread
    last_message: Message
    unread_count: int
    is_closed: bool


def list_thread_summaries(
    viewer_role: ParticipantRole, thread_filter: ColumnElement[bool]
) -> list[ThreadSummary]:
    last_message = aliased(
        Message,
        select(Message)
        .where(Message.thread_id == Thread.id)
        .order_by(Message.sent_at.desc())
        .limit(1)
        .lateral(),
    )
    unread_count = select(func.count()).where(
        Message.thread_id == Thread.id,
        Message.sender_role != viewer_role,
        Message.read_at.is_(None),
    )
    is_closed = Thread.abuse_reports.any() | Pet.is_owner_disabled
    rows = db.session.execute(
        select(Thread, last_message, unread_count.scalar_subquery(), is_closed)
        .join(Thread.pet)
        .join(last_message, true())
        .where(thread_filter)
        .options(contains_eager(Thread.pet).options(*THREAD_PET_OPTIONS))
    )
    return [ThreadSummary(*row) for row in rows]


def build_owner_item(summary: ThreadSummary) -> InboxThreadResponse:
    thread = summary.thread
    message = MessageResponse.model_validate(summary.last_message)
    if message.is_quarantined:
        message = message.model_copy(update=REDACTED_TEXT)
    return InboxThreadResponse(
        viewer_role="owner",
        id=thread.id,
        pet_id=thread.pet_id,
        pet_name=thread.pet.name,
        source=thread.source,
        finder_name=thread.finder_name,
        is_closed=summary.is_closed,
        last_message=message,
        unread_count=summary.unread_count,
    )


def build_finder_item(summary: ThreadSummary) -> InboxFinderThreadResponse:
    thread = summary.thread
    active_code = find_thread_code(thread)
    return InboxFinderThreadResponse(
        viewer_role="finder",
        id=thread.id,
        thread_token=build_thread_token(thread),
        pet_name=thread.pet.name,
        species=thread.pet.species,
        photo_path=build_photo_path(active_code) if active_code else None,
        is_closed=summary.is_closed,
        last_message=build_finder_message(summary.last_message),
        unread_count=summary.unread_count,
    )


def list_inbox_threads(*, user_id: str) -> list[InboxThreadResponse | InboxFinderThreadResponse]:
    """Return the user's threads, most recent message first."""
    as_owner = list_thread_summaries(ParticipantRole.OWNER, Pet.owner_id == user_id)
    as_finder = list_thread_summaries(ParticipantRole.FINDER, Thread.finder_user_id == user_id)
    items: list[InboxThreadResponse | InboxFinderThreadResponse] = [
        *map(build_owner_item, as_owner),
        *map(build_finder_item, as_finder),
    ]
    return sorted(items, key=lambda item: item.last_message.sent_at, reverse=True)
