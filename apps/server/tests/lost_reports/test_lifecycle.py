from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories.lost_reports import build_report_body, create_lost_report, report_pet_lost
from tests.factories.messages import contact_owner
from tests.factories.pets import create_pet
from tests.factories.places import create_place
from tests.support.concurrency import collect_concurrent_statuses


@pytest.fixture
def pet(owner):
    return create_pet(owner)


def test_report_marks_pet_as_lost(owner_client, pet):
    response = report_pet_lost(owner_client, pet)

    stored_pet = owner_client.get(f"/pets/{pet.id}").json
    assert response.status_code == 201
    assert (stored_pet["status"], stored_pet["lostReport"]) == ("lost", response.json)


def test_report_rounds_public_position_to_two_decimals(owner_client, pet):
    report = report_pet_lost(owner_client, pet, lat=53.8194, lng=-1.5849).json

    assert (report["publicLat"], report["publicLng"]) == (53.82, -1.58)


def test_replayed_report_returns_stored_report(owner_client, pet):
    report = report_pet_lost(owner_client, pet).json

    response = report_pet_lost(owner_client, pet, id=report["id"])

    assert (response.status_code, response.json) == (201, report)


def test_replayed_report_does_not_reopen_resolved_report(owner_client, pet):
    report = create_lost_report(pet, status="resolved")

    assert report_pet_lost(owner_client, pet, id=str(report.id)).status_code == 409


def test_report_is_labelled_with_nearest_place(owner_client, pet):
    create_place("Leeds")

    assert report_pet_lost(owner_client, pet).json["areaLabel"] == "Leeds"


def test_one_of_two_concurrent_reports_is_stored(owner_client, pet):
    statuses = collect_concurrent_statuses(lambda: report_pet_lost(owner_client, pet), 2)

    assert statuses == [201, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"radiusKm": 7},
        {"lat": 91},
        {"description": "x" * 501},
        {"lastSeenAt": "2199-01-01T00:00:00Z"},
    ],
)
def test_report_rejects_invalid_field(owner_client, pet, fields):
    response = report_pet_lost(owner_client, pet, **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, list(fields))


@time_machine.travel(datetime(2025, 1, 1, tzinfo=UTC), tick=False)
def test_last_seen_time_from_fast_clock_is_clamped(owner_client, pet):
    response = report_pet_lost(owner_client, pet, lastSeenAt="2025-01-01T00:02:00Z")

    assert response.json["lastSeenAt"] == "2025-01-01T00:00:00Z"


def test_edit_moves_public_position_and_keeps_other_fields(owner_client, pet):
    report = report_pet_lost(owner_client, pet, description="Shy").json
    position = {"lat": 53.7965, "lng": -1.5478}

    response = owner_client.patch(f"/lost-reports/{report['id']}", json=position)

    assert response.json == report | position | {"publicLat": 53.8, "publicLng": -1.55}


def test_edit_rejects_single_coordinate(owner_client, pet):
    report = create_lost_report(pet)

    assert owner_client.patch(f"/lost-reports/{report.id}", json={"lat": 50}).status_code == 422


@pytest.mark.parametrize("status", ["open", "cancelled", "resolved"])
def test_found_returns_pet_at_home(owner_client, pet, status):
    create_lost_report(pet, status=status)

    found_pet = owner_client.post(f"/pets/{pet.id}/found").json

    assert (found_pet["status"], found_pet["lostReport"]) == ("home", None)


def test_pet_lost_again_gets_new_public_code(owner_client, pet):
    first_code = report_pet_lost(owner_client, pet).json["publicCode"]
    owner_client.post(f"/pets/{pet.id}/found")

    assert report_pet_lost(owner_client, pet).json["publicCode"] != first_code


def test_resolved_report_cannot_be_renewed(owner_client, pet):
    report = create_lost_report(pet, status="resolved")

    assert owner_client.post(f"/lost-reports/{report.id}/renew").status_code == 409


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/pets/{pet_id}/lost-reports", build_report_body()),
        ("POST", "/pets/{pet_id}/found", None),
        ("PATCH", "/lost-reports/{report_id}", {}),
        ("POST", "/lost-reports/{report_id}/renew", None),
    ],
)
def test_report_of_another_user_returns_404(owner_client, method, path, body):
    report = create_lost_report()
    url = path.format(pet_id=report.pet_id, report_id=report.id)

    assert owner_client.open(url, method=method, json=body).status_code == 404


def test_sighting_count_is_number_of_finders_since_report(client, owner_client, pet):
    contact_owner(client, pet.tag.code, "a" * 43)
    code = report_pet_lost(owner_client, pet).json["publicCode"]
    for finder_token in ("b" * 43, "b" * 43, "c" * 43):
        contact_owner(client, code, finder_token)

    [listed_pet] = owner_client.get("/pets").json["items"]

    assert listed_pet["lostReport"]["sightingCount"] == 2
