from uuid import uuid4

import pytest

from tests.factories.edits import build_edit_body
from tests.factories.pets import create_pet
from tests.factories.vet import build_vet_record_body, create_vet_record
from tests.support.concurrency import collect_concurrent_statuses
from trotback.vet import records


@pytest.fixture
def list_titles(owner_client, pet):
    path = f"/pets/{pet.id}/vet-records"
    return lambda: [record["title"] for record in owner_client.get(path).json["items"]]


def test_next_due_may_precede_date(post_record):
    assert post_record(date="2024-03-01", nextDue="2024-02-01").json["nextDue"] == "2024-02-01"


def test_records_are_listed_newest_first(post_record, list_titles):
    post_record(title="First in June", date="2024-06-01")
    post_record(title="Second in June", date="2024-06-01")
    post_record(title="January", date="2024-01-01")

    assert list_titles() == ["Second in June", "First in June", "January"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "   "),
        ("title", "x" * 81),
        ("notes", "x" * 1001),
        ("type", "surgery"),
        ("date", "2023-02-29"),
        ("nextDue", "9999-01-01"),
    ],
)
def test_invalid_field_is_named_in_error(post_record, field_name, value):
    assert list(post_record(**{field_name: value}).json["fields"]) == [field_name]


def test_replayed_create_stores_one_record(post_record, list_titles):
    record_id = str(uuid4())
    post_record(id=record_id)

    assert post_record(id=record_id).status_code == 201
    assert list_titles() == ["Rabies"]


def test_id_of_other_users_record_returns_409(post_record):
    assert post_record(id=str(create_vet_record(create_pet()).id)).status_code == 409


def test_concurrent_creates_stop_at_limit(post_record, monkeypatch):
    monkeypatch.setattr(records, "MAX_RECORD_COUNT", 1)

    assert collect_concurrent_statuses(post_record, 3) == [201, 422, 422]


def test_null_clears_next_due(pet, edit_record):
    record = create_vet_record(pet, nextDue="2025-03-01")

    assert edit_record(record, nextDue=None).json["nextDue"] is None


def test_null_title_returns_422(pet, edit_record):
    assert edit_record(create_vet_record(pet), title=None).status_code == 422


def test_deleted_record_is_not_listed(owner_client, pet, list_titles):
    owner_client.delete(f"/vet-records/{create_vet_record(pet).id}")

    assert list_titles() == []


def test_replayed_create_does_not_restore_deleted_record(owner_client, post_record):
    record_id = post_record().json["id"]
    owner_client.delete(f"/vet-records/{record_id}")

    assert post_record(id=record_id).status_code == 410


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_other_users_record_returns_404(owner_client, method):
    path = f"/vet-records/{create_vet_record(create_pet()).id}"

    assert owner_client.open(path, method=method, json=build_edit_body()).status_code == 404


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_records_of_other_users_pet_return_404(owner_client, method):
    path = f"/pets/{create_pet().id}/vet-records"

    assert owner_client.open(path, method=method, json=build_vet_record_body()).status_code == 404
