import socket

from sqlalchemy import select

from tests.faults.workload import expire_leases
from trotback.database import db
from trotback.photos.models import MediaDeletion


def test_killed_web_process_loses_nothing(
    deployment, workload, database_url, smtp_server, expo_server
):
    deployment.start_worker()
    acknowledged_ids = workload.send_writes()

    interrupted_ids, errors = workload.interrupt_writes(
        database_url, deployment.get_web_process().kill
    )
    workload.send_writes(interrupted_ids)

    assert errors == ["disconnected", "disconnected"]
    workload.assert_stored_once(acknowledged_ids, interrupted_ids)
    workload.wait_for_notifications(smtp_server, expo_server)


def test_file_of_killed_upload_is_scheduled_for_deletion(
    deployment, workload, database_url, tmp_path
):
    workload.interrupt_writes(database_url, deployment.get_web_process().kill)

    (orphan_path,) = tmp_path.rglob("original.jpg")
    assert db.session.scalars(select(MediaDeletion.storage_key)).all() == [orphan_path.parent.name]


def test_worker_killed_during_delivery_loses_no_notification(
    deployment, workload, database_url, smtp_server, expo_server
):
    workload.send_writes()
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        unresponsive_server.settimeout(60)
        port = unresponsive_server.getsockname()[1]
        worker = deployment.start_worker(
            SMTP_PORT=str(port), EXPO_PUSH_BASE_URL=f"http://127.0.0.1:{port}"
        )
        # One connection carries the push, and the other the email.
        with unresponsive_server.accept()[0], unresponsive_server.accept()[0]:
            worker.kill()
            worker.wait()
    workload.send_writes()

    expire_leases(database_url)
    deployment.start_worker()

    workload.wait_for_notifications(smtp_server, expo_server)
