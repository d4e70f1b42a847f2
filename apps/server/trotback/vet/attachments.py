"""An attachment photo belongs to one record, and is deleted when the record stops using it."""

from uuid import UUID

from sqlalchemy import exists, select

from trotback.database import db
from trotback.photos.models import Photo, PhotoType
from trotback.photos.service import delete_photo
from trotback.vet.errors import InvalidAttachmentError
from trotback.vet.models import VetRecord


def find_unused_attachment(photo_id: UUID, *, pet_id: UUID) -> Photo | None:
    return db.session.scalar(
        select(Photo).where(
            Photo.id == photo_id,
            Photo.pet_id == pet_id,
            Photo.type == PhotoType.VET_ATTACHMENT,
            ~exists().where(VetRecord.attachment_photo_id == Photo.id),
        )
    )


def delete_unused_attachment(photo_id: UUID | None, *, pet_id: UUID) -> None:
    if photo_id is not None and (photo := find_unused_attachment(photo_id, pet_id=pet_id)):
        delete_photo(photo)


def replace_attachment(record: VetRecord, photo_id: UUID | None) -> None:
    previous_photo_id = record.attachment_photo_id
    if photo_id == previous_photo_id:
        return
    if photo_id is not None and find_unused_attachment(photo_id, pet_id=record.pet_id) is None:
        raise InvalidAttachmentError(
            f"No unused attachment with id={photo_id} and pet_id={record.pet_id}"
        )
    record.attachment_photo_id = photo_id
    delete_unused_attachment(previous_photo_id, pet_id=record.pet_id)
