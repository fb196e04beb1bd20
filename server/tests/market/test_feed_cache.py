import time
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
import redis
from werkzeug.http import http_date

from repbook.context import get_dependencies
from repbook.database import db
from tests.support.api import create_signed_in_client
from tests.support.factories import create_advisor

pytestmark = pytest.mark.usefixtures("clock")


def get_quotes(api, symbols="ACME"):
    return api.get(f"/market/quotes?symbols={symbols}").json["items"]


def test_200_advisors_polling_50_symbols_cause_50_calls_per_15_seconds(app, quote_feed, clock):
    symbols = [f"S{index}" for index in range(50)]
    for symbol in symbols:
        quote_feed.set_response(f"/{symbol}", {"last": 10}, delay_seconds=0.05)
    clients = [create_signed_in_client(app, create_advisor()) for _ in range(200)]
    call_counts = []

    for shift_seconds in (0, 14, 1):
        clock.shift(shift_seconds)
        with ThreadPoolExecutor(20) as executor:
            results = executor.map(lambda client: get_quotes(client, ",".join(symbols)), clients)
        assert {len(quotes) for quotes in results} == {50}
        call_counts.append(len(quote_feed.request_paths))

    assert call_counts == [50, 50, 100]


def test_second_caller_on_a_cold_cache_gets_the_first_callers_fetch(api, quote_feed):
    quote_feed.set_response("/ACME", {"last": 190}, delay_seconds=0.5)

    with ThreadPoolExecutor() as executor:
        executor.submit(get_quotes, api)
        quote_feed.request_received.wait(5)
        [quote] = get_quotes(api)

    assert (quote["last"], quote_feed.request_paths) == ("190.00", ["/ACME"])


def test_second_caller_on_a_warm_cache_does_not_wait_for_the_refresh(api, quote_feed, clock):
    quote_feed.set_response("/ACME", {"last": 190})
    previous_quotes = get_quotes(api)
    quote_feed.set_response("/ACME", {"last": 191}, delay_seconds=30)
    quote_feed.request_received.clear()
    clock.shift(15)

    with ThreadPoolExecutor() as executor:
        refresh = executor.submit(get_quotes, api)
        quote_feed.request_received.wait(5)
        assert get_quotes(api) == previous_quotes
        quote_feed.delays_cancelled.set()

    assert refresh.result()[0]["last"] == "191.00"


@pytest.mark.usefixtures("short_fetch_timeout")
@pytest.mark.parametrize(
    "failure",
    [
        pytest.param({"body": {"last": 191}, "delay_seconds": 30}, id="timeout"),
        pytest.param({"status": 500}, id="server error"),
        pytest.param({"status": 429}, id="rate limit"),
        pytest.param({"status": 404}, id="not found"),
        pytest.param({"body": {"last": 0}}, id="zero price"),
        pytest.param({"body": b"<html>Maintenance</html>"}, id="not JSON"),
    ],
)
def test_failing_feed_gives_the_last_quote_as_stale(api, quote_feed, clock, failure):
    quote_feed.set_response("/ACME", {"last": 190})
    [previous_quote] = get_quotes(api)
    quote_feed.set_response("/ACME", **failure)
    clock.shift(15)

    assert get_quotes(api) == [previous_quote | {"last": "190.00", "isStale": True}]


def test_quote_is_fresh_again_after_the_feed_recovers(api, quote_feed, clock):
    stale_flags = []

    for status in (200, 503, 200):
        quote_feed.set_response("/ACME", {"last": 190}, status=status)
        stale_flags.append(get_quotes(api)[0]["isStale"])
        clock.shift(15)

    assert stale_flags == [False, True, False]


@pytest.mark.parametrize("status", [404, 500])
def test_unsuccessful_fetch_is_not_repeated_within_the_interval(api, quote_feed, clock, status):
    quote_feed.set_response("/ACME", status=status)

    get_quotes(api)
    clock.shift(14)
    get_quotes(api)

    assert quote_feed.request_paths == ["/ACME"]


@pytest.mark.usefixtures("short_fetch_timeout")
def test_failing_symbols_do_not_fail_the_others(api, quote_feed):
    quote_feed.set_response("/SLOW", delay_seconds=30)
    quote_feed.set_response("/FAIL", status=500)
    quote_feed.set_response("/ACME", {"last": 190})

    body = api.get("/market/quotes?symbols=SLOW,FAIL,ACME").json

    assert [(item["symbol"], item["isStale"]) for item in body["items"]] == [("ACME", False)]


@pytest.mark.usefixtures("short_fetch_timeout")
def test_failing_symbols_are_listed_as_unavailable(api, quote_feed):
    quote_feed.set_response("/SLOW", delay_seconds=30)
    quote_feed.set_response("/FAIL", status=500)

    body = api.get("/market/quotes?symbols=SLOW,FAIL,UNKNOWN").json

    assert body["unavailableSymbols"] == ["SLOW", "FAIL"]


@pytest.mark.parametrize(
    ("build_header", "backoff_seconds"),
    [(lambda: "40", 40), (lambda: http_date(time.time() + 90), 90), (lambda: "soon", 60)],
    ids=["seconds", "date", "invalid"],
)
def test_429_pauses_the_whole_feed_until_retry_after(
    api, quote_feed, clock, build_header, backoff_seconds
):
    quote_feed.set_response("/ACME", status=429, headers={"Retry-After": build_header()})
    get_quotes(api, "ACME")

    clock.shift(backoff_seconds - 2)
    get_quotes(api, "EARLY")
    clock.shift(2)
    get_quotes(api, "LATE")

    assert quote_feed.request_paths == ["/ACME", "/LATE"]


def test_lock_that_lost_its_expiry_does_not_block_refreshes(api, quote_feed, clock, monkeypatch):
    cache = get_dependencies().cache
    quote_feed.set_response("/ACME", {"last": 190})
    with monkeypatch.context() as patch:
        patch.setattr(cache, "add", lambda key, value, _timeout: cache.set(key, value, timeout=0))
        get_quotes(api)
    quote_feed.set_response("/ACME", {"last": 191})
    clock.shift(25)

    get_quotes(api)

    assert get_quotes(api)[0]["last"] == "191.00"


def test_no_database_connection_is_held_during_a_fetch(api, quote_feed):
    quote_feed.set_response("/ACME", {"last": 190}, delay_seconds=30)
    db.session.close()

    with ThreadPoolExecutor() as executor:
        executor.submit(get_quotes, api)
        assert quote_feed.request_received.wait(5)
        connection_count = db.engine.pool.checkedout()
        quote_feed.delays_cancelled.set()

    assert connection_count == 0


@pytest.mark.usefixtures("quote_feed")
def test_cache_outage_answers_503(api, monkeypatch):
    get_many = Mock(side_effect=redis.ConnectionError("Connection refused."))
    monkeypatch.setattr(get_dependencies().cache, "get_many", get_many)

    response = api.get("/market/quotes?symbols=ACME")

    assert (response.status_code, response.json["code"]) == (503, "market_data_unavailable")
