from datetime import timedelta

import pytest

from tests.factories.accounts import create_push_token
from tests.factories.notifications import commit_push
from trotback.clock import get_current_time


def test_idle_server_is_healthy(client):
    assert client.get("/health").json == {
        "status": "ok",
        "database": "ok",
        "mediaVolume": "ok",
        "oldestNotificationAgeSeconds": None,
    }


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(300, "ok"), (301, "degraded")])
def test_health_reports_age_of_oldest_notification(
    client, owner, time_machine, age_seconds, expected_status
):
    time_machine.move_to(get_current_time(), tick=False)
    create_push_token(owner)
    commit_push(owner)
    time_machine.shift(timedelta(seconds=age_seconds))
    commit_push(owner)

    health = client.get("/health").json

    assert health["oldestNotificationAgeSeconds"] == age_seconds
    assert health["status"] == expected_status
