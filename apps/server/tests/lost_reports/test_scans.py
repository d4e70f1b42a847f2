from datetime import timedelta

import pytest

from tests.factories.accounts import create_push_token
from tests.factories.lost_reports import create_lost_report
from tests.factories.pets import create_pet
from tests.support.concurrency import collect_concurrent_statuses
from trotback.clock import get_current_time
from trotback.lost_reports.scans import SCANS_PER_ADDRESS
from trotback.tokens import generate_token


@pytest.fixture
def report(owner):
    create_push_token(owner)
    return create_lost_report(create_pet(owner))


@pytest.fixture
def tag_code(report):
    return report.pet.tag.code


def send_scan(client, code, finder_token=None):
    headers = {"X-Finder-Token": finder_token or generate_token()}
    return client.post(f"/public/{code}/scans", headers=headers)


def get_scan_count(client):
    return client.get("/pets").json["items"][0]["lostReport"]["scanCount"]


def test_scan_alerts_owner(client, report, tag_code, deliver_pushes):
    send_scan(client, tag_code)

    [push] = deliver_pushes()
    assert push.data == {"type": "pet", "petId": str(report.pet_id)}


def test_scan_is_counted_once_per_finder_token(client, owner_client, tag_code):
    for finder_token in ("a" * 43, "a" * 43, "b" * 43):
        send_scan(client, tag_code, finder_token)

    assert get_scan_count(owner_client) == 2


def test_scan_accepts_finder_cookie(client, owner_client, tag_code):
    client.get(f"/t/{tag_code}")

    client.post(f"/public/{tag_code}/scans")

    assert get_scan_count(owner_client) == 1


@pytest.mark.parametrize(("minute_count", "expected_count"), [(9, 1), (11, 2)])
def test_pet_gets_one_scan_alert_in_ten_minutes(
    client, tag_code, deliver_pushes, time_machine, minute_count, expected_count
):
    send_scan(client, tag_code)
    time_machine.move_to(get_current_time() + timedelta(minutes=minute_count))

    send_scan(client, tag_code)

    assert len(deliver_pushes()) == expected_count


def test_concurrent_scans_are_counted_exactly(client, owner_client, tag_code, deliver_pushes):
    collect_concurrent_statuses(lambda: send_scan(client, tag_code), 5)

    assert (get_scan_count(owner_client), len(deliver_pushes())) == (5, 1)


def test_scan_of_pet_at_home_sends_no_alert(client, owner, deliver_pushes):
    create_push_token(owner)

    response = send_scan(client, create_pet(owner).tag.code)

    assert (response.status_code, deliver_pushes()) == (204, [])


def test_report_link_is_not_counted_as_scan(client, owner_client, report):
    send_scan(client, report.public_code)

    assert get_scan_count(owner_client) == 0


def test_scan_by_owner_is_not_counted(owner_client, tag_code):
    send_scan(owner_client, tag_code)

    assert get_scan_count(owner_client) == 0


def test_scans_from_one_address_are_limited(client, tag_code):
    for _ in range(SCANS_PER_ADDRESS.max_count):
        send_scan(client, tag_code)

    assert send_scan(client, tag_code).status_code == 429
