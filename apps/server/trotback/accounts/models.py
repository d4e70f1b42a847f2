from datetime import datetime
from enum import StrEnum
from uuid import uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trotback.clock import get_current_time
from trotback.database import Base

MAX_DISPLAY_NAME_LENGTH = 60


class DistanceUnit(StrEnum):
    KILOMETRES = "km"
    MILES = "mi"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "home_lat", "home_lng", postgresql_where=text("lost_alerts_enabled")),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    lost_alerts_enabled: Mapped[bool] = mapped_column(default=False)
    alert_radius_km: Mapped[int] = mapped_column(default=10)
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    # None without a home area, and if no town is near it.
    home_area_label: Mapped[str | None]
    distance_unit: Mapped[DistanceUnit] = mapped_column(default=DistanceUnit.KILOMETRES)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    # Set while the operator has disabled the account.
    disabled_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
