"""The holding routes."""

from flask import Response

from repbook.auth.guard import get_current_advisor
from repbook.consistent_reads import create_client_data_blueprint
from repbook.holdings import service
from repbook.holdings.schemas import HeldSymbolList, HoldingList, HoldingQuery
from repbook.responses import create_conditional_response, create_json_response
from repbook.scope import get_scope_version

blueprint = create_client_data_blueprint("holdings")


@blueprint.get("/holdings", responses={200: HoldingList})
def list_holdings(query: HoldingQuery) -> Response:
    """List the advisor's clients who hold a symbol, largest market value first."""
    return create_json_response(service.list_holdings(get_current_advisor().id, query.symbol))


@blueprint.get("/holdings/symbols", responses={200: HeldSymbolList, 304: None})
def list_held_symbols() -> Response:
    """List every symbol that the advisor's clients hold, with the number of clients."""
    advisor_id = get_current_advisor().id
    return create_conditional_response(
        get_scope_version(advisor_id), lambda: service.list_held_symbols(advisor_id)
    )
