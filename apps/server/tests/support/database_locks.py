import psycopg

BLOCKED_CONNECTION_COUNT_QUERY = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


def count_blocked_connections(database_url):
    with psycopg.connect(database_url) as connection:
        return connection.execute(BLOCKED_CONNECTION_COUNT_QUERY).fetchone()[0]
