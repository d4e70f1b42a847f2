"""Runs `alembic check` on a temporary database: fails if the models and migrations differ."""

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database
from dev.settings import DevSettings

with create_temporary_database() as database_url:
    command.check(build_alembic_config(DevSettings(database_url=database_url).sqlalchemy_url))
