import pytest

from tests.factories.places import create_place

OPT_IN_BODY = {"lostAlertsEnabled": True, "homeLat": 53.81946, "homeLng": -1.57641}


def get_home_area(client):
    account = client.get("/account").json
    return account["homeLat"], account["homeLng"], account["homeAreaLabel"]


def test_alerts_are_off_by_default(owner_client):
    assert owner_client.get("/account").json["lostAlertsEnabled"] is False


def test_opt_in_stores_rounded_home_with_its_town(owner_client):
    create_place("Headingley", 53.82, -1.58)

    owner_client.patch("/account", json=OPT_IN_BODY)

    assert get_home_area(owner_client) == (53.82, -1.58, "Headingley")


def test_home_far_from_any_town_has_no_label(owner_client):
    create_place()
    owner_client.patch("/account", json=OPT_IN_BODY)

    owner_client.patch("/account", json={"homeLat": 0, "homeLng": 0})

    assert get_home_area(owner_client) == (0, 0, None)


def test_opt_out_erases_home_area(owner_client):
    create_place()
    owner_client.patch("/account", json=OPT_IN_BODY)

    owner_client.patch("/account", json={"lostAlertsEnabled": False})

    assert get_home_area(owner_client) == (None, None, None)


def test_alert_radius_is_stored(owner_client):
    owner_client.patch("/account", json={"alertRadiusKm": 25})

    assert owner_client.get("/account").json["alertRadiusKm"] == 25


@pytest.mark.parametrize(
    "body",
    [
        {"lostAlertsEnabled": True},
        {"lostAlertsEnabled": True, "homeLat": 53.8},
        {"homeLat": 53.8, "homeLng": -1.5},
        OPT_IN_BODY | {"homeLat": 91},
        {"alertRadiusKm": 7},
        {"distanceUnit": "yd"},
    ],
)
def test_invalid_settings_are_refused(owner_client, body):
    expected_account = owner_client.get("/account").json

    response = owner_client.patch("/account", json=body)

    assert response.status_code == 422
    assert owner_client.get("/account").json == expected_account
