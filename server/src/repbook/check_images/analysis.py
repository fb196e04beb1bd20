"""The package's interface: validates, corrects and reads one side of a check."""

from dataclasses import dataclass, field
from enum import StrEnum, auto
from io import BytesIO

from PIL import Image

from repbook.check_images.decoding import MAX_IMAGE_BYTE_COUNT, decode_photo
from repbook.check_images.endorsement import has_endorsement
from repbook.check_images.ink import FloatArray, InkMap, compute_ink_map
from repbook.check_images.micr_fields import MicrFields, parse_micr_text
from repbook.check_images.micr_reading import read_micr_text
from repbook.check_images.perspective import (
    Corners,
    convert_to_corners,
    extend_vertically,
    extract_check,
    resolve_corners,
)
from repbook.check_images.quality import find_defect, has_glare
from repbook.check_images.rejection import ImageRejectedError, RejectionReason, Side
from repbook.check_images.similarity import compute_fingerprint, is_same_side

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
    "convert_to_corners",
    "require_different_sides",
]

JPEG_QUALITY = 85
MICR_BAND_HEIGHT_RATIO = 0.22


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
    fingerprint: FloatArray = field(repr=False, compare=False)


@dataclass(frozen=True)
class _Crop:
    image: Image.Image
    ink_map: InkMap
    # A line can be present without being readable.
    has_micr_line: bool
    micr: MicrFields | None


def analyze_check_image(data: bytes, side: Side, corners: Corners | None) -> CheckImage:
    """Raise `ImageRejectedError` unless `data` is a readable photo of that side of a check."""
    photo, content_digest = decode_photo(data, side)
    corners = resolve_corners(photo, side, corners)
    crop = _read_crop(photo, corners)
    if defect := find_defect(crop.ink_map):
        raise ImageRejectedError(side, defect)
    if side == "back" and crop.has_micr_line:
        raise ImageRejectedError(side, RejectionReason.SAME_SIDE)
    if side == "front" and not crop.has_micr_line:
        # The corners may follow a border that is printed above the MICR line.
        extended_crop = _read_crop(photo, extend_vertically(corners, MICR_BAND_HEIGHT_RATIO))
        if extended_crop.has_micr_line:
            crop = extended_crop
    return CheckImage(
        jpeg=_encode_jpeg(crop.image),
        warnings=_list_warnings(crop, side),
        micr=crop.micr,
        content_digest=content_digest,
        fingerprint=compute_fingerprint(crop.ink_map.ink),
    )


def require_different_sides(front: CheckImage, back: CheckImage) -> None:
    """Refuse two photos of one side. Without a MICR line, both are taken to show the back."""
    is_same_photo = front.content_digest == back.content_digest
    if is_same_photo or is_same_side(front.fingerprint, back.fingerprint):
        raise ImageRejectedError("back" if front.micr else "front", RejectionReason.SAME_SIDE)


def _read_crop(photo: Image.Image, corners: Corners) -> _Crop:
    """Cut out the check, and turn it upright if its MICR line is upside down."""
    image = extract_check(photo, corners)
    ink_map = compute_ink_map(image)
    for angle in (0, 180):
        rotated_ink_map = ink_map.rotate(angle)
        if text := read_micr_text(rotated_ink_map):
            micr = parse_micr_text(text)
            return _Crop(image.rotate(angle), rotated_ink_map, has_micr_line=True, micr=micr)
    return _Crop(image, ink_map, has_micr_line=False, micr=None)


def _list_warnings(crop: _Crop, side: Side) -> tuple[ImageWarning, ...]:
    warnings = []
    if has_glare(crop.ink_map):
        warnings.append(ImageWarning.GLARE)
    if side == "back" and not has_endorsement(crop.ink_map.ink):
        warnings.append(ImageWarning.ENDORSEMENT_MISSING)
    if side == "front" and crop.micr is None:
        warnings.append(ImageWarning.MICR_UNREAD)
    return tuple(warnings)


def _encode_jpeg(check: Image.Image) -> bytes:
    output = BytesIO()
    check.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
