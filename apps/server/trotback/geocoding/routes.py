"""Open to anonymous callers, since a finder can say where a pet was seen."""

from trotback.geocoding import service
from trotback.geocoding.commands import run_place_import
from trotback.geocoding.schemas import (
    CoordinatesQuery,
    NearestPlaceResponse,
    PlaceListResponse,
    PlaceSearchQuery,
)
from trotback.routing import JsonBlueprint

blueprint = JsonBlueprint("geocoding", __name__, cli_group=None)
blueprint.cli.add_command(run_place_import)


@blueprint.get("/places")
@blueprint.input(PlaceSearchQuery, location="query", arg_name="query")
@blueprint.output(PlaceListResponse)
def search_places(query: PlaceSearchQuery) -> PlaceListResponse:
    """Suggest towns and postcodes for a typed address, preferring those in `country`."""
    return PlaceListResponse(items=service.search_places(query.q, query.country))


@blueprint.get("/places/nearest")
@blueprint.input(CoordinatesQuery, location="query", arg_name="query")
@blueprint.output(NearestPlaceResponse)
def get_nearest_place(query: CoordinatesQuery) -> NearestPlaceResponse:
    """Return the nearest town, or null if none is near."""
    return NearestPlaceResponse(place=service.find_nearest_place(query.lat, query.lng))
