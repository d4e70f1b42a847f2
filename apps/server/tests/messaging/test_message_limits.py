from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.messages import contact_owner, send_finder_reply, send_owner_reply
from tests.factories.pets import create_pet
from tests.support.concurrency import collect_concurrent_statuses
from trotback.clock import get_current_time


def send_as_new_finder(app, code, address="192.0.2.1"):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = address
    return contact_owner(client, code, finder_token=uuid4().hex)


def exhaust_thread_limit(client, pet):
    return [contact_owner(client, pet.tag.code).json["message"] for _ in range(5)]


def test_sixth_message_in_hour_returns_429(client, pet, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    exhaust_thread_limit(client, pet)
    time_machine.shift(timedelta(minutes=59))

    response = contact_owner(client, pet.tag.code)

    assert (response.status_code, response.json["message"]) == (429, "Too many messages, try later")
    assert response.headers["Retry-After"] == "60"


def test_thread_limit_expires_after_hour(client, pet, time_machine):
    exhaust_thread_limit(client, pet)

    time_machine.move_to(get_current_time() + timedelta(hours=1))

    assert contact_owner(client, pet.tag.code).status_code == 201


def test_replay_at_limit_returns_201(client, pet):
    last_message = exhaust_thread_limit(client, pet)[-1]

    assert contact_owner(client, pet.tag.code, id=last_message["id"]).status_code == 201


def test_concurrent_messages_in_one_thread_store_five(app, owner_client, pet):
    code = pet.tag.code

    statuses = collect_concurrent_statuses(lambda: contact_owner(app.test_client(), code), 20)

    assert statuses == [201] * 5 + [429] * 15
    assert [item["unreadCount"] for item in owner_client.get("/inbox").json["items"]] == [5]


def test_concurrent_messages_from_one_address_store_twenty(app):
    codes = [create_pet().tag.code for _ in range(25)]

    statuses = collect_concurrent_statuses(lambda: send_as_new_finder(app, codes.pop()), 25)

    assert statuses == [201] * 20 + [429] * 5


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 201),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
    ],
)
def test_address_limit_key(app, pet, first_address, second_address, expected_status):
    for _ in range(20):
        send_as_new_finder(app, pet.tag.code, first_address)

    assert send_as_new_finder(app, pet.tag.code, second_address).status_code == expected_status


def test_remaining_count_ignores_owner_replies(client, owner_client, thread_token):
    send_owner_reply(owner_client)
    send_finder_reply(client, thread_token)

    assert client.get(f"/finder-threads/{thread_token}").json["remainingMessageCount"] == 3
