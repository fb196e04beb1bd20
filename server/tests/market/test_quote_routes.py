import pytest

EXPECTED_QUOTE = {
    "symbol": "ACME",
    "last": "190.00",
    "change": "-10.00",
    "changePct": "-5.00",
    "high": "201.25",
    "low": "189.50",
    "open": "199.00",
    "prevClose": "200.00",
    "time": "2026-03-02T15:30:00Z",
    "isStale": False,
}


def test_flat_feed_with_numbers_works_by_settings_alone(api, quote_feed, override_settings):
    override_settings(
        quote_field_paths={"last": "p", "high": "h", "low": "l", "open": "o", "prevClose": "pc"}
    )
    quote_feed.set_response(
        "/ACME", {"p": 190, "h": 201.25, "l": 189.5, "o": 199, "pc": 200, "time": 1772465400}
    )

    assert api.get("/market/quotes?symbols=ACME").json["items"] == [EXPECTED_QUOTE]


def test_nested_feed_with_strings_works_by_settings_alone(api, feed_server, override_settings):
    override_settings(
        quote_feed_url=f"{feed_server.origin}/v2?ticker={{symbol}}",
        quote_field_paths={
            "last": 'results[0]."last price"',
            "change": "results[0].move.amount",
            "changePct": "results[0].move.percent",
            "open": "results[0].day[0]",
            "high": "results[0].day[1]",
            "low": "results[0].day[2]",
            "time": "asOf",
        },
    )
    result = {
        "last price": "190.0000",
        "move": {"amount": "-10.0000", "percent": "-5.0000%"},
        "day": ["199.00", "201.25", "189.50"],
    }
    feed_server.set_response(
        "/v2?ticker=ACME", {"asOf": "2026-03-02T10:30:00-05:00", "results": [result]}
    )

    assert api.get("/market/quotes?symbols=ACME").json["items"] == [EXPECTED_QUOTE]


def test_symbols_are_normalized_and_deduplicated(api, quote_feed):
    quote_feed.set_response("/ACME", {"last": 1})

    items = api.get("/market/quotes?symbols=acme, ACME,,").json["items"]

    assert [item["symbol"] for item in items] == ["ACME"]


def test_quotes_keep_the_order_of_their_symbols(api, quote_feed):
    quote_feed.set_response("/ACME", {"last": 1})
    quote_feed.set_response("/BOLT", {"last": 2})

    items = api.get("/market/quotes?symbols=BOLT,ACME").json["items"]

    assert [item["symbol"] for item in items] == ["BOLT", "ACME"]


@pytest.mark.usefixtures("quote_feed")
def test_unknown_symbol_is_absent_but_not_unavailable(api):
    body = api.get("/market/quotes?symbols=ZZZZ").json

    assert (body["items"], body["unavailableSymbols"]) == ([], [])


@pytest.mark.parametrize(
    ("symbol", "expected_paths"),
    [
        ("BRK/B", ["/BRK%2FB"]),
        ("ACME 01/15/2027 190.00 C", ["/ACME%2001%2F15%2F2027%20190.00%20C"]),
        ("A?B=1&C#D", ["/A%3FB%3D1%26C%23D"]),
        ("%2F", ["/%252F"]),
        ("..", []),
    ],
)
def test_symbol_stays_text_in_the_upstream_url(api, quote_feed, symbol, expected_paths):
    api.get("/market/quotes", query_string={"symbols": symbol})

    assert quote_feed.request_paths == expected_paths


@pytest.mark.parametrize("symbols", [",".join(f"S{index}" for index in range(51)), "A" * 41])
def test_symbols_over_a_limit_are_refused_without_a_fetch(api, quote_feed, symbols):
    response = api.get(f"/market/quotes?symbols={symbols}")

    assert (response.status_code, quote_feed.request_paths) == (422, [])


def test_indices_follow_the_setting(api, quote_feed, override_settings):
    override_settings(market_indices={"^wide": "Wide 900"})
    quote_feed.set_response("/%5Ewide", {"last": 5000})

    [index] = api.get("/market/indices").json["items"]

    assert (index["name"], index["quote"]["last"]) == ("Wide 900", "5000.00")


def test_index_is_requested_as_the_setting_spells_it(api, quote_feed, override_settings):
    override_settings(market_indices={"^wide": "Wide 900"})
    quote_feed.set_response("/%5Ewide", {"last": 5000})

    [quote] = api.get("/market/quotes?symbols=^WIDE").json["items"]

    assert (quote["symbol"], quote["last"]) == ("^WIDE", "5000.00")


@pytest.mark.usefixtures("quote_feed")
def test_index_that_the_feed_lacks_has_a_null_quote(api, override_settings):
    override_settings(market_indices={"^TINY": "Tiny 20"})

    [index] = api.get("/market/indices").json["items"]

    assert index == {"symbol": "^TINY", "name": "Tiny 20", "quote": None}


@pytest.mark.parametrize("path", ["quotes?symbols=ACME", "indices", "news", "news?symbol=ACME"])
def test_response_says_that_its_feed_is_not_configured(api, path):
    body = api.get(f"/market/{path}").json

    assert (body["isConfigured"], body["items"]) == (False, [])


@pytest.mark.parametrize("path", ["quotes?symbols=ACME", "indices", "news"])
def test_response_carries_the_source_label(api, override_settings, path):
    override_settings(market_source_label="Delayed 15 minutes")

    assert api.get(f"/market/{path}").json["sourceLabel"] == "Delayed 15 minutes"
