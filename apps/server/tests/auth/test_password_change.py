import pytest

from tests.factories.accounts import create_push_token, create_user
from tests.factories.notifications import commit_push
from trotback.notifications.push_delivery import deliver_pending_pushes

NEW_PASSWORD = "a new long password"


@pytest.fixture
def change_password(owner, request_code):
    def verify_with_password(client):
        body = {"email": owner.email, "code": request_code(owner.email), "password": NEW_PASSWORD}
        return client.post("/auth/verify", json=body)

    return verify_with_password


def test_new_password_signs_in(client, owner, owner_client, change_password):
    change_password(owner_client)

    response = client.post("/auth/password", json={"email": owner.email, "password": NEW_PASSWORD})

    assert response.status_code == 200


def test_calling_session_stays_signed_in(owner_client, change_password):
    change_password(owner_client)

    assert owner_client.get("/account").status_code == 200


def test_other_sessions_end(owner, owner_client, create_client, change_password):
    other_client = create_client(owner)

    change_password(owner_client)

    assert other_client.get("/account").status_code == 401


def test_only_calling_device_keeps_its_pushes(owner, owner_client, change_password, sent_pushes):
    owner_client.put("/account/push-token", json={"pushToken": "ExponentPushToken[phone]"})
    create_push_token(owner)
    change_password(owner_client)

    commit_push(owner)
    deliver_pending_pushes()

    assert [push.push_token for push in sent_pushes] == ["ExponentPushToken[phone]"]


def test_session_of_another_user_is_not_reused(client, owner, create_client, change_password):
    token = change_password(create_client(create_user())).json["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json["id"] == owner.id
