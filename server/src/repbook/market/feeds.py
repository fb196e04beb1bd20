"""A feed's description, and downloads from it that are bounded in time and size."""

import gzip
import hashlib
import logging
import time
from collections.abc import Callable, Mapping
from contextlib import closing
from dataclasses import dataclass, field
from functools import cache, cached_property
from http import HTTPStatus
from io import BytesIO
from urllib.parse import quote

import httpx
from werkzeug.http import parse_date

from repbook.clock import get_current_time
from repbook.responses import SERVER_VERSION

FETCH_TIMEOUT_SECONDS = 5.0
MAX_BODY_BYTE_COUNT = 1024 * 1024
MAX_CONNECTION_COUNT = 100
MAX_REDIRECT_COUNT = 3
DEFAULT_BACKOFF_SECONDS = 60
MAX_BACKOFF_SECONDS = 15 * 60


class FeedError(Exception):
    """A failed fetch. The message is logged, so it never holds a URL, a header or a body."""


class RateLimitError(FeedError):
    def __init__(self, backoff_seconds: int) -> None:
        super().__init__(f"status 429; backing off for {backoff_seconds} seconds")
        self.backoff_seconds = backoff_seconds


@dataclass(frozen=True)
class Feed:
    """`parse_body(body, symbol)` returns the value to cache, or None if `body` has no data."""

    setting_name: str
    url_template: str = field(repr=False)
    refresh_interval_seconds: int
    parse_body: Callable[[bytes, str], object]
    headers: Mapping[str, str] = field(default_factory=dict, repr=False)

    @cached_property
    def cache_key(self) -> str:
        """Depends on the URL, so that a new vendor never serves the previous one's values."""
        url_digest = hashlib.sha256(self.url_template.encode()).hexdigest()[:12]
        return f"{self.setting_name}:{url_digest}"


@cache
def get_http_client(setting_name: str) -> httpx.Client:
    """Return one client per `setting_name`, so that a stalled feed exhausts only its own pool."""
    # Below WARNING these loggers print URLs and headers, which can hold API keys.
    for logger_name in ("httpx", "httpcore"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    return httpx.Client(
        headers={"Accept-Encoding": "gzip", "User-Agent": f"Repbook/{SERVER_VERSION}"},
        limits=httpx.Limits(max_connections=MAX_CONNECTION_COUNT, keepalive_expiry=45),
    )


def download_body(client: httpx.Client, feed: Feed, symbol: str) -> bytes | None:
    """Return the feed's response body, or None if the feed does not know `symbol`."""
    # Percent-encoding leaves dot segments as they are, and they would change the URL's path.
    if symbol in (".", ".."):
        return None
    deadline = time.monotonic() + FETCH_TIMEOUT_SECONDS
    url = feed.url_template.replace("{symbol}", quote(symbol, safe=""))
    request = client.build_request("GET", url, headers=feed.headers, timeout=FETCH_TIMEOUT_SECONDS)
    # httpx's own redirect handling reads bodies of any size and forwards API key headers.
    for _ in range(MAX_REDIRECT_COUNT + 1):
        with closing(client.send(request, stream=True)) as response:
            if symbol and response.status_code == HTTPStatus.NOT_FOUND:
                return None
            if response.next_request is None:
                _check_status(response)
                return _read_body(response, deadline)
            request = response.next_request
            if feed.headers and request.url.join("/") != response.url.join("/"):
                raise FeedError("redirect to another origin, which would receive the headers")
    raise FeedError(f"more than {MAX_REDIRECT_COUNT} redirects")


def _check_status(response: httpx.Response) -> None:
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        seconds = _parse_retry_after(response.headers.get("Retry-After", ""))
        raise RateLimitError(min(max(seconds, 1), MAX_BACKOFF_SECONDS))
    if not response.is_success:
        raise FeedError(f"status {response.status_code}")


def _parse_retry_after(header: str) -> int:
    if header.isdecimal():
        return int(header)
    if retry_time := parse_date(header):
        return round((retry_time - get_current_time()).total_seconds())
    return DEFAULT_BACKOFF_SECONDS


def _read_body(response: httpx.Response, deadline: float) -> bytes:
    """Read raw bytes and decompress them here, since httpx decompresses without a size limit."""
    raw_body = bytearray()
    for chunk in response.iter_raw():
        raw_body += chunk
        _check_size(len(raw_body))
        if time.monotonic() > deadline:
            raise FeedError(f"body incomplete after {FETCH_TIMEOUT_SECONDS} seconds")
    if response.headers.get("Content-Encoding", "").lower() != "gzip":
        return bytes(raw_body)
    with gzip.open(BytesIO(raw_body)) as stream:
        body = stream.read(MAX_BODY_BYTE_COUNT + 1)
    _check_size(len(body))
    return body


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTE_COUNT:
        raise FeedError(f"body larger than {MAX_BODY_BYTE_COUNT} bytes")
