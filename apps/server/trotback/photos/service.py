from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from trotback.autocommit_queries import fetch_first_row
from trotback.database import db
from trotback.pets.models import Pet
from trotback.photos.deletions import schedule_media_deletion
from trotback.photos.errors import PhotoNotFoundError
from trotback.photos.models import Photo
from trotback.photos.schemas import PhotoOrderRequest
from trotback.sync.service import claim_field, record_tombstone

OWNED_PHOTO_STATEMENT = (
    select(Photo)
    .join(Pet, Pet.id == Photo.pet_id)
    .where(Photo.id == bindparam("photo_id"), Pet.owner_id == bindparam("owner_id"))
)
OWNED_STORAGE_KEY_STATEMENT = OWNED_PHOTO_STATEMENT.with_only_columns(Photo.storage_key)


def list_photos(pet: Pet) -> Sequence[Photo]:
    return db.session.scalars(
        select(Photo).where(Photo.pet_id == pet.id).order_by(Photo.sort_index)
    ).all()


def get_owned_storage_key(photo_id: UUID, *, owner_id: str) -> str:
    row = fetch_first_row(OWNED_STORAGE_KEY_STATEMENT, {"photo_id": photo_id, "owner_id": owner_id})
    if row is None:
        raise PhotoNotFoundError(f"No photo with id={photo_id} and owner_id={owner_id}")
    return str(row.storage_key)


def lock_owned_photo(photo_id: UUID, *, owner_id: str) -> Photo:
    """Lock the photo's pet, as every write to a pet's rows does, then read the photo."""
    parameters = {"photo_id": photo_id, "owner_id": owner_id}
    db.session.execute(OWNED_STORAGE_KEY_STATEMENT.with_for_update(of=Pet), parameters)
    photo = db.session.scalar(OWNED_PHOTO_STATEMENT, parameters)
    if photo is None:
        raise PhotoNotFoundError(f"No photo with id={photo_id} and owner_id={owner_id}")
    return photo


def reorder_photos(pet: Pet, body: PhotoOrderRequest) -> Sequence[Photo]:
    """Return the photos in their resulting order. The caller holds a lock on `pet`."""
    photos = list_photos(pet)
    if not claim_field(pet, "photo_order", body.edited_at):
        return photos
    index_by_id = {photo_id: index for index, photo_id in enumerate(body.photo_ids)}
    photos = sorted(photos, key=lambda photo: index_by_id.get(photo.id, len(body.photo_ids)))
    for sort_index, photo in enumerate(photos):
        photo.sort_index = sort_index
    return photos


def delete_photo(photo: Photo) -> None:
    """Delete the row and schedule its files. Foreign keys that name it become NULL."""
    schedule_media_deletion(Photo.id == photo.id)
    record_tombstone(photo.id)
    db.session.delete(photo)
