import pytest

from tests.market.rss import build_item, build_rss


@pytest.fixture(autouse=True)
def configure_news_feeds(feed_server, override_settings):
    override_settings(
        news_feed_urls=[f"{feed_server.origin}/first", f"{feed_server.origin}/second"],
        company_news_feed_url=f"{feed_server.origin}/company?s={{symbol}}",
    )
    feed_server.set_response("/first", build_rss())
    feed_server.set_response("/second", build_rss())


def get_news_state(api, path="/market/news"):
    """Return the headlines and the names of the failure flags that are set."""
    body = api.get(path).json
    flags = {name for name in ("isStale", "isUnavailable") if body[name]}
    return [item["headline"] for item in body["items"]], flags


def test_feeds_are_merged_newest_first(api, feed_server):
    feed_server.set_response("/first", build_rss(build_item("A", day=1), build_item("C", day=3)))
    feed_server.set_response("/second", build_rss(build_item("B", day=2)))

    assert get_news_state(api) == (["C", "B", "A"], set())


@pytest.mark.parametrize(
    "duplicate",
    [build_item("A, reworded"), build_item("A", link="https://example.com/syndicated")],
    ids=["same link", "same headline and time"],
)
def test_story_in_two_feeds_appears_once(api, feed_server, duplicate):
    feed_server.set_response("/first", build_rss(build_item("A")))
    feed_server.set_response("/second", build_rss(duplicate))

    assert get_news_state(api) == (["A"], set())


def test_empty_feeds_are_not_unavailable(api):
    assert get_news_state(api) == ([], set())


def test_failing_feed_does_not_hide_the_other(api, feed_server):
    feed_server.set_response("/first", status=500)
    feed_server.set_response("/second", build_rss(build_item("B")))

    assert get_news_state(api) == (["B"], {"isStale"})


@pytest.mark.parametrize("status", [404, 500])
def test_failure_with_nothing_cached_is_unavailable(api, feed_server, status):
    feed_server.set_response("/first", status=status)

    assert get_news_state(api) == ([], {"isUnavailable"})


def test_failing_feed_gives_its_last_items_as_stale(api, feed_server, clock):
    feed_server.set_response("/first", build_rss(build_item("A")))
    get_news_state(api)
    feed_server.set_response("/first", status=500)
    clock.shift(120)

    assert get_news_state(api) == (["A"], {"isStale"})


def test_company_news_is_related_to_its_symbol(api, feed_server):
    feed_server.set_response("/company?s=BRK%2FB", build_rss(build_item("A")))

    [item] = api.get("/market/news?symbol=brk/b").json["items"]

    assert item["related"] == "BRK/B"


def test_unknown_company_has_no_news(api):
    assert get_news_state(api, "/market/news?symbol=ZZZZ") == ([], set())
