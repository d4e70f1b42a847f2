import pytest


@pytest.mark.parametrize(
    ("path", "expected_heading"), [("/privacy", "Privacy notice"), ("/terms", "Terms of use")]
)
def test_page_is_served_without_a_session(client, path, expected_heading):
    assert f"<h1>{expected_heading}</h1>" in client.get(path).text
