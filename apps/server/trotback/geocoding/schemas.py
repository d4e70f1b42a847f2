from enum import IntEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from trotback.schemas import OMITTED, Latitude, Longitude, RequestSchema, ResponseSchema, Text

MAX_QUERY_LENGTH = 200

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class RadiusKm(IntEnum):
    KM_5 = 5
    KM_10 = 10
    KM_25 = 25
    KM_50 = 50


class PlaceSearchQuery(RequestSchema):
    q: Annotated[Text, Field(min_length=1, max_length=MAX_QUERY_LENGTH)]
    country: CountryCode = OMITTED


class CoordinatesQuery(RequestSchema):
    lat: Latitude
    lng: Longitude


class PlaceResponse(ResponseSchema):
    label: str = Field(description="The name followed by the area.")
    name: str = Field(description="The town or postcode.")
    area: str = Field(description="The region and country, after the town for a postcode.")
    lat: float
    lng: float


class PlaceListResponse(ResponseSchema):
    items: list[PlaceResponse]


class NearestPlaceResponse(ResponseSchema):
    place: PlaceResponse | None
