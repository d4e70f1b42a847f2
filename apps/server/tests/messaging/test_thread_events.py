import pytest

from tests.factories.accounts import create_user
from tests.factories.messages import contact_owner, get_first_thread_id, send_owner_reply
from trotback.realtime.events import get_user_room


@pytest.fixture
def finder():
    return create_user()


@pytest.fixture
def notified_rooms(create_client, finder, pet, monkeypatch):
    """The rooms that get an event after `finder` has started a thread."""
    contact_owner(create_client(finder), pet.tag.code)
    rooms = set()
    monkeypatch.setattr(
        "trotback.realtime.events.publish_event", lambda event: rooms.add(event.room)
    )
    return rooms


def test_reply_notifies_both_participants(owner_client, owner, finder, notified_rooms):
    send_owner_reply(owner_client)

    assert notified_rooms == {get_user_room(owner.id), get_user_room(finder.id)}


def test_reading_notifies_only_reader(owner_client, owner, notified_rooms):
    owner_client.post(f"/threads/{get_first_thread_id(owner_client)}/read")

    assert notified_rooms == {get_user_room(owner.id)}


def test_pet_deletion_notifies_both_participants(owner_client, owner, finder, pet, notified_rooms):
    owner_client.delete(f"/pets/{pet.id}")

    assert notified_rooms == {get_user_room(owner.id), get_user_room(finder.id)}
