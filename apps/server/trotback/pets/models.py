from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import Base
from trotback.lost_reports.models import LostReport
from trotback.sync.models import EditableRow
from trotback.tags.models import QrTag


class Species(StrEnum):
    DOG = "dog"
    CAT = "cat"
    BIRD = "bird"
    RABBIT = "rabbit"
    REPTILE = "reptile"
    OTHER = "other"


class Sex(StrEnum):
    MALE = "male"
    FEMALE = "female"
    UNKNOWN = "unknown"


class PetStatus(StrEnum):
    HOME = "home"
    LOST = "lost"


class PublicField(StrEnum):
    BREED = "breed"
    TEMPERAMENT = "temperament"
    COLOUR = "colour"
    LOST_DESCRIPTION = "lostDescription"
    AGE = "age"
    SEX = "sex"
    MEDICAL_ALERT = "medicalAlert"


DEFAULT_PUBLIC_FIELDS = [
    PublicField.BREED,
    PublicField.TEMPERAMENT,
    PublicField.COLOUR,
    PublicField.LOST_DESCRIPTION,
]


class Pet(EditableRow, Base):
    __tablename__ = "pets"
    __table_args__ = (UniqueConstraint("id", "species"),)  # Referenced by LostReport.

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    species: Mapped[Species]
    species_other: Mapped[str | None]
    breed: Mapped[str | None]
    temperament_tags: Mapped[list[str]]
    temperament_note: Mapped[str | None]
    birth_date: Mapped[date | None]
    age_estimate_months: Mapped[int | None]
    age_estimated_on: Mapped[date | None]
    sex: Mapped[Sex]
    colour: Mapped[str | None]
    microchip_number: Mapped[str | None]
    medical_alert_public: Mapped[str | None]
    public_fields: Mapped[list[str]]
    cover_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True), index=True
    )
    status: Mapped[PetStatus] = mapped_column(default=PetStatus.HOME)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_owner_disabled: Mapped[bool] = column_property(
        exists().where(User.id == owner_id, User.disabled_at.is_not(None)).correlate_except(User),
        deferred=True,
    )

    tag: Mapped[QrTag] = relationship(
        primaryjoin="and_(Pet.id == QrTag.pet_id, QrTag.active)", viewonly=True
    )
    lost_report: Mapped[LostReport | None] = relationship(
        primaryjoin="and_(Pet.id == LostReport.pet_id, LostReport.status != 'resolved')",
        viewonly=True,
    )
