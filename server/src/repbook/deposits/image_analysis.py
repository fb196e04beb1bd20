"""Runs the image checks on uploads, and reports a refusal as a 422."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus

from repbook.check_images.analysis import (
    CheckImage,
    Corners,
    ImageRejectedError,
    analyze_check_image,
    require_different_sides,
)
from repbook.deposits import schemas
from repbook.errors import ApiError


def analyze_side(form: schemas.ImageAnalysisForm) -> schemas.ImageAnalysis:
    with _translate_rejection():
        corners = _convert_corners(form.metadata.corners)
        image = analyze_check_image(form.image, form.metadata.side, corners)
    masked_micr = image.micr and schemas.MaskedMicr(
        routing_number=image.micr.routing_number,
        account_last4=image.micr.account_number[-4:],
        check_number=image.micr.check_number,
    )
    return schemas.ImageAnalysis(warnings=image.warnings, micr=masked_micr)


def analyze_both_sides(form: schemas.DepositForm) -> tuple[CheckImage, CheckImage]:
    front_corners = _convert_corners(form.metadata.front_corners)
    back_corners = _convert_corners(form.metadata.back_corners)
    with _translate_rejection():
        front = analyze_check_image(form.front_image, "front", front_corners)
        back = analyze_check_image(form.back_image, "back", back_corners)
        require_different_sides(front, back)
    return front, back


@contextmanager
def _translate_rejection() -> Iterator[None]:
    try:
        yield
    except ImageRejectedError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "image_rejected",
            error.message,
            side=error.side,
            reason=error.reason,
        ) from error


def _convert_corners(corners: list[schemas.CheckCorner] | None) -> Corners | None:
    if corners is None:
        return None
    top_left, top_right, bottom_right, bottom_left = ((corner.x, corner.y) for corner in corners)
    return top_left, top_right, bottom_right, bottom_left
