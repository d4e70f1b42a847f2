from datetime import datetime
from uuid import UUID

from trotback.lost_reports.models import LocationSource, LostReportStatus
from trotback.schemas import ResponseSchema


class LostReportResponse(ResponseSchema):
    """The owner's view of a report, with the true position."""

    id: UUID
    status: LostReportStatus
    public_code: str
    url: str
    last_seen_at: datetime
    lat: float
    lng: float
    location_source: LocationSource
    area_label: str | None
    radius_km: int
    description: str | None
    opened_at: datetime
    closed_at: datetime | None
    expires_at: datetime
    alerted_count: int
    scan_count: int
    sighting_count: int
