"""Records which files the worker must delete."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement, delete, insert, select

from trotback.clock import get_current_time
from trotback.database import db
from trotback.photos.models import MediaDeletion, Photo

# Far longer than an upload takes between writing its file and committing its row.
RESERVATION_LIFETIME = timedelta(minutes=30)


def schedule_media_deletion(photo_filter: ColumnElement[bool]) -> None:
    """Schedule the files of matching photos, in the transaction that deletes their rows."""
    storage_keys = select(Photo.storage_key).where(photo_filter)
    db.session.execute(insert(MediaDeletion).from_select(["storage_key"], storage_keys))


def reserve_storage_key() -> str:
    """Commit a new storage key whose files are deleted unless `confirm_storage_key` follows.

    An upload that fails or crashes after writing its file therefore leaves no orphan.
    """
    storage_key = uuid4().hex
    due_at = get_current_time() + RESERVATION_LIFETIME
    db.session.add(MediaDeletion(storage_key=storage_key, due_at=due_at))
    db.session.commit()
    return storage_key


def confirm_storage_key(storage_key: str) -> None:
    db.session.execute(delete(MediaDeletion).where(MediaDeletion.storage_key == storage_key))
