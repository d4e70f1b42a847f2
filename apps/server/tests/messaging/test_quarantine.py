import pytest

from tests.factories.messages import contact_owner, get_first_thread_id, send_owner_reply
from trotback.messaging.links import contains_link


@pytest.mark.parametrize(
    "text",
    [
        "https://example.com/x",
        "bit.ly/x",
        "WWW.example.com",
        "Pay at example.org.",
        "look...example.net",
        "shop.example.co.uk/pay",
        "example\uff0e\uff43\uff4f\uff4d",
        "sam@example.com or example.io",
        "sam@https://example.test",
    ],
)
def test_contains_link(text):
    assert contains_link(text)


@pytest.mark.parametrize(
    "text",
    [
        "Found your dog.It is safe",
        "Found your dog.Come quickly",
        "sam@example.com",
        "sam.net@mail.example.com",
        "51.5074, -0.1278",
        "51.5074/-0.1278",
        "St.John's Rd at 5 p.m.",
        "Awww.so friendly",
    ],
)
def test_contains_no_link(text):
    assert not contains_link(text)


@pytest.mark.parametrize("field_name", ["body", "senderName", "seenLocation"])
def test_link_is_absent_from_inbox(client, owner_client, pet, field_name):
    response = contact_owner(client, pet.tag.code, **{field_name: "bit.ly/x"})

    assert response.json["message"]["isQuarantined"]
    assert "bit.ly" not in owner_client.get("/inbox").text


def test_thread_keeps_quarantined_text_and_coordinates(client, owner_client, pet):
    contact_owner(client, pet.tag.code, body="bit.ly/x", lat=53.8, lng=-1.5)

    message = owner_client.get(f"/threads/{get_first_thread_id(owner_client)}").json["messages"][0]
    assert (message["isQuarantined"], message["body"], message["lat"]) == (True, "bit.ly/x", 53.8)


@pytest.mark.usefixtures("thread_token")
def test_owner_reply_with_link_returns_422(owner_client):
    response = send_owner_reply(owner_client, body="See example.com")

    assert (response.status_code, response.json["code"]) == (422, "reply_contains_link")
