"""The cover on the finder's page: cropped as the page shows it, and limited in bytes."""

from io import BytesIO

from PIL import Image, ImageOps

# These two match the .cover rule in web/assets/profile.css.
BANNER_ASPECT_RATIO = 8 / 5
BANNER_CENTERING = (0.5, 0.3)
# Under half a second at 400 kbit/s. Grass and long fur take twice this at the first encoding.
MAX_BANNER_BYTES = 22_000
# Width and WebP quality, best first.
BANNER_ENCODINGS = ((640, 72), (640, 45), (480, 45), (400, 40), (320, 30))


def create_banner(jpeg_content: bytes) -> bytes:
    """Return the first encoding of a sanitized JPEG that fits MAX_BANNER_BYTES, else the last."""
    image = Image.open(BytesIO(jpeg_content), formats=["JPEG"])
    max_width = max(width for width, _ in BANNER_ENCODINGS)
    image.draft(None, (max_width, max_width))
    for width, quality in BANNER_ENCODINGS:
        size = (width, round(width / BANNER_ASPECT_RATIO))
        output = BytesIO()
        ImageOps.fit(image, size, centering=BANNER_CENTERING).save(output, "WEBP", quality=quality)
        if output.tell() <= MAX_BANNER_BYTES:
            break
    return output.getvalue()
