from datetime import timedelta

import pytest
import time_machine

from tests.factories.accounts import create_push_token
from tests.factories.notifications import commit_push, create_push_tokens
from tests.support.expo_server import build_error_result
from trotback.database import db
from trotback.notifications.models import PushToken
from trotback.notifications.push_delivery import deliver_pending_pushes
from trotback.notifications.push_receipts import check_push_receipts


@pytest.fixture
def notified_token(owner, expo_server):
    token = create_push_token(owner)
    commit_push(owner)
    deliver_pending_pushes()
    return token


def set_receipt_error(expo_server, error_code):
    expo_server.receipts = dict.fromkeys(expo_server.receipts, build_error_result(error_code))


def check_receipts_after(minutes):
    with time_machine.travel(timedelta(minutes=minutes)):
        check_push_receipts()


def is_registered(token):
    return db.session.get(PushToken, token) is not None


def test_receipt_is_not_requested_before_15_minutes(expo_server, notified_token):
    check_receipts_after(14)

    assert expo_server.receipt_requests == []


def test_receipt_is_requested_once(expo_server, notified_token):
    check_receipts_after(15)
    check_receipts_after(30)

    assert expo_server.receipt_requests == [list(expo_server.receipts)]


def test_unregistered_receipt_removes_token(expo_server, notified_token):
    set_receipt_error(expo_server, "DeviceNotRegistered")

    check_receipts_after(15)

    assert not is_registered(notified_token)


def test_credentials_error_keeps_token(expo_server, notified_token):
    set_receipt_error(expo_server, "InvalidCredentials")

    check_receipts_after(15)

    assert is_registered(notified_token)


def test_receipt_from_before_reinstallation_keeps_token(expo_server, notified_token, owner_client):
    set_receipt_error(expo_server, "DeviceNotRegistered")
    owner_client.put("/account/push-token", json={"pushToken": notified_token})

    check_receipts_after(15)

    assert is_registered(notified_token)


def test_receipt_is_requested_again_after_outage(expo_server, notified_token):
    expo_server.scripted_responses.append(("Bad gateway", 502))
    check_receipts_after(15)

    check_receipts_after(20)

    assert expo_server.receipt_requests == [list(expo_server.receipts)]


def test_missing_receipt_is_requested_for_24_hours(expo_server, notified_token):
    expo_server.receipts.clear()

    for hours in (1, 23, 25):
        check_receipts_after(hours * 60)

    assert len(expo_server.receipt_requests) == 2


def test_receipts_are_requested_1000_at_a_time(owner, expo_server):
    create_push_tokens(owner, 1001)
    commit_push(owner)
    deliver_pending_pushes()

    check_receipts_after(15)

    assert [len(ticket_ids) for ticket_ids in expo_server.receipt_requests] == [1000, 1]
