"""Query parameters and response bodies of the market routes."""

from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints, field_validator

from repbook.schemas import ApiModel, QueryModel

MAX_SYMBOL_COUNT = 50
MAX_SYMBOL_LENGTH = 40

Symbol = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, min_length=1, max_length=MAX_SYMBOL_LENGTH
    ),
]

DecimalText = Annotated[str, Field(examples=["190.25"])]
"""A decimal with two to eight places, formatted once per fetch rather than once per response."""


def split_symbols(text: str) -> list[str]:
    """Return the distinct symbols of comma-separated `text`, trimmed and in upper case."""
    symbols = (symbol.strip() for symbol in text.upper().split(","))
    return list(dict.fromkeys(symbol for symbol in symbols if symbol))


class QuoteQuery(QueryModel):
    symbols: str = Field(description=f"Up to {MAX_SYMBOL_COUNT} symbols, separated by commas.")

    @field_validator("symbols")
    @classmethod
    def validate_symbols(cls, text: str) -> str:
        symbols = split_symbols(text)
        if len(symbols) > MAX_SYMBOL_COUNT:
            raise ValueError(f"has {len(symbols)} symbols; the limit is {MAX_SYMBOL_COUNT}")
        if any(len(symbol) > MAX_SYMBOL_LENGTH for symbol in symbols):
            raise ValueError(f"has a symbol longer than {MAX_SYMBOL_LENGTH} characters")
        return text


class NewsQuery(QueryModel):
    symbol: Symbol | None = Field(default=None, description="Omit for general market news.")


class MarketResponse(ApiModel):
    is_configured: bool = Field(description="False when the firm has not set up this feed.")
    source_label: str | None = Field(description="An attribution to show beside the data.")


class Quote(ApiModel):
    symbol: str
    last: DecimalText
    change: DecimalText | None
    change_pct: DecimalText | None = Field(description="In percent: 1.25 means 1.25%.")
    high: DecimalText | None
    low: DecimalText | None
    open: DecimalText | None
    prev_close: DecimalText | None
    time: datetime = Field(description="The feed's time, or the fetch time if it gives none.")
    is_stale: bool = Field(description="True when the feed failed and these are the last values.")


class QuoteList(MarketResponse):
    items: list[Quote] = Field(description="In request order. A symbol with no quote is absent.")
    unavailable_symbols: list[str] = Field(
        description="Symbols absent because the feed failed, not because it does not know them."
    )


class MarketIndex(ApiModel):
    symbol: str
    name: str
    quote: Quote | None


class MarketIndexList(MarketResponse):
    items: list[MarketIndex]


class NewsItem(ApiModel):
    id: str
    headline: str
    summary: str = Field(description="Plain text; empty if the feed gives none.")
    source: str
    url: str = Field(description="Always HTTPS.")
    published_at: datetime | None
    related: str | None = Field(description="The requested symbol; null in general news.")


class NewsList(MarketResponse):
    items: list[NewsItem] = Field(description="Newest first.")
    is_stale: bool = Field(description="True when a feed failed, so `items` may lack recent news.")
    is_unavailable: bool = Field(description="True when `items` is empty and a feed failed.")
