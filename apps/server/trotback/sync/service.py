"""Rules that make late and replayed writes safe."""

from collections.abc import Callable
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from trotback.clock import get_current_time, truncate_to_milliseconds
from trotback.database import Base, acquire_transaction_lock, db
from trotback.sync.errors import IdConflictError, RowDeletedError
from trotback.sync.models import EditableRow, Tombstone

Row = TypeVar("Row", bound=Base)


def find_replayed_row(
    model: type[Row], row_id: UUID, *, belongs_to_caller: Callable[[Row], bool]
) -> Row | None:
    """Return the row that an earlier create with `row_id` stored, or None if the id is new.

    `row_id` stays locked until the transaction ends, so concurrent replays store one row.
    """
    acquire_transaction_lock(str(row_id))
    row = db.session.get(model, row_id)
    if row is None and db.session.get(Tombstone, row_id) is not None:
        raise RowDeletedError(f"{model.__name__} with id={row_id} was deleted")
    if row is not None and not belongs_to_caller(row):
        raise IdConflictError(f"{model.__name__} with id={row_id} has another parent row")
    return row


def record_tombstone(row_id: UUID) -> None:
    db.session.execute(insert(Tombstone).values(id=row_id).on_conflict_do_nothing())


def claim_field(row: EditableRow, field_name: str, edited_at: datetime) -> bool:
    """Record an edit of `field_name`. Return False if the field has a later edit."""
    edited_at = truncate_to_milliseconds(min(edited_at, get_current_time()))
    last_edited_at = row.field_edit_times.get(field_name)
    if last_edited_at and edited_at < datetime.fromisoformat(last_edited_at):
        return False
    row.field_edit_times = {**row.field_edit_times, field_name: edited_at.isoformat()}
    row.updated_at = max(row.updated_at, edited_at)
    return True


def apply_edit(row: EditableRow, changes: dict[str, Any], edited_at: datetime) -> None:
    """Set each field in `changes` that has no later edit. The caller holds a lock on `row`."""
    for field_name, value in changes.items():
        if claim_field(row, field_name, edited_at):
            setattr(row, field_name, value)
