"""The routes for an account's positions, balance and history."""

from flask import Response

from repbook.accounts import service
from repbook.accounts.schemas import (
    AccountPath,
    Balance,
    BalanceHistory,
    HistoryQuery,
    PositionList,
)
from repbook.auth.guard import get_current_advisor
from repbook.clock import get_current_time, get_eastern_date
from repbook.consistent_reads import create_client_data_blueprint
from repbook.responses import create_json_response

blueprint = create_client_data_blueprint("accounts")


@blueprint.get("/accounts/<int:account_id>/positions", responses={200: PositionList})
def list_positions(path: AccountPath) -> Response:
    """List an account's positions, largest market value first and unpriced ones last."""
    return create_json_response(service.list_positions(get_current_advisor().id, path.account_id))


@blueprint.get("/accounts/<int:account_id>/balances", responses={200: Balance})
def get_balance(path: AccountPath) -> Response:
    """Read an account's current balance."""
    return create_json_response(service.get_balance(get_current_advisor().id, path.account_id))


@blueprint.get("/accounts/<int:account_id>/history", responses={200: BalanceHistory})
def get_history(path: AccountPath, query: HistoryQuery) -> Response:
    """Read the daily closes of a range that ends today, and its return net of deposits."""
    today = get_eastern_date(get_current_time())
    return create_json_response(
        service.get_history(get_current_advisor().id, path.account_id, query.range, today)
    )
