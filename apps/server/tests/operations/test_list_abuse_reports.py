import json
from datetime import timedelta
from uuid import uuid4

from tests.factories.messages import contact_owner, get_first_thread_id
from tests.factories.pets import create_pet
from trotback.clock import get_current_time


def report_profile(client, pet, **fields):
    body = {"id": str(uuid4()), "reason": "scam"} | fields
    client.post(f"/public/{pet.tag.code}/abuse-reports", json=body)


def test_thread_report_is_listed_with_its_messages(run_command, client, owner, owner_client):
    contact_owner(client, create_pet(owner).tag.code, body="Pay me first")
    owner_client.post(f"/threads/{get_first_thread_id(owner_client)}/abuse-reports")

    (report,) = json.loads(run_command("list-abuse-reports").output)

    assert report["reporter_role"] == "owner"
    assert report["latest_messages"] == ["finder: Pay me first"]


def test_profile_report_is_listed_with_its_owner_and_url(run_command, client, owner):
    pet = create_pet(owner)
    report_profile(client, pet)

    (report,) = json.loads(run_command("list-abuse-reports").output)

    assert (report["owner_id"], report["url"]) == (owner.id, pet.tag.url)


def test_days_option_omits_older_reports(run_command, client, time_machine):
    report_profile(client, create_pet(), details="old")
    time_machine.move_to(get_current_time() + timedelta(days=8))
    report_profile(client, create_pet(), details="new")

    reports = json.loads(run_command("list-abuse-reports", "--days=7").output)

    assert [report["details"] for report in reports] == ["new"]
