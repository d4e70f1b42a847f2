import pytest

from tests.factories.edits import build_edit_body
from tests.factories.pets import create_pet
from tests.factories.photos import create_photo


@pytest.fixture
def photo_ids(pet):
    return [str(create_photo(pet).id) for _ in range(3)]


def put_order(client, pet, photo_ids, minutes_ago=0):
    body = build_edit_body(minutes_ago, photoIds=photo_ids)
    return client.put(f"/pets/{pet.id}/photo-order", json=body)


def list_photo_ids(client, pet):
    return [photo["id"] for photo in client.get(f"/pets/{pet.id}/photos").json["items"]]


def test_order_is_stored(owner_client, pet, photo_ids):
    put_order(owner_client, pet, photo_ids[::-1])

    assert list_photo_ids(owner_client, pet) == photo_ids[::-1]


def test_unlisted_photos_keep_their_order_at_the_end(owner_client, pet, photo_ids):
    first_id, second_id, third_id = photo_ids

    put_order(owner_client, pet, [third_id])

    assert list_photo_ids(owner_client, pet) == [third_id, first_id, second_id]


def test_another_pets_photo_id_is_ignored(owner_client, pet, photo_ids):
    foreign_id = str(create_photo(create_pet()).id)

    put_order(owner_client, pet, [foreign_id, *photo_ids[::-1]])

    assert list_photo_ids(owner_client, pet) == photo_ids[::-1]


def test_later_order_wins_over_one_that_arrives_after_it(owner_client, pet, photo_ids):
    put_order(owner_client, pet, photo_ids[::-1], minutes_ago=5)

    put_order(owner_client, pet, photo_ids, minutes_ago=10)

    assert list_photo_ids(owner_client, pet) == photo_ids[::-1]


def test_order_of_another_users_pet_returns_404(owner_client):
    assert put_order(owner_client, create_pet(), []).status_code == 404
