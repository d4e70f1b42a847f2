import pytest

from tests.factories.lost_reports import create_lost_report


@pytest.mark.parametrize(
    "text",
    [
        "7K3MQ-9XW01",
        " 7k3mq 9xwol ",
        "https://trotback.example/t/7K3MQ9XW01?fbclid=abc",
        "TROTBACK.EXAMPLE/T/7K3MQ9XW01",
    ],
)
def test_typed_code_redirects_to_profile(client, text):
    create_lost_report(public_code="7K3MQ9XW01")

    response = client.get("/find", query_string={"code": text})

    assert (response.status_code, response.location) == (303, "/t/7K3MQ9XW01")


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "Enter the 10 letters and numbers"),
        ("7K3MQ", "Enter the 10 letters and numbers"),
        ("7K3MQ-9XW01", "This tag is no longer active"),
    ],
)
def test_rejected_code_shows_reason(client, text, expected_message):
    response = client.get("/find", query_string={"code": text})

    assert response.status_code == 404
    assert expected_message in response.text


def test_rejected_text_stays_in_field_escaped(client):
    html = client.get("/find", query_string={"code": '"><b>7K3MQ'}).text

    assert 'value="&#34;&gt;&lt;b&gt;7K3MQ"' in html


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account"])
def test_home_page_links_to_legal_page(client, path):
    assert f'href="{path}"' in client.get("/").text
