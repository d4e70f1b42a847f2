"""Computes the dates, in the owner's time zone, on which a record's reminders are sent."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.pets.models import Pet
from trotback.vet.models import VetRecord

REMINDER_HOUR = 9
LEAD_TIMES = (timedelta(days=7), timedelta(days=0))


def get_local_time(time_zone: str) -> datetime:
    return get_current_time().astimezone(ZoneInfo(time_zone))


def compute_cutoff_date(local_time: datetime) -> date:
    """Return the latest date whose REMINDER_HOUR has been reached at `local_time`."""
    return (local_time - timedelta(hours=REMINDER_HOUR)).date()


def compute_next_reminder_date(next_due: date | None, local_time: datetime) -> date | None:
    if next_due is None:
        return None
    cutoff_date = compute_cutoff_date(local_time)
    reminder_dates = (next_due - lead_time for lead_time in LEAD_TIMES)
    return min((value for value in reminder_dates if value > cutoff_date), default=None)


def schedule_first_reminder(record: VetRecord) -> None:
    """Skip reminders whose time has passed, so that entering an old record sends no push."""
    time_zone = db.session.scalars(
        select(User.time_zone).join(Pet).where(Pet.id == record.pet_id)
    ).one()
    local_time = get_local_time(time_zone)
    record.next_reminder_date = compute_next_reminder_date(record.next_due, local_time)
