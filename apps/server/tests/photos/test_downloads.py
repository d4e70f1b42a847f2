import pytest

from tests.factories.pets import create_pet
from tests.factories.photos import create_photo, decode_response_image


@pytest.mark.parametrize(
    ("width", "expected_width"), [(1, 160), (161, 320), (640, 400), (9999, 400)]
)
def test_width_rounds_up_without_enlarging(owner, owner_client, width, expected_width):
    photo = create_photo(create_pet(owner))

    response = owner_client.get(f"/photos/{photo.id}?w={width}")

    assert decode_response_image(response).width == expected_width


def test_matching_etag_returns_304(owner, owner_client):
    path = f"/photos/{create_photo(create_pet(owner)).id}?w=160"
    etag = owner_client.get(path).headers["ETag"]

    assert owner_client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_owner_photo_is_cacheable_only_by_its_session(owner_client, pet):
    response = owner_client.get(f"/photos/{create_photo(pet).id}")

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"
    assert "Authorization" in response.vary
