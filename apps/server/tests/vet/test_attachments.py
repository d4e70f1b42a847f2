import pytest

from tests.factories.pets import create_pet
from tests.factories.photos import create_photo
from tests.factories.vet import create_vet_record
from trotback.photos.jobs import delete_scheduled_media


def create_attachment(pet):
    return create_photo(pet, type="vet_attachment")


@pytest.fixture
def photo(pet):
    return create_attachment(pet)


@pytest.fixture
def record(pet, photo):
    return create_vet_record(pet, attachmentPhotoId=photo.id)


@pytest.fixture
def list_remaining_storage_keys(media_store):
    def list_after_deletions():
        delete_scheduled_media()
        return list(media_store.files)

    return list_after_deletions


def test_edit_of_other_field_keeps_attachment(record, photo, edit_record):
    assert edit_record(record, title="Booster").json["attachmentPhotoId"] == str(photo.id)


def test_replaced_attachment_is_deleted(pet, record, edit_record, list_remaining_storage_keys):
    new_photo = create_attachment(pet)

    edit_record(record, attachmentPhotoId=str(new_photo.id))

    assert list_remaining_storage_keys() == [new_photo.storage_key]


def test_removed_attachment_is_not_served(owner_client, record, photo, edit_record):
    edit_record(record, attachmentPhotoId=None)

    assert owner_client.get(f"/photos/{photo.id}").status_code == 404


def test_delete_record_deletes_files(owner_client, record, list_remaining_storage_keys):
    owner_client.delete(f"/vet-records/{record.id}")

    assert list_remaining_storage_keys() == []


def test_delete_pet_deletes_files(owner_client, record, list_remaining_storage_keys):
    owner_client.delete(f"/pets/{record.pet_id}")

    assert list_remaining_storage_keys() == []


def test_replayed_edit_keeps_attachment(record, photo, edit_record):
    response = edit_record(record, attachmentPhotoId=str(photo.id))

    assert response.json["attachmentPhotoId"] == str(photo.id)


def test_attachment_of_older_edit_is_deleted(pet, record, edit_record, list_remaining_storage_keys):
    edit_record(record, attachmentPhotoId=None)

    edit_record(record, minutes_ago=5, attachmentPhotoId=str(create_attachment(pet).id))

    assert list_remaining_storage_keys() == []


def test_older_edit_with_deleted_attachment_returns_200(record, photo, edit_record):
    edit_record(record, attachmentPhotoId=None)

    assert edit_record(record, minutes_ago=5, attachmentPhotoId=str(photo.id)).status_code == 200


def test_gallery_photo_returns_422(pet, post_record):
    assert post_record(attachmentPhotoId=str(create_photo(pet).id)).status_code == 422


def test_other_pets_attachment_returns_422(owner, post_record):
    photo = create_attachment(create_pet(owner))

    assert post_record(attachmentPhotoId=str(photo.id)).status_code == 422


def test_other_records_attachment_returns_422(record, post_record):
    assert post_record(attachmentPhotoId=str(record.attachment_photo_id)).status_code == 422
