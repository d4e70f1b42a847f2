"""Lists the threads in which a user is the owner or the finder."""

from typing import Any

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.orm import DictBundle, contains_eager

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
from trotback.rows import (
    AnyRow,
    AnySelect,
    ColumnValues,
    convert_rows_to_dicts,
    select_schema_columns,
)

REDACTED_TEXT = {"body": "", "sender_name": None, "contact_shared": None, "seen_location": None}
LAST_MESSAGE = (
    select_schema_columns(Message, MessageResponse)
    .where(Message.thread_id == Thread.id)
    .order_by(Message.sent_at.desc())
    .limit(1)
    .lateral()
)


def select_thread_summaries(viewer_role: ParticipantRole, *columns: Any) -> AnySelect:
    """Select `columns` with each thread's `last_message`, `unread_count` and `is_closed`."""
    unread_count = select(func.count()).where(
        Message.thread_id == Thread.id,
        Message.sender_role != viewer_role,
        Message.read_at.is_(None),
    )
    return (
        select(
            *columns,
            DictBundle("last_message", *LAST_MESSAGE.columns),
            unread_count.label("unread_count"),
            (Thread.abuse_reports.any() | Pet.is_owner_disabled).label("is_closed"),
        )
        .join_from(Thread, Thread.pet)
        .join(LAST_MESSAGE, true())
    )


# A lost pet's owner can have many threads, so these are read as columns and not as entities.
OWNER_STATEMENT = select_thread_summaries(
    ParticipantRole.OWNER,
    Thread.id,
    Thread.pet_id,
    Thread.source,
    Thread.finder_name,
    Pet.name.label("pet_name"),
).where(Pet.owner_id == bindparam("user_id"))
FINDER_STATEMENT = (
    select_thread_summaries(ParticipantRole.FINDER, Thread)
    .where(Thread.finder_user_id == bindparam("user_id"))
    .options(contains_eager(Thread.pet).options(*THREAD_PET_OPTIONS))
)


def build_owner_item(summary: ColumnValues) -> InboxThreadResponse:
    item = InboxThreadResponse(**summary, viewer_role="owner")
    if item.last_message.is_quarantined:
        item.last_message = item.last_message.model_copy(update=REDACTED_TEXT)
    return item


def build_finder_item(summary: AnyRow) -> InboxFinderThreadResponse:
    thread = summary.Thread
    active_code = find_thread_code(thread)
    return InboxFinderThreadResponse(
        viewer_role="finder",
        id=thread.id,
        thread_token=build_thread_token(thread),
        pet_name=thread.pet.name,
        species=thread.pet.species,
        photo_path=build_photo_path(active_code) if active_code else None,
        is_closed=summary.is_closed,
        last_message=build_finder_message(Message(**summary.last_message)),
        unread_count=summary.unread_count,
    )


def list_inbox_threads(*, user_id: str) -> list[InboxThreadResponse | InboxFinderThreadResponse]:
    """Return the user's threads, most recent message first."""
    parameters = {"user_id": user_id}
    as_owner = convert_rows_to_dicts(db.session.execute(OWNER_STATEMENT, parameters).all())
    as_finder = db.session.execute(FINDER_STATEMENT, parameters)
    items: list[InboxThreadResponse | InboxFinderThreadResponse] = [
        *map(build_owner_item, as_owner),
        *map(build_finder_item, as_finder),
    ]
    return sorted(items, key=lambda item: item.last_message.sent_at, reverse=True)
