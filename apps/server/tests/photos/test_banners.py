from uuid import uuid4

import pytest
from PIL import Image

from tests.factories.photos import create_cover_photo, decode_response_image, encode_image
from trotback.photos.banners import MAX_BANNER_BYTES


@pytest.fixture
def banner_path(pet):
    return f"/public/{pet.tag.code}/photo?crop=banner"


@pytest.mark.parametrize("size", [(1536, 2048), (2048, 300), (1, 1), (1, 2048)])
def test_banner_has_page_aspect_ratio(client, pet, banner_path, size):
    create_cover_photo(pet, encode_image(Image.new("RGB", size)))

    assert decode_response_image(client.get(banner_path)).size == (640, 400)


def test_banner_of_detailed_photo_fits_byte_limit(client, pet, banner_path):
    create_cover_photo(pet, encode_image(Image.effect_noise((800, 600), sigma=60)))

    response = client.get(banner_path)

    assert response.mimetype == "image/webp"
    assert len(response.data) <= MAX_BANNER_BYTES


def test_cached_banner_of_regenerated_tag_returns_404(client, owner_client, pet, banner_path):
    create_cover_photo(pet)
    etag = client.get(banner_path).headers["ETag"]

    owner_client.post(f"/pets/{pet.id}/tags", json={"id": str(uuid4())})

    assert client.get(banner_path, headers={"If-None-Match": etag}).status_code == 404
