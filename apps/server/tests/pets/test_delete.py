from tests.factories.pets import build_pet_body, create_pet
from tests.factories.photos import create_cover_photo
from trotback.photos.jobs import delete_scheduled_media


def test_delete_pet_deactivates_tag(client, owner, owner_client):
    pet = create_pet(owner)
    code = pet.tag.code

    owner_client.delete(f"/pets/{pet.id}")

    assert client.get(f"/public/{code}").status_code == 404


def test_worker_deletes_files_of_deleted_pet(owner, owner_client, media_store):
    pet = create_pet(owner)
    create_cover_photo(pet)

    owner_client.delete(f"/pets/{pet.id}")
    delete_scheduled_media()

    assert media_store.files == {}


def test_replayed_create_does_not_restore_deleted_pet(owner_client):
    body = build_pet_body()
    owner_client.post("/pets", json=body)
    owner_client.delete(f"/pets/{body['id']}")

    assert owner_client.post("/pets", json=body).status_code == 410
