import re

import pytest

from tests.factories.messages import contact_owner, get_first_thread_id
from trotback.accounts.models import User
from trotback.database import db


@pytest.fixture
def export_response(owner_client, populate_account):
    populate_account()
    return owner_client.post("/account/export")


def test_export_holds_the_account(owner, export_response):
    assert export_response.json["account"]["email"] == owner.email


@pytest.mark.parametrize(
    ("list_name", "field_name", "expected_values"),
    [
        ("pets", "name", ["Biscuit"]),
        ("qrTags", "active", [True]),
        ("photos", "type", ["gallery", "vet_attachment"]),
        ("vetInfo", "clinicName", ["Riverside Vets"]),
        ("vetRecords", "title", ["Rabies"]),
        ("lostReports", "lat", [53.8194]),
    ],
)
def test_export_holds_only_own_records(export_response, list_name, field_name, expected_values):
    assert sorted(row[field_name] for row in export_response.json[list_name]) == expected_values


@pytest.mark.parametrize(
    ("list_name", "expected_bodies"),
    [
        ("threads", ["Found near the park", "He is safe", "On my way"]),
        ("sentThreads", ["Seen by the canal"]),
    ],
)
def test_export_holds_messages(export_response, list_name, expected_bodies):
    (thread,) = export_response.json[list_name]

    assert [message["body"] for message in thread["messages"]] == expected_bodies


def test_export_holds_no_token_or_hash(export_response):
    assert re.findall("token|hash|storageKey", export_response.text, re.IGNORECASE) == []


def test_export_does_not_identify_another_owner(export_response, neighbour_pet):
    private_values = [neighbour_pet.owner_id, str(neighbour_pet.id), "Priya"]

    assert [value for value in private_values if value in export_response.text] == []


def test_export_omits_when_another_owner_read_a_message(owner_client, create_client, neighbour_pet):
    neighbour_client = create_client(db.session.get(User, neighbour_pet.owner_id))
    contact_owner(owner_client, neighbour_pet.tag.code)
    neighbour_client.post(f"/threads/{get_first_thread_id(neighbour_client)}/read")

    (thread,) = owner_client.post("/account/export").json["sentThreads"]

    assert thread["messages"][0]["readAt"] is None
