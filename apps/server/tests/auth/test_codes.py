from datetime import timedelta
from unittest.mock import Mock

import time_machine

from tests.support.concurrency import collect_concurrent_statuses
from trotback.dependencies import get_dependencies
from trotback.notifications.mail_sender import MailDeliveryError


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_code_creates_empty_account(client, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    assert client.get("/pets", headers={"Authorization": f"Bearer {token}"}).json == {"items": []}


def test_email_ignores_case_and_surrounding_spaces(request_code, verify_code):
    expected_id = verify_code(request_code()).json["user"]["id"]

    response = verify_code(request_code(" Ana@Example.com "), email="ANA@example.com ")

    assert response.json["user"]["id"] == expected_id


def test_pasted_code_may_hold_spaces(request_code, verify_code):
    code = request_code()

    assert verify_code(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_concurrent_verifications_start_one_session(request_code, verify_code):
    code = request_code()

    assert collect_concurrent_statuses(lambda: verify_code(code), 2) == [200, 401]


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code()

    with time_machine.travel(timedelta(minutes=10, seconds=1)):
        assert verify_code(code).status_code == 401


def test_new_code_replaces_previous_code(request_code, verify_code):
    first_code = request_code()
    request_code()

    assert verify_code(first_code).status_code == 401


def test_right_code_is_refused_after_five_wrong_attempts(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    assert verify_code(code).status_code == 401


def test_ten_failures_in_a_day_block_verification(request_code, verify_code):
    code = request_code()
    for _ in range(10):
        verify_code(build_wrong_code(code))

    assert verify_code(request_code()).status_code == 429


def test_sixth_code_request_in_an_hour_is_refused(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/request-code", json={"email": "ana@example.com"})

    assert response.status_code == 429
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


def test_requests_during_smtp_outage_do_not_count_towards_limit(client, monkeypatch):
    failing_sender = Mock(side_effect=MailDeliveryError("SMTP is down"))
    monkeypatch.setattr(get_dependencies().mail_sender, "on_send", failing_sender)

    responses = [
        client.post("/auth/request-code", json={"email": "a@example.com"}) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [503] * 6
