from tests.factories.pets import create_pet
from tests.factories.photos import create_cover_photo, create_photo, upload_photo
from tests.support.concurrency import collect_concurrent_statuses
from trotback.photos.jobs import delete_scheduled_media


def test_worker_deletes_original_and_thumbnails(owner_client, pet, media_store):
    path = f"/photos/{create_photo(pet).id}"
    owner_client.get(f"{path}?w=160")

    owner_client.delete(path)
    delete_scheduled_media()

    assert not media_store.files


def test_deleted_cover_is_not_replaced(owner_client, pet):
    cover = create_cover_photo(pet)
    create_photo(pet)

    owner_client.delete(f"/photos/{cover.id}")

    assert owner_client.get(f"/pets/{pet.id}").json["coverPhotoId"] is None


def test_replayed_upload_cannot_restore_deleted_photo(owner_client, pet):
    photo_id = str(create_photo(pet).id)
    owner_client.delete(f"/photos/{photo_id}")

    assert upload_photo(owner_client, pet, id=photo_id).status_code == 410


def test_concurrent_deletes_succeed_once(owner_client, pet):
    path = f"/photos/{create_photo(pet).id}"

    assert collect_concurrent_statuses(lambda: owner_client.delete(path), 3) == [204, 404, 404]


def test_delete_of_another_users_photo_returns_404(owner_client):
    photo = create_photo(create_pet())

    assert owner_client.delete(f"/photos/{photo.id}").status_code == 404
