from datetime import datetime

import pytest

from tests.factories.accounts import create_push_token, create_user
from tests.factories.vet import create_vet_record
from trotback.database import db
from trotback.notifications.push_delivery import deliver_pending_pushes
from trotback.vet.jobs import enqueue_vet_reminders

DUE_SOON = "Something is due soon. Tap to see the record."
DUE_TODAY = "Something is due today. Tap to see the record."
OVERDUE = "Something is overdue. Tap to see the record."


@pytest.fixture
def owner(time_machine):
    time_machine.move_to(datetime.fromisoformat("2030-02-01T12:00Z"))
    user = create_user()
    create_push_token(user)
    return user


@pytest.fixture(autouse=True)
def record(pet):
    return create_vet_record(pet, title="Rabies booster", nextDue="2030-03-10")


@pytest.fixture
def run_job(time_machine, sent_pushes):
    """Return a function that runs the job at a time and returns the bodies of its pushes."""

    def run_job_at(timestamp):
        sent_pushes.clear()
        db.session.expire_all()
        time_machine.move_to(datetime.fromisoformat(timestamp))
        enqueue_vet_reminders()
        deliver_pending_pushes()
        return [push.body for push in sent_pushes]

    return run_job_at


def set_time_zone(user, time_zone):
    user.time_zone = time_zone
    db.session.commit()


def test_first_reminder_is_sent_7_days_before(run_job):
    assert run_job("2030-03-03T08:59Z") == []
    assert run_job("2030-03-03T09:00Z") == [DUE_SOON]


def test_second_reminder_is_sent_on_due_date(run_job):
    run_job("2030-03-03T09:00Z")

    assert run_job("2030-03-10T08:59Z") == []
    assert run_job("2030-03-10T09:00Z") == [DUE_TODAY]


@pytest.mark.parametrize(
    ("time_zone", "early_time", "expected_time"),
    [
        ("Pacific/Kiritimati", "2030-03-09T18:59Z", "2030-03-09T19:00Z"),
        ("Asia/Kathmandu", "2030-03-10T03:14Z", "2030-03-10T03:15Z"),
        # Daylight saving time starts there on the due date.
        ("America/Los_Angeles", "2030-03-10T15:59Z", "2030-03-10T16:00Z"),
    ],
)
def test_reminder_follows_owners_time_zone(owner, run_job, time_zone, early_time, expected_time):
    set_time_zone(owner, time_zone)
    run_job("2030-03-05T00:00Z")

    assert run_job(early_time) == []
    assert run_job(expected_time) == [DUE_TODAY]


def test_repeated_run_sends_nothing(run_job):
    run_job("2030-03-10T09:00Z")

    assert run_job("2030-03-10T09:01Z") == []


def test_time_zone_change_does_not_repeat_reminder(owner, run_job):
    run_job("2030-03-10T09:00Z")
    set_time_zone(owner, "America/Los_Angeles")

    assert run_job("2030-03-10T20:00Z") == []


def test_downtime_over_both_reminders_sends_one_push(run_job):
    assert run_job("2030-03-12T15:00Z") == [OVERDUE]


def test_push_names_only_the_pet(pet, run_job, sent_pushes):
    run_job("2030-03-03T09:00Z")

    (push,) = sent_pushes
    assert (push.channel_id, push.title) == ("reminders", "Vet reminder for Biscuit")
    assert push.data == {"type": "vet_reminder", "petId": str(pet.id)}


def test_records_due_together_share_one_push(pet, run_job):
    create_vet_record(pet, title="Kennel cough", nextDue="2030-03-10")

    assert run_job("2030-03-03T09:00Z") == [DUE_SOON]


def test_replaced_record_sends_nothing(pet, run_job):
    create_vet_record(pet, title="rabies  BOOSTER", date="2030-02-01")

    assert run_job("2030-03-10T09:00Z") == []


def test_later_record_of_other_type_does_not_replace(pet, run_job):
    create_vet_record(pet, type="visit", title="Rabies booster", date="2030-02-01")

    assert run_job("2030-03-10T09:00Z") == [DUE_TODAY]


def test_record_entered_after_its_due_date_sends_nothing(pet, run_job):
    create_vet_record(pet, title="Kennel cough", nextDue="2030-01-15")

    assert run_job("2030-02-02T09:00Z") == []


def test_new_due_date_restarts_reminders(record, edit_record, run_job):
    run_job("2030-03-10T09:00Z")
    edit_record(record, nextDue="2030-04-10")

    assert run_job("2030-04-03T09:00Z") == [DUE_SOON]


def test_cleared_due_date_sends_nothing(record, edit_record, run_job):
    edit_record(record, nextDue=None)

    assert run_job("2030-03-10T09:00Z") == []
