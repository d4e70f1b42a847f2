import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
import time_machine

from tests.factories.accounts import create_push_token, create_user
from tests.factories.messages import contact_owner
from tests.factories.notifications import commit_push, create_push_tokens
from tests.factories.pets import create_pet
from tests.support.concurrency import wait_until
from trotback.dependencies import get_dependencies
from trotback.notifications.leases import lease_due_notifications
from trotback.notifications.models import NotificationCategory, Transport
from trotback.notifications.push_delivery import deliver_pending_pushes
from trotback.scheduler import run_job

TIMEOUT_SECONDS = 30


@pytest.fixture
def blocked_push_request(app, owner, owner_client, sent_pushes, monkeypatch):
    """Keep the worker's request for one push to `owner` open until the test ends."""
    request_started, test_ended = Event(), Event()

    def block_first_push(message):
        if request_started.is_set():
            sent_pushes.append(message)
            return
        request_started.set()
        assert test_ended.wait(TIMEOUT_SECONDS), "The test waited for the push request"

    monkeypatch.setattr(get_dependencies().push_sender, "on_send", block_first_push)
    owner_client.put("/account/push-token", json={"pushToken": "ExponentPushToken[phone]"})
    commit_push(owner)
    with ThreadPoolExecutor() as executor:
        job = executor.submit(run_job, app, deliver_pending_pushes)
        assert request_started.wait(TIMEOUT_SECONDS)
        yield
        test_ended.set()
        job.result()


def test_slow_push_request_does_not_block_sign_out(owner_client, blocked_push_request):
    assert owner_client.post("/auth/logout").status_code == 204


def test_slow_push_request_does_not_block_account_deletion(owner_client, blocked_push_request):
    assert owner_client.delete("/account").status_code == 204


def test_slow_push_request_does_not_block_next_message(
    client, owner, sent_pushes, blocked_push_request
):
    contact_owner(client, create_pet(owner).tag.code)

    assert len(wait_until(lambda: sent_pushes)) == 1


def test_push_leased_by_crashed_worker_is_sent_later(owner, sent_pushes):
    create_push_token(owner)
    commit_push(owner)
    lease_due_notifications(Transport.PUSH, limit=1)

    with time_machine.travel(timedelta(minutes=3)):
        deliver_pending_pushes()

    assert len(sent_pushes) == 1


def test_message_is_sent_before_earlier_alerts(owner, sent_pushes):
    neighbour = create_user()
    create_push_tokens(neighbour, 150)
    commit_push(neighbour, NotificationCategory.LOST_ALERTS)
    owner_token = create_push_token(owner)
    commit_push(owner, NotificationCategory.MESSAGES)

    deliver_pending_pushes()

    assert sent_pushes[0].push_token == owner_token


def test_two_workers_need_over_a_second_for_601_pushes(app, owner, sent_pushes):
    create_push_tokens(owner, 601)
    commit_push(owner)
    start_time = time.monotonic()

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: run_job(app, deliver_pending_pushes), range(2)))

    assert len(sent_pushes) == 601
    assert time.monotonic() - start_time > 1
