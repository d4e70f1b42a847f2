from dataclasses import replace

import pytest

from tests.factories.settings import build_settings
from tests.support.expo_server import FakeExpoServer
from trotback.dependencies import EXTENSION_NAME, get_dependencies
from trotback.notifications.expo_push_sender import ExpoPushSender


@pytest.fixture
def expo_server(app, monkeypatch):
    """Make the worker jobs send through ExpoPushSender to a local server."""
    with FakeExpoServer() as server:
        sender = ExpoPushSender(build_settings(expo_push_base_url=server.base_url))
        dependencies = replace(get_dependencies(), push_sender=sender)
        monkeypatch.setitem(app.extensions, EXTENSION_NAME, dependencies)
        yield server
