import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trotback.schemas import OMITTED, CalendarDate, RequestSchema, ResponseSchema, Text
from trotback.sync.schemas import EditRequest
from trotback.vet.models import VetRecordType

ClinicName = Annotated[Text, Field(max_length=80)]
ClinicPhone = Annotated[Text, Field(max_length=40)]
RecordTitle = Annotated[Text, Field(min_length=1, max_length=80)]
RecordNotes = Annotated[Text, Field(max_length=1000)]


class VetInfoUpdateRequest(EditRequest):
    clinic_name: ClinicName | None = None
    clinic_phone: ClinicPhone | None = None


class VetInfoResponse(ResponseSchema):
    pet_id: UUID
    clinic_name: str | None
    clinic_phone: str | None
    updated_at: datetime.datetime


class NullableVetRecordFields(RequestSchema):
    next_due: CalendarDate | None = None
    notes: RecordNotes | None = None
    attachment_photo_id: UUID | None = Field(
        None, exclude=True, description="A vet_attachment photo of the pet that no record uses."
    )


class VetRecordCreateRequest(NullableVetRecordFields):
    id: UUID
    type: VetRecordType
    title: RecordTitle
    date: CalendarDate


class VetRecordUpdateRequest(NullableVetRecordFields, EditRequest):
    type: VetRecordType = OMITTED
    title: RecordTitle = OMITTED
    date: CalendarDate = OMITTED


class VetRecordResponse(ResponseSchema):
    id: UUID
    pet_id: UUID
    type: VetRecordType
    title: str
    date: datetime.date
    next_due: datetime.date | None
    notes: str | None
    attachment_photo_id: UUID | None
    created_at: datetime.datetime
    updated_at: datetime.datetime


class VetRecordListResponse(ResponseSchema):
    items: list[VetRecordResponse]
