"""Lists the open reports that are within both the viewer's radius and their own."""

from trotback.autocommit_queries import fetch_rows
from trotback.geocoding.geometry import compute_bounding_box
from trotback.lost_reports.nearby_schemas import (
    NearbyCursor,
    NearbyQuery,
    NearbyReportListResponse,
    NearbyReportResponse,
    encode_cursor,
)
from trotback.lost_reports.nearby_statement import PAGE_SIZE, build_nearby_statement
from trotback.public_profiles.service import format_photo_path
from trotback.rows import ColumnValues, convert_rows_to_dicts

# In a dense area a small circle already fills the page, so the rest is never read or sorted.
SEARCH_STEPS_KM = (2, 10)


def list_search_radii(query: NearbyQuery) -> list[float]:
    start_km = query.cursor.distance_km if query.cursor else 0.0
    radii = [start_km + step_km for step_km in SEARCH_STEPS_KM]
    return [*(radius for radius in radii if radius < query.radius), float(query.radius)]


def fetch_page_rows(
    query: NearbyQuery, search_radius_km: float, viewer_id: str
) -> list[ColumnValues]:
    box = compute_bounding_box(query.lat, query.lng, search_radius_km)
    statement = build_nearby_statement(
        crosses_antimeridian=box.crosses_antimeridian,
        has_species=query.species is not None,
        has_cursor=query.cursor is not None,
    )
    parameters = {
        "lat": query.lat,
        "lng": query.lng,
        "search_radius_km": search_radius_km,
        "species": query.species,
        "viewer_id": viewer_id,
        **box._asdict(),
        **(query.cursor.model_dump() if query.cursor else {}),
    }
    return convert_rows_to_dicts(fetch_rows(statement, parameters))


def build_report_response(row: ColumnValues) -> NearbyReportResponse:
    photo_path = format_photo_path(row["public_code"]) if row["has_photo"] else None
    return NearbyReportResponse(**row, photo_path=photo_path)


def list_nearby_reports(query: NearbyQuery, *, viewer_id: str) -> NearbyReportListResponse:
    next_cursor = None
    for search_radius_km in list_search_radii(query):
        rows = fetch_page_rows(query, search_radius_km, viewer_id)
        if len(rows) > PAGE_SIZE:
            next_cursor = encode_cursor(NearbyCursor(**rows[PAGE_SIZE - 1]))
            break
    items = [build_report_response(row) for row in rows[:PAGE_SIZE]]
    return NearbyReportListResponse(items=items, next_cursor=next_cursor)
