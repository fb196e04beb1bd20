"""Runs the image checks on uploads, and reports a refusal as a 422."""

from concurrent.futures import Future
from http import HTTPStatus

from repbook.check_images.analysis import (
    CheckImage,
    Corners,
    ImageRejectedError,
    Side,
    analyze_check_image,
    convert_to_corners,
    require_different_sides,
)
from repbook.deposits import schemas
from repbook.errors import ApiError
from repbook.native_threads import get_native_executor

# Per process. It bounds the memory that decoded photos take.
MAX_PARALLEL_IMAGE_COUNT = 2

AnalysisOutcome = CheckImage | ImageRejectedError


def analyze_side(form: schemas.ImageAnalysisForm) -> schemas.ImageAnalysis:
    image = _wait_for_image(_start_analysis(form.image, form.metadata.side, form.metadata.corners))
    masked_micr = image.micr and schemas.MaskedMicr(
        routing_number=image.micr.routing_number,
        account_last4=image.micr.account_number[-4:],
        check_number=image.micr.check_number,
    )
    return schemas.ImageAnalysis(warnings=image.warnings, micr=masked_micr)


def analyze_both_sides(form: schemas.DepositForm) -> tuple[CheckImage, CheckImage]:
    front_future = _start_analysis(form.front_image, "front", form.metadata.front_corners)
    back_future = _start_analysis(form.back_image, "back", form.metadata.back_corners)
    front, back = _wait_for_image(front_future), _wait_for_image(back_future)
    try:
        require_different_sides(front, back)
    except ImageRejectedError as error:
        raise _convert_rejection(error) from error
    return front, back


def _start_analysis(
    data: bytes, side: Side, corners: list[schemas.CheckCorner] | None
) -> Future[AnalysisOutcome]:
    def analyze_image() -> AnalysisOutcome:
        try:
            return analyze_check_image(data, side, _convert_corners(corners))
        except ImageRejectedError as error:
            return error

    return get_native_executor("images", MAX_PARALLEL_IMAGE_COUNT).submit(analyze_image)


def _wait_for_image(future: Future[AnalysisOutcome]) -> CheckImage:
    outcome = future.result()
    if isinstance(outcome, ImageRejectedError):
        raise _convert_rejection(outcome)
    return outcome


def _convert_rejection(error: ImageRejectedError) -> ApiError:
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    return ApiError(status, "image_rejected", error.message, side=error.side, reason=error.reason)


def _convert_corners(corners: list[schemas.CheckCorner] | None) -> Corners | None:
    if corners is None:
        return None
    return convert_to_corners([(corner.x, corner.y) for corner in corners])
