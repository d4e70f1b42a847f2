"""The SQLAlchemy base class, session and connection helpers."""

from datetime import datetime
from enum import Enum
from typing import Any, ClassVar

import sqlalchemy
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    DateTime,
    MetaData,
    NullPool,
    Text,
    bindparam,
    create_engine,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase

CONNECT_ARGUMENTS = {"connect_timeout": 5, "options": "-c timezone=UTC"}
ENGINE_OPTIONS = {
    "connect_args": CONNECT_ARGUMENTS,
    "hide_parameters": True,
    "pool_pre_ping": True,
    "pool_size": 8,
    "max_overflow": 4,
}
# The engine of autocommit_queries.py.
AUTOCOMMIT_BIND_KEY = "autocommit"
AUTOCOMMIT_ENGINE_OPTIONS = ENGINE_OPTIONS | {
    "isolation_level": "AUTOCOMMIT",
    "skip_autocommit_rollback": True,
    "pool_pre_ping": False,
    "max_overflow": 0,
}
LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, str]: JSONB,
        # Stored as text, so that a new member needs no migration.
        Enum: sqlalchemy.Enum(
            Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(session_options={"expire_on_commit": False})


def acquire_transaction_lock(key: str) -> None:
    """Block until no other transaction holds `key`. Commit or rollback releases the lock."""
    db.session.execute(LOCK_STATEMENT, {"key": key})


def check_database_connection(url: URL) -> None:
    """Exit with a one-line explanation if PostgreSQL refuses a connection to `url`."""
    try:
        create_engine(url, poolclass=NullPool, connect_args=CONNECT_ARGUMENTS).connect().close()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL: set DATABASE_URL to a running server ({reason})"
        ) from None
