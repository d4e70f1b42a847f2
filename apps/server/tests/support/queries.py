from unittest.mock import Mock

from sqlalchemy import Engine, event


def count_queries(client, path, method="GET"):
    """Return the number of SQL statements that a successful request for `path` runs."""
    listener = Mock()
    event.listen(Engine, "after_cursor_execute", listener)
    response = client.open(path, method=method)
    event.remove(Engine, "after_cursor_execute", listener)
    assert response.status_code == 200
    return listener.call_count
