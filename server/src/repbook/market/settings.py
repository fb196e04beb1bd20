"""The firm's quote and news feeds."""

from pydantic import Field
from pydantic_settings import BaseSettings


class MarketSettings(BaseSettings):
    quote_feed_url: str | None = Field(default=None, pattern=r"\{symbol\}")
