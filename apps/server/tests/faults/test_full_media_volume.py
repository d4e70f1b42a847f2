import resource
import sys
from contextlib import contextmanager
from uuid import uuid4

import pytest

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Only Linux has prlimit")

FREE_BYTE_COUNT = 16


@contextmanager
def simulate_full_volume(deployment):
    """Make every file write fail midway, as on a full volume. Mounting a real one needs root."""
    process_id = deployment.get_web_process().pid
    limits = resource.prlimit(process_id, resource.RLIMIT_FSIZE)
    resource.prlimit(process_id, resource.RLIMIT_FSIZE, (FREE_BYTE_COUNT, limits[1]))
    yield
    resource.prlimit(process_id, resource.RLIMIT_FSIZE, limits)


def test_upload_to_full_volume_is_refused_and_can_be_retried(deployment, workload, tmp_path):
    message_id, photo_id = str(uuid4()), str(uuid4())

    with simulate_full_volume(deployment):
        response = workload.upload_photo(photo_id)

    assert (response.status_code, response.json()["code"]) == (503, "media_unavailable")
    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []
    workload.assert_stored_once(workload.send_writes((message_id, photo_id)))


def test_full_volume_still_serves_messages_and_thumbnails(deployment, workload):
    message_id, photo_id = str(uuid4()), str(uuid4())
    workload.upload_photo(photo_id)

    with simulate_full_volume(deployment):
        workload.send_message(message_id)

        workload.assert_stored_once((message_id, photo_id))


def test_health_reports_full_volume(deployment, client):
    assert client.get("/health").json()["mediaVolume"] == "ok"

    with simulate_full_volume(deployment):
        health = client.get("/health").json()

    assert (health["status"], health["mediaVolume"]) == ("degraded", "unwritable")
