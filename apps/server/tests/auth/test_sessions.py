from datetime import timedelta

import time_machine


def test_logout_ends_session(owner_client):
    owner_client.post("/auth/logout")

    assert owner_client.get("/account").status_code == 401


def test_logout_keeps_other_device_signed_in(owner, owner_client, create_client):
    create_client(owner).post("/auth/logout")

    assert owner_client.get("/account").status_code == 200


def test_session_expires_after_a_year_unused(owner_client):
    with time_machine.travel(timedelta(days=366)):
        assert owner_client.get("/account").status_code == 401


def test_use_extends_session(owner_client):
    with time_machine.travel(timedelta(days=300)):
        owner_client.get("/account")

    with time_machine.travel(timedelta(days=600)):
        assert owner_client.get("/account").status_code == 200
