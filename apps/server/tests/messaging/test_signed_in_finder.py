import pytest

from tests.factories.accounts import create_push_token, create_user
from tests.factories.lost_reports import create_lost_report
from tests.factories.messages import contact_owner, get_first_thread_id, send_owner_reply
from tests.factories.photos import create_cover_photo
from tests.support.queries import count_queries
from trotback.notifications.push_delivery import deliver_pending_pushes


@pytest.fixture
def finder():
    return create_user()


@pytest.fixture
def finder_client(create_client, finder, pet):
    """A signed-in client that has sent a sighting through the pet's listing."""
    create_cover_photo(pet)
    client = create_client(finder)
    contact_owner(client, create_lost_report(pet).public_code)
    return client


def test_reply_is_unread_in_finder_inbox(finder_client, owner_client):
    send_owner_reply(owner_client)

    (item,) = finder_client.get("/inbox").json["items"]
    assert (item["viewerRole"], item["petName"], item["unreadCount"]) == ("finder", "Biscuit", 1)


def test_mark_read_clears_only_finder_unread_count(finder_client, owner_client):
    send_owner_reply(owner_client)
    thread_token = finder_client.get("/inbox").json["items"][0]["threadToken"]

    finder_client.post(f"/finder-threads/{thread_token}/read")

    assert finder_client.get("/inbox").json["items"][0]["unreadCount"] == 0
    assert owner_client.get("/inbox").json["items"][0]["unreadCount"] == 1


def test_finder_gets_no_private_identifier(finder_client, owner_client, owner, pet):
    send_owner_reply(owner_client)

    inbox = finder_client.get("/inbox")
    thread = finder_client.get(f"/finder-threads/{inbox.json['items'][0]['threadToken']}")

    private_values = [str(pet.id), pet.tag.code, owner.id, owner.email]
    assert [value for value in private_values if value in inbox.text + thread.text] == []


def test_finder_cannot_get_owner_view(finder_client):
    assert finder_client.get(f"/threads/{get_first_thread_id(finder_client)}").status_code == 404


def test_reply_pushes_thread_id_to_finder(finder, finder_client, owner_client, sent_pushes):
    create_push_token(finder)
    send_owner_reply(owner_client)

    deliver_pending_pushes()

    expected_data = {"type": "reply", "threadId": get_first_thread_id(finder_client)}
    assert [push.data for push in sent_pushes] == [expected_data]


def test_finder_loses_photo_when_pet_is_found(finder_client, owner_client, pet):
    assert finder_client.get("/inbox").json["items"][0]["photoPath"] is not None

    owner_client.post(f"/pets/{pet.id}/found")

    assert finder_client.get("/inbox").json["items"][0]["photoPath"] is None


def test_inbox_query_count_is_independent_of_thread_count(finder_client):
    expected_query_count = count_queries(finder_client, "/inbox")
    for _ in range(3):
        contact_owner(finder_client, create_lost_report().public_code)

    assert count_queries(finder_client, "/inbox") == expected_query_count
