"""The cache in front of the feeds: one fetch per resource and interval, across all hosts."""

import time
from collections.abc import Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor, as_completed
from contextlib import suppress
from datetime import timedelta
from typing import NamedTuple, TypedDict

import structlog
from cachelib import BaseCache
from httpx import Client
from pydantic_core import to_json

from repbook.market import feeds
from repbook.market.feeds import Feed, FeedError, RateLimitError

logger = structlog.get_logger(__name__)

ENTRY_RETENTION = timedelta(days=7)
# Longer than a fetch and shorter than every refresh interval, so a lock is left to expire.
# Releasing it would let a caller that read the previous entry fetch a second time.
LOCK_TIMEOUT_SECONDS = 12
POLL_INTERVAL_SECONDS = 0.1

Fetch = Future[bytes | None]


class Resource(NamedTuple):
    """One upstream URL. `symbol` is empty for a feed that takes none."""

    feed: Feed
    symbol: str = ""

    def build_key(self, kind: str) -> str:
        return f"market:{kind}:{self.feed.cache_key}:{self.symbol}"


class Entry(TypedDict):
    """A resource's last value as JSON, with the time and the outcome of the latest fetch."""

    value: bytes | None
    checked_at: float
    has_failed: bool


MISSING_ENTRY = Entry(value=None, checked_at=0, has_failed=True)


def load_entries(cache: BaseCache, resources: Sequence[Resource]) -> list[Entry]:
    """Return an entry per resource, refreshing the expired ones that no other caller has locked."""
    now = time.time()
    deadline = time.monotonic() + feeds.FETCH_TIMEOUT_SECONDS
    entries = _read_entries(cache, resources)
    expired_resources = [
        resource
        for resource, entry in zip(resources, entries, strict=True)
        if now >= _get_expiry_time(resource, entry)
    ]
    if not expired_resources:
        return entries
    for resource, fetch in _fetch_concurrently(cache, _acquire_locks(cache, expired_resources)):
        _store_result(cache, resource, fetch, now)
    return _wait_for_entries(cache, resources, deadline)


def _read_entries(cache: BaseCache, resources: Sequence[Resource]) -> list[Entry]:
    entries = cache.get_many(*(resource.build_key("entry") for resource in resources))
    return [entry or MISSING_ENTRY for entry in entries]


def _get_expiry_time(resource: Resource, entry: Entry) -> float:
    return entry["checked_at"] + resource.feed.refresh_interval_seconds


def _build_backoff_key(feed: Feed) -> str:
    return f"market:backoff:{feed.cache_key}"


def _acquire_locks(cache: BaseCache, resources: Sequence[Resource]) -> list[Resource]:
    """Return the resources that this caller locked and so must fetch."""
    keys = [resource.build_key("lock") for resource in resources]
    locked_resources = []
    for resource, key, locked_at in zip(resources, keys, cache.get_many(*keys), strict=True):
        if locked_at is None:
            if cache.add(key, time.time(), LOCK_TIMEOUT_SECONDS):
                locked_resources.append(resource)
        elif time.time() - locked_at > 2 * LOCK_TIMEOUT_SECONDS:
            # RedisCache.add is SETNX, then EXPIRE: a crash between them leaves a permanent lock.
            cache.delete(key)
    return locked_resources


def _fetch_concurrently(
    cache: BaseCache, resources: Sequence[Resource]
) -> Iterator[tuple[Resource, Fetch]]:
    """Yield each fetch as it finishes, then those still running at the timeout."""
    if not resources:
        return
    # One thread each (a greenlet under gevent), so that a stalled fetch delays no other.
    executor = ThreadPoolExecutor(max_workers=len(resources))
    pending_fetches = {}
    for resource in resources:
        client = feeds.get_http_client(resource.feed.setting_name)
        pending_fetches[executor.submit(_fetch_value, cache, client, resource)] = resource
    executor.shutdown(wait=False)
    with suppress(TimeoutError):
        for fetch in as_completed(list(pending_fetches), feeds.FETCH_TIMEOUT_SECONDS):
            yield pending_fetches.pop(fetch), fetch
    for fetch, resource in pending_fetches.items():
        yield resource, fetch


def _fetch_value(cache: BaseCache, client: Client, resource: Resource) -> bytes | None:
    feed, symbol = resource
    if cache.has(_build_backoff_key(feed)):
        raise FeedError("backing off after status 429")
    body = feeds.download_body(client, feed, symbol)
    value = None if body is None else feed.parse_body(body, symbol)
    return None if value is None else to_json(value, by_alias=True)


def _store_result(cache: BaseCache, resource: Resource, fetch: Fetch, checked_at: float) -> None:
    entry = Entry(value=None, checked_at=checked_at, has_failed=False)
    try:
        entry["value"] = fetch.result(timeout=0)
    except Exception as error:
        entry["has_failed"] = True
        # Library messages and tracebacks can quote the URL or a header, so only the type is logged.
        reason = str(error) if isinstance(error, FeedError) else type(error).__name__
        logger.warning("feed_fetch_failed", feed=resource.feed.setting_name, reason=reason)
        if isinstance(error, RateLimitError):
            cache.set(_build_backoff_key(resource.feed), True, error.backoff_seconds)
    if entry["value"] is None:
        # Feeds also report outages as 404 or as an empty quote, so neither erases a known value.
        [previous_entry] = _read_entries(cache, [resource])
        if previous_entry["value"] is not None:
            entry = Entry(value=previous_entry["value"], checked_at=checked_at, has_failed=True)
    cache.set(resource.build_key("entry"), entry, ENTRY_RETENTION)


def _wait_for_entries(
    cache: BaseCache, resources: Sequence[Resource], deadline: float
) -> list[Entry]:
    """Poll until other callers have replaced every outdated entry, or mark those as failed."""
    while True:
        pairs = list(zip(resources, _read_entries(cache, resources), strict=True))
        if time.monotonic() >= deadline or not any(_is_outdated(*pair) for pair in pairs):
            return [
                {**entry, "has_failed": True} if _is_outdated(resource, entry) else entry
                for resource, entry in pairs
            ]
        time.sleep(POLL_INTERVAL_SECONDS)


def _is_outdated(resource: Resource, entry: Entry) -> bool:
    """While another caller refreshes an expired entry, it is served for one more interval."""
    return time.time() >= _get_expiry_time(resource, entry) + resource.feed.refresh_interval_seconds
