from datetime import UTC, datetime
from threading import Thread

import pytest
import time_machine

from repbook.market import feeds
from tests.market.feed_server import FeedServer


def run_feed_server():
    with FeedServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.delays_cancelled.set()
        server.shutdown()


@pytest.fixture
def feed_server():
    yield from run_feed_server()


@pytest.fixture
def other_feed_server():
    yield from run_feed_server()


@pytest.fixture
def quote_feed(feed_server, override_settings):
    """`feed_server`, configured as the quote feed with one path per symbol."""
    override_settings(quote_feed_url=f"{feed_server.origin}/{{symbol}}")
    return feed_server


@pytest.fixture
def clock():
    """A frozen wall clock that `clock.shift(seconds)` advances."""
    with time_machine.travel(datetime.now(UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
def short_fetch_timeout(monkeypatch):
    monkeypatch.setattr(feeds, "FETCH_TIMEOUT_SECONDS", 1)
