from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from trotback.clock import get_current_time
from trotback.database import db
from trotback.messaging.models import Message, ParticipantRole, Thread
from trotback.messaging.service import mark_thread_read
from trotback.messaging.threads import Finder, open_thread
from trotback.pets.models import Pet
from trotback.public_profiles.codes import get_active_code
from trotback.tokens import generate_token


def subtract_minutes(minute_count: int) -> datetime:
    return get_current_time() - timedelta(minutes=minute_count)


def open_demo_thread(code: str, finder_user_id: str | None = None) -> Thread:
    return open_thread(get_active_code(code), Finder(generate_token(), finder_user_id))


def get_public_code(pet: Pet) -> str:
    """Return the code of the pet's lost listing or, if it has none, of its tag."""
    db.session.flush()
    db.session.refresh(pet)
    return pet.lost_report.public_code if pet.lost_report else pet.tag.code


def insert_message(thread: Thread, age_minutes: int, body: str, **columns: Any) -> None:
    """Insert the row directly, so that it can be backdated and sends no notification."""
    defaults = {"sender_role": ParticipantRole.FINDER, "sent_at": subtract_minutes(age_minutes)}
    db.session.add(Message(id=uuid4(), thread_id=thread.id, body=body, **defaults | columns))


def insert_reply(thread: Thread, age_minutes: int, body: str) -> None:
    mark_thread_read(thread, ParticipantRole.OWNER)
    insert_message(
        thread, age_minutes, body, sender_role=ParticipantRole.OWNER, sender_name=thread.pet.name
    )


def create_demo_threads(pets: dict[str, Pet]) -> None:
    answered_thread = open_demo_thread(pets["Biscuit"].tag.code)
    insert_message(answered_thread, 7000, "I have Biscuit with me.")
    insert_reply(answered_thread, 6995, "Thank you so much!")

    sighting_thread = open_demo_thread(get_public_code(pets["Mango"]))
    insert_message(
        sighting_thread,
        65,
        "Tabby cat under a van. She ran off when I got close.",
        seen_at=subtract_minutes(95),
        seen_location="Ash Road, by the allotments",
    )
    mark_thread_read(sighting_thread, ParticipantRole.OWNER)

    unread_thread = open_demo_thread(pets["Mango"].tag.code)
    unread_thread.finder_name = "Sam"
    insert_message(unread_thread, 6, "Found near the park", lat=53.8213, lng=-1.579)
    insert_message(
        unread_thread,
        2,
        "She’s safe in my coat. I’m by the bandstand.",
        contact_shared="07700 900123",
    )

    helped_thread = open_demo_thread(get_public_code(pets["Rufus"]), pets["Mango"].owner_id)
    insert_message(helped_thread, 25, "I just saw Rufus by the skate park, heading north.")
    insert_reply(helped_thread, 20, "Heading there now, thank you")
