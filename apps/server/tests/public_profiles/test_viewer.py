import pytest

from tests.factories.accounts import create_user
from tests.factories.lost_reports import create_lost_report
from tests.factories.messages import FINDER_TOKEN, contact_owner
from tests.factories.pets import create_pet


@pytest.fixture
def pet(owner):
    return create_pet(owner)


def get_viewer(client, code, finder_token=FINDER_TOKEN):
    return client.get(f"/public/{code}/viewer", headers={"X-Finder-Token": finder_token})


def test_owner_gets_pet_id(owner_client, pet):
    assert get_viewer(owner_client, pet.tag.code).json["ownPetId"] == str(pet.id)


def test_other_user_gets_no_pet_id(create_client, pet):
    assert get_viewer(create_client(create_user()), pet.tag.code).json["ownPetId"] is None


def test_other_finder_gets_no_identifier(client, pet):
    contact_owner(client, pet.tag.code)

    response = get_viewer(client, pet.tag.code, finder_token="g" * 43)

    assert response.json == {"ownPetId": None, "threadToken": None}


def test_thread_from_listing_is_found_through_tag(client, pet):
    thread_token = contact_owner(client, create_lost_report(pet).public_code).json["threadToken"]

    assert get_viewer(client, pet.tag.code).json["threadToken"] == thread_token


def test_signed_in_finder_gets_thread_on_another_device(create_client, pet):
    finder_client = create_client(create_user())
    thread_token = contact_owner(finder_client, pet.tag.code).json["threadToken"]

    response = get_viewer(finder_client, pet.tag.code, finder_token="g" * 43)

    assert response.json["threadToken"] == thread_token


def test_anonymous_thread_is_found_after_sign_in(client, create_client, pet):
    thread_token = contact_owner(client, pet.tag.code).json["threadToken"]

    response = get_viewer(create_client(create_user()), pet.tag.code)

    assert response.json["threadToken"] == thread_token


def test_signed_in_thread_is_hidden_after_sign_out(client, create_client, pet):
    contact_owner(create_client(create_user()), pet.tag.code)

    assert get_viewer(client, pet.tag.code).json["threadToken"] is None


def test_inactive_code_returns_404(client):
    assert get_viewer(client, "0000000000").status_code == 404
