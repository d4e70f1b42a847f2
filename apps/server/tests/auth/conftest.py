import pytest


@pytest.fixture
def request_code(client, sent_mails):
    def request_and_read_code(email="ana@example.com"):
        client.post("/auth/request-code", json={"email": email})
        return sent_mails[-1].subject[:6]

    return request_and_read_code


@pytest.fixture
def verify_code(client):
    def send_verification(code, **fields):
        return client.post("/auth/verify", json={"email": "ana@example.com", "code": code} | fields)

    return send_verification
