from datetime import timedelta

import pytest

from tests.factories.edits import build_edit_body
from tests.factories.lost_reports import create_lost_report
from tests.factories.pets import create_pet
from trotback.clock import get_current_time
from trotback.lost_reports.models import LostReportStatus

LAT, LNG = 53.8, -1.55
DEGREES_PER_KM = 1 / 111.195


def list_rows(client, **parameters):
    query = {"lat": LAT, "lng": LNG, "radius": 10} | parameters
    return client.get("/lost", query_string=query).json["items"]


def create_report_at(distance_km, pet=None, **columns):
    return create_lost_report(pet, lat=LAT + distance_km * DEGREES_PER_KM, lng=LNG, **columns)


def test_list_requires_session(client):
    assert client.get("/lost?lat=0&lng=0&radius=10").status_code == 401


@pytest.mark.parametrize(
    ("report_radius_km", "viewer_radius_km", "expected_count"),
    [(25, 25, 1), (10, 50, 0), (50, 10, 0)],
)
def test_report_must_be_within_both_radii(
    owner_client, report_radius_km, viewer_radius_km, expected_count
):
    create_report_at(20, radius_km=report_radius_km)

    assert len(list_rows(owner_client, radius=viewer_radius_km)) == expected_count


@pytest.mark.parametrize("status", [LostReportStatus.RESOLVED, LostReportStatus.CANCELLED])
def test_closed_report_is_not_listed(owner_client, status):
    create_report_at(1, status=status)

    assert list_rows(owner_client) == []


def test_rows_are_ordered_by_distance_then_recency(owner_client):
    create_report_at(4, create_pet(name="Far"))
    create_report_at(1, create_pet(name="Old"), last_seen_at=get_current_time() - timedelta(1))
    create_report_at(1, create_pet(name="Recent"))

    assert [row["name"] for row in list_rows(owner_client)] == ["Recent", "Old", "Far"]


def test_species_filter_omits_other_species(owner_client):
    create_report_at(1, create_pet(species="dog"))
    create_report_at(2, create_pet(species="cat"))

    assert [row["species"] for row in list_rows(owner_client, species="cat")] == ["cat"]


def test_species_filter_follows_edit_of_lost_pet(owner_client, owner):
    pet = create_pet(owner, species="dog")
    create_report_at(1, pet)

    owner_client.patch(f"/pets/{pet.id}", json=build_edit_body(species="cat"))

    assert [row["species"] for row in list_rows(owner_client, species="cat")] == ["cat"]


def test_own_pet_is_marked(owner_client, owner):
    create_report_at(1, create_pet(owner))
    create_report_at(2)

    assert [row["isOwnPet"] for row in list_rows(owner_client)] == [True, False]


@pytest.mark.parametrize(("public_fields", "expected_breed"), [(["breed"], "Beagle"), ([], None)])
def test_breed_follows_public_fields(owner_client, public_fields, expected_breed):
    create_report_at(1, create_pet(breed="Beagle", public_fields=public_fields))

    assert list_rows(owner_client)[0]["breed"] == expected_breed


def test_row_holds_no_private_identifier(owner_client):
    pet = create_pet()
    report = create_report_at(1, pet)

    [row] = list_rows(owner_client)

    assert row["publicCode"] == report.public_code
    for identifier in (pet.tag.code, str(pet.id), pet.owner_id):
        assert identifier not in str(row)


def test_positions_in_one_blurred_cell_have_equal_distance(owner_client):
    create_lost_report(lat=53.8151, lng=-1.5751)
    create_lost_report(lat=53.8249, lng=-1.5849)

    first_row, second_row = list_rows(owner_client)

    assert first_row["distanceKm"] == second_row["distanceKm"]


def test_distance_crosses_antimeridian(owner_client):
    create_lost_report(lat=-16.8, lng=-179.99)

    [row] = list_rows(owner_client, lat=-16.8, lng=179.99)

    assert round(row["distanceKm"], 1) == 2.1


@pytest.mark.parametrize(
    "parameters",
    [{"radius": 7}, {"lat": "inf"}, {"species": "fox"}, {"cursor": "é"}, {"cursor": "e30="}],
)
def test_invalid_query_is_rejected(owner_client, parameters):
    response = owner_client.get("/lost", query_string={"lat": 0, "lng": 0} | parameters)

    assert response.status_code == 422
