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
# With fewer rows in one step, the next step's 25 times the area would not fill the page either.
MIN_STEP_ROW_COUNT = 2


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


def search_page_rows(query: NearbyQuery, viewer_id: str) -> list[ColumnValues]:
    """Widen the search until it fills the page or reaches the viewer's radius."""
    start_km = query.cursor.distance_km if query.cursor else 0.0
    for step_km in SEARCH_STEPS_KM:
        if start_km + step_km >= query.radius:
            break
        rows = fetch_page_rows(query, start_km + step_km, viewer_id)
        if len(rows) > PAGE_SIZE:
            return rows
        if len(rows) < MIN_STEP_ROW_COUNT:
            break
    return fetch_page_rows(query, float(query.radius), viewer_id)


def build_report_response(row: ColumnValues) -> NearbyReportResponse:
    photo_path = format_photo_path(row["public_code"]) if row["has_photo"] else None
    return NearbyReportResponse(**row, photo_path=photo_path)


def list_nearby_reports(query: NearbyQuery, *, viewer_id: str) -> NearbyReportListResponse:
    rows = search_page_rows(query, viewer_id)
    has_next_page = len(rows) > PAGE_SIZE
    next_cursor = encode_cursor(NearbyCursor(**rows[PAGE_SIZE - 1])) if has_next_page else None
    items = [build_report_response(row) for row in rows[:PAGE_SIZE]]
    return NearbyReportListResponse(items=items, next_cursor=next_cursor)
