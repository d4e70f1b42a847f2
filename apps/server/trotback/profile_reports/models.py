from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trotback.clock import get_current_time
from trotback.database import Base


class ProfileReportReason(StrEnum):
    SCAM = "scam"
    OFFENSIVE = "offensive"
    PERSONAL_DETAILS = "personal_details"
    OTHER = "other"


class ProfileAbuseReport(Base):
    """An anonymous report for the operator. It hides nothing, and the owner never sees it."""

    __tablename__ = "profile_abuse_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id", ondelete="CASCADE"), index=True)
    public_code: Mapped[str]
    reason: Mapped[ProfileReportReason]
    details: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
