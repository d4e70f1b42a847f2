from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from PIL import ExifTags, Image

from tests.factories.photos import decode_response_image, encode_image, upload_photo
from trotback.photos.jobs import delete_scheduled_media


@pytest.fixture
def round_trip_image(owner_client, pet):
    def upload_and_download(content, width=2048):
        photo_id = upload_photo(owner_client, pet, content).json["id"]
        return owner_client.get(f"/photos/{photo_id}?w={width}")

    return upload_and_download


@pytest.mark.parametrize("width", [160, 2048])
def test_served_image_has_no_metadata(round_trip_image, width):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "MARKER"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (53.0, 49.0, 16.0)}

    response = round_trip_image(encode_image(exif=exif, comment="MARKER"), width)

    assert b"MARKER" not in response.data
    assert not decode_response_image(response).getexif()


def test_upload_is_rotated_upright(round_trip_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_response_image(round_trip_image(encode_image(exif=exif))).size == (300, 400)


def test_long_edge_is_reduced_to_2048(round_trip_image):
    response = round_trip_image(encode_image(Image.new("RGB", (4096, 1000))))

    assert decode_response_image(response).size == (2048, 500)


@pytest.mark.parametrize(
    ("mode", "colour", "expected_grey"), [("RGBA", (0, 0, 0, 0), 255), ("I;16", 0x8000, 128)]
)
def test_png_keeps_its_visible_colour(round_trip_image, mode, colour, expected_grey):
    response = round_trip_image(encode_image(Image.new(mode, (8, 8), colour), "PNG"))

    assert decode_response_image(response).getpixel((4, 4)) == (expected_grey,) * 3


def test_heic_is_accepted(owner_client, pet):
    assert upload_photo(owner_client, pet, encode_image(image_format="HEIF")).status_code == 201


def test_gif_named_jpg_returns_415(owner_client, pet):
    assert upload_photo(owner_client, pet, encode_image(image_format="GIF")).status_code == 415


def test_truncated_jpeg_returns_422(owner_client, pet):
    assert upload_photo(owner_client, pet, encode_image()[:-500]).status_code == 422


def test_image_over_50_megapixels_is_refused(owner_client, pet):
    content = encode_image(Image.new("1", (10_000, 5_001)), "PNG")

    assert upload_photo(owner_client, pet, content).json["code"] == "image_pixel_count"


def test_replayed_upload_stores_one_file(owner_client, pet, media_store):
    photo_id = str(uuid4())
    upload_photo(owner_client, pet, id=photo_id)

    assert upload_photo(owner_client, pet, id=photo_id).status_code == 201
    assert len(media_store.files) == 1


def test_worker_keeps_file_of_committed_upload(owner_client, pet, media_store):
    upload_photo(owner_client, pet)

    with time_machine.travel(timedelta(hours=1)):
        delete_scheduled_media()

    assert len(media_store.files) == 1


def test_upload_stores_album_and_capture_time(owner_client, pet):
    photo = upload_photo(owner_client, pet, album="Été", takenAt="2024-03-01T09:30:00Z").json

    assert (photo["album"], photo["takenAt"]) == ("Été", "2024-03-01T09:30:00Z")
