import pytest

from tests.factories.places import create_place


def search_labels(client, text, **parameters):
    response = client.get("/places", query_string={"q": text} | parameters)
    return [place["label"] for place in response.json["items"]]


@pytest.fixture
def portland_towns():
    create_place("Portland", region="Oregon", country_code="US", population=650_000)
    create_place("Portland", region="Maine", country_code="US", population=66_000)
    create_place("Portland", region="Dorset", country_code="GB", population=12_000)


@pytest.mark.usefixtures("portland_towns")
def test_search_orders_by_population(client):
    assert search_labels(client, "Portland") == [
        "Portland, Oregon, United States",
        "Portland, Maine, United States",
        "Portland, Dorset, United Kingdom",
    ]


@pytest.mark.usefixtures("portland_towns")
def test_device_country_outranks_population(client):
    assert search_labels(client, "Portl", country="gb")[0] == "Portland, Dorset, United Kingdom"


@pytest.mark.usefixtures("portland_towns")
@pytest.mark.parametrize("text", ["Portland, Maine", "portland mai", "Maine Portland"])
def test_typed_region_outranks_device_country(client, text):
    assert search_labels(client, text, country="GB")[0] == "Portland, Maine, United States"


def test_complete_name_outranks_prefix_of_larger_town(client):
    create_place("Ware", population=1000)
    create_place("Wareham", population=9000)

    assert search_labels(client, "ware")[0] == "Ware, England, United Kingdom"


def test_street_name_is_not_suggested_as_town(client):
    for name in ("London", "Street", "Leeds"):
        create_place(name)

    assert search_labels(client, "1 London Street, Leeds") == ["Leeds, England, United Kingdom"]


def test_town_in_device_country_follows_best_match(client):
    create_place("London")
    create_place("Hyde Park", region="Utah", country_code="US")
    create_place("Hyde Park", region="Vermont", country_code="US")

    labels = search_labels(client, "Hyde Park, London", country="GB")

    assert labels[1] == "London, England, United Kingdom"


@pytest.mark.parametrize("text", ["%", "___", "🐕", "Atlantis"])
def test_search_without_match_returns_no_items(client, text):
    create_place("Leeds")

    assert search_labels(client, text) == []


@pytest.mark.parametrize("query", ["", "q=+", "q=a%00", f"q={'a' * 201}", "q=a&country=GBR"])
def test_search_rejects_invalid_query(client, query):
    assert client.get(f"/places?{query}").status_code == 422
