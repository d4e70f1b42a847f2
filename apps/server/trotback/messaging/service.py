"""Stores messages and notifies their recipients."""

from sqlalchemy import update

from trotback.clock import get_current_time
from trotback.database import db
from trotback.messaging.errors import ReplyContainsLinkError, ThreadClosedError
from trotback.messaging.limits import consume_message_limits
from trotback.messaging.links import contains_link
from trotback.messaging.models import Message, ParticipantRole, Thread
from trotback.messaging.notifications import notify_finder, notify_owner, publish_to_participants
from trotback.messaging.schemas import MessageCreateRequest
from trotback.messaging.threads import lock_pet_threads
from trotback.realtime.events import publish_thread_change
from trotback.sync.service import find_replayed_row


def find_replayed_message(
    thread: Thread, body: MessageCreateRequest, role: ParticipantRole
) -> Message | None:
    return find_replayed_row(
        Message,
        body.id,
        belongs_to_caller=lambda row: row.thread_id == thread.id and row.sender_role == role,
    )


def check_thread_is_open(thread: Thread) -> None:
    if thread.is_closed:
        raise ThreadClosedError(f"Thread with id={thread.id} has an abuse report")


def send_finder_message(thread: Thread, body: MessageCreateRequest) -> Message:
    """Store a message within the rate limits, in quarantine if it contains a link."""
    lock_pet_threads(thread.pet_id)
    if message := find_replayed_message(thread, body, ParticipantRole.FINDER):
        return message
    check_thread_is_open(thread)
    consume_message_limits(thread)
    texts = (body.body, body.sender_name, body.contact_shared, body.seen_location)
    message = Message(
        **body.model_dump(by_alias=False),
        thread_id=thread.id,
        sender_role=ParticipantRole.FINDER,
        is_quarantined=any(contains_link(text) for text in texts if text),
    )
    db.session.add(message)
    if body.sender_name and not message.is_quarantined:
        thread.finder_name = body.sender_name
    notify_owner(thread)
    publish_to_participants(thread)
    return message


def send_owner_message(thread: Thread, body: MessageCreateRequest) -> Message:
    """Store a reply that carries the pet's name and nothing about the owner."""
    lock_pet_threads(thread.pet_id)
    if message := find_replayed_message(thread, body, ParticipantRole.OWNER):
        return message
    check_thread_is_open(thread)
    if contains_link(body.body):
        raise ReplyContainsLinkError(f"body of message with id={body.id} contains a link")
    message = Message(
        id=body.id,
        thread_id=thread.id,
        sender_role=ParticipantRole.OWNER,
        sender_name=thread.pet.name,
        body=body.body,
    )
    db.session.add(message)
    notify_finder(thread)
    publish_to_participants(thread)
    return message


def mark_thread_read(thread: Thread, reader_role: ParticipantRole) -> None:
    db.session.execute(
        update(Message)
        .where(
            Message.thread_id == thread.id,
            Message.sender_role != reader_role,
            Message.read_at.is_(None),
        )
        .values(read_at=get_current_time())
    )
    # An event for the other participant would reveal the time of reading.
    is_owner = reader_role == ParticipantRole.OWNER
    if reader_id := thread.pet.owner_id if is_owner else thread.finder_user_id:
        publish_thread_change(thread.id, user_id=reader_id)
