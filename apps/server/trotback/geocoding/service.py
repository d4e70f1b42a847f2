from sqlalchemy import select

from trotback.database import db
from trotback.geocoding.address import list_phrases
from trotback.geocoding.candidates import Place, convert_town, list_candidates
from trotback.geocoding.countries import get_country_name
from trotback.geocoding.geometry import (
    blur_coordinate,
    build_bounding_box_filter,
    build_distance_km_expression,
)
from trotback.geocoding.models import Town
from trotback.geocoding.ranking import rank_places
from trotback.geocoding.schemas import PlaceResponse

MAX_SUGGESTION_COUNT = 6
MAX_NEAREST_DISTANCE_KM = 30


def build_place_response(place: Place) -> PlaceResponse:
    area_names = [name for name in dict.fromkeys(place.area_names) if name not in ("", place.name)]
    area = ", ".join([*area_names, get_country_name(place.country_code)])
    return PlaceResponse(
        label=f"{place.name}, {area}", name=place.name, area=area, lat=place.lat, lng=place.lng
    )


def search_places(text: str, country_code: str | None) -> list[PlaceResponse]:
    """Return the best matches for `text`, one for each label."""
    phrases = list_phrases(text)
    places_by_label: dict[str, PlaceResponse] = {}
    for place in rank_places(list_candidates(phrases, country_code), phrases, country_code):
        response = build_place_response(place)
        places_by_label.setdefault(response.label, response)
        if len(places_by_label) == MAX_SUGGESTION_COUNT:
            break
    return list(places_by_label.values())


def find_nearest_place(lat: float, lng: float) -> PlaceResponse | None:
    """Return the town nearest to the blurred position, so that it reveals nothing finer."""
    lat, lng = blur_coordinate(lat), blur_coordinate(lng)
    distance_km = build_distance_km_expression(Town.lat, Town.lng, lat, lng)
    town = db.session.scalar(
        select(Town)
        .where(
            build_bounding_box_filter(Town.lat, Town.lng, lat, lng, MAX_NEAREST_DISTANCE_KM),
            distance_km <= MAX_NEAREST_DISTANCE_KM,
        )
        .order_by(distance_km, Town.id)
        .limit(1)
    )
    return build_place_response(convert_town(town)) if town else None


def find_area_label(lat: float, lng: float) -> str | None:
    place = find_nearest_place(lat, lng)
    return place.name if place else None
