import pytest

from trotback.notifications.push_delivery import deliver_pending_pushes


@pytest.fixture
def deliver_pushes(sent_pushes):
    """Return a function that drains the outbox and returns every push sent so far."""

    def deliver_and_list_pushes():
        deliver_pending_pushes()
        return sent_pushes

    return deliver_and_list_pushes
