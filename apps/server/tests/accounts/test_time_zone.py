from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import func, select

from trotback.accounts import time_zones
from trotback.clock import get_current_time
from trotback.database import db


@pytest.mark.parametrize(
    "name", ["Europe/London", "Asia/Calcutta", "Europe/Kiev", "US/Pacific", "Etc/GMT+5", "UTC"]
)
def test_stored_name_gives_the_same_time_in_python_and_postgresql(owner_client, name):
    now = get_current_time()
    expected_time = now.astimezone(ZoneInfo(name)).replace(tzinfo=None)

    stored_name = owner_client.patch("/account", json={"timeZone": name}).json["timeZone"]

    assert now.astimezone(ZoneInfo(stored_name)).replace(tzinfo=None) == expected_time
    assert db.session.scalar(select(func.timezone(stored_name, now))) == expected_time


def test_alias_that_postgresql_lacks_is_stored_under_its_canonical_name(owner_client, monkeypatch):
    monkeypatch.setattr(time_zones, "load_supported_names", lambda: {"Asia/Kolkata"})

    response = owner_client.patch("/account", json={"timeZone": "Asia/Calcutta"})

    assert response.json["timeZone"] == "Asia/Kolkata"


@pytest.mark.parametrize("name", ["", "Mars/Olympus", "Europe", "GMT+05:30", "../UTC", None])
def test_unknown_name_is_refused(owner_client, name):
    assert owner_client.patch("/account", json={"timeZone": name}).status_code == 422
