import pytest

from tests.factories.messages import (
    contact_owner,
    get_first_thread_id,
    send_finder_reply,
    send_owner_reply,
)

pytestmark = pytest.mark.parametrize("reporter_role", ["owner", "finder"])
OTHER_ROLES = {"owner": "finder", "finder": "owner"}


@pytest.fixture
def send_report_request(client, owner_client, thread_token):
    def send_request(method, role):
        if role == "finder":
            return client.open(f"/finder-threads/{thread_token}/abuse-reports", method=method)
        thread_id = get_first_thread_id(owner_client)
        return owner_client.open(f"/threads/{thread_id}/abuse-reports", method=method)

    return send_request


@pytest.fixture(autouse=True)
def abuse_report(send_report_request, reporter_role):
    return send_report_request("POST", reporter_role).json


def test_report_closes_thread_for_both(client, owner_client, pet, thread_token):
    responses = [
        contact_owner(client, pet.tag.code),
        send_finder_reply(client, thread_token),
        send_owner_reply(owner_client),
    ]

    results = {(response.status_code, response.json["message"]) for response in responses}
    assert results == {(403, "This conversation is closed")}


def test_closed_thread_stays_readable(client, thread_token, reporter_role):
    thread = client.get(f"/finder-threads/{thread_token}").json

    assert (thread["reportedBy"], len(thread["messages"])) == ([reporter_role], 1)


def test_inbox_marks_closed_thread(owner_client):
    assert owner_client.get("/inbox").json["items"][0]["isClosed"]


def test_repeated_report_returns_first_report(send_report_request, reporter_role, abuse_report):
    assert send_report_request("POST", reporter_role).json == abuse_report


def test_reporter_can_undo_report(client, send_report_request, thread_token, reporter_role):
    send_report_request("DELETE", reporter_role)

    assert send_finder_reply(client, thread_token).status_code == 201


def test_other_role_cannot_undo_report(client, send_report_request, thread_token, reporter_role):
    send_report_request("DELETE", OTHER_ROLES[reporter_role])

    assert send_finder_reply(client, thread_token).status_code == 403
