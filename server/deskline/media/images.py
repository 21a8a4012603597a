"""Images: validation by decoding, and re-encoding as upright JPEG with no metadata.

Pillow is imported on first use, because most processes never need its memory.
"""

from __future__ import annotations

from dataclasses import dataclass
from io import BytesIO
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from PIL import Image

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF")
MAX_DECODED_PIXEL_COUNT = 52_000_000
FULL_SIZE_PX = 2560
THUMBNAIL_SIZE_PX = 800
JPEG_QUALITY = 85


class UndecodableImageError(Exception):
    pass


@dataclass(frozen=True)
class Jpeg:
    content: bytes
    width: int
    height: int


def convert_image(content: bytes, max_size_px: int) -> Jpeg:
    """Return `content` as a JPEG whose longer side is at most `max_size_px`."""
    from PIL import Image

    try:
        source = _decode_image(content, max_size_px)
    except (OSError, ValueError, EOFError, SyntaxError, Image.DecompressionBombError) as error:
        raise UndecodableImageError(repr(error)) from error
    # A new image inherits no EXIF, XMP or comment, and gives transparent pixels a background.
    image = Image.new("RGB", source.size, "white")
    image.paste(source, mask=source)
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=source.info.get("icc_profile"))
    return Jpeg(output.getvalue(), *image.size)


def _decode_image(content: bytes, max_size_px: int) -> Image.Image:
    from PIL import Image, ImageOps
    from pillow_heif import register_heif_opener

    register_heif_opener()
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # A JPEG can be decoded at a fraction of its size.
        image.draft(None, (max_size_px, max_size_px))
        if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
            raise ValueError(f"size {image.size} exceeds {MAX_DECODED_PIXEL_COUNT} pixels")
        # The profile of a grey or CMYK image does not describe the RGB result.
        if image.mode not in ("RGB", "RGBA"):
            image.info.pop("icc_profile", None)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    upright_image.thumbnail((max_size_px, max_size_px))
    return upright_image
