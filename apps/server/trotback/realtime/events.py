"""Publishes events with NOTIFY. PostgreSQL delivers them when the transaction commits."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select

from trotback.database import db

CHANNEL_NAME = "trotback_events"
NOTIFY_STATEMENT = select(func.pg_notify(CHANNEL_NAME, bindparam("payload")))


class Event(BaseModel):
    """A signal to refetch. The payload holds ids only."""

    name: Literal["thread_changed", "pet_changed", "session_ended"]
    room: str
    payload: dict[str, str] = {}


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def publish_event(event: Event) -> None:
    db.session.execute(NOTIFY_STATEMENT, {"payload": event.model_dump_json()})


def publish_thread_change(thread_id: UUID, *, user_id: str) -> None:
    payload = {"threadId": str(thread_id)}
    publish_event(Event(name="thread_changed", room=get_user_room(user_id), payload=payload))


def publish_pet_change(pet_id: UUID, *, user_id: str) -> None:
    payload = {"petId": str(pet_id)}
    publish_event(Event(name="pet_changed", room=get_user_room(user_id), payload=payload))


def publish_session_end(session_id: UUID) -> None:
    publish_event(Event(name="session_ended", room=get_session_room(session_id)))
