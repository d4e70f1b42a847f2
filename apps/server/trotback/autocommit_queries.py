"""Runs a SELECT in one round trip, for the most frequent requests.

`db.session` takes four: a ping, BEGIN, the statement and ROLLBACK, after which psycopg also
discards the connection's prepared statements. These queries use a pool of their own, so they do
not see the session's uncommitted changes.
"""

from collections.abc import Mapping, Sequence

from sqlalchemy import Executable
from sqlalchemy.exc import DBAPIError

from trotback.database import AUTOCOMMIT_BIND_KEY, db
from trotback.rows import AnyRow


def execute_select(statement: Executable, parameters: Mapping[str, object]) -> Sequence[AnyRow]:
    with db.engines[AUTOCOMMIT_BIND_KEY].connect() as connection:
        return connection.execute(statement, parameters).all()


def fetch_rows(statement: Executable, parameters: Mapping[str, object]) -> Sequence[AnyRow]:
    try:
        return execute_select(statement, parameters)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    # PostgreSQL had closed the connection. SQLAlchemy now replaces every connection in the pool.
    return execute_select(statement, parameters)


def fetch_first_row(statement: Executable, parameters: Mapping[str, object]) -> AnyRow | None:
    return next(iter(fetch_rows(statement, parameters)), None)
