"""The routes that the firm's back office calls with an API key."""

from http import HTTPStatus

from flask import Response, g
from flask_openapi3.blueprint import APIBlueprint

from repbook.auth.guard import get_bearer_token
from repbook.back_office import service
from repbook.back_office.api_keys import find_active_api_key
from repbook.back_office.schemas import (
    BackOfficeDeposit,
    BackOfficeDepositList,
    BackOfficeQuery,
    DepositDecision,
)
from repbook.clock import get_current_time
from repbook.deposits.models import Deposit
from repbook.deposits.queries import get_deposit_row
from repbook.deposits.schemas import JPEG_RESPONSE, DepositImagePath, DepositPath
from repbook.deposits.service import read_deposit_image
from repbook.errors import ApiError, ErrorBody
from repbook.responses import create_json_response

blueprint = APIBlueprint(
    "back_office",
    __name__,
    url_prefix=service.PATH_PREFIX,
    abp_security=[{"apiKey": []}],
    abp_responses={401: ErrorBody, 404: ErrorBody},
)


@blueprint.before_request
def require_api_key() -> None:
    api_key = find_active_api_key(get_bearer_token())
    if api_key is None:
        message = "The API key is missing, unknown or revoked."
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_api_key", message)
    g.actor = f"api-key:{api_key.name}"


@blueprint.get("/deposits", responses={200: BackOfficeDepositList})
def list_firm_deposits(query: BackOfficeQuery) -> Response:
    """List every advisor's deposits, newest first."""
    return create_json_response(service.list_deposits(query, g.actor))


@blueprint.get("/deposits/<int:deposit_id>", responses={200: BackOfficeDeposit})
def get_firm_deposit(path: DepositPath) -> Response:
    """Read one deposit."""
    return create_json_response(service.get_deposit(path.deposit_id, g.actor))


@blueprint.get("/deposits/<int:deposit_id>/images/<side>", responses={200: JPEG_RESPONSE})
def get_firm_deposit_image(path: DepositImagePath) -> Response:
    """Read one side of the check, cropped and upright."""
    deposit = get_deposit_row(Deposit.id == path.deposit_id)
    return Response(read_deposit_image(deposit, path.side, g.actor), mimetype="image/jpeg")


@blueprint.post(
    "/deposits/<int:deposit_id>/status", responses={200: BackOfficeDeposit, 409: ErrorBody}
)
def set_deposit_status(path: DepositPath, body: DepositDecision) -> Response:
    """Move a deposit to UnderReview, Accepted or Rejected, and notify its advisor."""
    deposit = service.decide_deposit(path.deposit_id, body, get_current_time(), g.actor)
    return create_json_response(deposit)
