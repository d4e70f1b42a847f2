"""The public shape. It shares no class with the owner's schemas, so no field leaks by default."""

from datetime import datetime

from pydantic import Field

from trotback.lost_reports.models import LocationSource
from trotback.messaging.models import ThreadSource
from trotback.pets.models import Sex, Species
from trotback.schemas import ResponseSchema


class PublicAreaResponse(ResponseSchema):
    label: str | None
    public_lat: float
    public_lng: float
    location_source: LocationSource


class PublicLostReportResponse(ResponseSchema):
    last_seen_at: datetime
    area: PublicAreaResponse | None = Field(description="Null once the report has expired.")
    description: str | None


class PublicProfileResponse(ResponseSchema):
    code: str
    source: ThreadSource
    name: str
    species: Species
    species_other: str | None
    photo_path: str | None = Field(description="Relative to the server's address; accepts ?w=.")
    breed: str | None
    temperament_tags: list[str]
    temperament_note: str | None
    colour: str | None
    age_months: int | None
    sex: Sex | None
    medical_alert: str | None
    lost_report: PublicLostReportResponse | None
