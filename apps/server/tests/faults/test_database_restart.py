from uuid import uuid4

import pytest
import socketio

from dev.databases import prepare_database
from tests.factories.settings import build_settings
from tests.support.concurrency import wait_until
from tests.support.postgres_cluster import PostgresCluster


@pytest.fixture
def cluster():
    with PostgresCluster() as cluster:
        prepare_database(build_settings(database_url=cluster.database_url).sqlalchemy_url)
        yield cluster


@pytest.fixture
def deployment_database_url(cluster):
    return cluster.database_url


@pytest.fixture
def event_names(deployment, workload):
    names = []
    socket = socketio.Client(reconnection=False)
    socket.on("*", lambda name, *_: names.append(name))
    auth = {"token": workload.token}
    socket.connect(deployment.base_url, auth=auth, transports=["websocket"], wait_timeout=30)
    yield names
    socket.disconnect()


def test_database_crash_loses_nothing(cluster, deployment, workload, smtp_server, expo_server):
    deployment.start_worker()
    acknowledged_ids = workload.send_writes()
    workload.wait_for_notifications(smtp_server, expo_server)

    interrupted_ids, errors = workload.interrupt_writes(cluster.database_url, cluster.crash)
    cluster.start()
    workload.send_writes(interrupted_ids)

    assert errors == ["unavailable", "unavailable"]
    workload.assert_stored_once(acknowledged_ids, interrupted_ids)
    workload.wait_for_notifications(smtp_server, expo_server)


def test_requests_get_503_while_database_is_down(cluster, client, workload):
    cluster.crash()

    health = client.get("/health")
    page = client.post(f"/t/{workload.pet['tag']['code']}", data={"body": "Found near the park"})

    assert (health.status_code, health.json()["code"]) == (503, "unavailable")
    assert page.status_code == 503
    assert "Found near the park" in page.text


def test_open_socket_gets_events_after_database_restart(cluster, workload, event_names):
    cluster.crash()
    event_names.clear()
    cluster.start()
    wait_until(lambda: "resync" in event_names)

    workload.send_message(str(uuid4()))

    assert wait_until(lambda: "thread_changed" in event_names)
