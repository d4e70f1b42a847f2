from datetime import timedelta

import pytest

from tests.factories.accounts import create_push_token
from tests.factories.lost_reports import report_pet_lost
from tests.factories.pets import create_pet
from trotback.clock import get_current_time
from trotback.lost_reports.expiry import expire_stale_reports
from trotback.notifications.email_delivery import deliver_pending_emails


@pytest.fixture(autouse=True)
def report_id(owner, owner_client):
    create_push_token(owner)
    return report_pet_lost(owner_client, create_pet(owner)).json["id"]


@pytest.fixture
def run_jobs_on_day(time_machine, deliver_pushes):
    start_time = get_current_time()

    def run_jobs(day_index):
        time_machine.move_to(start_time + timedelta(days=day_index))
        expire_stale_reports()
        deliver_pending_emails()
        deliver_pushes()

    return run_jobs


def get_statuses(client):
    [pet] = client.get("/pets").json["items"]
    return {"pet": pet["status"], "report": pet["lostReport"]["status"]}


def test_no_warning_is_sent_before_day_57(run_jobs_on_day, sent_pushes):
    run_jobs_on_day(56)

    assert sent_pushes == []


def test_warning_is_sent_once_by_push_and_email(run_jobs_on_day, sent_pushes, sent_mails):
    run_jobs_on_day(57)
    run_jobs_on_day(58)

    assert [push.title for push in sent_pushes] == ["Is Biscuit still missing?"]
    assert len(sent_mails) == 1


def test_stale_report_is_cancelled_and_pet_stays_lost(run_jobs_on_day, owner_client):
    run_jobs_on_day(61)

    assert get_statuses(owner_client) == {"pet": "lost", "report": "cancelled"}


def test_owner_is_notified_of_cancellation(run_jobs_on_day, sent_pushes):
    run_jobs_on_day(61)

    assert [push.title for push in sent_pushes] == ["Biscuit’s report has left Lost Nearby"]


@pytest.mark.parametrize("renewal_day_index", [58, 61])
def test_renewed_report_is_open(run_jobs_on_day, owner_client, report_id, renewal_day_index):
    run_jobs_on_day(renewal_day_index)

    owner_client.post(f"/lost-reports/{report_id}/renew")
    run_jobs_on_day(62)

    assert get_statuses(owner_client)["report"] == "open"


def test_renewed_report_gets_another_warning(run_jobs_on_day, owner_client, report_id, sent_pushes):
    run_jobs_on_day(58)
    owner_client.post(f"/lost-reports/{report_id}/renew")

    run_jobs_on_day(58 + 58)

    assert [push.title for push in sent_pushes] == ["Is Biscuit still missing?"] * 2
