"""Turns uploaded bytes into pixels, within fixed limits."""

import hashlib
import struct
from io import BytesIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from repbook.check_images.rejection import ImageRejectedError, RejectionReason, Side

MAX_IMAGE_BYTE_COUNT = 10 * 1024 * 1024
MAX_IMAGE_PIXEL_COUNT = 25_000_000

# What Pillow raises for damaged pixel data and for damaged EXIF data.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, TypeError, IndexError, struct.error)


def decode_photo(data: bytes, side: Side) -> tuple[Image.Image, bytes]:
    """Return the RGB photo, rotated and without metadata, and a digest of the unrotated pixels."""
    if len(data) > MAX_IMAGE_BYTE_COUNT:
        raise ImageRejectedError(side, RejectionReason.TOO_LARGE)
    try:
        # Opening reads only the header.
        image = Image.open(BytesIO(data), formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
            raise ImageRejectedError(side, RejectionReason.TOO_LARGE)
        photo = image.convert("RGB")
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except Image.DecompressionBombError as error:
        raise ImageRejectedError(side, RejectionReason.TOO_LARGE) from error
    except UnidentifiedImageError as error:
        raise ImageRejectedError(side, RejectionReason.NOT_AN_IMAGE) from error
    except DECODING_ERRORS as error:
        raise ImageRejectedError(side, RejectionReason.TRUNCATED) from error

    digest = hashlib.sha256(photo.tobytes()).digest()
    # Only the orientation is kept: `exif_transpose` rewrites other tags, and fails on odd ones.
    photo.info.clear()
    photo.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(photo, in_place=True)
    return photo, digest
