import pytest
from flask.testing import FlaskClient

from dev.databases import create_temporary_database
from dev.fakes import FakeMailSender, FakePushSender, InMemoryMediaStore
from tests.factories.accounts import create_session_token, create_user
from tests.factories.settings import build_settings
from tests.support.database_snapshot import delete_all_rows
from tests.support.scenario import Scenario
from trotback.app import create_app


class IsolatedClient(FlaskClient):
    """Gives each request its own app context, and so its own database session and user."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def sent_mails():
    return []


@pytest.fixture(scope="session")
def sent_pushes():
    return []


@pytest.fixture(scope="session")
def media_store():
    return InMemoryMediaStore()


@pytest.fixture(scope="session")
def app(database_url, sent_mails, sent_pushes, media_store):
    app = create_app(
        build_settings(database_url=database_url),
        mail_sender=FakeMailSender(sent_mails.append),
        push_sender=FakePushSender(sent_pushes.append),
        media_store=media_store,
    )
    app.test_client_class = IsolatedClient
    return app


@pytest.fixture(autouse=True)
def app_context(app, sent_mails, sent_pushes, media_store):
    """Run the test in an app context, then erase its rows, files and notifications."""
    with app.app_context():
        yield
        delete_all_rows()
    sent_mails.clear()
    sent_pushes.clear()
    media_store.files.clear()


@pytest.fixture
def create_client(app):
    """Return a function that creates a client with a new session of the given user."""

    def create_signed_in_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(user)}"
        return client

    return create_signed_in_client


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def owner():
    return create_user()


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def scenario(app, sent_mails):
    return Scenario(app, sent_mails)
