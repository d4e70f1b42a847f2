from typing import Any
from uuid import uuid4

from trotback.messaging.models import ParticipantRole, Thread
from trotback.messaging.schemas import MessageCreateRequest
from trotback.messaging.service import mark_thread_read, send_finder_message, send_owner_message
from trotback.messaging.threads import Finder, open_thread
from trotback.pets.models import Pet
from trotback.public_profiles.codes import get_active_code
from trotback.tokens import generate_token


def build_message(body: str, **fields: Any) -> MessageCreateRequest:
    return MessageCreateRequest.model_validate({"id": uuid4(), "body": body, **fields})


def open_tag_thread(pet: Pet) -> Thread:
    return open_thread(get_active_code(pet.tag.code), Finder(generate_token()))


def create_demo_threads(pets: dict[str, Pet]) -> None:
    answered_thread = open_tag_thread(pets["Biscuit"])
    send_finder_message(answered_thread, build_message("I have Biscuit with me."))
    send_owner_message(answered_thread, build_message("Thank you so much!"))
    mark_thread_read(answered_thread, ParticipantRole.OWNER)

    unread_thread = open_tag_thread(pets["Mango"])
    for message in (
        build_message("Found near the park", senderName="Sam", lat=53.8213, lng=-1.579),
        build_message("She’s safe in my coat. I’m by the bandstand.", contactShared="07700 900123"),
    ):
        send_finder_message(unread_thread, message)
