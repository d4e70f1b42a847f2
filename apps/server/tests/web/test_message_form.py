import pytest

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
