"""Client of Expo's push HTTP API."""

from collections.abc import Sequence
from typing import Any

import httpx

from trotback.notifications.push_sender import (
    REQUEST_FAILED,
    PushMessage,
    PushReceipt,
    PushServiceError,
    PushTicket,
)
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


def parse_error_code(result: dict[str, Any]) -> str | None:
    """Return the error code of a ticket or receipt, or None if it succeeded."""
    if result["status"] == "ok":
        return None
    return str(result.get("details", {}).get("error", "Unknown"))


def parse_ticket(ticket: dict[str, Any]) -> PushTicket:
    error_code = parse_error_code(ticket)
    return PushTicket(error_code=error_code) if error_code else PushTicket(id=ticket["id"])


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
            if response.status_code == httpx.codes.BAD_REQUEST:
                return self.handle_rejection(messages, response.json()["errors"][0])
            return [parse_ticket(ticket) for ticket in response.raise_for_status().json()["data"]]
        except (httpx.HTTPError, ValueError, LookupError) as error:
            raise PushServiceError(f"POST /send failed: {error!r}") from error

    def handle_rejection(
        self, messages: Sequence[PushMessage], error: dict[str, Any]
    ) -> list[PushTicket]:
        """Resend a batch that mixes Expo projects as one request each. Fail any other batch."""
        tickets = [PushTicket(error_code=error["code"])] * len(messages)
        if error["code"] != "PUSH_TOO_MANY_EXPERIENCE_IDS":
            return tickets
        for project_tokens in error["details"].values():
            indexes = [i for i, item in enumerate(messages) if item.push_token in project_tokens]
            project_tickets = self.send_partial_batch([messages[index] for index in indexes])
            for index, ticket in zip(indexes, project_tickets, strict=True):
                tickets[index] = ticket
        return tickets

    def send_partial_batch(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        """Report a failed request as tickets, so that the batch's other parts are not repeated."""
        try:
            return self.send_pushes(messages)
        except PushServiceError:
            return [PushTicket(error_code=REQUEST_FAILED)] * len(messages)

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushReceipt]:
        try:
            response = self.client.post("/getReceipts", json={"ids": list(ticket_ids)})
            return {
                ticket_id: PushReceipt(parse_error_code(receipt))
                for ticket_id, receipt in response.raise_for_status().json()["data"].items()
            }
        except (httpx.HTTPError, ValueError, LookupError) as error:
            raise PushServiceError(f"POST /getReceipts failed: {error!r}") from error
