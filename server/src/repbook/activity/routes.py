"""The routes for an account's activity and orders."""

from flask import Response

from repbook.accounts.schemas import AccountPath
from repbook.activity import service
from repbook.activity.schemas import ActivityPage, ActivityQuery, DateRangeQuery, OrderPage
from repbook.auth.guard import get_current_advisor
from repbook.consistent_reads import create_client_data_blueprint
from repbook.responses import create_json_response

blueprint = create_client_data_blueprint("activity")


@blueprint.get("/accounts/<int:account_id>/activity", responses={200: ActivityPage})
def list_activity(path: AccountPath, query: ActivityQuery) -> Response:
    """List an account's transactions by trade date, newest first."""
    page = service.list_activity(get_current_advisor().id, path.account_id, query)
    return create_json_response(page)


@blueprint.get("/accounts/<int:account_id>/orders", responses={200: OrderPage})
def list_orders(path: AccountPath, query: DateRangeQuery) -> Response:
    """List an account's orders, newest first. `from` and `to` are dates in Eastern time."""
    page = service.list_orders(get_current_advisor().id, path.account_id, query)
    return create_json_response(page)
