"""The shape of an account export. It holds no token, hash or other user's id."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from trotback.accounts.schemas import AccountResponse
from trotback.lost_reports.schemas import LostReportResponse
from trotback.messaging.models import ParticipantRole, ThreadSource
from trotback.messaging.schemas import MessageResponse, ThreadResponse
from trotback.pets.schemas import PetResponse
from trotback.photos.schemas import PhotoResponse
from trotback.schemas import ResponseSchema
from trotback.vet.schemas import VetInfoResponse, VetRecordResponse


class ExportedQrTag(ResponseSchema):
    id: UUID
    pet_id: UUID
    code: str
    active: bool
    created_at: datetime


class ExportedLostReport(LostReportResponse):
    pet_id: UUID


class ExportedSentThread(ResponseSchema):
    id: UUID
    pet_name: str
    source: ThreadSource
    reported_by: list[ParticipantRole]
    messages: list[MessageResponse]


class AccountExportResponse(ResponseSchema):
    exported_at: datetime
    account: AccountResponse
    pets: list[PetResponse]
    qr_tags: list[ExportedQrTag]
    photos: list[PhotoResponse]
    vet_info: list[VetInfoResponse]
    vet_records: list[VetRecordResponse]
    lost_reports: list[ExportedLostReport]
    threads: list[ThreadResponse] = Field(description="Threads about the user's pets.")
    sent_threads: list[ExportedSentThread] = Field(description="Threads opened as a finder.")
