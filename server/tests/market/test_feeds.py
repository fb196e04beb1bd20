import gzip
import logging

import pytest
from structlog.testing import capture_logs

from repbook.market.feeds import MAX_BODY_BYTE_COUNT

QUOTE_BODY = b'{"last": 190}'
OVERSIZED_BODY = QUOTE_BODY.ljust(MAX_BODY_BYTE_COUNT + 1)
GZIP_HEADERS = {"Content-Encoding": "gzip"}


def get_last_prices(api):
    return [item["last"] for item in api.get("/market/quotes?symbols=ACME").json["items"]]


def test_configured_headers_are_sent(api, quote_feed, override_settings):
    override_settings(quote_feed_headers={"X-Api-Key": "secret"})

    get_last_prices(api)

    assert quote_feed.request_headers[0]["X-Api-Key"] == "secret"


def test_gzip_body_is_decompressed(api, quote_feed):
    quote_feed.set_response("/ACME", gzip.compress(QUOTE_BODY), headers=GZIP_HEADERS)

    assert get_last_prices(api) == ["190.00"]


def test_oversized_body_is_refused(api, quote_feed):
    quote_feed.set_response("/ACME", OVERSIZED_BODY)

    assert get_last_prices(api) == []


def test_body_that_decompresses_past_the_limit_is_refused(api, quote_feed):
    quote_feed.set_response("/ACME", gzip.compress(OVERSIZED_BODY), headers=GZIP_HEADERS)

    assert get_last_prices(api) == []


@pytest.mark.usefixtures("short_fetch_timeout")
def test_slowly_sent_body_is_disconnected_at_the_deadline(api, quote_feed):
    quote_feed.set_response("/ACME", QUOTE_BODY.ljust(1000), byte_interval_seconds=0.05)

    assert get_last_prices(api) == []
    assert quote_feed.client_disconnected.wait(5)


def test_redirect_within_the_origin_is_followed(api, quote_feed, override_settings):
    override_settings(quote_feed_headers={"X-Api-Key": "secret"})
    quote_feed.set_response("/ACME", status=301, headers={"Location": "/v2/ACME"})
    quote_feed.set_response("/v2/ACME", QUOTE_BODY)

    assert get_last_prices(api) == ["190.00"]


@pytest.mark.parametrize(
    ("headers", "expected_paths"), [({}, ["/ACME"]), ({"X-Api-Key": "secret"}, [])]
)
def test_redirect_to_another_origin_is_followed_only_without_headers(
    api, quote_feed, other_feed_server, override_settings, headers, expected_paths
):
    override_settings(quote_feed_headers=headers)
    location = f"{other_feed_server.origin}/ACME"
    quote_feed.set_response("/ACME", status=302, headers={"Location": location})

    get_last_prices(api)

    assert other_feed_server.request_paths == expected_paths


def test_redirect_loop_stops_after_three_redirects(api, quote_feed):
    quote_feed.set_response("/ACME", status=302, headers={"Location": "/ACME"})

    get_last_prices(api)

    assert len(quote_feed.request_paths) == 4


@pytest.mark.parametrize("header_value", ["secret", "invalid\nsecret"])
def test_api_keys_never_reach_a_log(api, feed_server, override_settings, caplog, header_value):
    override_settings(
        quote_feed_url=f"{feed_server.origin}/{{symbol}}?key=secret",
        quote_feed_headers={"X-Api-Key": header_value},
    )
    feed_server.set_response("/ACME?key=secret", b"Unknown key: secret", status=401)
    caplog.set_level(logging.DEBUG)

    with capture_logs() as events:
        get_last_prices(api)

    assert "feed_fetch_failed" in [event["event"] for event in events]
    assert "secret" not in f"{events} {caplog.text}"
