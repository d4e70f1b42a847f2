"""Deletes an account. Foreign keys cascade from the user's row to all other records."""

from sqlalchemy import delete, select

from trotback.accounts.models import User
from trotback.auth.codes import consume_code, hash_email
from trotback.auth.models import SignInCode
from trotback.auth.service import find_user_by_email
from trotback.auth.sessions import end_sessions
from trotback.database import db
from trotback.messaging.models import Thread
from trotback.pets.models import Pet
from trotback.photos.deletions import schedule_media_deletion
from trotback.photos.models import Photo
from trotback.realtime.events import publish_thread_change


def publish_thread_deletions(user: User) -> None:
    """Lock the user's threads, and make each other participant's app refetch them."""
    threads = select(Thread.id).join(Thread.pet).with_for_update(of=Thread)
    received_threads = threads.add_columns(Thread.finder_user_id).where(Pet.owner_id == user.id)
    sent_threads = threads.add_columns(Pet.owner_id).where(Thread.finder_user_id == user.id)
    for statement in (received_threads, sent_threads):
        for thread_id, participant_id in db.session.execute(statement):
            if participant_id is not None:
                publish_thread_change(thread_id, user_id=participant_id)


def delete_account(user: User) -> None:
    """Delete the rows in the caller's transaction, and schedule the files for the worker."""
    # Messages and uploads lock pets, threads, push tokens and users in this order too, so a
    # concurrent one finishes first and neither deadlocks nor leaves a file behind.
    pet_ids = select(Pet.id).where(Pet.owner_id == user.id)
    db.session.execute(pet_ids.order_by(Pet.id).with_for_update())
    publish_thread_deletions(user)
    end_sessions(user.id)
    schedule_media_deletion(Photo.pet_id.in_(pet_ids))
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == hash_email(user.email)))
    db.session.execute(delete(User).where(User.id == user.id))


def delete_account_by_code(email: str, code: str) -> bool:
    """Delete the account of a proved `email`. Return False if it has none."""
    consume_code(email, code)
    user = find_user_by_email(email)
    if user is None:
        return False
    delete_account(user)
    return True
