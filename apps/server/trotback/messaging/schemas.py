from datetime import datetime, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, field_validator, model_validator
from pydantic_core import PydanticCustomError

from trotback.clock import get_current_time
from trotback.messaging.contact_details import parse_contact_details
from trotback.messaging.models import ParticipantRole, ThreadSource
from trotback.pets.models import Species
from trotback.schemas import Latitude, Longitude, RequestSchema, ResponseSchema, Text, Timestamp

FINDER_TOKEN_PATTERN = r"^[A-Za-z0-9_-]{32,128}$"
MAX_CLOCK_SKEW = timedelta(minutes=10)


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
    seen_at: Timestamp | None = None
    seen_location: Annotated[Text, Field(max_length=200)] | None = None

    @field_validator("contact_shared")
    @classmethod
    def validate_contact_details(cls, text: str | None) -> str | None:
        return parse_contact_details(text) if text else None

    @field_validator("seen_at")
    @classmethod
    def reject_future_time(cls, seen_at: datetime | None) -> datetime | None:
        if seen_at and seen_at > get_current_time() + MAX_CLOCK_SKEW:
            raise PydanticCustomError("future_time", "That time is in the future")
        return seen_at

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
    seen_at: datetime | None
    seen_location: str | None
    is_quarantined: bool = Field(description="The text contains a link.")
    sent_at: datetime
    read_at: datetime | None = Field(description="A finder gets null for their own messages.")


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
    is_pet_lost: bool = Field(description="False once the finder's code is inactive.")
    is_closed: bool
    reported_by: list[ParticipantRole]
    remaining_message_count: int = Field(description="How many the rate limits allow now.")
    messages: list[MessageResponse]


class ThreadResponse(ResponseSchema):
    """A thread as the pet's owner sees it."""

    id: UUID
    pet_id: UUID
    source: ThreadSource
    finder_name: str | None
    is_closed: bool
    reported_by: list[ParticipantRole]
    messages: list[MessageResponse]


class InboxThreadResponse(ResponseSchema):
    """A thread about one of the user's pets."""

    viewer_role: Literal["owner"]
    id: UUID
    pet_id: UUID
    pet_name: str
    source: ThreadSource
    finder_name: str | None
    is_closed: bool
    last_message: MessageResponse
    unread_count: int


class InboxFinderThreadResponse(ResponseSchema):
    """A thread in which the user is the finder."""

    viewer_role: Literal["finder"]
    id: UUID
    thread_token: str
    pet_name: str
    species: Species
    photo_path: str | None
    is_closed: bool
    last_message: MessageResponse
    unread_count: int


class InboxResponse(ResponseSchema):
    items: list[InboxThreadResponse | InboxFinderThreadResponse]


class ThreadAbuseReportResponse(ResponseSchema):
    reporter_role: ParticipantRole
    created_at: datetime
