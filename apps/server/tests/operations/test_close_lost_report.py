from datetime import timedelta

import pytest

from tests.factories.lost_reports import create_lost_report, report_pet_lost
from tests.factories.pets import create_pet
from trotback.clock import get_current_time
from trotback.notifications.email_delivery import deliver_pending_emails


@pytest.fixture
def report(owner):
    return create_lost_report(create_pet(owner))


@pytest.fixture
def closed_report(run_command, report):
    assert run_command("close-lost-report", report.public_code).exit_code == 0
    return report


@pytest.mark.parametrize("template", ["{0.public_code}", "{0.url}/?preview", "{0.pet.tag.url}"])
def test_closed_report_leaves_lost_nearby(run_command, owner_client, report, template):
    run_command("close-lost-report", template.format(report))

    assert owner_client.get(f"/lost?lat={report.lat}&lng={report.lng}").json["items"] == []


def test_closed_report_has_inactive_code(client, closed_report):
    assert client.get(f"/public/{closed_report.public_code}").status_code == 404


def test_tag_works_without_lost_banner(client, closed_report):
    assert client.get(f"/public/{closed_report.pet.tag.code}").json["lostReport"] is None


def test_owner_cannot_renew_closed_report(owner_client, closed_report):
    response = owner_client.post(f"/lost-reports/{closed_report.id}/renew")

    assert (response.status_code, response.json["code"]) == (403, "reporting_suspended")


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 403), (30, 201)])
def test_new_report_is_refused_for_30_days(
    owner_client, closed_report, time_machine, day_count, expected_status
):
    time_machine.move_to(get_current_time() + timedelta(days=day_count))

    assert report_pet_lost(owner_client, closed_report.pet).status_code == expected_status


def test_owner_is_emailed(closed_report, sent_mails):
    deliver_pending_emails()

    assert [mail.subject for mail in sent_mails] == ["We closed Biscuit’s lost report"]


def test_pet_at_home_is_an_error(run_command):
    result = run_command("close-lost-report", create_pet().tag.code)

    assert result.exit_code == 1
    assert "No unresolved lost report" in result.output
