"""Quotes, indices and news from the feeds that the settings name."""

from collections.abc import Sequence
from functools import partial
from http import HTTPStatus

import structlog
from pydantic import TypeAdapter
from redis import RedisError

from repbook.context import get_dependencies, get_settings
from repbook.database import db
from repbook.errors import ApiError
from repbook.market import feed_cache
from repbook.market.feed_cache import Entry, Resource
from repbook.market.feeds import Feed
from repbook.market.news_parser import parse_news, select_newest_items
from repbook.market.quote_parser import parse_quote
from repbook.market.schemas import (
    MarketIndex,
    MarketIndexList,
    NewsItem,
    NewsList,
    Quote,
    QuoteList,
)

logger = structlog.get_logger(__name__)

QUOTE_REFRESH_INTERVAL_SECONDS = 15
NEWS_REFRESH_INTERVAL_SECONDS = 120

NEWS_ITEMS_ADAPTER = TypeAdapter(list[NewsItem])


def list_quotes(symbols: Sequence[str]) -> QuoteList:
    feed = _build_quote_feed()
    # Requests are in upper case, but a feed may know an index only as the settings spell it.
    feed_symbols = {symbol.upper(): symbol for symbol in get_settings().market_indices}
    resources = {
        symbol: Resource(feed, feed_symbols.get(symbol, symbol)) for symbol in symbols if feed
    }
    quotes = []
    unavailable_symbols = []
    for symbol, entry in zip(resources, _load_entries(list(resources.values())), strict=True):
        if entry["value"] is not None:
            quote = Quote.model_validate_json(entry["value"])
            quote.symbol = symbol
            if entry["has_failed"]:
                quote.is_stale = True
            quotes.append(quote)
        elif entry["has_failed"]:
            unavailable_symbols.append(symbol)
    return QuoteList(
        items=quotes,
        unavailable_symbols=unavailable_symbols,
        is_configured=feed is not None,
        source_label=get_settings().market_source_label,
    )


def list_indices() -> MarketIndexList:
    names_by_symbol = get_settings().market_indices
    quotes = list_quotes(list(names_by_symbol))
    quotes_by_symbol = {quote.symbol: quote for quote in quotes.items}
    indices = [
        MarketIndex(symbol=symbol, name=name, quote=quotes_by_symbol.get(symbol))
        for symbol, name in names_by_symbol.items()
    ]
    return MarketIndexList(
        items=indices if quotes.is_configured else [],
        is_configured=quotes.is_configured,
        source_label=quotes.source_label,
    )


def list_news(symbol: str | None) -> NewsList:
    """List the company news of `symbol`, or general news if it is None."""
    resources = [
        Resource(Feed(setting_name, url, NEWS_REFRESH_INTERVAL_SECONDS, parse_news), symbol or "")
        for setting_name, url in _get_news_urls_by_setting(symbol).items()
    ]
    entries = _load_entries(resources)
    items = select_newest_items(
        item
        for entry in entries
        if entry["value"] is not None
        for item in NEWS_ITEMS_ADAPTER.validate_json(entry["value"])
    )
    has_failed = any(entry["has_failed"] for entry in entries)
    return NewsList(
        items=items,
        is_stale=has_failed and bool(items),
        is_unavailable=has_failed and not items,
        is_configured=bool(resources),
        source_label=get_settings().market_source_label,
    )


def _build_quote_feed() -> Feed | None:
    settings = get_settings()
    if settings.quote_feed_url is None:
        return None
    return Feed(
        setting_name="QUOTE_FEED_URL",
        url_template=settings.quote_feed_url,
        refresh_interval_seconds=QUOTE_REFRESH_INTERVAL_SECONDS,
        parse_body=partial(parse_quote, field_paths=settings.quote_field_paths),
        headers=settings.quote_feed_headers,
    )


def _get_news_urls_by_setting(symbol: str | None) -> dict[str, str]:
    settings = get_settings()
    if symbol is None:
        urls = settings.news_feed_urls
        return {f"NEWS_FEED_URLS[{index}]": url for index, url in enumerate(urls)}
    url = settings.company_news_feed_url
    return {"COMPANY_NEWS_FEED_URL": url} if url else {}


def _load_entries(resources: Sequence[Resource]) -> list[Entry]:
    if not resources:
        return []
    # Returns the connection that authentication used, so that a slow feed cannot drain the pool.
    db.session.close()
    try:
        return feed_cache.load_entries(get_dependencies().cache, resources)
    except RedisError as error:
        # Bypassing the cache would multiply upstream calls by the number of advisors.
        logger.error("market_cache_unavailable", exc_info=error)
        message = "Market data is unavailable. Try again."
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "market_data_unavailable", message) from None
