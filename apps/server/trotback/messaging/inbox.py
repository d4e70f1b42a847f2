from sqlalchemy import func, select, true
from sqlalchemy.orm import aliased

from trotback.database import db
from trotback.messaging.models import Message, ParticipantRole, Thread
from trotback.messaging.schemas import InboxThreadResponse
from trotback.pets.models import Pet


def list_inbox_threads(*, owner_id: str) -> list[InboxThreadResponse]:
    """Return the threads about the owner's pets, most recent message first, in one query."""
    last_message = aliased(
        Message,
        select(Message)
        .where(Message.thread_id == Thread.id)
        .order_by(Message.sent_at.desc())
        .limit(1)
        .lateral(),
    )
    unread_count_query = select(func.count()).where(
        Message.thread_id == Thread.id,
        Message.sender_role == ParticipantRole.FINDER,
        Message.read_at.is_(None),
    )
    rows = db.session.execute(
        select(Thread, Pet.name, last_message, unread_count_query.scalar_subquery())
        .join(Thread.pet)
        .join(last_message, true())
        .where(Pet.owner_id == owner_id)
        .order_by(last_message.sent_at.desc())
    )
    return [
        InboxThreadResponse(
            id=thread.id,
            pet_id=thread.pet_id,
            pet_name=pet_name,
            source=thread.source,
            finder_name=thread.finder_name,
            last_message=message,
            unread_count=unread_count,
        )
        for thread, pet_name, message, unread_count in rows
    ]
