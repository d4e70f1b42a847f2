import re
from datetime import timedelta

import pytest

from tests.factories.lost_reports import create_lost_report
from tests.factories.photos import create_cover_photo
from trotback.clock import get_current_time


@pytest.mark.parametrize(
    ("elapsed_time", "status", "expected_text"),
    [
        (timedelta(0), "open", "last seen near Headingley, just now"),
        (timedelta(minutes=90), "open", "last seen near Headingley, 1 hour ago"),
        (timedelta(days=61), "cancelled", "last seen 61 days ago"),
    ],
)
def test_tag_page_shows_lost_banner(client, elapsed_time, status, expected_text):
    report = create_lost_report(last_seen_at=get_current_time() - elapsed_time, status=status)

    assert f"<b>LOST</b> · {expected_text}" in client.get(f"/t/{report.pet.tag.code}").text


def test_page_escapes_description(client):
    report = create_lost_report(description='"><b>Shy</b>')

    html = client.get(f"/t/{report.public_code}").text

    assert "&lt;b&gt;Shy" in html
    assert "<b>Shy" not in html


def test_report_page_has_open_graph_tags(client):
    report = create_lost_report(description="Shy")
    create_cover_photo(report.pet)

    html = client.get(f"/t/{report.public_code}").text

    tags = dict(re.findall(r'property="og:(\w+)" content="([^"]*)"', html))
    assert tags["title"] == "LOST near Headingley: have you seen Biscuit?"
    assert (tags["url"], tags["description"]) == (report.url, "Shy")
    assert tags["image"] == report.url.replace("/t/", "/public/") + "/photo?w=1280"


@pytest.mark.parametrize("path_prefix", ["/t", "/public"])
def test_report_code_reveals_no_private_value(client, path_prefix):
    report = create_lost_report(lat=53.8194)
    pet = report.pet
    create_cover_photo(pet)

    text = client.get(f"{path_prefix}/{report.public_code}").text

    assert pet.name in text
    for private_value in (pet.tag.code, pet.id, pet.owner_id, report.id, report.lat):
        assert str(private_value) not in text
