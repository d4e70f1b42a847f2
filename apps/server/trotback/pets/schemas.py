from datetime import date, datetime, timedelta, timezone
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from trotback.clock import get_current_time
from trotback.lost_reports.schemas import LostReportResponse
from trotback.pets.models import DEFAULT_PUBLIC_FIELDS, PetStatus, PublicField, Sex, Species
from trotback.schemas import OMITTED, CalendarDate, RequestSchema, ResponseSchema, Text
from trotback.sync.schemas import EditRequest
from trotback.tags.schemas import QrTagResponse

# The first time zone to reach a date, so that "born today" is valid everywhere.
EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))


def reject_future_date(value: date) -> date:
    if value > get_current_time().astimezone(EARLIEST_TIME_ZONE).date():
        raise PydanticCustomError("future_date", "This date can’t be in the future")
    return value


PetName = Annotated[Text, Field(min_length=1, max_length=40)]
SpeciesName = Annotated[Text, Field(max_length=40)]
Breed = Annotated[Text, Field(max_length=60)]
TemperamentTag = Annotated[Text, Field(min_length=1, max_length=30)]
TemperamentTags = Annotated[list[TemperamentTag], Field(max_length=20)]
TemperamentNote = Annotated[Text, Field(max_length=300)]
BirthDate = Annotated[CalendarDate, AfterValidator(reject_future_date)]
AgeMonths = Annotated[int, Field(ge=0, le=150 * 12)]
Colour = Annotated[Text, Field(max_length=100)]
MicrochipNumber = Annotated[Text, Field(max_length=30)]
MedicalAlert = Annotated[Text, Field(max_length=200)]


class NullablePetFields(RequestSchema):
    species_other: SpeciesName | None = None
    breed: Breed | None = None
    temperament_note: TemperamentNote | None = None
    birth_date: BirthDate | None = None
    age_estimate_months: AgeMonths | None = None
    age_estimated_on: CalendarDate | None = Field(
        None, description="Defaults to the date on which ageEstimateMonths changes."
    )
    colour: Colour | None = None
    microchip_number: MicrochipNumber | None = None
    medical_alert_public: MedicalAlert | None = None


class PetCreateRequest(NullablePetFields):
    id: UUID
    name: PetName
    species: Species
    sex: Sex = Sex.UNKNOWN
    temperament_tags: TemperamentTags = Field([])
    public_fields: list[PublicField] = Field(DEFAULT_PUBLIC_FIELDS, max_length=len(PublicField))


class PetUpdateRequest(NullablePetFields, EditRequest):
    name: PetName = OMITTED
    species: Species = OMITTED
    sex: Sex = OMITTED
    temperament_tags: TemperamentTags = OMITTED
    cover_photo_id: UUID | None = None
    public_field_changes: dict[PublicField, bool] = Field({}, exclude=True)


class PetResponse(ResponseSchema):
    id: UUID
    name: str
    species: Species
    species_other: str | None
    breed: str | None
    temperament_tags: list[str]
    temperament_note: str | None
    birth_date: date | None
    age_estimate_months: int | None
    age_estimated_on: date | None
    sex: Sex
    colour: str | None
    microchip_number: str | None
    medical_alert_public: str | None
    public_fields: list[PublicField]
    cover_photo_id: UUID | None
    status: PetStatus
    tag: QrTagResponse
    lost_report: LostReportResponse | None
    created_at: datetime
    updated_at: datetime


class PetListResponse(ResponseSchema):
    items: list[PetResponse]
