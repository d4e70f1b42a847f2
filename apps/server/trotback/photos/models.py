from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trotback.clock import get_current_time
from trotback.database import Base
from trotback.sync.models import EditableRow

MAX_PHOTO_COUNT = 500


class PhotoType(StrEnum):
    GALLERY = "gallery"
    VET_ATTACHMENT = "vet_attachment"


class Photo(EditableRow, Base):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id", ondelete="CASCADE"), index=True)
    type: Mapped[PhotoType]
    storage_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    caption: Mapped[str | None]
    album: Mapped[str | None]
    sort_index: Mapped[int]
    taken_at: Mapped[datetime | None]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MediaDeletion(Base):
    """Files that the worker removes from the media store once `due_at` has passed."""

    __tablename__ = "media_deletions"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
