from unittest.mock import Mock

from sqlalchemy import event

from trotback.database import db


def count_queries(client, path):
    """Return the number of SQL statements that a GET of `path` runs."""
    listener = Mock()
    event.listen(db.engine, "after_cursor_execute", listener)
    client.get(path)
    event.remove(db.engine, "after_cursor_execute", listener)
    return listener.call_count
