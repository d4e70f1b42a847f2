from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from trotback.profile_reports.models import ProfileReportReason
from trotback.schemas import RequestSchema, ResponseSchema, Text


class ProfileReportCreateRequest(RequestSchema):
    id: UUID
    reason: ProfileReportReason
    details: Annotated[Text, Field(max_length=1000)] | None = None


class ProfileReportResponse(ResponseSchema):
    id: UUID
    created_at: datetime
