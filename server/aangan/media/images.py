"""Decodes untrusted images and re-encodes them without metadata."""

from io import BytesIO
from threading import Lock

from PIL import Image, ImageOps

from aangan.api.errors import ApiError, PayloadTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 40_000_000
MAX_EDGE_PIXELS = 1280
MAX_CHAT_PHOTO_BYTES = 1_000_000
CHAT_PHOTO_QUALITIES = (85, 70, 50, 30)
CATALOG_IMAGE_QUALITY = 82
THUMBNAIL_QUALITY = 60
# A lower value leaves visible bands in soft shadows.
THUMBNAIL_ALPHA_QUALITY = 80

# A PNG or WebP of 100 KB can decode to hundreds of MB, so a process decodes one image at a time.
_decode_lock = Lock()


def encode_chat_photo(content: bytes) -> bytes:
    """Return a JPEG within MAX_EDGE_PIXELS and MAX_CHAT_PHOTO_BYTES."""
    image = _decode_image(content, MAX_EDGE_PIXELS)
    if image.mode == "RGBA":
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    for quality in CHAT_PHOTO_QUALITIES:
        encoded = _encode_image(image, "JPEG", quality)
        if len(encoded) <= MAX_CHAT_PHOTO_BYTES:
            break
    return encoded


def encode_catalog_image(content: bytes) -> bytes:
    """Return a WebP within MAX_EDGE_PIXELS, with transparency preserved."""
    return _encode_image(_decode_image(content, MAX_EDGE_PIXELS), "WEBP", CATALOG_IMAGE_QUALITY)


def encode_thumbnail(content: bytes, max_edge_pixels: int) -> bytes:
    image = _decode_image(content, max_edge_pixels)
    return _encode_image(image, "WEBP", THUMBNAIL_QUALITY, alpha_quality=THUMBNAIL_ALPHA_QUALITY)


def _decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    """Return an upright RGB or RGBA image that fits `max_edge_pixels`. Never enlarges."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            # Only the header has been read so far.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            with _decode_lock:
                image = _load_scaled_pixels(source, max_edge_pixels)
                source.close()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError:
        raise PayloadTooLargeError("Choose a photo of at most 40 megapixels") from None
    except Exception:
        # Pillow's parsers raise unrelated types on corrupt input, such as IndexError for EXIF.
        raise ApiError(422, "invalid_image", "Choose a JPEG, PNG or WebP photo") from None
    image.info.clear()
    return image


def _load_scaled_pixels(source: Image.Image, max_edge_pixels: int) -> Image.Image:
    # A JPEG decodes at a reduced scale, which saves time and memory.
    source.draft(None, (max_edge_pixels, max_edge_pixels))
    source.load()
    mode = "RGBA" if source.has_transparency_data else "RGB"
    image = source if source.mode == mode else source.convert(mode)
    scale = min(1, max_edge_pixels / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS)


def _encode_image(image: Image.Image, image_format: str, quality: int, **options: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=quality, **options)
    return output.getvalue()
