from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from trotback.database import db
from trotback.pets.models import Pet
from trotback.photos.deletions import schedule_media_deletion
from trotback.photos.errors import PhotoNotFoundError
from trotback.photos.models import Photo
from trotback.sync.service import record_tombstone


def list_photos(pet: Pet) -> Sequence[Photo]:
    return db.session.scalars(
        select(Photo).where(Photo.pet_id == pet.id).order_by(Photo.sort_index)
    ).all()


def get_owned_photo(photo_id: UUID, *, owner_id: str) -> Photo:
    photo = db.session.scalar(
        select(Photo)
        .join(Pet, Pet.id == Photo.pet_id)
        .where(Photo.id == photo_id, Pet.owner_id == owner_id)
    )
    if photo is None:
        raise PhotoNotFoundError(f"No photo with id={photo_id} and owner_id={owner_id}")
    return photo


def delete_photo(photo: Photo) -> None:
    """Delete the row and schedule its files. Foreign keys that name it become NULL."""
    schedule_media_deletion(Photo.id == photo.id)
    record_tombstone(photo.id)
    db.session.delete(photo)
