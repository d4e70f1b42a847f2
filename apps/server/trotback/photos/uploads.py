"""Stores an uploaded photo."""

from threading import BoundedSemaphore
from uuid import UUID

from sqlalchemy import func, select

from trotback.database import db
from trotback.dependencies import get_dependencies
from trotback.pets.service import get_owned_pet
from trotback.photos.deletions import confirm_storage_key, reserve_storage_key
from trotback.photos.downloads import ORIGINAL_FILE_NAME
from trotback.photos.errors import ImageFileSizeError, MediaUnavailableError, PhotoLimitError
from trotback.photos.images import sanitize_image
from trotback.photos.models import MAX_PHOTO_COUNT, Photo
from trotback.photos.schemas import PhotoUploadRequest
from trotback.sync.service import find_replayed_row
from trotback.thread_pool import run_in_thread_pool

MAX_FILE_BYTES = 15 * 1024 * 1024
# Bounds the memory of a process: decoding the largest accepted image takes about 400 MB.
MAX_CONCURRENT_DECODES = 2

decode_semaphore = BoundedSemaphore(MAX_CONCURRENT_DECODES)


def allocate_sort_index(pet_id: UUID) -> int:
    """Return the index after the pet's last photo. The caller holds a lock on the pet."""
    photo_count, last_sort_index = db.session.execute(
        select(func.count(), func.max(Photo.sort_index)).where(Photo.pet_id == pet_id)
    ).one()
    if photo_count >= MAX_PHOTO_COUNT:
        raise PhotoLimitError(f"pet_id={pet_id} has photo_count={photo_count}")
    return last_sort_index + 1 if photo_count else 0


def write_original_file(storage_key: str, content: bytes) -> None:
    media_store = get_dependencies().media_store
    try:
        run_in_thread_pool(lambda: media_store.write_file(storage_key, ORIGINAL_FILE_NAME, content))
    except OSError as error:
        raise MediaUnavailableError(f"Media write failed with errno={error.errno}") from error


def store_photo(pet_id: UUID, body: PhotoUploadRequest, *, owner_id: str) -> Photo:
    # Authorize before the expensive decoding, and lock the pet only after it.
    get_owned_pet(pet_id, owner_id=owner_id)
    storage_key = reserve_storage_key()
    with decode_semaphore:
        content = body.file.read()
        if len(content) > MAX_FILE_BYTES:
            raise ImageFileSizeError(f"byte_count={len(content)} exceeds {MAX_FILE_BYTES}")
        image = run_in_thread_pool(lambda: sanitize_image(content))

    get_owned_pet(pet_id, owner_id=owner_id, for_update=True)
    photo = find_replayed_row(Photo, body.id, belongs_to_caller=lambda row: row.pet_id == pet_id)
    if photo is not None:
        return photo
    photo = Photo(
        **body.model_dump(exclude={"file"}, by_alias=False),
        pet_id=pet_id,
        storage_key=storage_key,
        width=image.width,
        height=image.height,
        sort_index=allocate_sort_index(pet_id),
    )
    write_original_file(storage_key, image.content)
    confirm_storage_key(storage_key)
    db.session.add(photo)
    return photo
