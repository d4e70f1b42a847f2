import pytest
from sqlalchemy import func, literal, select, text
from sqlalchemy.exc import DataError

from trotback.autocommit_queries import fetch_first_row, fetch_rows
from trotback.database import db

TERMINATION_TIMEOUT_MS = 5000


def test_query_succeeds_after_server_closes_pooled_connection():
    (process_id,) = fetch_first_row(select(func.pg_backend_pid()), {})
    assert db.session.scalar(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))

    assert fetch_rows(select(literal(1)), {}) == [(1,)]


def test_error_in_statement_is_raised():
    with pytest.raises(DataError):
        fetch_rows(text("SELECT 1 / 0"), {})
