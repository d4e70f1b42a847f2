import pytest

from tests.factories.messages import build_message_body
from tests.factories.pets import create_pet


@pytest.fixture
def page_path(client):
    return client.post(f"/t/{create_pet().tag.code}", data=build_message_body()).location


def test_page_offers_advice_and_private_link(client, page_path):
    html = client.get(page_path).text

    assert "keep them on a lead" in html
    assert 'id="private-link"' in html


@pytest.mark.parametrize(("reply_count", "has_hint"), [(2, False), (3, True)])
def test_hint_precedes_last_allowed_message(client, page_path, reply_count, has_hint):
    for _ in range(reply_count):
        client.post(page_path, data=build_message_body())

    assert ("one more message" in client.get(page_path).text) == has_hint


def test_page_explains_quarantine(client, page_path):
    client.post(page_path, data=build_message_body(body="bit.ly/x"))

    assert "Send it again without the link" in client.get(page_path).text


def test_page_escapes_sighting_location(client, page_path):
    client.post(page_path, data=build_message_body(seenLocation="<b>Park</b>"))

    assert "&lt;b&gt;Park&lt;/b&gt;" in client.get(page_path).text


def test_reply_after_report_keeps_text(client, page_path):
    client.post(f"{page_path}/report")

    response = client.post(page_path, data=build_message_body(body="Still here"))

    assert response.status_code == 403
    assert "Still here</textarea>" in response.text


def test_undo_reopens_conversation(client, page_path):
    client.post(f"{page_path}/report")

    client.post(f"{page_path}/undo-report")

    assert client.post(page_path, data=build_message_body()).status_code == 303
