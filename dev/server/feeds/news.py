"""Renders the sample stories as RSS."""

import re
from collections.abc import Iterable
from datetime import datetime, timedelta
from email.utils import format_datetime
from random import Random
from xml.etree.ElementTree import Element, SubElement, tostring

from dev.server.feeds.stories import MARKET_STORIES, SECURITY_STORIES, Story
from dev.server.securities import Security

COMPANY_STORY_COUNT = 4
MARKET_STORY_INTERVAL = timedelta(minutes=53)
COMPANY_STORY_INTERVAL = timedelta(hours=7, minutes=20)


def render_market_news(now: datetime) -> bytes:
    return _render_rss(MARKET_STORIES, now, MARKET_STORY_INTERVAL)


def render_company_news(security: Security, now: datetime) -> bytes:
    random = Random(security.symbol)
    values = {"symbol": security.symbol.removeprefix("^"), "name": security.description}
    stories = [
        Story(template.headline.format(**values), template.summary.format(**values))
        for template in random.sample(SECURITY_STORIES, COMPANY_STORY_COUNT)
    ]
    return _render_rss(stories, now, COMPANY_STORY_INTERVAL)


def _render_rss(stories: Iterable[Story], now: datetime, interval: timedelta) -> bytes:
    newest_time = now.replace(minute=0, second=0, microsecond=0) - timedelta(minutes=4)
    rss = Element("rss", version="2.0")
    channel = SubElement(rss, "channel")
    SubElement(channel, "title").text = "Sample feed"
    for index, story in enumerate(stories):
        slug = "-".join(re.findall(r"[a-z0-9]+", story.headline.lower()))
        item = SubElement(channel, "item")
        SubElement(item, "title").text = story.headline
        SubElement(item, "description").text = f"{story.summary} This sample story is fictional."
        SubElement(item, "link").text = f"https://example.com/news/{slug}"
        SubElement(item, "pubDate").text = format_datetime(newest_time - index * interval)
    return tostring(rss)
