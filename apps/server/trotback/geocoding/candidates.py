"""Selects the towns and postcodes that the phrases of an address may name."""

import sys
from typing import Any, NamedTuple

from sqlalchemy import Boolean, Row, any_, bindparam, or_, select

from trotback.database import db
from trotback.geocoding.address import Phrase, list_postcode_keys, matches_postcode
from trotback.geocoding.models import Postcode, Town, TownName
from trotback.geocoding.search_keys import build_search_key

MIN_PREFIX_LENGTH = 3
# A shorter prefix matches some foreign spelling of most large cities.
MIN_ALTERNATE_PREFIX_LENGTH = 5
MAX_PREFIX_MATCH_COUNT = 30

EXACT_NAME_STATEMENT = (
    select(Town.__table__, TownName.key)
    .join(TownName, TownName.town_id == Town.id)
    .where(TownName.key == any_(bindparam("keys")))
)
PREFIX_MATCHES = (
    select(TownName.town_id)
    .where(
        TownName.key > bindparam("prefix"),
        TownName.key < bindparam("upper_bound"),
        or_(~TownName.is_alternate, bindparam("includes_alternates", type_=Boolean)),
    )
    .order_by(TownName.country_code != bindparam("country_code"), TownName.population.desc())
    .limit(MAX_PREFIX_MATCH_COUNT)
)
NAME_PREFIX_STATEMENT = select(Town.__table__).where(Town.id.in_(PREFIX_MATCHES))
POSTCODE_STATEMENT = select(Postcode.__table__).where(Postcode.key == any_(bindparam("keys")))


class Place(NamedTuple):
    """A town or a postcode."""

    name: str
    area_names: tuple[str, ...]
    area_keys: tuple[str, ...]
    country_code: str
    lat: float
    lng: float
    population: int


class Candidate(NamedTuple):
    place: Place
    phrase: Phrase
    # False if `phrase` is only a prefix of the place's name.
    is_exact: bool


def convert_town(town: Town | Row[Any]) -> Place:
    return Place(
        name=town.name,
        area_names=(town.district, town.region),
        area_keys=tuple(town.area_keys),
        country_code=town.country_code,
        lat=town.lat,
        lng=town.lng,
        population=town.population,
    )


def convert_postcode(postcode: Row[Any]) -> Place:
    area_names = (postcode.town, postcode.region)
    return Place(
        name=postcode.code,
        area_names=area_names,
        area_keys=tuple(map(build_search_key, (*area_names, postcode.region_code))),
        country_code=postcode.country_code,
        lat=postcode.lat,
        lng=postcode.lng,
        population=0,
    )


def list_exact_name_candidates(phrases: list[Phrase]) -> list[Candidate]:
    rows = db.session.execute(EXACT_NAME_STATEMENT, {"keys": [phrase.key for phrase in phrases]})
    return [
        Candidate(convert_town(row), phrase, is_exact=True)
        for row in rows.all()
        for phrase in phrases
        if phrase.key == row.key
    ]


def list_name_prefix_candidates(phrase: Phrase, country_code: str | None) -> list[Candidate]:
    parameters = {
        "prefix": phrase.key,
        "upper_bound": phrase.key + chr(sys.maxunicode),
        "includes_alternates": len(phrase.key) >= MIN_ALTERNATE_PREFIX_LENGTH,
        "country_code": country_code,
    }
    rows = db.session.execute(NAME_PREFIX_STATEMENT, parameters)
    return [Candidate(convert_town(row), phrase, is_exact=False) for row in rows.all()]


def list_postcode_candidates(phrases: list[Phrase]) -> list[Candidate]:
    keys = list_postcode_keys(phrases)
    if not keys:
        return []
    return [
        Candidate(convert_postcode(row), phrase, is_exact=True)
        for row in db.session.execute(POSTCODE_STATEMENT, {"keys": keys}).all()
        for phrase in phrases
        if matches_postcode(phrase, row.key, row.country_code)
    ]


def list_candidates(phrases: list[Phrase], country_code: str | None) -> list[Candidate]:
    candidates = list_exact_name_candidates(phrases) + list_postcode_candidates(phrases)
    for phrase in phrases:
        if phrase.is_trailing and phrase.key.isalpha() and len(phrase.key) >= MIN_PREFIX_LENGTH:
            candidates += list_name_prefix_candidates(phrase, country_code)
    return candidates
