import pytest

from tests.factories.edits import build_edit_body
from tests.factories.pets import create_pet


@pytest.fixture
def edit_clinic(owner_client, pet):
    return lambda **fields: owner_client.patch(
        f"/pets/{pet.id}/vet-info", json=build_edit_body(**fields)
    )


def test_new_pet_has_empty_clinic(owner_client, pet):
    response = owner_client.get(f"/pets/{pet.id}/vet-info")

    assert (response.json["clinicName"], response.json["clinicPhone"]) == (None, None)


def test_edit_is_stored(owner_client, pet, edit_clinic):
    edit_clinic(clinicName=" Riverside Vets ")

    assert owner_client.get(f"/pets/{pet.id}/vet-info").json["clinicName"] == "Riverside Vets"


def test_later_edit_wins_for_each_field(edit_clinic):
    edit_clinic(minutes_ago=55, clinicName="Later")

    response = edit_clinic(minutes_ago=60, clinicName="Earlier", clinicPhone="01632 960123")

    assert (response.json["clinicName"], response.json["clinicPhone"]) == ("Later", "01632 960123")


@pytest.mark.parametrize("method", ["GET", "PATCH"])
def test_other_users_clinic_returns_404(owner_client, method):
    path = f"/pets/{create_pet().id}/vet-info"

    assert owner_client.open(path, method=method, json=build_edit_body()).status_code == 404
