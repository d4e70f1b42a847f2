"""Serves a photo at one of a few widths. Thumbnails are cached in the media store."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Any

from flask import Response, request

from trotback.dependencies import get_dependencies
from trotback.photos.banners import create_banner
from trotback.photos.errors import PhotoNotFoundError
from trotback.photos.images import create_thumbnail
from trotback.photos.media_store import MediaStore
from trotback.thread_pool import run_in_thread_pool

logger = logging.getLogger(__name__)

ORIGINAL_FILE_NAME = "original.jpg"
THUMBNAIL_WIDTHS = (160, 320, 640, 1280)
IMAGE_RESPONSE_DOCUMENTATION: dict[int | str, Any] = {
    200: {"description": "The image", "content": {"image/jpeg": {}, "image/webp": {}}},
    304: {"description": "The ETag matches"},
}


@dataclass(frozen=True)
class ThumbnailVariant:
    file_name: str
    encode: Callable[[bytes], bytes]


BANNER_VARIANT = ThumbnailVariant("banner.webp", create_banner)


def find_thumbnail_variant(requested_width: int) -> ThumbnailVariant | None:
    """Return None if `requested_width` exceeds every thumbnail's."""
    for width in THUMBNAIL_WIDTHS:
        if width >= requested_width:
            return ThumbnailVariant(f"{width}.webp", partial(create_thumbnail, width=width))
    return None


def read_original(media_store: MediaStore, storage_key: str) -> bytes:
    content = media_store.read_file(storage_key, ORIGINAL_FILE_NAME)
    if content is None:
        raise PhotoNotFoundError(f"No {ORIGINAL_FILE_NAME} for storage_key={storage_key}")
    return content


def cache_thumbnail(media_store: MediaStore, storage_key: str, variant: ThumbnailVariant) -> bytes:
    thumbnail = variant.encode(read_original(media_store, storage_key))
    try:
        media_store.write_file(storage_key, variant.file_name, thumbnail)
    except OSError:
        logger.exception("Cannot cache %s for storage_key=%s", variant.file_name, storage_key)
    # The worker may have deleted the photo's files while the thumbnail was being encoded.
    if media_store.read_file(storage_key, ORIGINAL_FILE_NAME) is None:
        media_store.delete_files(storage_key)
    return thumbnail


def read_thumbnail(media_store: MediaStore, storage_key: str, variant: ThumbnailVariant) -> bytes:
    return media_store.read_file(storage_key, variant.file_name) or run_in_thread_pool(
        lambda: cache_thumbnail(media_store, storage_key, variant)
    )


def build_photo_response(storage_key: str, variant: ThumbnailVariant | None) -> Response:
    """Answer with `variant`, the original if it is None, or 304. The caller has authorized this."""
    media_store = get_dependencies().media_store
    etag = f"{storage_key}-{variant.file_name if variant else ORIGINAL_FILE_NAME}"
    if request.if_none_match.contains_weak(etag):
        response = Response(status=304)
    elif variant is None:
        response = Response(read_original(media_store, storage_key), mimetype="image/jpeg")
    else:
        thumbnail = read_thumbnail(media_store, storage_key, variant)
        response = Response(thumbnail, mimetype="image/webp")
    response.set_etag(etag)
    # Every use is revalidated, so that a revoked code stops serving the photo at once.
    response.headers["Cache-Control"] = "private, no-cache"
    return response
