"""Reads and writes vet records. The caller of each write holds a lock on the pet."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from trotback.database import db
from trotback.pets.models import Pet
from trotback.sync.service import apply_edit, claim_field, find_replayed_row, record_tombstone
from trotback.vet.attachments import delete_unused_attachment, replace_attachment
from trotback.vet.errors import VetRecordLimitError, VetRecordNotFoundError
from trotback.vet.models import VetRecord
from trotback.vet.reminder_dates import schedule_first_reminder
from trotback.vet.schemas import VetRecordCreateRequest, VetRecordUpdateRequest

MAX_RECORD_COUNT = 1000


def list_records(pet: Pet) -> Sequence[VetRecord]:
    return db.session.scalars(
        select(VetRecord)
        .where(VetRecord.pet_id == pet.id)
        .order_by(VetRecord.date.desc(), VetRecord.created_at.desc())
    ).all()


def lock_owned_record(record_id: UUID, *, owner_id: str) -> VetRecord:
    """Lock the record's pet, then read the record."""
    pet_id = db.session.scalar(
        select(Pet.id)
        .join(VetRecord)
        .where(VetRecord.id == record_id, Pet.owner_id == owner_id)
        .with_for_update(of=Pet)
    )
    record = db.session.get(VetRecord, record_id) if pet_id else None
    if record is None:
        raise VetRecordNotFoundError(f"No vet record with id={record_id} and owner_id={owner_id}")
    return record


def create_record(pet: Pet, body: VetRecordCreateRequest) -> VetRecord:
    record = find_replayed_row(
        VetRecord, body.id, belongs_to_caller=lambda row: row.pet_id == pet.id
    )
    if record is not None:
        return record
    record_count = db.session.scalars(select(func.count()).where(VetRecord.pet_id == pet.id)).one()
    if record_count >= MAX_RECORD_COUNT:
        raise VetRecordLimitError(f"pet_id={pet.id} has record_count={record_count}")

    record = VetRecord(**body.model_dump(by_alias=False), pet_id=pet.id)
    replace_attachment(record, body.attachment_photo_id)
    schedule_first_reminder(record)
    db.session.add(record)
    return record


def update_record(record: VetRecord, body: VetRecordUpdateRequest) -> None:
    previous_next_due = record.next_due
    apply_edit(record, body.get_changes(), body.edited_at)
    if record.next_due != previous_next_due:
        schedule_first_reminder(record)

    if "attachment_photo_id" not in body.model_fields_set:
        return
    if claim_field(record, "attachment_photo_id", body.edited_at):
        replace_attachment(record, body.attachment_photo_id)
    else:
        delete_unused_attachment(body.attachment_photo_id, pet_id=record.pet_id)


def delete_record(record: VetRecord) -> None:
    replace_attachment(record, None)
    record_tombstone(record.id)
    db.session.delete(record)
