from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator
from pydantic_core import PydanticCustomError

from trotback.messaging.models import ParticipantRole, ThreadSource
from trotback.pets.models import Species
from trotback.schemas import Latitude, Longitude, RequestSchema, ResponseSchema, Text

FINDER_TOKEN_PATTERN = r"^[A-Za-z0-9_-]{32,128}$"


class FinderTokenHeader(BaseModel):
    x_finder_token: str = Field(pattern=FINDER_TOKEN_PATTERN)


class MessageCreateRequest(RequestSchema):
    """An owner's reply keeps only id and body."""

    id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=1000)]
    sender_name: Annotated[Text, Field(max_length=60)] | None = None
    contact_shared: Annotated[Text, Field(max_length=254)] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise PydanticCustomError("incomplete_location", "That location is incomplete")
        return self


class MessageResponse(ResponseSchema):
    id: UUID
    sender_role: ParticipantRole = Field(alias="from")
    body: str
    sender_name: str | None
    contact_shared: str | None
    lat: float | None
    lng: float | None
    sent_at: datetime
    read_at: datetime | None


class FinderMessageResponse(ResponseSchema):
    thread_token: str
    message: MessageResponse


class FinderThreadResponse(ResponseSchema):
    """A thread as its finder sees it."""

    id: UUID
    thread_token: str
    url: str
    source: ThreadSource
    pet_name: str
    species: Species
    photo_path: str | None
    messages: list[MessageResponse]


class ThreadResponse(ResponseSchema):
    """A thread as the pet's owner sees it."""

    id: UUID
    pet_id: UUID
    source: ThreadSource
    finder_name: str | None
    messages: list[MessageResponse]


class InboxThreadResponse(ResponseSchema):
    id: UUID
    pet_id: UUID
    pet_name: str
    source: ThreadSource
    finder_name: str | None
    last_message: MessageResponse
    unread_count: int


class InboxResponse(ResponseSchema):
    items: list[InboxThreadResponse]
