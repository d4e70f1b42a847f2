"""The SQL of Lost Nearby. Each variant is built once, since building costs more than running."""

from functools import cache

from sqlalchemy import (
    ColumnElement,
    Executable,
    Float,
    Subquery,
    any_,
    bindparam,
    case,
    func,
    select,
    text,
    true,
    tuple_,
)

from trotback.geocoding.geometry import BoundingBox, build_distance_km_expression
from trotback.lost_reports.models import LostReport
from trotback.pets.models import Pet, PublicField, Species

PAGE_SIZE = 30
MM_PER_KM = 1e6


@cache
def build_nearby_statement(
    *, crosses_antimeridian: bool, has_species: bool, has_cursor: bool
) -> Executable:
    """Select a page, and one more row if a next page exists."""
    lat, lng, south, north, west, east = (
        bindparam(name, type_=Float) for name in ("lat", "lng", "south", "north", "west", "east")
    )
    search_radius_km = bindparam("search_radius_km", type_=Float)
    box = BoundingBox(south, north, west, east, crosses_antimeridian)
    position = (LostReport.public_lat, LostReport.public_lng)
    # Rounding makes equal distances tie despite floating-point error, so that recency decides.
    distance_mm = func.round(
        build_distance_km_expression(*position, lat, lng) * MM_PER_KM, type_=Float
    )
    distance_km = (distance_mm / MM_PER_KM).label("distance_km")
    # Sorting before the join lets PostgreSQL read pets only until the page is full.
    reports = (
        select(
            distance_km,
            LostReport.last_seen_at,
            LostReport.id.label("report_id"),
            LostReport.pet_id,
            LostReport.radius_km,
            LostReport.public_code,
            LostReport.area_label,
            LostReport.location_source,
        )
        # A prepared statement can use the partial index only if the status is a literal.
        .where(text("lost_reports.status = 'open'"), box.build_filter(*position))
        .where(LostReport.species == bindparam("species") if has_species else true())
        .order_by(distance_km, LostReport.last_seen_at.desc(), LostReport.id)
        .subquery()
    )
    statement = (
        select(
            reports.c.distance_km,
            reports.c.last_seen_at,
            reports.c.report_id,
            reports.c.public_code,
            reports.c.area_label,
            reports.c.location_source,
            Pet.name,
            Pet.species,
            case((Pet.species == Species.OTHER, Pet.species_other)).label("species_other"),
            case((any_(Pet.public_fields) == PublicField.BREED.value, Pet.breed)).label("breed"),
            Pet.cover_photo_id.is_not(None).label("has_photo"),
            (Pet.owner_id == bindparam("viewer_id")).label("is_own_pet"),
        )
        .join_from(reports, Pet, Pet.id == reports.c.pet_id)
        .where(reports.c.distance_km <= func.least(reports.c.radius_km, search_radius_km))
        .order_by(reports.c.distance_km, reports.c.last_seen_at.desc(), reports.c.report_id)
        .limit(PAGE_SIZE + 1)
    )
    if has_cursor:
        statement = statement.where(build_cursor_filter(reports))
    return statement


def build_cursor_filter(reports: Subquery) -> ColumnElement[bool]:
    """Select the rows after the cursor. `last_seen_at` descends, so its operands are swapped."""
    return tuple_(reports.c.distance_km, bindparam("last_seen_at"), reports.c.report_id) > tuple_(
        bindparam("distance_km"), reports.c.last_seen_at, bindparam("report_id")
    )
