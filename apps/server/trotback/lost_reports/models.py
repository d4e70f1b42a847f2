from datetime import datetime, timedelta
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import (
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    column,
    distinct,
    func,
    select,
    table,
    text,
)
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from trotback.clock import get_current_time
from trotback.database import Base
from trotback.tags.codes import build_public_url, generate_tag_code

if TYPE_CHECKING:
    from trotback.pets.models import Pet

REPORT_LIFETIME = timedelta(days=60)

# The messaging models import Pet, which imports this module, so their tables are named here.
threads = table("threads", column("id"), column("pet_id"))
messages = table("messages", column("thread_id"), column("sender_role"), column("sent_at"))


def compute_expiry_time() -> datetime:
    return get_current_time() + REPORT_LIFETIME


class LostReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"
    # Expired. The pet is still lost, and a renewal reopens the report.
    CANCELLED = "cancelled"


class LocationSource(StrEnum):
    DEVICE = "device"
    # The centre of a town or postcode.
    PLACE = "place"


class LostReport(Base):
    __tablename__ = "lost_reports"
    __table_args__ = (
        ForeignKeyConstraint(
            ["pet_id", "species"],
            ["pets.id", "pets.species"],
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        Index(
            "uq_lost_reports_unresolved_pet_id",
            "pet_id",
            unique=True,
            postgresql_where=text("status <> 'resolved'"),
        ),
        Index(None, "public_lat", "public_lng", postgresql_where=text("status = 'open'")),
        Index(
            None, "species", "public_lat", "public_lng", postgresql_where=text("status = 'open'")
        ),
        Index(None, "expires_at", postgresql_where=text("status = 'open'")),
        Index(None, "opened_at", postgresql_where=text("has_pending_alerts")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    pet_id: Mapped[UUID] = mapped_column(index=True)
    # The pet's, repeated for Lost Nearby's index. The foreign key keeps the two equal.
    species: Mapped[str]
    status: Mapped[LostReportStatus] = mapped_column(default=LostReportStatus.OPEN)
    public_code: Mapped[str] = mapped_column(unique=True, default=generate_tag_code)
    last_seen_at: Mapped[datetime]
    lat: Mapped[float]
    lng: Mapped[float]
    public_lat: Mapped[float]
    public_lng: Mapped[float]
    location_source: Mapped[LocationSource]
    # Derived from public_lat and public_lng only. None if no place is near them.
    area_label: Mapped[str | None]
    radius_km: Mapped[int]
    description: Mapped[str | None]
    opened_at: Mapped[datetime] = mapped_column(default=get_current_time)
    closed_at: Mapped[datetime | None]
    # When the operator closed the report as false.
    moderated_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(default=compute_expiry_time)
    is_expiry_warning_sent: Mapped[bool] = mapped_column(default=False)
    has_pending_alerts: Mapped[bool] = mapped_column(default=False)
    alerted_count: Mapped[int] = mapped_column(default=0)
    scan_count: Mapped[int] = mapped_column(default=0)
    last_scan_alert_at: Mapped[datetime | None]
    # The number of finders who have written since the report opened.
    sighting_count: Mapped[int] = column_property(
        select(func.count(distinct(threads.c.id)))
        .join_from(threads, messages, messages.c.thread_id == threads.c.id)
        .where(
            threads.c.pet_id == pet_id,
            messages.c.sender_role == "finder",
            messages.c.sent_at >= opened_at,
        )
        .correlate_except(threads, messages)
        .scalar_subquery(),
        deferred=True,
    )

    pet: Mapped["Pet"] = relationship(viewonly=True)

    @property
    def url(self) -> str:
        return build_public_url(self.public_code)


class LostAlert(Base):
    """The latest nearby alert that a user received about a pet."""

    __tablename__ = "lost_alerts"

    pet_id: Mapped[UUID] = mapped_column(
        ForeignKey("pets.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sent_at: Mapped[datetime]


class TagScan(Base):
    """A finder token that a report's `scan_count` includes."""

    __tablename__ = "tag_scans"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("lost_reports.id", ondelete="CASCADE"), primary_key=True
    )
    finder_token_hash: Mapped[str] = mapped_column(primary_key=True)
