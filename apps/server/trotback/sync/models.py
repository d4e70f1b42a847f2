from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from trotback.clock import get_current_time
from trotback.database import Base


class EditableRow:
    """Mixin for a row that clients edit offline. See `apply_edit`."""

    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Field name -> ISO 8601 time of the edit that last set the field.
    field_edit_times: Mapped[dict[str, str]] = mapped_column(default=dict)


class Tombstone(Base):
    """The id of a deleted row, kept so that a replayed create cannot restore the row."""

    __tablename__ = "tombstones"

    id: Mapped[UUID] = mapped_column(primary_key=True)
