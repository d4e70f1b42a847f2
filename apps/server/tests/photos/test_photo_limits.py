from datetime import timedelta
from uuid import uuid4

import time_machine

from tests.factories.photos import insert_photo_rows, upload_photo
from tests.support.concurrency import collect_concurrent_statuses
from trotback.photos.jobs import delete_scheduled_media


def test_concurrent_uploads_stop_at_500_photos(owner_client, pet):
    insert_photo_rows(pet, 499)

    statuses = collect_concurrent_statuses(lambda: upload_photo(owner_client, pet), 5)

    assert statuses == [201, 422, 422, 422, 422]


def test_rejection_at_500_photos_names_the_limit(owner_client, pet):
    insert_photo_rows(pet, 500)

    assert "up to 500 photos" in upload_photo(owner_client, pet).json["message"]


def test_replay_of_the_500th_upload_succeeds(owner_client, pet):
    insert_photo_rows(pet, 499)
    photo_id = str(uuid4())
    upload_photo(owner_client, pet, id=photo_id)

    assert upload_photo(owner_client, pet, id=photo_id).status_code == 201


def test_file_over_15_mb_is_refused(owner_client, pet):
    response = upload_photo(owner_client, pet, bytes(15 * 1024 * 1024 + 1))
    # The test client buffers a large body in a temporary file.
    response.request.input_stream.close()

    assert response.json["message"] == "Photos must be 15 MB or less"


def test_failed_write_leaves_no_file(owner_client, pet, media_store, monkeypatch):
    write_file = media_store.write_file

    def write_then_fail(*arguments):
        write_file(*arguments)
        raise OSError

    monkeypatch.setattr(media_store, "write_file", write_then_fail)
    assert upload_photo(owner_client, pet).status_code == 503

    with time_machine.travel(timedelta(hours=1)):
        delete_scheduled_media()

    assert not media_store.files
