from datetime import timedelta

import pytest
import time_machine

from tests.factories.accounts import create_push_token
from tests.factories.notifications import commit_push
from tests.support.expo_server import build_error_result, build_rejection
from trotback.database import db
from trotback.notifications.models import PushToken
from trotback.notifications.push_delivery import deliver_pending_pushes


def build_ticket_response(error_code):
    return {"data": [build_error_result(error_code)]}, 200


def deliver_with_one_retry():
    deliver_pending_pushes()
    with time_machine.travel(timedelta(minutes=5)):
        deliver_pending_pushes()


@pytest.mark.parametrize(
    ("response", "expected_count"),
    [
        (({"errors": [{"code": "TOO_MANY_REQUESTS"}]}, 429), 1),
        (("Bad gateway", 502), 1),
        (build_ticket_response("MessageRateExceeded"), 1),
        (build_ticket_response("MessageTooBig"), 0),
        (build_rejection("VALIDATION_ERROR"), 0),
    ],
)
def test_only_transient_failure_is_retried(owner, expo_server, response, expected_count):
    create_push_token(owner)
    commit_push(owner)
    expo_server.scripted_responses.append(response)

    deliver_with_one_retry()

    assert len(expo_server.messages) == expected_count


def test_unregistered_ticket_removes_token(owner, expo_server):
    token = create_push_token(owner)
    commit_push(owner)
    expo_server.scripted_responses.append(build_ticket_response("DeviceNotRegistered"))

    deliver_pending_pushes()

    assert db.session.get(PushToken, token) is None


def test_batch_with_tokens_of_two_projects_is_split(owner, expo_server):
    tokens = [create_push_token(owner) for _ in range(3)]
    expo_server.projects_by_token[tokens[1]] = "@other/project"
    commit_push(owner)

    deliver_pending_pushes()

    assert sorted(message["to"] for message in expo_server.messages) == sorted(tokens)


def test_only_failed_part_of_split_batch_is_repeated(owner, expo_server):
    tokens = [create_push_token(owner) for _ in range(2)]
    expo_server.projects_by_token[tokens[1]] = "@other/project"
    expo_server.scripted_responses.extend([None, None, ("Bad gateway", 502)])
    commit_push(owner)

    deliver_with_one_retry()

    assert sorted(message["to"] for message in expo_server.messages) == sorted(tokens)
