import pytest

from tests.factories.places import create_place
from trotback.geocoding.geometry import blur_coordinate
from trotback.geocoding.service import find_area_label


def test_get_nearest_place_returns_closest_town(client):
    create_place("Leeds", 53.7965, -1.5479)
    create_place("Pudsey", 53.7954, -1.6613)

    response = client.get("/places/nearest?lat=53.8&lng=-1.64")

    assert response.json["place"]["label"] == "Pudsey, England, United Kingdom"


def test_get_nearest_place_returns_null_if_no_town_is_near(client):
    create_place("Leeds", 53.7965, -1.5479)

    assert client.get("/places/nearest?lat=56&lng=3").json == {"place": None}


@pytest.mark.parametrize("query", ["lat=91&lng=0", "lat=0&lng=181", "lat=nan&lng=0", "lat=0"])
def test_get_nearest_place_rejects_invalid_coordinates(client, query):
    assert client.get(f"/places/nearest?{query}").status_code == 422


def test_find_area_label_crosses_antimeridian():
    create_place("Waiyevo", -16.79, -179.98, country_code="FJ")

    assert find_area_label(-16.8, 179.99) == "Waiyevo"


def test_find_area_label_is_constant_within_a_blurred_cell():
    create_place("South", 53.79, -1.55)
    create_place("North", 53.811, -1.55)

    assert find_area_label(53.796, -1.55) == find_area_label(53.804, -1.55)


@pytest.mark.parametrize(
    ("value", "expected"), [(53.8213, "53.82"), (-1.579, "-1.58"), (-0.004, "0.0")]
)
def test_blur_coordinate_rounds_to_two_decimals(value, expected):
    assert str(blur_coordinate(value)) == expected
