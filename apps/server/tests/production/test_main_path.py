import httpx
import pytest
import socketio

from tests.factories.messages import contact_owner
from tests.factories.pets import build_pet_body, create_pet
from tests.support.concurrency import wait_until
from tests.support.deployment import Deployment
from tests.support.expo_server import FakeExpoServer
from tests.support.smtp_server import FakeSmtpServer


@pytest.fixture(scope="module")
def smtp_server():
    with FakeSmtpServer() as server:
        yield server


@pytest.fixture(scope="module")
def expo_server():
    with FakeExpoServer() as server:
        yield server


@pytest.fixture(scope="module")
def deployment(smtp_server, expo_server, database_url, tmp_path_factory):
    settings = {"database_url": database_url, "media_directory": tmp_path_factory.mktemp("media")}
    with Deployment(smtp_server, expo_server, **settings) as deployment:
        assert deployment.start_module("alembic", "upgrade", "head").wait() == 0
        deployment.start_worker()
        deployment.start_server()
        yield deployment


@pytest.fixture
def client(deployment):
    with httpx.Client(base_url=deployment.base_url, timeout=30) as client:
        yield client


@pytest.fixture
def token(client, smtp_server):
    client.post("/auth/request-code", json={"email": "ana@example.com"})
    code = smtp_server.messages[-1]["Subject"][:6]
    response = client.post("/auth/verify", json={"email": "ana@example.com", "code": code})
    return response.json()["token"]


@pytest.fixture
def owner_headers(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def tag_code(client, owner_headers):
    return client.post("/pets", json=build_pet_body(), headers=owner_headers).json()["tag"]["code"]


@pytest.fixture
def socket(deployment, token):
    socket = socketio.Client(reconnection=False)
    socket.connect(
        deployment.base_url, auth={"token": token}, transports=["websocket"], wait_timeout=30
    )
    yield socket
    socket.disconnect()


def test_finder_message_reaches_push_service(client, owner_headers, tag_code, expo_server):
    body = {"pushToken": "ExponentPushToken[phone]"}
    client.put("/account/push-token", json=body, headers=owner_headers)

    contact_owner(client, tag_code)

    assert wait_until(lambda: expo_server.messages)[0]["to"] == "ExponentPushToken[phone]"


def test_finder_message_reaches_owner_socket(client, owner_headers, tag_code, socket):
    events = []
    socket.on("thread_changed", events.append)

    contact_owner(client, tag_code)

    thread_id = client.get("/inbox", headers=owner_headers).json()["items"][0]["id"]
    assert wait_until(lambda: events) == [{"threadId": thread_id}]


def test_socket_gets_no_event_of_another_owner(client, owner_headers, tag_code, socket):
    events = []
    socket.on("thread_changed", events.append)

    contact_owner(client, create_pet().tag.code)
    # Events arrive in order, so this one marks the end of the wait.
    contact_owner(client, tag_code)

    own_event = {"threadId": client.get("/inbox", headers=owner_headers).json()["items"][0]["id"]}
    wait_until(lambda: own_event in events)
    assert events == [own_event]


def test_logout_closes_socket(client, owner_headers, socket):
    client.post("/auth/logout", headers=owner_headers)

    assert wait_until(lambda: not socket.connected)


def test_socket_with_unknown_token_is_refused(deployment):
    with pytest.raises(socketio.exceptions.ConnectionError):
        socketio.Client().connect(
            deployment.base_url, auth={"token": "x"}, transports=["websocket"]
        )
