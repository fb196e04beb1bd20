"""The firm's quote and news feeds."""

from typing import Annotated, Literal

import jmespath
from pydantic import AfterValidator, Field, field_validator
from pydantic_settings import BaseSettings, NoDecode

# The caret keeps a feed from answering with a stock that has the same letters.
DEFAULT_INDICES = {"^GSPC": "S&P 500", "^DJI": "Dow Jones", "^IXIC": "Nasdaq"}


def validate_field_path(expression: str) -> str:
    jmespath.compile(expression)
    return expression


QuoteFieldName = Literal["last", "change", "changePct", "high", "low", "open", "prevClose", "time"]
FieldPath = Annotated[str, AfterValidator(validate_field_path)]
FeedUrl = Annotated[str, Field(pattern=r"^https?://[^/?#]+")]
# `{symbol}` must follow the host, so that no symbol can select the server.
SymbolFeedUrl = Annotated[str, Field(pattern=r"^https?://[^/?#{]+[/?][^#]*\{symbol\}")]


class MarketSettings(BaseSettings):
    """Feed URLs and headers can hold API keys, so they are left out of `repr`."""

    quote_feed_url: SymbolFeedUrl | None = Field(default=None, repr=False)
    quote_feed_headers: dict[str, str] = Field(default={}, repr=False)
    quote_field_paths: dict[QuoteFieldName, FieldPath] = Field(default={})
    news_feed_urls: Annotated[list[FeedUrl], NoDecode] = Field(default=[], repr=False)
    company_news_feed_url: SymbolFeedUrl | None = Field(default=None, repr=False)
    market_indices: dict[str, str] = Field(default=DEFAULT_INDICES, max_length=20)
    market_source_label: str | None = None

    @field_validator("news_feed_urls", mode="before")
    @classmethod
    def split_news_feed_urls(cls, value: object) -> object:
        if isinstance(value, str):
            return [url.strip() for url in value.split(",") if url.strip()]
        return value
