"""Sends requests generated from openapi.json. Set CASES_PER_OPERATION for a longer run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.settings import SERVER_DIRECTORY
from tests.support.database_snapshot import create_snapshot, restore_snapshot
from tests.support.route_requests import CREDENTIAL_ROUTES

CASES_PER_OPERATION = int(os.environ.get("CASES_PER_OPERATION", 10))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_get_documented_responses(app, scenario, operation, record_property):
    if operation.label == "POST /pets/{pet_id}/lost-reports":
        scenario.post_as_owner(f"{scenario.pet_path}/found")
    snapshot = create_snapshot()
    headers = {
        "Authorization": scenario.owner_client.environ_base["HTTP_AUTHORIZATION"],
        # The WSGI transport does not decompress.
        "Accept-Encoding": "identity",
    }
    strategies = [
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    ]
    statuses = []

    @seed(1)
    @settings(
        max_examples=CASES_PER_OPERATION,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(strategies), st.sampled_from([True] * 9 + [False]))
    def send_case(case, has_real_ids):
        if has_real_ids:
            case.path_parameters = {
                name: scenario.path_parameters[name] for name in case.path_parameters
            }
        with app.app_context():
            response = case.call(app=app, base_url="http://localhost", headers=headers)
        statuses.append(response.status_code)
        case.validate_response(response, checks=CHECKS)
        if case.method != "GET" and response.status_code < 300:
            # Later cases must meet neither a deleted row nor a rate limit.
            restore_snapshot(snapshot)

    send_case()

    record_property("statuses", statuses)
    # A generated password or code is always wrong.
    assert 401 in statuses if operation.label in CREDENTIAL_ROUTES else min(statuses) < 300
