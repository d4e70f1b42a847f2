import re

from tests.factories.pets import create_pet
from tests.factories.photos import create_cover_photo, decode_response_image

BROWSER_HEADERS = {"Accept": "text/html,*/*;q=0.8"}


def test_page_escapes_pet_name(client):
    html = client.get(f"/t/{create_pet(name='<b>Rex</b>').tag.code}").text

    assert "I’m &lt;b&gt;Rex&lt;/b&gt;" in html
    assert "<b>Rex" not in html


def test_page_sends_security_headers(client):
    headers = client.get(f"/t/{create_pet().tag.code}").headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "same-origin"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "noindex" in headers["X-Robots-Tag"]


def test_page_is_at_most_12_kb_compressed(client):
    response = client.get(f"/t/{create_pet().tag.code}", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
    assert len(response.data) <= 12_000


def test_page_of_unknown_code_shows_only_inactive_notice(client):
    response = client.get("/t/0000000000", headers=BROWSER_HEADERS)

    body_text = re.sub(r"<[^>]+>", "", response.text.partition("<body>")[2]).strip()
    assert (response.status_code, body_text) == (404, "This tag is no longer active")


def test_cropped_cover_links_to_whole_photo(client):
    pet = create_pet()
    create_cover_photo(pet)

    photo_path = re.search(r'href="(/public/[^"]+)"', client.get(f"/t/{pet.tag.code}").text)[1]

    assert decode_response_image(client.get(photo_path)).size == (400, 300)
