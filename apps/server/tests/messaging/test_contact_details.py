import pytest

from tests.factories.messages import contact_owner
from trotback.messaging.contact_details import parse_contact_details


@pytest.mark.parametrize(
    "text",
    [
        "07700 900123",
        "+44 (0)7700 900-123",
        "(+44) 7700.900.123",
        "(202) 555-0143 ext. 12",
        "030/1234567",
        "sam.o'neil+pets@example.com",
    ],
)
def test_valid_contact_is_unchanged(text):
    assert parse_contact_details(text) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("\u202a+44\u00a07700\u2011900123\u202c", "+44 7700-900123"),
        ("\uff10\uff17\uff17\u0660\u0660900123", "07700900123"),
        ("Tel: 07700 900123.", "07700 900123"),
        ("Sam <sam@Example.com>", "sam@example.com"),
    ],
)
def test_pasted_contact_is_normalized(text, expected):
    assert parse_contact_details(text) == expected


@pytest.mark.parametrize("text", ["call me", "123", "sam@", "example.com/x", "**21*07700900123#"])
def test_invalid_contact_returns_field_error(client, pet, text):
    response = contact_owner(client, pet.tag.code, contactShared=text)

    assert response.json["fields"] == {"contactShared": "Enter one phone number or email"}
