"""The advisor's deposit routes."""

from http import HTTPStatus

from flask import Response, request
from pydantic_core import from_json

from repbook.auth.guard import create_advisor_blueprint, get_current_advisor
from repbook.check_images.analysis import MAX_IMAGE_BYTE_COUNT
from repbook.clock import get_current_time
from repbook.database import db
from repbook.deposits import service, submission
from repbook.deposits.image_analysis import analyze_side
from repbook.deposits.image_storage import translate_storage_errors
from repbook.deposits.schedule import get_schedule
from repbook.deposits.schemas import (
    JPEG_RESPONSE,
    Deposit,
    DepositForm,
    DepositHeader,
    DepositImagePath,
    DepositList,
    DepositPath,
    DepositQuery,
    DepositSchedule,
    ImageAnalysis,
    ImageAnalysisForm,
)
from repbook.errors import ApiError, ErrorBody
from repbook.responses import create_json_response

# Two images, plus the metadata and the part headers.
MAX_UPLOAD_BYTE_COUNT = 2 * MAX_IMAGE_BYTE_COUNT + 64 * 1024

blueprint = create_advisor_blueprint("deposits")


@blueprint.before_request
def parse_multipart_body() -> None:
    """Parse an upload before validation does, under the upload limit and with clear errors."""
    if request.method != "POST":
        return
    # Returns the connection that authenticated the request to the pool: an upload can be slow.
    db.session.commit()
    request.max_content_length = MAX_UPLOAD_BYTE_COUNT
    # Werkzeug writes large parts to temporary files.
    with translate_storage_errors():
        metadata = request.form.get("metadata", "{}")
    try:
        from_json(metadata, allow_inf_nan=False)
    except ValueError as error:
        message = f"metadata: Invalid JSON: {error}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message) from error


@blueprint.post(
    "/deposits",
    responses={200: Deposit, 201: Deposit, 409: ErrorBody, 507: ErrorBody},
)
def submit_deposit(header: DepositHeader, form: DepositForm) -> Response:
    """Submit a check. Repeating a request answers 200 with the same deposit."""
    deposit, is_replay = submission.submit_deposit(
        get_current_advisor().id, header.idempotency_key, form, get_current_time()
    )
    return create_json_response(deposit, HTTPStatus.OK if is_replay else HTTPStatus.CREATED)


@blueprint.post("/deposits/image-analysis", responses={200: ImageAnalysis, 507: ErrorBody})
def analyze_deposit_image(form: ImageAnalysisForm) -> Response:
    """Check one photo as submission would, and store nothing."""
    return create_json_response(analyze_side(form))


@blueprint.get("/deposits/schedule", responses={200: DepositSchedule})
def get_deposit_schedule() -> Response:
    """Read the processing date and open tax years of a deposit submitted now."""
    return create_json_response(get_schedule(get_current_time()))


@blueprint.get("/deposits", responses={200: DepositList})
def list_deposits(query: DepositQuery) -> Response:
    """List the advisor's deposits, newest first."""
    return create_json_response(service.list_deposits(get_current_advisor().id, query))


@blueprint.get("/deposits/<int:deposit_id>", responses={200: Deposit})
def get_deposit(path: DepositPath) -> Response:
    """Read one of the advisor's deposits."""
    return create_json_response(service.get_deposit(get_current_advisor().id, path.deposit_id))


@blueprint.get("/deposits/<int:deposit_id>/images/<side>", responses={200: JPEG_RESPONSE})
def get_deposit_image(path: DepositImagePath) -> Response:
    """Read one side of the check, cropped and upright."""
    jpeg = service.read_own_image(get_current_advisor().id, path.deposit_id, path.side)
    return Response(jpeg, mimetype="image/jpeg")


@blueprint.post("/deposits/<int:deposit_id>/cancel", responses={200: Deposit, 409: ErrorBody})
def cancel_deposit(path: DepositPath) -> Response:
    """Cancel a deposit that is still Submitted."""
    deposit = service.cancel_deposit(get_current_advisor().id, path.deposit_id, get_current_time())
    return create_json_response(deposit)
