import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trotback.clock import get_current_time
from trotback.database import Base
from trotback.sync.models import EditableRow


class VetRecordType(StrEnum):
    VACCINATION = "vaccination"
    VISIT = "visit"
    MEDICATION = "medication"
    ALLERGY = "allergy"
    CONDITION = "condition"


class VetInfo(EditableRow, Base):
    """A pet's clinic. The row is stored by the first edit."""

    __tablename__ = "vet_info"

    pet_id: Mapped[UUID] = mapped_column(
        ForeignKey("pets.id", ondelete="CASCADE"), primary_key=True
    )
    clinic_name: Mapped[str | None]
    clinic_phone: Mapped[str | None]


class VetRecord(EditableRow, Base):
    __tablename__ = "vet_records"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id", ondelete="CASCADE"), index=True)
    type: Mapped[VetRecordType]
    title: Mapped[str]
    date: Mapped[datetime.date]
    next_due: Mapped[datetime.date | None]
    notes: Mapped[str | None]
    attachment_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), unique=True
    )
    # In the owner's time zone. None when no reminder remains for `next_due`.
    next_reminder_date: Mapped[datetime.date | None] = mapped_column(index=True)
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
