import json
import logging
from datetime import timedelta
from io import StringIO

import psycopg
import pytest

from tests.support.route_requests import LINK_ROUTES, send_route_request
from trotback.clock import get_current_time
from trotback.log_format import RedactingJsonFormatter
from trotback.realtime.events import CHANNEL_NAME, Event
from trotback.scheduler import JOB_INTERVALS, run_job


@pytest.fixture
def read_log(caplog):
    """Return a function that returns the log so far, in the production format."""
    caplog.set_level(logging.INFO, "trotback")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(RedactingJsonFormatter())
    logging.root.addHandler(handler)
    # The microseconds of a timestamp could equal a 6-digit code.
    yield lambda: [
        json.loads(line) | {"timestamp": None} for line in handler.stream.getvalue().splitlines()
    ]
    logging.root.removeHandler(handler)


@pytest.fixture
def read_events(database_url):
    """Return a function that returns the socket events published so far."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL_NAME}")
        yield lambda: [
            Event.model_validate_json(notification.payload)
            for notification in connection.notifies(timeout=0.5)
        ]


@pytest.fixture
def send_all_notifications(app, scenario, time_machine):
    """Return a function that uses the tag, then runs every job until the report has expired."""

    def run_all_jobs():
        for route in LINK_ROUTES:
            send_route_request(app.test_client(), route, scenario.path_parameters)
        start_time = get_current_time()
        for day_count in (0, 31, 58, 61):
            time_machine.move_to(start_time + timedelta(days=day_count))
            # The second pass delivers what the first one queued.
            for job in [*JOB_INTERVALS, *JOB_INTERVALS]:
                run_job(app, job)

    return run_all_jobs
