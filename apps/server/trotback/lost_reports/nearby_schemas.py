"""The Lost Nearby row is public, so it shares no class with the owner's schemas."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, PlainValidator

from trotback.geocoding.schemas import CoordinatesQuery, RadiusKm
from trotback.lost_reports.models import LocationSource
from trotback.pets.models import Species
from trotback.schemas import OMITTED, ResponseSchema, Timestamp


class NearbyCursor(BaseModel):
    """The sort key of the last row of a page."""

    distance_km: float = Field(ge=0, le=max(RadiusKm))
    last_seen_at: Timestamp
    report_id: UUID


def encode_cursor(cursor: NearbyCursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str) -> NearbyCursor:
    try:
        return NearbyCursor.model_validate_json(urlsafe_b64decode(text))
    except ValueError:
        raise ValueError("cursor must be the nextCursor of a previous page") from None


EncodedCursor = Annotated[NearbyCursor, PlainValidator(decode_cursor, json_schema_input_type=str)]


class NearbyQuery(CoordinatesQuery):
    radius: RadiusKm = RadiusKm.KM_10
    species: Species = OMITTED
    cursor: EncodedCursor = OMITTED


class NearbyReportResponse(ResponseSchema):
    public_code: str
    name: str
    species: Species
    species_other: str | None
    breed: str | None
    photo_path: str | None = Field(description="Relative to the server's address; accepts ?w=.")
    distance_km: float = Field(description="To the blurred position.")
    area_label: str | None
    location_source: LocationSource
    last_seen_at: datetime
    is_own_pet: bool


class NearbyReportListResponse(ResponseSchema):
    items: list[NearbyReportResponse]
    next_cursor: str | None
