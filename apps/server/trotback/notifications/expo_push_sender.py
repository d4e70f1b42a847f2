"""Client of Expo's push HTTP API."""

from collections.abc import Sequence
from typing import Any

import httpx

from trotback.notifications.push_sender import PushMessage, PushServiceError, PushTicket
from trotback.settings import Settings

REQUEST_TIMEOUT_SECONDS = 10
MESSAGE_TTL_SECONDS = 7 * 24 * 60 * 60


def serialize_message(message: PushMessage) -> dict[str, Any]:
    return {
        "to": message.push_token,
        "title": message.title,
        "body": message.body,
        "data": message.data,
        "channelId": message.channel_id,
        "priority": "high",
        "sound": "default",
        "ttl": MESSAGE_TTL_SECONDS,
    }


def parse_ticket(ticket: dict[str, Any]) -> PushTicket:
    if ticket["status"] == "ok":
        return PushTicket(id=ticket["id"])
    return PushTicket(error_code=ticket.get("details", {}).get("error", "Unknown"))


class ExpoPushSender:
    def __init__(self, settings: Settings) -> None:
        token = settings.expo_access_token
        self.client = httpx.Client(
            base_url=settings.expo_push_base_url,
            headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def send_pushes(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        try:
            response = self.client.post("/send", json=list(map(serialize_message, messages)))
            return [parse_ticket(ticket) for ticket in response.raise_for_status().json()["data"]]
        except (httpx.HTTPError, ValueError, KeyError) as error:
            raise PushServiceError(f"POST /send failed: {error!r}") from error
