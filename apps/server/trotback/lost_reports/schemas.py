from datetime import datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from trotback.clock import get_current_time
from trotback.geocoding.schemas import RadiusKm
from trotback.lost_reports.models import LocationSource, LostReportStatus
from trotback.schemas import (
    OMITTED,
    Latitude,
    Longitude,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
)

MAX_CLOCK_SKEW = timedelta(minutes=10)


def clamp_to_current_time(value: datetime) -> datetime:
    """Accept a `value` that is ahead by at most MAX_CLOCK_SKEW, as a device's clock may be."""
    now = get_current_time()
    if value > now + MAX_CLOCK_SKEW:
        raise PydanticCustomError("future_time", "This time can’t be in the future")
    return min(value, now)


PastTimestamp = Annotated[Timestamp, AfterValidator(clamp_to_current_time)]
Description = Annotated[Text, Field(max_length=500)]


class LostReportCreateRequest(RequestSchema):
    id: UUID
    last_seen_at: PastTimestamp = Field(default_factory=get_current_time)
    lat: Latitude
    lng: Longitude
    location_source: LocationSource = LocationSource.DEVICE
    radius_km: RadiusKm
    description: Description | None = None


class LostReportUpdateRequest(RequestSchema):
    last_seen_at: PastTimestamp = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED
    location_source: LocationSource = OMITTED
    radius_km: RadiusKm = OMITTED
    description: Description | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if ("lat" in self.model_fields_set) != ("lng" in self.model_fields_set):
            raise PydanticCustomError("incomplete_position", "A place needs both lat and lng")
        return self


class LostReportResponse(ResponseSchema):
    """The owner's view of a report, with the true position."""

    id: UUID
    status: LostReportStatus
    public_code: str
    url: str
    last_seen_at: datetime
    lat: float
    lng: float
    public_lat: float
    public_lng: float
    location_source: LocationSource
    area_label: str | None
    radius_km: RadiusKm
    description: str | None
    opened_at: datetime
    closed_at: datetime | None
    expires_at: datetime
    alerted_count: int
    scan_count: int
    sighting_count: int
