"""Stores messages and notifies their recipients."""

from sqlalchemy import update

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.messaging.models import Message, ParticipantRole, Thread
from trotback.messaging.schemas import MessageCreateRequest
from trotback.notifications.models import NotificationCategory
from trotback.notifications.outbox import Notification, enqueue_push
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


def notify_owner(thread: Thread) -> None:
    notification = Notification(
        category=NotificationCategory.MESSAGES,
        title=f"New message about {thread.pet.name}",
        body="Open Trotback to read it and reply.",
        data={"type": "message", "threadId": str(thread.id)},
    )
    enqueue_push(notification, User.id == thread.pet.owner_id)


def send_finder_message(thread: Thread, body: MessageCreateRequest) -> Message:
    if message := find_replayed_message(thread, body, ParticipantRole.FINDER):
        return message
    message = Message(
        **body.model_dump(by_alias=False), thread_id=thread.id, sender_role=ParticipantRole.FINDER
    )
    db.session.add(message)
    thread.finder_name = body.sender_name or thread.finder_name
    notify_owner(thread)
    publish_thread_change(thread.id, user_id=thread.pet.owner_id)
    return message


def send_owner_message(thread: Thread, body: MessageCreateRequest) -> Message:
    """Store a reply that carries the pet's name and nothing about the owner."""
    if message := find_replayed_message(thread, body, ParticipantRole.OWNER):
        return message
    message = Message(
        id=body.id,
        thread_id=thread.id,
        sender_role=ParticipantRole.OWNER,
        sender_name=thread.pet.name,
        body=body.body,
    )
    db.session.add(message)
    publish_thread_change(thread.id, user_id=thread.pet.owner_id)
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
    publish_thread_change(thread.id, user_id=thread.pet.owner_id)
