"""The package's interface: validates, corrects and reads one side of a check."""

from dataclasses import dataclass, field
from enum import StrEnum, auto
from io import BytesIO

from PIL import Image, ImageOps

from repbook.check_images.decoding import MAX_IMAGE_BYTE_COUNT, compute_pixel_digest, decode_image
from repbook.check_images.micr_fields import MicrFields
from repbook.check_images.perspective import Corners, extract_check
from repbook.check_images.rejection import ImageRejectedError, RejectionReason, Side

__all__ = [
    "MAX_IMAGE_BYTE_COUNT",
    "CheckImage",
    "Corners",
    "ImageRejectedError",
    "ImageWarning",
    "MicrFields",
    "RejectionReason",
    "Side",
    "analyze_check_image",
    "require_different_sides",
]

JPEG_QUALITY = 85


class ImageWarning(StrEnum):
    GLARE = auto()
    ENDORSEMENT_MISSING = auto()
    MICR_UNREAD = auto()


@dataclass(frozen=True)
class CheckImage:
    # The check alone, perspective-corrected and without metadata.
    jpeg: bytes = field(repr=False)
    warnings: tuple[ImageWarning, ...]
    micr: MicrFields | None
    # Equal for uploads with the same pixels, whatever their metadata or corners.
    content_digest: bytes


def analyze_check_image(data: bytes, side: Side, corners: Corners | None) -> CheckImage:
    """Raise `ImageRejectedError` unless `data` is a readable photo of a check."""
    photo = decode_image(data, side)
    content_digest = compute_pixel_digest(photo)
    ImageOps.exif_transpose(photo, in_place=True)
    check = extract_check(photo.convert("RGB"), side, corners)
    warnings = (ImageWarning.MICR_UNREAD,) if side == "front" else ()
    return CheckImage(_encode_jpeg(check), warnings, None, content_digest)


def require_different_sides(front: CheckImage, back: CheckImage) -> None:
    if front.content_digest == back.content_digest:
        raise ImageRejectedError("back", RejectionReason.SAME_SIDE)


def _encode_jpeg(check: Image.Image) -> bytes:
    # Pillow would carry a JPEG comment over from `info`.
    check.info.clear()
    output = BytesIO()
    check.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
