"""Splits a typed address into the phrases that may name a town, postcode, region or country."""

import re
from typing import NamedTuple

from trotback.geocoding.search_keys import join_words, split_words

MAX_WORD_COUNT = 20
MAX_PHRASE_WORD_COUNT = 7
STREET_SUFFIXES = {
    "ave", "avenue", "blvd", "boulevard", "close", "court", "crescent", "dr", "drive", "gardens",
    "highway", "hwy", "lane", "ln", "place", "rd", "road", "square", "st", "str", "strasse",
    "street", "terrace", "way",
}  # fmt: skip
STREET_PREFIX_PATTERN = re.compile(
    r"\b(the|rue|via|viale|calle|avenida|rua"
    r"|(rue|avenue|boulevard|route|calle|avenida|rua) d[aeou])$"
)
# For these countries the table holds only group 1 of a postcode as its key.
POSTCODE_PATTERNS_BY_COUNTRY = {
    "AZ": re.compile(r"az(\d{4})"),
    "BR": re.compile(r"(\d{5})\d{3}"),
    "CA": re.compile(r"([a-z]\d[a-z])\d[a-z]\d"),
    "GB": re.compile(r"([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}"),
    "HT": re.compile(r"ht(\d{4})"),
    "IE": re.compile(r"([a-z]\d[\dw])[a-z][a-z\d]{3}"),
    "LU": re.compile(r"l(\d{4})"),
    "LV": re.compile(r"lv(\d{4})"),
    "MD": re.compile(r"md(\d{4})"),
    "MT": re.compile(r"([a-z]{3})\d{4}"),
    "NL": re.compile(r"(\d{4})[a-z]{2}"),
    "US": re.compile(r"(\d{5})\d{4}"),
}


class Phrase(NamedTuple):
    """A run of consecutive words."""

    key: str
    typed_length: int
    word_indexes: frozenset[int]
    # True if the phrase ends the text, so that the user may still be typing it.
    is_trailing: bool
    # True for each word of "London Road".
    is_street_name: bool


def is_street_name(words: list[str], start: int, end: int) -> bool:
    return bool(
        STREET_PREFIX_PATTERN.search(" ".join(words[:start][-2:]))
        or (end < len(words) and words[end] in STREET_SUFFIXES)
        or (start > 0 and end == start + 1 and words[start] in STREET_SUFFIXES)
    )


def list_phrases(text: str) -> list[Phrase]:
    words = split_words(text)[-MAX_WORD_COUNT:]
    return [
        Phrase(
            key=join_words(words[start:end]),
            typed_length=sum(map(len, words[start:end])),
            word_indexes=frozenset(range(start, end)),
            is_trailing=end == len(words),
            is_street_name=is_street_name(words, start, end),
        )
        for start in range(len(words))
        for end in range(start + 1, min(start + MAX_PHRASE_WORD_COUNT, len(words)) + 1)
    ]


def truncate_postcode_key(key: str, country_code: str) -> str:
    """Return the part of `key` that the table holds for `country_code`."""
    pattern = POSTCODE_PATTERNS_BY_COUNTRY.get(country_code)
    match = pattern.fullmatch(key) if pattern else None
    return match[1] if match else key


def matches_postcode(phrase: Phrase, postcode_key: str, country_code: str) -> bool:
    if phrase.key == postcode_key:
        # "LS1 4" starts a postcode in LS1, and is not LS14.
        return country_code != "GB" or len(phrase.word_indexes) == 1
    return truncate_postcode_key(phrase.key, country_code) == postcode_key


def list_postcode_keys(phrases: list[Phrase]) -> list[str]:
    keys = {phrase.key for phrase in phrases if not phrase.key.isalpha()}
    truncated_keys = {
        truncate_postcode_key(key, country_code)
        for key in keys
        for country_code in POSTCODE_PATTERNS_BY_COUNTRY
    }
    return list(keys | truncated_keys)
