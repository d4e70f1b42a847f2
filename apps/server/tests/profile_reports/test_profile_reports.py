from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories.pets import create_pet
from trotback.database import db
from trotback.profile_reports.models import ProfileAbuseReport


@pytest.fixture
def code():
    return create_pet().tag.code


def build_report_body(**fields):
    return {"id": str(uuid4()), "reason": "scam", "details": "Asks for money"} | fields


def list_report_details():
    return db.session.scalars(select(ProfileAbuseReport.details)).all()


def test_replayed_report_is_stored_once(client, code):
    body = build_report_body()
    client.post(f"/public/{code}/abuse-reports", json=body)

    assert client.post(f"/public/{code}/abuse-reports", json=body).status_code == 201
    assert list_report_details() == ["Asks for money"]


def test_report_of_inactive_code_returns_404(client):
    response = client.post("/public/0000000000/abuse-reports", json=build_report_body())

    assert response.status_code == 404


def test_api_and_form_share_rate_limit(client, code):
    for _ in range(10):
        client.post(f"/public/{code}/abuse-reports", json=build_report_body())

    response = client.post(f"/report/{code}", data=build_report_body())

    assert response.status_code == 429
    assert "Too many reports, try later" in response.text


def test_form_stores_report(client, code):
    response = client.post(f"/report/{code}", data=build_report_body(), follow_redirects=True)

    assert "We have your report" in response.text
    assert list_report_details() == ["Asks for money"]


def test_form_without_reason_keeps_details(client, code):
    response = client.post(f"/report/{code}", data=build_report_body(reason=""))

    assert "Choose a reason" in response.text
    assert "Asks for money</textarea>" in response.text


def test_public_page_links_to_form(client, code):
    assert f'href="/report/{code}"' in client.get(f"/t/{code}").text
