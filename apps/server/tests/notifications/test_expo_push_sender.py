import pytest

from tests.factories.settings import build_settings
from trotback.notifications.expo_push_sender import ExpoPushSender
from trotback.notifications.push_sender import PushMessage, PushServiceError, PushTicket

MESSAGE = PushMessage("ExponentPushToken[phone]", "messages", "Title", "Body", {"type": "message"})


@pytest.fixture
def sender(expo_server):
    return ExpoPushSender(
        build_settings(expo_push_base_url=expo_server.base_url, expo_access_token="secret")
    )


def test_send_pushes_posts_documented_fields(sender, expo_server):
    sender.send_pushes([MESSAGE])

    assert expo_server.messages == [
        {
            "to": "ExponentPushToken[phone]",
            "title": "Title",
            "body": "Body",
            "data": {"type": "message"},
            "channelId": "messages",
            "priority": "high",
            "sound": "default",
            "ttl": 604_800,
        }
    ]


def test_send_pushes_authenticates_with_access_token(sender, expo_server):
    sender.send_pushes([MESSAGE])

    assert expo_server.authorization == "Bearer secret"


def test_send_pushes_returns_tickets_in_request_order(sender, expo_server):
    error_ticket = {"status": "error", "message": "", "details": {"error": "DeviceNotRegistered"}}
    expo_server.scripted_responses.append(
        ({"data": [error_ticket, {"status": "ok", "id": "1"}]}, 200)
    )

    tickets = sender.send_pushes([MESSAGE, MESSAGE])

    assert tickets == [PushTicket(error_code="DeviceNotRegistered"), PushTicket(id="1")]


@pytest.mark.parametrize("status_code", [429, 503])
def test_send_pushes_raises_on_error_status(sender, expo_server, status_code):
    expo_server.scripted_responses.append(({"errors": []}, status_code))

    with pytest.raises(PushServiceError):
        sender.send_pushes([MESSAGE])
