from datetime import datetime, timedelta

import pytest
from sqlalchemy.exc import OperationalError

from tests.factories.lost_reports import create_lost_report
from tests.factories.messages import FINDER_TOKEN, build_message_body
from tests.factories.pets import create_pet


@pytest.fixture
def page_path(owner):
    return f"/t/{create_pet(owner).tag.code}"


def list_unread_counts(owner_client):
    return [item["unreadCount"] for item in owner_client.get("/inbox").json["items"]]


def test_submission_redirects_to_conversation(client, page_path):
    response = client.post(page_path, data=build_message_body(lat=""), follow_redirects=True)

    assert response.request.path.startswith("/conversations/")
    assert "Found near the park" in response.text


def test_refused_submission_keeps_text(client, page_path):
    response = client.post(page_path, data=build_message_body(senderName="x" * 61))

    assert "Keep this to 60 characters" in response.text
    assert "Found near the park</textarea>" in response.text


def test_repeated_submission_stores_one_message(client, owner_client, page_path):
    form = build_message_body(finderToken=FINDER_TOKEN)

    client.post(page_path, data=form)
    client.post(page_path, data=form)

    assert list_unread_counts(owner_client) == [1]


def test_new_text_in_submitted_form_stores_second_message(client, owner_client, page_path):
    form = build_message_body(finderToken=FINDER_TOKEN)

    client.post(page_path, data=form)
    client.post(page_path, data=form | {"body": "Now by the bandstand"})

    assert list_unread_counts(owner_client) == [2]


def test_second_scan_offers_conversation(client, page_path):
    client.get(page_path)
    conversation_path = client.post(page_path, data=build_message_body()).location

    assert conversation_path in client.get(page_path).text


def test_conversation_says_when_location_was_unavailable(client, page_path):
    form = build_message_body(shareLocation="on")

    assert "went without it" in client.post(page_path, data=form, follow_redirects=True).text


def test_rate_limited_submission_keeps_text(client, page_path):
    client.get(page_path)
    for _ in range(5):
        client.post(page_path, data=build_message_body())

    response = client.post(page_path, data=build_message_body(body="Sixth"))

    assert response.status_code == 429
    assert "Too many messages, try later" in response.text
    assert "Sixth</textarea>" in response.text


def test_database_outage_keeps_text(client, page_path, monkeypatch):
    def raise_connection_error(*args, **kwargs):
        raise OperationalError("SELECT", None, ConnectionError())

    with monkeypatch.context() as patch:
        patch.setattr("sqlalchemy.Engine.connect", raise_connection_error)
        response = client.post(page_path, data=build_message_body())

    assert response.status_code == 503
    assert "Found near the park</textarea>" in response.text


def test_oversized_submission_returns_413(client, page_path):
    assert client.post(page_path, data=build_message_body(body="x" * 70_000)).status_code == 413


def test_form_has_sighting_fields_only_while_pet_is_lost(client, page_path):
    lost_pet = create_pet()
    create_lost_report(lost_pet)

    assert 'name="seenLocation"' in client.get(f"/t/{lost_pet.tag.code}").text
    assert 'name="seenLocation"' not in client.get(page_path).text


def test_sighting_age_becomes_timestamp(client, owner_client, page_path):
    client.post(page_path, data=build_message_body(seenMinutesAgo="120"))

    message = owner_client.get("/inbox").json["items"][0]["lastMessage"]
    age = datetime.fromisoformat(message["sentAt"]) - datetime.fromisoformat(message["seenAt"])
    assert age // timedelta(minutes=1) == 120


def test_repeated_sighting_stores_one_message(client, owner_client, page_path):
    form = build_message_body(finderToken=FINDER_TOKEN, seenMinutesAgo="15")

    client.post(page_path, data=form)
    client.post(page_path, data=form)

    assert list_unread_counts(owner_client) == [1]
