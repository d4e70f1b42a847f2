from uuid import uuid4

import pytest

from tests.factories.messages import build_message_body, contact_owner, get_first_thread_id
from tests.factories.photos import create_cover_photo
from trotback.messaging.threads import Finder, open_thread
from trotback.public_profiles.codes import get_active_code
from trotback.public_profiles.errors import InactiveCodeError


def test_finder_message_appears_in_inbox_with_coordinates(client, owner_client, pet):
    contact_owner(client, pet.tag.code, lat=53.8213, lng=-1.579)

    message = owner_client.get("/inbox").json["items"][0]["lastMessage"]
    assert (message["from"], message["lat"], message["lng"]) == ("finder", 53.8213, -1.579)


def test_each_finder_token_has_one_thread(client, owner_client, pet):
    for finder_token in ("a" * 43, "a" * 43, "b" * 43):
        contact_owner(client, pet.tag.code, finder_token)

    assert [item["unreadCount"] for item in owner_client.get("/inbox").json["items"]] == [1, 2]


def test_replayed_message_is_stored_once(client, owner_client, pet):
    message_id = str(uuid4())
    contact_owner(client, pet.tag.code, id=message_id)

    assert contact_owner(client, pet.tag.code, id=message_id).status_code == 201
    assert owner_client.get("/inbox").json["items"][0]["unreadCount"] == 1


@pytest.mark.parametrize("fields", [{"body": " "}, {"lat": 1}, {"lat": 91, "lng": 0}])
def test_invalid_message_returns_422(client, pet, fields):
    assert contact_owner(client, pet.tag.code, **fields).status_code == 422


def test_mark_read_clears_unread_count(client, owner_client, pet):
    contact_owner(client, pet.tag.code)

    owner_client.post(f"/threads/{get_first_thread_id(owner_client)}/read")

    assert owner_client.get("/inbox").json["items"][0]["unreadCount"] == 0


def test_owner_reply_carries_only_pet_name(client, owner_client, pet):
    thread_token = contact_owner(client, pet.tag.code).json["threadToken"]
    body = build_message_body(senderName="Alex", lat=53.8, lng=-1.5)

    owner_client.post(f"/threads/{get_first_thread_id(owner_client)}/messages", json=body)

    reply = client.get(f"/finder-threads/{thread_token}").json["messages"][-1]
    assert (reply["from"], reply["senderName"], reply["lat"]) == ("owner", "Biscuit", None)


def test_thread_continues_without_photo_after_regenerating(client, owner_client, pet):
    create_cover_photo(pet)
    thread_token = contact_owner(client, pet.tag.code).json["threadToken"]

    owner_client.post(f"/pets/{pet.id}/tags", json={"id": str(uuid4())})

    thread = client.get(f"/finder-threads/{thread_token}").json
    assert (thread["petName"], thread["photoPath"]) == ("Biscuit", None)


def test_thread_token_with_wrong_signature_returns_404(client, pet):
    thread_id, _ = contact_owner(client, pet.tag.code).json["threadToken"].split(".")

    assert client.get(f"/finder-threads/{thread_id}.{'A' * 43}").status_code == 404


def test_finder_does_not_see_when_owner_read_message(client, owner_client, thread_token):
    owner_client.post(f"/threads/{get_first_thread_id(owner_client)}/read")

    assert client.get(f"/finder-threads/{thread_token}").json["messages"][0]["readAt"] is None


def test_replay_does_not_reveal_when_owner_read_message(client, owner_client, pet):
    message_id = contact_owner(client, pet.tag.code).json["message"]["id"]
    owner_client.post(f"/threads/{get_first_thread_id(owner_client)}/read")

    assert contact_owner(client, pet.tag.code, id=message_id).json["message"]["readAt"] is None


def test_sighting_keeps_its_time_and_location(client, owner_client, pet):
    contact_owner(client, pet.tag.code, seenAt="2024-05-01T09:30:00+01:00", seenLocation="Ash Road")

    message = owner_client.get(f"/threads/{get_first_thread_id(owner_client)}").json["messages"][0]
    assert (message["seenAt"], message["seenLocation"]) == ("2024-05-01T08:30:00Z", "Ash Road")


def test_sighting_in_future_returns_422(client, pet):
    response = contact_owner(client, pet.tag.code, seenAt="2999-01-01T00:00:00Z")

    assert response.json["fields"] == {"seenAt": "That time is in the future"}


def test_open_thread_rejects_pet_deleted_after_code_lookup(owner_client, pet):
    active_code = get_active_code(pet.tag.code)
    owner_client.delete(f"/pets/{pet.id}")

    with pytest.raises(InactiveCodeError):
        open_thread(active_code, Finder("a" * 43))
