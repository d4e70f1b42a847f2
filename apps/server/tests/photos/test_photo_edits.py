import pytest

from tests.factories.edits import build_edit_body
from tests.factories.pets import create_pet
from tests.factories.photos import create_photo


@pytest.fixture
def photo_path(pet):
    return f"/photos/{create_photo(pet, album='Walks').id}"


def test_caption_is_trimmed(owner_client, photo_path):
    response = owner_client.patch(photo_path, json=build_edit_body(caption=" First snow "))

    assert response.json["caption"] == "First snow"


def test_blank_album_is_cleared(owner_client, photo_path):
    assert owner_client.patch(photo_path, json=build_edit_body(album="  ")).json["album"] is None


@pytest.mark.parametrize(
    ("field_name", "length", "expected_status"),
    [("caption", 200, 200), ("caption", 201, 422), ("album", 40, 200), ("album", 41, 422)],
)
def test_text_limit_counts_code_points(
    owner_client, photo_path, field_name, length, expected_status
):
    body = build_edit_body() | {field_name: "🐕" * length}

    assert owner_client.patch(photo_path, json=body).status_code == expected_status


def test_later_edit_wins_for_each_field(owner_client, photo_path):
    owner_client.patch(photo_path, json=build_edit_body(minutes_ago=5, caption="Later"))

    body = build_edit_body(minutes_ago=10, caption="Earlier", album="Snow")
    photo = owner_client.patch(photo_path, json=body).json

    assert (photo["caption"], photo["album"]) == ("Later", "Snow")


def test_edit_of_another_users_photo_returns_404(owner_client):
    path = f"/photos/{create_photo(create_pet()).id}"

    assert owner_client.patch(path, json=build_edit_body(caption="Mine")).status_code == 404
