from datetime import timedelta

import pytest

from tests.factories.accounts import create_push_token, create_user
from tests.factories.lost_reports import report_pet_lost
from tests.factories.pets import create_pet
from trotback.clock import get_current_time
from trotback.lost_reports.alerts import enqueue_lost_alerts

# 5.6 km north of the position in build_report_body.
NEARBY_HOME = {"home_lat": 53.87, "home_lng": -1.58}


def create_subscriber(**fields):
    user = create_user(**NEARBY_HOME | {"lost_alerts_enabled": True} | fields)
    create_push_token(user)
    return user


def test_report_request_queues_no_push(owner, owner_client, deliver_pushes):
    create_subscriber()

    report_pet_lost(owner_client, create_pet(owner))

    assert deliver_pushes() == []


def test_alert_carries_report_code(owner, owner_client, deliver_pushes):
    create_subscriber()
    code = report_pet_lost(owner_client, create_pet(owner)).json["publicCode"]

    enqueue_lost_alerts()

    assert [push.data for push in deliver_pushes()] == [{"type": "lost_alert", "code": code}]


@pytest.mark.parametrize(
    ("user_fields", "expected_count"),
    [
        ({"alert_radius_km": 10}, 1),
        ({"alert_radius_km": 5}, 0),
        ({"alert_radius_km": 50, "home_lat": 54.26}, 1),
        ({"alert_radius_km": 50, "home_lat": 54.28}, 0),
        ({"lost_alerts_enabled": False}, 0),
        ({"notifications_enabled": False}, 0),
    ],
)
def test_alert_follows_recipient_settings(
    owner, owner_client, deliver_pushes, user_fields, expected_count
):
    create_subscriber(**user_fields)
    pet = create_pet(owner)
    report_pet_lost(owner_client, pet)

    enqueue_lost_alerts()

    report = owner_client.get(f"/pets/{pet.id}").json["lostReport"]
    assert len(deliver_pushes()) == report["alertedCount"] == expected_count


def test_alert_crosses_antimeridian(owner, owner_client, deliver_pushes):
    create_subscriber(home_lat=-16.8, home_lng=-179.99)
    report_pet_lost(owner_client, create_pet(owner), lat=-16.8, lng=179.99)

    enqueue_lost_alerts()

    assert len(deliver_pushes()) == 1


def test_alert_skips_owner(create_client, deliver_pushes):
    owner = create_subscriber()
    report_pet_lost(create_client(owner), create_pet(owner))

    enqueue_lost_alerts()

    assert deliver_pushes() == []


def test_pet_found_before_job_runs_sends_no_alert(owner, owner_client, deliver_pushes):
    create_subscriber()
    pet = create_pet(owner)
    report_pet_lost(owner_client, pet)
    owner_client.post(f"/pets/{pet.id}/found")

    enqueue_lost_alerts()

    assert deliver_pushes() == []


@pytest.mark.parametrize(("hour_count", "expected_count"), [(1, 1), (25, 2)])
def test_user_gets_one_alert_per_pet_a_day(
    owner, owner_client, deliver_pushes, time_machine, hour_count, expected_count
):
    create_subscriber()
    pet = create_pet(owner)
    report_pet_lost(owner_client, pet)
    enqueue_lost_alerts()
    deliver_pushes()
    owner_client.post(f"/pets/{pet.id}/found")
    time_machine.move_to(get_current_time() + timedelta(hours=hour_count))

    report_pet_lost(owner_client, pet)
    enqueue_lost_alerts()

    assert len(deliver_pushes()) == expected_count


def test_moved_report_alerts_only_new_recipients(owner, owner_client, deliver_pushes, time_machine):
    create_subscriber()
    create_subscriber(home_lat=53.95)
    report_id = report_pet_lost(owner_client, create_pet(owner)).json["id"]
    enqueue_lost_alerts()
    deliver_pushes()
    time_machine.move_to(get_current_time() + timedelta(days=2))

    owner_client.patch(f"/lost-reports/{report_id}", json={"lat": 53.9, "lng": -1.58})
    enqueue_lost_alerts()

    first_push, second_push = deliver_pushes()
    assert first_push.push_token != second_push.push_token
