from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from tests.factories.accounts import create_push_token, create_user
from tests.factories.messages import contact_owner, get_first_thread_id
from tests.factories.pets import create_pet
from trotback.auth.jobs import delete_expired_credentials
from trotback.dependencies import get_dependencies
from trotback.notifications.push_delivery import deliver_pending_pushes
from trotback.notifications.push_sender import PushServiceError

PUSH_TOKEN_BODY = {"pushToken": "ExponentPushToken[phone]"}


@pytest.fixture
def send_message(client, owner):
    code = create_pet(owner).tag.code
    return lambda: contact_owner(client, code)


def test_push_names_pet_and_thread(owner, owner_client, send_message, sent_pushes):
    create_push_token(owner)
    send_message()

    deliver_pending_pushes()

    (push,) = sent_pushes
    assert push.title == "New message about Biscuit"
    assert push.data == {"type": "message", "threadId": get_first_thread_id(owner_client)}


def test_each_device_gets_a_push(owner, send_message, sent_pushes):
    expected_tokens = sorted([create_push_token(owner), create_push_token(owner)])
    send_message()

    deliver_pending_pushes()

    assert sorted(push.push_token for push in sent_pushes) == expected_tokens


def test_push_is_retried_after_outage(owner, send_message, sent_pushes, monkeypatch):
    create_push_token(owner)
    send_message()
    with monkeypatch.context() as patch:
        patch.setattr(get_dependencies().push_sender, "on_send", Mock(side_effect=PushServiceError))
        deliver_pending_pushes()

    with time_machine.travel(timedelta(seconds=2)):
        deliver_pending_pushes()

    assert len(sent_pushes) == 1


def test_device_that_changes_user_gets_no_queued_push(
    owner_client, create_client, send_message, sent_pushes
):
    owner_client.put("/account/push-token", json=PUSH_TOKEN_BODY)
    send_message()

    create_client(create_user()).put("/account/push-token", json=PUSH_TOKEN_BODY)
    deliver_pending_pushes()

    assert sent_pushes == []


def test_logout_stops_pushes(owner_client, send_message, sent_pushes):
    owner_client.put("/account/push-token", json=PUSH_TOKEN_BODY)
    owner_client.post("/auth/logout")

    send_message()
    deliver_pending_pushes()

    assert sent_pushes == []


def test_session_expiry_does_not_stop_pushes(owner_client, send_message, sent_pushes):
    owner_client.put("/account/push-token", json=PUSH_TOKEN_BODY)

    with time_machine.travel(timedelta(days=400)):
        delete_expired_credentials()
        send_message()
        deliver_pending_pushes()

    assert len(sent_pushes) == 1
