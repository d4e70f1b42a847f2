"""Validates IANA time zone names."""

from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

from pydantic_core import PydanticCustomError
from sqlalchemy import text

from trotback.database import db


@cache
def load_supported_names() -> frozenset[str]:
    """Return the names that both Python and PostgreSQL know. Each has its own zone database."""
    database_names = db.session.scalars(text("SELECT name FROM pg_timezone_names"))
    return frozenset(database_names) & available_timezones()


@cache
def load_canonical_names() -> dict[str, str]:
    """Return the canonical name of each alias, from tzdata's lines `L <canonical> <alias>`."""
    lines = files("tzdata.zoneinfo").joinpath("tzdata.zi").read_text("utf-8").splitlines()
    links = (line.split() for line in lines if line.startswith("L "))
    return {alias: canonical_name for _, canonical_name, alias in links}


def resolve_time_zone(name: str) -> str:
    """Return a supported name for the zone `name`.

    Phones report legacy aliases such as Asia/Calcutta, which some Linux distributions omit.
    """
    for candidate in (name, load_canonical_names().get(name)):
        if candidate in load_supported_names():
            return candidate
    raise PydanticCustomError("unknown_time_zone", "We don’t know that time zone")
