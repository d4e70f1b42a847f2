"""Checks every route in the URL map against callers who do not own the data."""

import pytest

from tests.factories.accounts import create_user
from tests.support.route_requests import (
    ALL_ROUTES,
    CREDENTIAL_ROUTES,
    LINK_ROUTES,
    OWNER_ROUTES,
    SESSION_ROUTES,
    list_registered_routes,
    send_route_request,
)
from trotback.accounts.models import User
from trotback.auth.sessions import SESSION_IDLE_TIMEOUT
from trotback.clock import get_current_time
from trotback.database import db
from trotback.dependencies import get_settings

EXPECTED_ERRORS_WITHOUT_SESSION = dict.fromkeys(
    CREDENTIAL_ROUTES + OWNER_ROUTES + SESSION_ROUTES, 401
)


def collect_errors(get_client, routes, path_parameters):
    """Return the status of each route that refuses its request."""
    statuses = {
        route: send_route_request(get_client(), route, path_parameters).status_code
        for route in routes
    }
    return {route: status for route, status in statuses.items() if status >= 400}


def export_records(client):
    return client.post("/account/export").json | {"exportedAt": None}


@pytest.fixture(autouse=True)
def enable_app_link_files(monkeypatch, app_context):
    monkeypatch.setattr(get_settings(), "apple_team_id", "A1B2C3D4E5")
    monkeypatch.setattr(get_settings(), "android_cert_fingerprint", "AB:01")


@pytest.fixture
def neighbour(scenario):
    return db.session.get_one(User, scenario.neighbour_id)


def test_every_route_has_one_access_rule(app):
    assert sorted(ALL_ROUTES) == sorted(list_registered_routes(app))


def test_owner_is_accepted(scenario):
    errors = collect_errors(lambda: scenario.owner_client, OWNER_ROUTES, scenario.path_parameters)

    assert errors == {}


def test_anonymous_caller_gets_401_on_private_routes(app, scenario):
    errors = collect_errors(app.test_client, ALL_ROUTES, scenario.path_parameters)

    assert errors == EXPECTED_ERRORS_WITHOUT_SESSION


def test_signed_out_session_gets_401_on_private_routes(scenario):
    scenario.owner_client.post("/auth/logout")

    errors = collect_errors(lambda: scenario.owner_client, ALL_ROUTES, scenario.path_parameters)

    assert errors == EXPECTED_ERRORS_WITHOUT_SESSION


def test_expired_session_gets_401_on_private_routes(scenario, time_machine):
    time_machine.move_to(get_current_time() + SESSION_IDLE_TIMEOUT)

    errors = collect_errors(lambda: scenario.owner_client, ALL_ROUTES, scenario.path_parameters)

    assert errors == EXPECTED_ERRORS_WITHOUT_SESSION


def test_other_user_gets_404_on_owner_routes(scenario, create_client, neighbour):
    errors = collect_errors(lambda: create_client(neighbour), ALL_ROUTES, scenario.path_parameters)

    assert errors == dict.fromkeys(CREDENTIAL_ROUTES, 401) | dict.fromkeys(OWNER_ROUTES, 404)


def test_other_user_changes_none_of_the_owners_records(scenario, create_client):
    expected_records = export_records(scenario.owner_client)

    for route in OWNER_ROUTES + SESSION_ROUTES:
        send_route_request(create_client(create_user()), route, scenario.path_parameters)

    assert export_records(scenario.owner_client) == expected_records


def test_revoked_code_and_unsigned_thread_id_get_404(app, scenario):
    send_route_request(scenario.owner_client, "POST /pets/{pet_id}/tags", scenario.path_parameters)
    thread_id, _, _ = scenario.path_parameters["thread_token"].partition(".")
    path_parameters = scenario.path_parameters | {"thread_token": f"{thread_id}.AAAA"}

    errors = collect_errors(app.test_client, LINK_ROUTES, path_parameters)

    assert errors == dict.fromkeys(LINK_ROUTES, 404)
