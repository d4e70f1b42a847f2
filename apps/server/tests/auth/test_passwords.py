import pytest

PASSWORD = "correct horse battery"


@pytest.fixture
def sign_in(client):
    def send_password(password=PASSWORD, email="ana@example.com"):
        return client.post("/auth/password", json={"email": email, "password": password})

    return send_password


def test_password_set_with_code_signs_in(request_code, verify_code, sign_in):
    verify_code(request_code(), password=PASSWORD)

    assert sign_in().status_code == 200


def test_password_sent_without_right_code_is_not_stored(request_code, verify_code, sign_in):
    verify_code("000000", password=PASSWORD)
    verify_code(request_code())

    assert sign_in().status_code == 401


def test_common_password_is_refused_with_reason(request_code, verify_code):
    response = verify_code(request_code(), password="password1")

    assert response.status_code == 422
    assert "too common" in response.json["fields"]["password"]


def test_refused_password_leaves_code_usable(request_code, verify_code):
    code = request_code()
    verify_code(code, password="password1")

    assert verify_code(code, password=PASSWORD).status_code == 200


def test_unknown_email_and_wrong_password_get_same_answer(request_code, verify_code, sign_in):
    verify_code(request_code(), password=PASSWORD)

    responses = [sign_in("wrong password"), sign_in(email="unknown@example.com")]

    assert [response.status_code for response in responses] == [401, 401]
    assert responses[0].json == responses[1].json


def test_ten_failures_block_password_sign_in(request_code, verify_code, sign_in):
    verify_code(request_code(), password=PASSWORD)
    for _ in range(10):
        sign_in("wrong password")

    assert sign_in().status_code == 429


def test_password_reset_ends_other_sessions(client, request_code, verify_code):
    old_token = verify_code(request_code()).json["token"]

    verify_code(request_code(), password=PASSWORD)

    assert (
        client.get("/account", headers={"Authorization": f"Bearer {old_token}"}).status_code == 401
    )
