"""Alembic environment. A caller may pass the database address as `config.attributes["url"]`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import trotback.app
import trotback.scheduler  # noqa: F401  (these two imports register every model)
from trotback.database import Base, check_database_connection
from trotback.settings import DatabaseSettings, load_settings

url = context.config.attributes.get("url") or load_settings(DatabaseSettings).sqlalchemy_url
check_database_connection(url)

with create_engine(url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
