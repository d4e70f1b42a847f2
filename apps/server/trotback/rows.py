"""Plain result rows, which load several times faster than entities in long lists."""

from collections.abc import Sequence
from typing import Any

from pydantic import BaseModel
from sqlalchemy import Executable, Row, Select, select

from trotback.database import Base, db

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
ColumnValues = dict[str, Any]


def select_schema_columns(model: type[Base], schema: type[BaseModel]) -> AnySelect:
    """Select the columns of `model` that the fields of `schema` name."""
    return select(*(getattr(model, name) for name in schema.model_fields))


def convert_rows_to_dicts(rows: Sequence[AnyRow]) -> list[ColumnValues]:
    column_names = rows[0]._fields if rows else ()
    return [dict(zip(column_names, row, strict=True)) for row in rows]


def fetch_dicts(statement: Executable) -> list[ColumnValues]:
    return convert_rows_to_dicts(db.session.execute(statement).all())
