"""Loads the bundled place files into the place tables."""

from collections.abc import Iterable, Iterator
from typing import cast

from psycopg import Connection
from sqlalchemy import text

from trotback.database import Base, db
from trotback.geocoding.address import truncate_postcode_key
from trotback.geocoding.data_files import (
    LIST_SEPARATOR,
    POSTCODES_PATH,
    TOWNS_PATH,
    PostcodeRecord,
    TownRecord,
    read_rows,
)
from trotback.geocoding.models import Postcode, Town, TownName
from trotback.geocoding.search_keys import build_search_key

ColumnValues = dict[str, object]


def build_town_rows(towns: list[TownRecord]) -> Iterator[ColumnValues]:
    for town_id, town in enumerate(towns):
        area_names = filter(None, (town.district, town.region, town.region_code))
        yield town._asdict() | {"id": town_id, "area_keys": list(map(build_search_key, area_names))}


def build_town_name_rows(towns: list[TownRecord]) -> Iterator[ColumnValues]:
    for town_id, town in enumerate(towns):
        primary_key = build_search_key(town.name)
        alternate_keys = map(build_search_key, town.alternate_names.split(LIST_SEPARATOR))
        for key in {primary_key, *alternate_keys} - {""}:
            yield {
                "key": key,
                "town_id": town_id,
                "is_alternate": key != primary_key,
                "country_code": town.country_code,
                "population": town.population,
            }


def build_postcode_rows(postcodes: Iterable[PostcodeRecord]) -> Iterator[ColumnValues]:
    for postcode in postcodes:
        key = truncate_postcode_key(build_search_key(postcode.code), postcode.country_code)
        yield postcode._asdict() | {"key": key}


def replace_rows(model: type[Base], rows: Iterable[ColumnValues]) -> int:
    """Replace the content of the table of `model`, and return its row count."""
    table_name, column_names = model.__tablename__, model.__table__.columns.keys()
    db.session.execute(text(f"TRUNCATE {table_name}"))
    connection = cast(Connection, db.session.connection().connection.driver_connection)
    statement = f"COPY {table_name} ({', '.join(column_names)}) FROM STDIN (FREEZE)"
    with connection.cursor() as cursor:
        with cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row([row[name] for name in column_names])
        row_count = cursor.rowcount
    db.session.execute(text(f"ANALYZE {table_name}"))
    return row_count


def import_places(country_codes: tuple[str, ...] = ()) -> tuple[int, int]:
    """Replace all places with those of `country_codes`, or of the world if it is empty.

    Returns the town count and the postcode count. Place lookups wait until the commit.
    """
    towns = list(map(TownRecord._make, read_rows(TOWNS_PATH, country_codes)))
    postcodes = map(PostcodeRecord._make, read_rows(POSTCODES_PATH, country_codes))
    town_count = replace_rows(Town, build_town_rows(towns))
    replace_rows(TownName, build_town_name_rows(towns))
    return town_count, replace_rows(Postcode, build_postcode_rows(postcodes))
