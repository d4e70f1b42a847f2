"""Searches everything that leaves the server for values that its recipient must not learn."""

import pytest
from sqlalchemy import ARRAY, Float, Text, select

from tests.support import markers
from tests.support.markers import find_markers
from tests.support.route_requests import (
    ALL_ROUTES,
    LINK_ROUTES,
    OWNER_ROUTES,
    SESSION_ROUTES,
    send_route_request,
)
from trotback.accounts.models import User
from trotback.database import Base, db
from trotback.pets.models import PublicField
from trotback.photos.downloads import THUMBNAIL_WIDTHS
from trotback.realtime.events import get_user_room

# Tables and columns that are public, or that hold nothing which a user entered.
UNMARKED_NAMES = {
    "lost_reports.area_label",
    "lost_reports.public_lat",
    "lost_reports.public_lng",
    "lost_reports.species",
    "media_deletions",
    "notification_outbox",
    "pending_receipts",
    "pets.name",
    "pets.public_fields",
    "photos.storage_key",
    "postcodes",
    "town_names",
    "towns",
}


def list_columns():
    return [column for table in Base.metadata.tables.values() for column in table.columns]


def read_column(column):
    return db.session.scalars(select(column).where(column.is_not(None))).all()


def find_response_leaks(get_client, path_parameters, private_values, routes=ALL_ROUTES):
    leaks = {}
    for route in routes:
        response = send_route_request(get_client(), route, path_parameters)
        if found_values := find_markers((response.headers, response.data), private_values):
            leaks[route] = found_values
    return leaks


@pytest.fixture
def credentials(scenario):
    """Return the tokens and hashes, which no later response may repeat."""
    hash_columns = [column for column in list_columns() if column.name.endswith("_hash")]
    return [
        *(value for column in hash_columns for value in read_column(column)),
        *scenario.session_tokens,
        scenario.finder_thread["threadToken"],
        markers.FINDER_TOKEN,
    ]


@pytest.fixture
def owner_values(scenario, credentials):
    """Return what the neighbour and strangers must not learn."""
    rows = (scenario.pet, scenario.photo, scenario.vet_record, scenario.finder_thread)
    row_ids = [scenario.owner_id, *(row["id"] for row in rows)]
    return [*markers.OWNER_ONLY, *markers.FINDER_THREAD, *row_ids, *credentials]


@pytest.fixture
def neighbour_values(scenario, credentials):
    """Return what the owner and strangers must not learn."""
    return [*markers.NEIGHBOUR_ONLY, scenario.neighbour_id, *credentials]


def test_every_private_column_holds_a_marker(client, scenario):
    send_route_request(client, "POST /public/{code}/abuse-reports", scenario.path_parameters)

    unmarked_columns = [
        str(column)
        for column in list_columns()
        if isinstance(column.type, Text | Float | ARRAY)
        and column.name.split("_")[-1] not in ("id", "code", "hash")
        and UNMARKED_NAMES.isdisjoint([str(column), column.table.name])
        and not find_markers(read_column(column), markers.ALL)
    ]

    assert unmarked_columns == []


def test_stranger_with_tag_gets_no_marker(app, scenario, owner_values, neighbour_values):
    private_values = owner_values + neighbour_values

    assert find_response_leaks(app.test_client, scenario.path_parameters, private_values) == {}


def test_neighbour_with_listing_gets_no_marker_or_tag_code(scenario, create_client, owner_values):
    neighbour = db.session.get_one(User, scenario.neighbour_id)
    path_parameters = scenario.path_parameters | {"code": scenario.report["publicCode"]}
    private_values = [*owner_values, scenario.tag_code]

    leaks = find_response_leaks(lambda: create_client(neighbour), path_parameters, private_values)

    assert leaks == {}


def test_public_fields_reveal_no_other_marker(app, scenario, owner_values):
    scenario.patch_as_owner(scenario.pet_path, publicFieldChanges=dict.fromkeys(PublicField, True))
    private_values = set(owner_values) - {
        *markers.OPTIONAL_PET_FIELDS.values(),
        markers.TEMPERAMENT_TAG,
        markers.LOST_DESCRIPTION,
    }

    assert find_response_leaks(app.test_client, scenario.path_parameters, private_values) == {}


@pytest.mark.parametrize("routes", [OWNER_ROUTES, SESSION_ROUTES], ids=["owner", "session"])
def test_owner_gets_no_marker_of_neighbour(scenario, create_client, neighbour_values, routes):
    owner = db.session.get_one(User, scenario.owner_id)
    for route in LINK_ROUTES:
        send_route_request(scenario.neighbour_client, route, scenario.path_parameters)

    leaks = find_response_leaks(
        lambda: create_client(owner), scenario.path_parameters, neighbour_values, routes
    )

    assert leaks == {}


def test_no_photo_size_holds_a_marker(client, scenario):
    for width in (*THUMBNAIL_WIDTHS, 2048):
        response = client.get(f"/public/{scenario.tag_code}/photo?w={width}")

        assert response.status_code == 200
        assert find_markers(response.data, markers.ALL) == []


def test_pushes_and_emails_hold_no_marker(
    scenario, credentials, send_all_notifications, sent_pushes, sent_mails
):
    send_all_notifications()

    contents = [(push.title, push.body, push.data) for push in sent_pushes]
    contents += [(mail.subject, mail.body) for mail in sent_mails]
    expected_types = {"message", "reply", "lost_alert", "pet", "vet_reminder"}
    assert {push.data["type"] for push in sent_pushes} == expected_types
    assert {mail.recipient for mail in sent_mails} == {markers.OWNER_SIGN_UP["email"]}
    assert find_markers(contents, [*markers.ALL, *credentials, scenario.tag_code]) == []


def test_neighbour_pushes_hold_no_id_of_the_owner(
    owner_values, send_all_notifications, sent_pushes
):
    send_all_notifications()

    pushes = [push for push in sent_pushes if markers.NEIGHBOUR_PUSH_TOKEN in push.push_token]
    assert {push.data["type"] for push in pushes} == {"reply", "lost_alert"}
    assert find_markers(pushes, owner_values) == []


def test_socket_events_hold_nothing_of_the_other_user(
    read_events, scenario, owner_values, neighbour_values, send_all_notifications
):
    send_all_notifications()

    events = read_events()
    private_values = {scenario.neighbour_id: owner_values, scenario.owner_id: neighbour_values}
    for user_id, values in private_values.items():
        payloads = [event.payload for event in events if event.room == get_user_room(user_id)]
        assert payloads
        assert find_markers(payloads, values) == []


def test_log_holds_no_marker_code_or_token(
    read_log, app, scenario, credentials, send_all_notifications
):
    send_all_notifications()
    for client in (app.test_client(), scenario.neighbour_client, scenario.owner_client):
        for route in ALL_ROUTES:
            send_route_request(client, route, scenario.path_parameters)

    codes = [*scenario.sign_in_codes, scenario.tag_code, scenario.report["publicCode"]]
    private_values = [*markers.ALL, *credentials, *codes, "@example.com", "127.0.0.1"]
    assert len(read_log()) > 3 * len(ALL_ROUTES)
    assert find_markers(read_log(), private_values) == []


def test_logged_exception_omits_its_message(read_log, app):
    try:
        float(markers.REPLY_TO_FINDER)
    except ValueError:
        app.logger.exception("Conversion failed")

    assert read_log()[0]["exc_info"].endswith("ValueError")
    assert find_markers(read_log(), markers.ALL) == []
