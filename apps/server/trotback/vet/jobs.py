"""The worker job that reminds owners of next-due dates."""

import unicodedata
from collections.abc import Sequence
from datetime import date, timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from trotback.accounts.models import User
from trotback.clock import get_current_time
from trotback.database import db
from trotback.notifications.models import NotificationCategory
from trotback.notifications.outbox import Notification, enqueue_push
from trotback.pets.models import Pet
from trotback.vet.models import VetRecord
from trotback.vet.records import list_records
from trotback.vet.reminder_dates import (
    compute_cutoff_date,
    compute_next_reminder_date,
    get_local_time,
)


def normalize_title(title: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", title).lower().split())


def collect_current_record_ids(pet: Pet) -> set[UUID]:
    """Return the id of the latest record of each type and title."""
    ids_by_series = {
        (record.type, normalize_title(record.title)): record.id
        for record in reversed(list_records(pet))
    }
    return set(ids_by_series.values())


def describe_due_date(next_due: date, today: date) -> str:
    if next_due < today:
        return "overdue"
    return "due today" if next_due == today else "due soon"


def enqueue_reminder(pet: Pet, records: Sequence[VetRecord], today: date) -> None:
    """Queue one push for the most urgent of `records` that no later record replaces."""
    current_ids = collect_current_record_ids(pet)
    due_dates = [
        record.next_due for record in records if record.next_due and record.id in current_ids
    ]
    if not due_dates:
        return
    notification = Notification(
        category=NotificationCategory.REMINDERS,
        title=f"Vet reminder for {pet.name}",
        body=f"Something is {describe_due_date(min(due_dates), today)}. Tap to see the record.",
        data={"type": "vet_reminder", "petId": str(pet.id)},
    )
    enqueue_push(notification, User.id == pet.owner_id)


def enqueue_time_zone_reminders(time_zone: str) -> None:
    local_time = get_local_time(time_zone)
    rows = db.session.execute(
        select(Pet, VetRecord)
        .join_from(VetRecord, Pet)
        .join(User)
        .where(
            User.time_zone == time_zone,
            VetRecord.next_reminder_date <= compute_cutoff_date(local_time),
        )
        .order_by(Pet.id)
        .with_for_update(of=VetRecord, skip_locked=True)
    ).all()
    for pet, pet_rows in groupby(rows, key=lambda row: row.Pet):
        records = [row.VetRecord for row in pet_rows]
        enqueue_reminder(pet, records, local_time.date())
        for record in records:
            record.next_reminder_date = compute_next_reminder_date(record.next_due, local_time)


def enqueue_vet_reminders() -> None:
    # No time zone is more than one date ahead of UTC.
    latest_date = get_current_time().date() + timedelta(days=1)
    time_zones = db.session.scalars(
        select(User.time_zone)
        .join(Pet)
        .join(VetRecord)
        .where(VetRecord.next_reminder_date <= latest_date)
        .distinct()
    ).all()
    for time_zone in time_zones:
        enqueue_time_zone_reminders(time_zone)
        db.session.commit()
