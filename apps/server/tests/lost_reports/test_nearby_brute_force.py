"""Compares GET /lost, page by page, with a haversine over every report."""

import math
from datetime import UTC, datetime
from random import Random

import pytest

from tests.factories.lost_reports import create_lost_report
from tests.factories.pets import create_pet

RADII_KM = (5, 10, 25, 50)
REPORT_COUNT = 150
QUERY_COUNT = 25
PAGE_SIZE = 30


def compute_distance_km(lat, lng, report):
    lat_term = math.sin(math.radians(report.public_lat - lat) / 2) ** 2
    lng_term = math.sin(math.radians(report.public_lng - lng) / 2) ** 2
    cosines = math.cos(math.radians(lat)) * math.cos(math.radians(report.public_lat))
    # Longitudes 180 and -180, or any two at a pole, are one point and must tie.
    return round(2 * 6371 * math.asin(math.sqrt(lat_term + cosines * lng_term)), 6)


def generate_position(random, center_lat, center_lng):
    """Mix tight and wide spreads, so that ties and every search radius occur."""
    spread = random.choice([0.01, 0.05, 0.4])
    lat = center_lat + random.uniform(-spread, spread)
    if abs(lat) > 90:
        lat = math.copysign(180, lat) - lat
    lng = center_lng + random.uniform(-spread, spread) / math.cos(math.radians(lat))
    return lat, math.remainder(lng, 360)


def compute_expected_pages(reports, lat, lng, radius, species):
    rows = sorted(
        (distance_km, -report.last_seen_at.timestamp(), report.id, report.public_code)
        for report in reports
        if (distance_km := compute_distance_km(lat, lng, report)) <= min(radius, report.radius_km)
        and species in (None, report.pet.species)
    )
    codes = [code for *_, code in rows]
    return [codes[index : index + PAGE_SIZE] for index in range(0, len(codes) or 1, PAGE_SIZE)]


def fetch_pages(client, query):
    cursor = None
    while True:
        page = client.get("/lost", query_string=query | {"cursor": cursor}).json
        yield [row["publicCode"] for row in page["items"]]
        if not (cursor := page["nextCursor"]):
            return


@pytest.mark.parametrize("center", [(53.8, -1.55), (0, 0), (-16.8, 180), (89.99, 179), (-90, 0)])
def test_pages_equal_brute_force(owner_client, owner, center):
    random = Random(str(center))
    reports = [
        create_lost_report(
            create_pet(owner, species=random.choice(["dog", "cat"])),
            *generate_position(random, *center),
            radius_km=random.choice(RADII_KM),
            last_seen_at=datetime(2026, 1, random.randint(1, 3), tzinfo=UTC),
        )
        for _ in range(REPORT_COUNT)
    ]

    for _ in range(QUERY_COUNT):
        lat, lng = generate_position(random, *center)
        species = random.choice([None, "cat"])
        query = {"lat": lat, "lng": lng, "radius": random.choice(RADII_KM), "species": species}

        assert list(fetch_pages(owner_client, query)) == compute_expected_pages(reports, **query)
