from datetime import UTC, datetime

import pytest
import time_machine

from tests.factories.pets import build_pet_body, create_pet
from tests.support.concurrency import collect_concurrent_statuses


def test_new_pet_has_tag_link(owner_client):
    tag = owner_client.post("/pets", json=build_pet_body()).json["tag"]

    assert tag["url"] == f"https://trotback.example/t/{tag['code']}"


def test_new_pet_has_default_public_fields(owner_client):
    response = owner_client.post("/pets", json=build_pet_body())

    assert response.json["publicFields"] == ["breed", "temperament", "colour", "lostDescription"]


def test_replayed_create_stores_one_pet(owner_client):
    body = build_pet_body()

    statuses = collect_concurrent_statuses(lambda: owner_client.post("/pets", json=body), 3)

    assert statuses == [201, 201, 201]
    assert len(owner_client.get("/pets").json["items"]) == 1


def test_create_with_id_of_other_users_pet_returns_409(owner_client):
    response = owner_client.post("/pets", json=build_pet_body(id=str(create_pet().id)))

    assert response.status_code == 409


def test_name_length_counts_code_points(owner_client):
    assert owner_client.post("/pets", json=build_pet_body(name="🐕" * 40)).status_code == 201


def test_blank_optional_text_is_stored_as_null(owner_client):
    assert owner_client.post("/pets", json=build_pet_body(breed="  ")).json["breed"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "   "},
        {"name": "x" * 41},
        {"name": "a\x00b"},
        {"name": "\ud800"},
        {"species": "dragon"},
        {"ageEstimateMonths": float("nan")},
        {"publicFields": ["microchipNumber"]},
        {"ownerId": "unknown-field"},
    ],
)
def test_invalid_field_returns_422(owner_client, fields):
    assert owner_client.post("/pets", json=build_pet_body(**fields)).status_code == 422


@pytest.mark.parametrize(
    ("birth_date", "expected_status"), [("2024-03-02", 201), ("2024-03-03", 422)]
)
def test_birth_date_may_be_today_in_auckland(owner_client, birth_date, expected_status):
    with time_machine.travel(datetime(2024, 3, 1, 19, tzinfo=UTC)):
        response = owner_client.post("/pets", json=build_pet_body(birthDate=birth_date))

    assert response.status_code == expected_status
