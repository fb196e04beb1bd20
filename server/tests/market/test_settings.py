import pytest
from pydantic import ValidationError

from repbook.market.settings import MarketSettings


def test_news_feed_urls_are_comma_separated(monkeypatch):
    monkeypatch.setenv("NEWS_FEED_URLS", "https://example.com/a, https://example.com/b,")

    assert MarketSettings().news_feed_urls == ["https://example.com/a", "https://example.com/b"]


def test_index_list_replaces_the_default(monkeypatch):
    monkeypatch.setenv("MARKET_INDICES", '{"I:WIDE": "Wide 900"}')

    assert MarketSettings().market_indices == {"I:WIDE": "Wide 900"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("quote_feed_url", "https://example.com/quote"),
        ("quote_feed_url", "https://{symbol}.example.com/"),
        ("news_feed_urls", "example.com/rss"),
        ("quote_field_paths", {"price": "p"}),
        ("quote_field_paths", {"last": "results["}),
    ],
)
def test_invalid_setting_is_refused_by_name(name, value):
    with pytest.raises(ValidationError, match=name):
        MarketSettings(**{name: value})


def test_repr_omits_api_keys():
    url = "https://example.com/{symbol}?key=secret"
    settings = MarketSettings(
        quote_feed_url=url,
        quote_feed_headers={"X-Api-Key": "secret"},
        news_feed_urls=[url],
        company_news_feed_url=url,
    )

    assert "secret" not in repr(settings)
