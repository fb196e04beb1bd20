"""The market routes."""

from flask import Response

from repbook.auth.guard import create_advisor_blueprint
from repbook.market import service
from repbook.market.schemas import (
    MarketIndexList,
    NewsList,
    NewsQuery,
    QuoteList,
    QuoteQuery,
    split_symbols,
)
from repbook.responses import create_json_response

blueprint = create_advisor_blueprint("market")


@blueprint.get("/market/quotes", responses={200: QuoteList})
def list_quotes(query: QuoteQuery) -> Response:
    """List the latest quote of each symbol."""
    return create_json_response(service.list_quotes(split_symbols(query.symbols)))


@blueprint.get("/market/indices", responses={200: MarketIndexList})
def list_indices() -> Response:
    """List the firm's market indices with their quotes."""
    return create_json_response(service.list_indices())


@blueprint.get("/market/news", responses={200: NewsList})
def list_news(query: NewsQuery) -> Response:
    """List general market news, or the company news of one symbol."""
    return create_json_response(service.list_news(query.symbol))
