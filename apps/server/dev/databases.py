"""Creates and migrates databases for development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, make_url, text

from dev.settings import SERVER_DIRECTORY, DevSettings
from trotback.database import check_database_connection


def connect_to_maintenance_database(url: URL) -> Connection:
    maintenance_url = url.set(database="postgres")
    check_database_connection(maintenance_url)
    engine = create_engine(maintenance_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    return engine.connect()


def build_alembic_config(url: URL) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"url": url})


def prepare_database(url: URL) -> None:
    """Create the database of `url` if it is missing, and apply the migrations."""
    with connect_to_maintenance_database(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            statement = f"CREATE DATABASE \"{url.database}\" ENCODING 'UTF8' TEMPLATE template0"
            connection.execute(text(statement))
    command.upgrade(build_alembic_config(url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database on the server of DATABASE_URL."""
    settings = DevSettings()
    name = f"trotback_test_{uuid4().hex[:12]}"
    prepare_database(settings.sqlalchemy_url.set(database=name))
    try:
        yield make_url(settings.database_url).set(database=name).render_as_string(False)
    finally:
        with connect_to_maintenance_database(settings.sqlalchemy_url) as connection:
            connection.execute(text(f'DROP DATABASE "{name}" WITH (FORCE)'))
