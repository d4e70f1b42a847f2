"""Starts a deletion before each SQL statement of a request in turn."""

import os
from concurrent.futures import ThreadPoolExecutor, wait
from itertools import count
from threading import get_ident

import pytest
from sqlalchemy import Engine, event

from tests.support.concurrency import wait_until
from tests.support.database_locks import count_blocked_connections
from tests.support.database_snapshot import create_snapshot, restore_snapshot
from tests.support.route_requests import (
    LINK_ROUTES,
    OWNER_ROUTES,
    SESSION_ROUTES,
    send_route_request,
)

# Set INTERLEAVE_ALL_ROUTES=1 to cover every route that reads a user's rows.
DEFAULT_ROUTES = [
    "POST /t/{code}",
    "POST /finder-threads/{thread_token}/messages",
    "POST /public/{code}/scans",
    "POST /public/{code}/abuse-reports",
    "POST /pets/{pet_id}/photos",
    "POST /pets/{pet_id}/lost-reports",
    "GET /conversations/{thread_token}",
]
ROUTES = (
    LINK_ROUTES + OWNER_ROUTES + SESSION_ROUTES
    if os.environ.get("INTERLEAVE_ALL_ROUTES")
    else DEFAULT_ROUTES
)


def interleave_requests(send_request, send_deletion, statement_index, database_url):
    """Pause the request before a statement, until the deletion ends or waits for a lock.

    Return both statuses, or None if the request has no statement at `statement_index`.
    """
    request_thread_id, statement_indexes, deletions = get_ident(), count(), []

    def start_deletion(*_):
        if get_ident() == request_thread_id and next(statement_indexes) == statement_index:
            deletions.append(executor.submit(send_deletion))
            wait_until(
                lambda: wait(deletions, 0.03).done or count_blocked_connections(database_url)
            )

    with ThreadPoolExecutor(1) as executor:
        event.listen(Engine, "before_cursor_execute", start_deletion)
        try:
            response = send_request()
            return (response.status_code, deletions[0].result().status_code) if deletions else None
        finally:
            event.remove(Engine, "before_cursor_execute", start_deletion)


def collect_statuses(scenario, route, deleting_client, deletion_route, database_url):
    client = scenario.neighbour_client if route in LINK_ROUTES else scenario.owner_client
    parameters = scenario.path_parameters
    if route == "POST /pets/{pet_id}/lost-reports":
        scenario.post_as_owner(f"{scenario.pet_path}/found")
    snapshot = create_snapshot()
    statuses = []
    while pair := interleave_requests(
        lambda: send_route_request(client, route, parameters),
        lambda: send_route_request(deleting_client, deletion_route, parameters),
        len(statuses),
        database_url,
    ):
        statuses.append(pair)
        restore_snapshot(snapshot)
    restore_snapshot(snapshot)
    return statuses


@pytest.mark.parametrize("route", ROUTES)
def test_deletion_during_request_causes_no_server_error(scenario, database_url, route):
    deletions = {
        "pet": (scenario.owner_client, "DELETE /pets/{pet_id}"),
        "owner": (scenario.owner_client, "DELETE /account"),
        "finder": (scenario.neighbour_client, "DELETE /account"),
    }

    failures = {}
    for name, deletion in deletions.items():
        statuses = collect_statuses(scenario, route, *deletion, database_url)
        assert statuses
        failures |= {(name, index): pair for index, pair in enumerate(statuses) if max(pair) >= 500}

    assert not failures, failures
