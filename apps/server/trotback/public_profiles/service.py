from trotback.clock import get_current_time
from trotback.lost_reports.models import LostReport, LostReportStatus
from trotback.pets.age import compute_age_months
from trotback.pets.models import Pet, PublicField, Species
from trotback.photos.errors import PhotoNotFoundError
from trotback.photos.models import Photo
from trotback.public_profiles.codes import (
    IS_REPORT_UNRESOLVED,
    ActiveCode,
    get_row_by_code,
    select_by_code,
)
from trotback.public_profiles.schemas import (
    PublicAreaResponse,
    PublicLostReportResponse,
    PublicProfileResponse,
)
from trotback.rows import AnyRow

PROFILE_STATEMENT = select_by_code(
    Pet.id.label("pet_id"),
    Pet.public_fields,
    Pet.name,
    Pet.species,
    Pet.species_other,
    Pet.cover_photo_id.is_not(None).label("has_photo"),
    Pet.breed,
    Pet.temperament_tags,
    Pet.temperament_note,
    Pet.colour,
    Pet.birth_date,
    Pet.age_estimate_months,
    Pet.age_estimated_on,
    Pet.sex,
    Pet.medical_alert_public,
    LostReport.status.label("report_status"),
    LostReport.last_seen_at,
    LostReport.area_label,
    LostReport.public_lat,
    LostReport.public_lng,
    LostReport.location_source,
    LostReport.description,
).outerjoin_from(Pet, LostReport, (LostReport.pet_id == Pet.id) & IS_REPORT_UNRESOLVED)
COVER_STATEMENT = select_by_code(Photo.storage_key).outerjoin_from(
    Pet, Photo, Photo.id == Pet.cover_photo_id
)


def get_profile_row(code: str) -> AnyRow:
    return get_row_by_code(PROFILE_STATEMENT, code)


def format_photo_path(code: str) -> str:
    return f"/public/{code}/photo"


def build_photo_path(active_code: ActiveCode) -> str | None:
    return format_photo_path(active_code.code) if active_code.pet.cover_photo_id else None


def build_public_lost_report(row: AnyRow) -> PublicLostReportResponse | None:
    if row.report_status is None:
        return None
    area = PublicAreaResponse(
        label=row.area_label,
        public_lat=row.public_lat,
        public_lng=row.public_lng,
        location_source=row.location_source,
    )
    is_description_public = PublicField.LOST_DESCRIPTION in row.public_fields
    return PublicLostReportResponse(
        last_seen_at=row.last_seen_at,
        area=area if row.report_status == LostReportStatus.OPEN else None,
        description=row.description if is_description_public else None,
    )


def build_public_profile(row: AnyRow) -> PublicProfileResponse:
    """Copy the always-public fields of a profile row, and those in its `public_fields`."""
    public_fields = row.public_fields
    age_months = compute_age_months(row, get_current_time().date())
    return PublicProfileResponse(
        code=row.code,
        source=row.source,
        name=row.name,
        species=row.species,
        species_other=row.species_other if row.species == Species.OTHER else None,
        photo_path=format_photo_path(row.code) if row.has_photo else None,
        breed=row.breed if PublicField.BREED in public_fields else None,
        temperament_tags=row.temperament_tags if PublicField.TEMPERAMENT in public_fields else [],
        temperament_note=row.temperament_note if PublicField.TEMPERAMENT in public_fields else None,
        colour=row.colour if PublicField.COLOUR in public_fields else None,
        age_months=age_months if PublicField.AGE in public_fields else None,
        sex=row.sex if PublicField.SEX in public_fields else None,
        medical_alert=(
            row.medical_alert_public if PublicField.MEDICAL_ALERT in public_fields else None
        ),
        lost_report=build_public_lost_report(row),
    )


def get_cover_storage_key(code: str) -> str:
    storage_key: str | None = get_row_by_code(COVER_STATEMENT, code).storage_key
    if storage_key is None:
        raise PhotoNotFoundError("The pet of code has no cover photo")
    return storage_key
