"""Stand-ins for the outside systems."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from uuid import uuid4

from trotback.notifications.mail_sender import Mail
from trotback.notifications.push_sender import PushMessage, PushReceipt, PushTicket


@dataclass
class FakeMailSender:
    on_send: Callable[[Mail], None]

    def send_mail(self, mail: Mail) -> None:
        self.on_send(mail)


@dataclass
class FakePushSender:
    on_send: Callable[[PushMessage], None]

    def send_pushes(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        for message in messages:
            self.on_send(message)
        return [PushTicket(id=str(uuid4())) for _ in messages]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushReceipt]:
        return {ticket_id: PushReceipt() for ticket_id in ticket_ids}


@dataclass
class InMemoryMediaStore:
    files: dict[str, dict[str, bytes]] = field(default_factory=dict)

    def write_file(self, storage_key: str, file_name: str, content: bytes) -> None:
        self.files.setdefault(storage_key, {})[file_name] = content

    def read_file(self, storage_key: str, file_name: str) -> bytes | None:
        return self.files.get(storage_key, {}).get(file_name)

    def delete_files(self, storage_key: str) -> None:
        self.files.pop(storage_key, None)
