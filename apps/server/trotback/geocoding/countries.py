"""Country names by ISO 3166-1 code. The first name of each country is the displayed one."""

import json
from functools import cache

from trotback.geocoding.data_files import COUNTRIES_PATH
from trotback.geocoding.search_keys import build_search_key


@cache
def load_country_names() -> dict[str, list[str]]:
    names_by_code: dict[str, list[str]] = json.loads(COUNTRIES_PATH.read_bytes())
    return names_by_code


def get_country_name(country_code: str) -> str:
    return load_country_names()[country_code][0]


@cache
def get_country_keys(country_code: str) -> list[str]:
    return [build_search_key(name) for name in (country_code, *load_country_names()[country_code])]
