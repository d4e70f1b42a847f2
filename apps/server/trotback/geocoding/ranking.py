"""Orders the places that a typed address may name."""

from typing import NamedTuple

from trotback.geocoding.address import Phrase
from trotback.geocoding.candidates import Candidate, Place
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
        if phrase.is_street_name or not phrase.word_indexes.isdisjoint(name_phrase.word_indexes):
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


def rank_places(
    candidates: list[Candidate], phrases: list[Phrase], country_code: str | None
) -> list[Place]:
    """Return the places of `candidates`, best first. A place may repeat."""
    candidates = [item for item in candidates if not item.phrase.is_street_name] or candidates
    ranked = sorted(
        candidates, key=lambda item: compute_rank(item, phrases, country_code), reverse=True
    )
    # For "Hyde Park, London", the many Hyde Parks abroad must not displace London.
    domestic = [
        item for item in ranked if item.is_exact and item.place.country_code == country_code
    ]
    return [item.place for item in ranked[:1] + domestic[:1] + ranked[1:]]
