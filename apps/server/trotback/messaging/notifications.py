"""Tells a thread's participants that it changed. Nothing here carries message text."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import distinct_on

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.messaging.models import Thread
from trotback.notifications.models import NotificationCategory
from trotback.notifications.outbox import Notification, enqueue_email, enqueue_push
from trotback.pets.models import Pet
from trotback.realtime.events import publish_thread_change

MIN_EMAIL_INTERVAL = timedelta(hours=1)
PUSH_BODY = "Open Trotback to read it and reply."
EMAIL_BODY = (
    "Someone has sent you a message about {pet_name}. "
    "Open the Inbox in Trotback to read it and reply.\n\n"
    "They can’t see your name or email address."
)


def publish_to_participants(thread: Thread) -> None:
    publish_thread_change(thread.id, user_id=thread.pet.owner_id)
    if thread.finder_user_id:
        publish_thread_change(thread.id, user_id=thread.finder_user_id)


def publish_pet_thread_changes(pet: Pet) -> None:
    """Publish one of the pet's threads per finder: any event makes an app refetch its inbox."""
    threads = select(Thread).where(Thread.pet_id == pet.id).ext(distinct_on(Thread.finder_user_id))
    for thread in db.session.scalars(threads):
        publish_to_participants(thread)


def claim_owner_email(thread: Thread) -> bool:
    """Record an email about `thread`. Return False if one went within MIN_EMAIL_INTERVAL."""
    now = get_current_time()
    is_due = or_(
        Thread.owner_emailed_at.is_(None), Thread.owner_emailed_at <= now - MIN_EMAIL_INTERVAL
    )
    statement = update(Thread).where(Thread.id == thread.id, is_due).values(owner_emailed_at=now)
    return db.session.scalar(statement.returning(Thread.id)) is not None


def notify_owner(thread: Thread) -> None:
    pet = thread.pet
    notification = Notification(
        category=NotificationCategory.MESSAGES,
        title=f"New message about {pet.name}",
        body=PUSH_BODY,
        data={"type": "message", "threadId": str(thread.id)},
    )
    enqueue_push(notification, User.id == pet.owner_id)
    if claim_owner_email(thread):
        email = replace(notification, body=EMAIL_BODY.format(pet_name=pet.name))
        enqueue_email(email, pet.owner_id)


def notify_finder(thread: Thread) -> None:
    if thread.finder_user_id is None:
        return
    # The thread token grants access, so it must not pass through the push service.
    notification = Notification(
        category=NotificationCategory.MESSAGES,
        title=f"{thread.pet.name}’s owner replied",
        body=PUSH_BODY,
        data={"type": "reply", "threadId": str(thread.id)},
    )
    enqueue_push(notification, User.id == thread.finder_user_id)
