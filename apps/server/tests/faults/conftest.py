from contextlib import ExitStack

import httpx
import pytest

from tests.faults.workload import Workload
from tests.support.deployment import Deployment
from tests.support.expo_server import FakeExpoServer
from tests.support.smtp_server import FakeSmtpServer


@pytest.fixture
def service_stack():
    """Close this stack to stop the SMTP and Expo servers."""
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def smtp_server(service_stack):
    return service_stack.enter_context(FakeSmtpServer())


@pytest.fixture
def expo_server(service_stack):
    return service_stack.enter_context(FakeExpoServer())


@pytest.fixture
def deployment_database_url(database_url):
    return database_url


@pytest.fixture
def stopped_deployment(smtp_server, expo_server, deployment_database_url, tmp_path):
    settings = {"database_url": deployment_database_url, "media_directory": tmp_path}
    with Deployment(smtp_server, expo_server, **settings) as deployment:
        yield deployment


@pytest.fixture
def deployment(stopped_deployment):
    stopped_deployment.start_server("--workers=1", "--graceful-timeout=1")
    return stopped_deployment


@pytest.fixture
def client(deployment):
    headers = {"Connection": "close"}
    with httpx.Client(base_url=deployment.base_url, headers=headers, timeout=60) as client:
        yield client


@pytest.fixture
def workload(client, smtp_server):
    client.post("/auth/request-code", json={"email": "ana@example.com"})
    code = smtp_server.messages.pop()["Subject"][:6]
    response = client.post("/auth/verify", json={"email": "ana@example.com", "code": code})
    return Workload(client, response.json()["token"])
