"""Selects the towns and postcodes that the phrases of an address may name."""

import sys
from typing import Any, NamedTuple

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Row,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    func,
    or_,
    select,
    true,
)

from trotback.database import db
from trotback.geocoding.address import Phrase, list_postcode_keys, matches_postcode
from trotback.geocoding.models import Postcode, Town, TownName
from trotback.geocoding.search_keys import build_search_key

MIN_PREFIX_LENGTH = 3
# A shorter prefix matches some foreign spelling of most large cities.
MIN_ALTERNATE_PREFIX_LENGTH = 5
MAX_PREFIX_MATCH_COUNT = 20


def build_prefix_filter(
    key: SQLColumnExpression[str], prefix: ColumnElement[str]
) -> ColumnElement[bool]:
    """Select the keys that extend `prefix`, as a range that a prepared statement can index."""
    return and_(key > prefix, key < prefix.concat(chr(sys.maxunicode)))


EXACT_NAME_STATEMENT = (
    select(Town.__table__, TownName.key)
    .join(TownName, TownName.town_id == Town.id)
    .where(TownName.key == any_(bindparam("keys")))
)
PREFIXES = func.unnest(bindparam("keys", type_=ARRAY(Text))).table_valued("key").render_derived()
PREFIX_MATCHES = (
    select(TownName.town_id)
    .where(
        build_prefix_filter(TownName.key, PREFIXES.c.key),
        or_(~TownName.is_alternate, func.length(PREFIXES.c.key) >= MIN_ALTERNATE_PREFIX_LENGTH),
    )
    .order_by(TownName.country_code != bindparam("country_code"), TownName.population.desc())
    .limit(MAX_PREFIX_MATCH_COUNT)
    .lateral()
)
NAME_PREFIX_STATEMENT = (
    select(Town.__table__, PREFIXES.c.key)
    .select_from(PREFIXES)
    .join(PREFIX_MATCHES, true())
    .join(Town, Town.id == PREFIX_MATCHES.c.town_id)
)
POSTCODE_STATEMENT = select(Postcode.__table__).where(Postcode.key == any_(bindparam("keys")))
POSTCODE_PREFIX_STATEMENT = (
    select(Postcode.__table__)
    .where(
        build_prefix_filter(Postcode.key, bindparam("key", type_=Text)),
        Postcode.country_code == bindparam("country_code"),
    )
    .order_by(Postcode.key)
    .limit(MAX_PREFIX_MATCH_COUNT)
)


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


def list_town_candidates(
    phrases: list[Phrase], country_code: str | None, *, is_exact: bool
) -> list[Candidate]:
    keys = [phrase.key for phrase in phrases if not phrase.key.isdigit()]
    statement = EXACT_NAME_STATEMENT if is_exact else NAME_PREFIX_STATEMENT
    rows = db.session.connection().execute(statement, {"keys": keys, "country_code": country_code})
    places = [(row.key, convert_town(row)) for row in rows.all()]
    return [
        Candidate(place, phrase, is_exact)
        for key, place in places
        for phrase in phrases
        if phrase.key == key
    ]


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


def list_postcode_completions(phrases: list[Phrase], country_code: str | None) -> list[Candidate]:
    """Complete a text that is only the start of a postcode in the device's country."""
    phrase = next((phrase for phrase in phrases if 0 in phrase.word_indexes), None)
    if phrase is None or phrase.key.isalpha():
        return []
    parameters = {"key": phrase.key, "country_code": country_code}
    rows = db.session.execute(POSTCODE_PREFIX_STATEMENT, parameters)
    return [Candidate(convert_postcode(row), phrase, is_exact=False) for row in rows]


def list_candidates(phrases: list[Phrase], country_code: str | None) -> list[Candidate]:
    prefixes = [
        phrase
        for phrase in phrases
        if phrase.is_trailing and phrase.typed_length >= MIN_PREFIX_LENGTH
    ]
    return [
        *list_town_candidates(phrases, country_code, is_exact=True),
        *list_town_candidates(prefixes, country_code, is_exact=False),
        *list_postcode_candidates(phrases),
        *list_postcode_completions(prefixes, country_code),
    ]
