"""Orders the places that a typed address may name."""

from typing import NamedTuple

from trotback.geocoding.address import Phrase
from trotback.geocoding.candidates import Candidate
from trotback.geocoding.countries import get_country_keys


class Rank(NamedTuple):
    """Compared field by field. The greater rank is listed first."""

    matched_word_count: int
    is_in_device_country: bool
    exact_word_count: int
    population: int


def compute_rank(candidate: Candidate, phrases: list[Phrase], country_code: str | None) -> Rank:
    """Count the words that match the candidate's name, region or country."""
    place, name_phrase, is_exact = candidate
    area_keys = [*place.area_keys, *get_country_keys(place.country_code)]
    matched_indexes = frozenset() if name_phrase.is_street_name else name_phrase.word_indexes
    exact_indexes = matched_indexes if is_exact else frozenset()
    for phrase in phrases:
        if phrase.word_indexes & name_phrase.word_indexes or phrase.is_street_name:
            continue
        if phrase.key in area_keys:
            matched_indexes |= phrase.word_indexes
            exact_indexes |= phrase.word_indexes
        elif phrase.is_trailing and any(key.startswith(phrase.key) for key in area_keys):
            matched_indexes |= phrase.word_indexes
    return Rank(
        matched_word_count=len(matched_indexes),
        is_in_device_country=place.country_code == country_code,
        exact_word_count=len(exact_indexes),
        population=place.population,
    )
