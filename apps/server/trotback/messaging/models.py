from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from trotback.clock import get_current_time
from trotback.database import Base
from trotback.pets.models import Pet


class ThreadSource(StrEnum):
    TAG = "tag"
    LISTING = "listing"


class ParticipantRole(StrEnum):
    FINDER = "finder"
    OWNER = "owner"


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "thread_id", "sent_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    sender_role: Mapped[ParticipantRole]
    body: Mapped[str]
    sender_name: Mapped[str | None]
    contact_shared: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # When and where the finder saw the pet, if not here and now.
    seen_at: Mapped[datetime | None]
    seen_location: Mapped[str | None]
    is_quarantined: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]


class ThreadAbuseReport(Base):
    """Closes its thread for both participants until the reporter deletes it."""

    __tablename__ = "thread_abuse_reports"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True
    )
    reporter_role: Mapped[ParticipantRole] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Thread(Base):
    """A conversation about one pet. The finder is a user if signed in, else a finder token."""

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("pet_id", "finder_token_hash"),
        UniqueConstraint("finder_user_id", "pet_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id", ondelete="CASCADE"))
    finder_token_hash: Mapped[str | None]
    finder_user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The latest name that the finder gave.
    finder_name: Mapped[str | None]
    # The code that the finder last wrote through. They see the photo while it is active.
    public_code: Mapped[str]
    source: Mapped[ThreadSource]
    owner_emailed_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    pet: Mapped[Pet] = relationship()
    messages: Mapped[list[Message]] = relationship(order_by=Message.sent_at, viewonly=True)
    abuse_reports: Mapped[list[ThreadAbuseReport]] = relationship(viewonly=True)

    @property
    def reported_by(self) -> list[ParticipantRole]:
        return [report.reporter_role for report in self.abuse_reports]

    @property
    def is_closed(self) -> bool:
        return bool(self.abuse_reports) or self.pet.is_owner_disabled
