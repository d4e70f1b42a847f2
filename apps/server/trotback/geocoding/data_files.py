"""The bundled place files. The CSV files have no header and are sorted by country code."""

import csv
import gzip
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

DATA_DIRECTORY = Path(__file__).parent / "data"
COUNTRIES_PATH = DATA_DIRECTORY / "countries.json"
POSTCODES_PATH = DATA_DIRECTORY / "postcodes.csv.gz"
TOWNS_PATH = DATA_DIRECTORY / "towns.csv.gz"
LIST_SEPARATOR = "|"


class TownRecord(NamedTuple):
    country_code: str
    region: str
    region_code: str
    district: str
    name: str
    alternate_names: str
    lat: str
    lng: str
    population: str


class PostcodeRecord(NamedTuple):
    country_code: str
    code: str
    town: str
    region: str
    region_code: str
    lat: str
    lng: str


def read_rows(path: Path, country_codes: tuple[str, ...]) -> Iterator[list[str]]:
    """Yield the rows of `country_codes`, or every row if it is empty."""
    with gzip.open(path, "rt", encoding="utf-8", newline="") as file:
        yield from csv.reader(line for line in file if line.startswith(country_codes or ""))
