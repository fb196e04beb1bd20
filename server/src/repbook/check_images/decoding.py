"""Turns uploaded bytes into pixels, within fixed limits."""

import hashlib
from io import BytesIO

from PIL import Image
from PIL.JpegImagePlugin import JpegImageFile
from PIL.PngImagePlugin import PngImageFile

from repbook.check_images.rejection import ImageRejectedError, RejectionReason, Side

MAX_IMAGE_BYTE_COUNT = 10 * 1024 * 1024
MAX_IMAGE_PIXEL_COUNT = 25_000_000


def decode_image(data: bytes, side: Side) -> Image.Image:
    """Decode a JPEG or PNG, refusing an oversized one from its length and header alone."""
    if len(data) > MAX_IMAGE_BYTE_COUNT:
        raise ImageRejectedError(side, RejectionReason.TOO_LARGE)
    try:
        image = _read_header(data, side)
        if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
            raise ImageRejectedError(side, RejectionReason.TOO_LARGE)
        image.load()
    except (OSError, SyntaxError, ValueError) as error:
        raise ImageRejectedError(side, RejectionReason.TRUNCATED) from error
    return image


def _read_header(data: bytes, side: Side) -> Image.Image:
    if data.startswith(b"\xff\xd8\xff"):
        return JpegImageFile(BytesIO(data))
    if data.startswith(b"\x89PNG"):
        return PngImageFile(BytesIO(data))
    raise ImageRejectedError(side, RejectionReason.NOT_AN_IMAGE)


def compute_pixel_digest(image: Image.Image) -> bytes:
    return hashlib.sha256(image.tobytes()).digest()
