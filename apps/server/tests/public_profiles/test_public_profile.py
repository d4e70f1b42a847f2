from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
import time_machine

from tests.factories.pets import create_pet
from tests.factories.photos import create_cover_photo, create_photo

ALWAYS_PUBLIC_KEYS = {"code", "source", "name", "species"}


@pytest.mark.parametrize(
    ("public_fields", "expected_keys"),
    [
        ([], set()),
        (["breed"], {"breed"}),
        (["temperament"], {"temperamentTags", "temperamentNote"}),
        (["colour"], {"colour"}),
        (["age"], {"ageMonths"}),
        (["sex"], {"sex"}),
        (["medicalAlert"], {"medicalAlert"}),
    ],
)
def test_profile_holds_only_public_fields(client, public_fields, expected_keys):
    pet = create_pet(
        public_fields=public_fields,
        breed="Beagle",
        temperament_tags=["Shy"],
        temperament_note="Do not chase",
        colour="Tan",
        birth_date=date(2020, 1, 1),
        medical_alert_public="Diabetic",
    )

    profile = client.get(f"/public/{pet.tag.code}").json

    assert {key for key, value in profile.items() if value} == ALWAYS_PUBLIC_KEYS | expected_keys


@time_machine.travel(datetime(2025, 1, 1, tzinfo=UTC))
def test_estimated_age_grows_from_date_of_estimate(client):
    pet = create_pet(
        public_fields=["age"], age_estimate_months=24, age_estimated_on=date(2024, 1, 1)
    )

    assert client.get(f"/public/{pet.tag.code}").json["ageMonths"] == 36


@pytest.mark.parametrize("code", ["0000000000", "malformed!"])
def test_unknown_code_returns_404(client, code):
    response = client.get(f"/public/{code}")

    assert response.status_code == 404
    assert response.json == {"code": "inactive_code", "message": "This tag is no longer active"}


def test_gallery_photo_is_not_public_without_cover(client):
    pet = create_pet()
    create_photo(pet)

    assert client.get(f"/public/{pet.tag.code}/photo").status_code == 404


def test_cached_photo_of_old_code_returns_404(client, owner, owner_client):
    pet = create_pet(owner)
    create_cover_photo(pet)
    path = f"/public/{pet.tag.code}/photo"
    etag = client.get(path).headers["ETag"]

    owner_client.post(f"/pets/{pet.id}/tags", json={"id": str(uuid4())})

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 404
