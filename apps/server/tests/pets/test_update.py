from datetime import date

import pytest

from tests.factories.edits import build_edit_body
from tests.factories.pets import create_pet
from tests.factories.photos import create_photo


@pytest.fixture
def pet(owner):
    return create_pet(owner, age_estimate_months=24, age_estimated_on=date(2024, 1, 1))


@pytest.fixture
def edit_pet(owner_client, pet):
    return lambda **fields: owner_client.patch(f"/pets/{pet.id}", json=build_edit_body(**fields))


def test_later_edit_wins_for_each_field(edit_pet):
    edit_pet(minutes_ago=55, name="Later")

    response = edit_pet(minutes_ago=60, name="Earlier", breed="Beagle")

    assert (response.json["name"], response.json["breed"]) == ("Later", "Beagle")


def test_later_edit_wins_for_each_public_field(edit_pet):
    edit_pet(minutes_ago=55, publicFieldChanges={"breed": False})

    response = edit_pet(minutes_ago=60, publicFieldChanges={"breed": True, "age": True})

    assert response.json["publicFields"] == ["temperament", "colour", "lostDescription", "age"]


def test_future_edit_time_does_not_block_next_edit(edit_pet):
    edit_pet(minutes_ago=-600, name="Fast clock")

    assert edit_pet(name="Next").json["name"] == "Next"


def test_edit_stamped_with_updated_at_is_applied(edit_pet):
    updated_at = edit_pet(name="First").json["updatedAt"]

    assert edit_pet(editedAt=updated_at, name="Slow clock").json["name"] == "Slow clock"


def test_rename_keeps_estimate_date(edit_pet):
    assert edit_pet(name="Rex", ageEstimateMonths=24).json["ageEstimatedOn"] == "2024-01-01"


def test_new_estimate_counts_from_date_of_edit(edit_pet):
    response = edit_pet(editedAt="2024-06-01T12:00:00Z", ageEstimateMonths=36)

    assert response.json["ageEstimatedOn"] == "2024-06-01"


def test_null_name_returns_422(edit_pet):
    assert edit_pet(name=None).status_code == 422


def test_gallery_photo_becomes_cover(edit_pet, pet):
    photo_id = str(create_photo(pet).id)

    assert edit_pet(coverPhotoId=photo_id).json["coverPhotoId"] == photo_id


def test_vet_attachment_as_cover_returns_422(edit_pet, pet):
    photo = create_photo(pet, type="vet_attachment")

    assert edit_pet(coverPhotoId=str(photo.id)).status_code == 422


def test_other_pets_photo_as_cover_returns_422(edit_pet, owner):
    photo = create_photo(create_pet(owner))

    assert edit_pet(coverPhotoId=str(photo.id)).status_code == 422
