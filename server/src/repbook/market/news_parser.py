"""Maps RSS and Atom documents to plain-text news items."""

import hashlib
import re
from calendar import timegm
from collections.abc import Iterable
from datetime import MAXYEAR, UTC, datetime
from html.parser import HTMLParser
from io import BytesIO
from typing import Annotated

import feedparser
from feedparser import FeedParserDict
from pydantic import AnyUrl, TypeAdapter, UrlConstraints, ValidationError

from repbook.market.feeds import FeedError
from repbook.market.schemas import NewsItem
from repbook.native_threads import get_native_executor

MAX_ITEM_COUNT = 50
MAX_TEXT_LENGTH = 600
# A large feed takes about a second of CPU.
PARSING_THREAD_COUNT = 4
UNIX_EPOCH_YEAR = 1970

HIDDEN_TAGS = {"script", "style"}
INLINE_TAGS = {"a", "abbr", "b", "code", "em", "i", "small", "span", "strong", "sub", "sup", "u"}
UNDATED_SORT_TIME = datetime.min.replace(tzinfo=UTC)

HTTPS_URL_ADAPTER: TypeAdapter[AnyUrl] = TypeAdapter(
    Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], max_length=2048)]
)


class TextExtractor(HTMLParser):
    """Collects the visible text of an HTML fragment, with a space at each block boundary."""

    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self.is_hidden = False

    def handle_starttag(self, tag: str, attrs: object) -> None:
        self.is_hidden = tag in HIDDEN_TAGS
        self.parts.append("" if tag in INLINE_TAGS else " ")

    def handle_endtag(self, tag: str) -> None:
        self.is_hidden = False
        self.parts.append("" if tag in INLINE_TAGS else " ")

    def handle_data(self, data: str) -> None:
        if not self.is_hidden:
            self.parts.append(data)


def parse_news(body: bytes, symbol: str) -> list[NewsItem]:
    """Return the entries of `body` that have a headline and an HTTPS link."""
    executor = get_native_executor("news", PARSING_THREAD_COUNT)
    items = executor.submit(_parse_document, body, symbol).result()
    if items is None:
        raise FeedError("body is neither RSS nor Atom")
    return items


def _parse_document(body: bytes, symbol: str) -> list[NewsItem] | None:
    # Given bytes rather than a stream, feedparser first tries to open them as a file name.
    document = feedparser.parse(BytesIO(body), sanitize_html=False, resolve_relative_uris=False)
    if not document.get("version") or (document.bozo and not document.entries):
        return None
    feed_title = _extract_text(document.feed, "title")
    items = (_parse_entry(entry, feed_title, symbol) for entry in document.entries)
    return select_newest_items(item for item in items if item is not None)


def select_newest_items(items: Iterable[NewsItem]) -> list[NewsItem]:
    """Sort newest first, and drop items that repeat a link, or a headline and its time."""
    selected_items = []
    seen_keys: set[object] = set()
    for item in sorted(
        items, key=lambda item: item.published_at or UNDATED_SORT_TIME, reverse=True
    ):
        keys = {item.url, (item.headline, item.published_at)}
        if seen_keys.isdisjoint(keys):
            selected_items.append(item)
        seen_keys |= keys
    return selected_items[:MAX_ITEM_COUNT]


def _parse_entry(entry: FeedParserDict, feed_title: str, symbol: str) -> NewsItem | None:
    try:
        url = HTTPS_URL_ADAPTER.validate_python(entry.get("link"))
    except ValidationError:
        return None
    headline = _extract_text(entry, "title")
    if not headline:
        return None
    return NewsItem(
        id=hashlib.sha256(str(url).encode()).hexdigest()[:16],
        headline=headline,
        summary=_extract_text(entry, "summary"),
        source=_extract_text(entry.get("source", {}), "title") or feed_title or url.host,
        url=str(url),
        published_at=_parse_publication_time(entry),
        related=symbol or None,
    )


def _parse_publication_time(entry: FeedParserDict) -> datetime | None:
    utc_time = entry.get("published_parsed" if "published" in entry else "updated_parsed")
    # feedparser passes on placeholder dates such as 0000-00-00.
    if utc_time is None or not UNIX_EPOCH_YEAR < utc_time.tm_year < MAXYEAR:
        return None
    return datetime.fromtimestamp(timegm(utc_time), UTC)


def _extract_text(element: FeedParserDict, field_name: str) -> str:
    text: str = element.get(field_name, "")
    if element.get(f"{field_name}_detail", {}).get("type") != "text/plain":
        extractor = TextExtractor()
        # HTMLParser raises on an unknown `<![name]>` section, but skips `<!name]>` as a comment.
        extractor.feed(re.sub(r"<!\[+", "<!", text))
        extractor.close()
        text = "".join(extractor.parts)
    text = " ".join(text.split())
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"
