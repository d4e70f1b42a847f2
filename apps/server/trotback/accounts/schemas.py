from datetime import datetime
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator
from pydantic_core import PydanticCustomError

from trotback.accounts.models import MAX_DISPLAY_NAME_LENGTH, DistanceUnit
from trotback.accounts.time_zones import resolve_time_zone
from trotback.geocoding.geometry import blur_coordinate
from trotback.geocoding.schemas import RadiusKm
from trotback.schemas import OMITTED, Latitude, Longitude, RequestSchema, ResponseSchema, Text

DisplayName = Annotated[Text, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
TimeZoneName = Annotated[Text, Field(max_length=64), AfterValidator(resolve_time_zone)]


class AccountUpdateRequest(RequestSchema):
    """Turning lostAlertsEnabled on needs homeLat and homeLng. Turning it off erases them."""

    display_name: DisplayName = OMITTED
    notifications_enabled: bool = OMITTED
    lost_alerts_enabled: bool = OMITTED
    alert_radius_km: RadiusKm = OMITTED
    home_lat: Annotated[Latitude, AfterValidator(blur_coordinate)] | None = None
    home_lng: Annotated[Longitude, AfterValidator(blur_coordinate)] | None = None
    distance_unit: DistanceUnit = OMITTED
    time_zone: TimeZoneName = OMITTED

    @model_validator(mode="after")
    def require_complete_home(self) -> Self:
        if (self.home_lat is None) != (self.home_lng is None):
            raise PydanticCustomError("incomplete_home", "That home area is incomplete")
        return self


class AccountResponse(ResponseSchema):
    id: str
    email: str
    display_name: str
    notifications_enabled: bool
    lost_alerts_enabled: bool
    alert_radius_km: RadiusKm
    home_lat: float | None
    home_lng: float | None
    home_area_label: str | None
    distance_unit: DistanceUnit
    time_zone: str
    created_at: datetime
