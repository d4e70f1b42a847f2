"""Decodes uploads and encodes images that hold pixels only."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from trotback.photos.errors import CorruptImageError, ImagePixelCountError, UnsupportedImageError

ACCEPTED_FORMATS = ["JPEG", "PNG", "HEIF"]
MAX_EDGE_PIXELS = 2048
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 85
THUMBNAIL_QUALITY = 72

register_heif_opener()
# decode_image enforces the lower MAX_PIXEL_COUNT. Pillow's own limit would only add a warning.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int


def decode_image(content: bytes) -> Image.Image:
    """Return the upright pixels of an upload, judging its format by `content`."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImagePixelCountError(f"size={image.size} exceeds {MAX_PIXEL_COUNT} pixels")
        image.draft(None, (MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        ImageOps.exif_transpose(image, in_place=True)
    except UnidentifiedImageError as error:
        raise UnsupportedImageError(f"Image format is not in {ACCEPTED_FORMATS}") from error
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise CorruptImageError(f"Image decoder raised {type(error).__name__}") from error
    return image


def flatten_image(image: Image.Image) -> Image.Image:
    """Return an opaque image with 8 bits per channel. Transparent pixels become white."""
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        # A copy of a 50-megapixel image takes 200 MB.
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        srgb_profile = ImageCms.createProfile("sRGB")
        transform = ImageCms.buildTransform(BytesIO(icc_profile), srgb_profile, image.mode, "RGB")
    except ImageCms.PyCMSError:
        # Viewers ignore a profile that is invalid or does not match the pixels.
        return image.convert("RGB")
    return transform.apply(image)


def sanitize_image(content: bytes) -> EncodedImage:
    """Re-encode an upload as an upright sRGB JPEG without metadata."""
    decoded_image = decode_image(content)
    image = flatten_image(decoded_image)
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    image = convert_to_srgb(image, decoded_image.info.get("icc_profile"))
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return EncodedImage(output.getvalue(), image.width, image.height)


def create_thumbnail(jpeg_content: bytes, width: int) -> bytes:
    """Return a WebP of a sanitized JPEG that is at most `width` pixels wide."""
    image = Image.open(BytesIO(jpeg_content), formats=["JPEG"])
    image.draft(None, (width, 1))
    image.thumbnail((width, MAX_EDGE_PIXELS))
    output = BytesIO()
    image.save(output, "WEBP", quality=THUMBNAIL_QUALITY)
    return output.getvalue()
