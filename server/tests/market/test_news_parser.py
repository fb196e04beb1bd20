import pytest

from repbook.market.feeds import FeedError
from repbook.market.news_parser import parse_news
from tests.market.rss import build_item, build_rss

LATIN_1_ATOM = """<?xml version="1.0" encoding="ISO-8859-1"?>
<feed xmlns="http://www.w3.org/2005/Atom">
  <title>Dépêches</title>
  <entry>
    <title type="text">Café &lt;CAFE&gt; files its report</title>
    <link href="https://example.com/report"/>
    <summary type="html">&lt;b&gt;Filed:&lt;/b&gt; today</summary>
    <updated>2026-03-02T10:30:00-05:00</updated>
  </entry>
</feed>""".encode("latin-1")


def parse_items(*items):
    return parse_news(build_rss(*items), "")


def test_latin_1_atom_entry_is_read():
    [item] = parse_news(LATIN_1_ATOM, "CAFE")

    assert item.model_dump(mode="json", exclude={"id"}) == {
        "headline": "Café <CAFE> files its report",
        "summary": "Filed: today",
        "source": "Dépêches",
        "url": "https://example.com/report",
        "published_at": "2026-03-02T15:30:00Z",
        "related": "CAFE",
    }


@pytest.mark.parametrize(
    ("description", "expected_summary"),
    [
        ("<p>One</p><p>T<b>w</b>o</p>", "One Two"),
        ("<script>run()</script><style>p {}</style>Text", "Text"),
        ("AT&amp;T&nbsp;rose \n 2%", "AT&T rose 2%"),
        ("Yields < 4% lift the S&P", "Yields < 4% lift the S&P"),
        ("Before <![unknown]> after", "Before after"),
        ("x" * 700, "x" * 599 + "…"),
        (None, ""),
    ],
)
def test_summary_is_short_plain_text(description, expected_summary):
    [item] = parse_items(build_item("Headline", description=description))

    assert item.summary == expected_summary


@pytest.mark.parametrize(
    "link", ["http://example.com/a", "javascript:run()", "https://", "/relative", None]
)
def test_entry_without_an_https_link_is_dropped(link):
    assert parse_items(build_item("Headline", link=link)) == []


def test_entry_without_a_headline_is_dropped():
    assert parse_items(build_item(None)) == []


def test_entry_source_overrides_the_feed_title():
    assert parse_items(build_item("Headline", source="Other Wire"))[0].source == "Other Wire"


@pytest.mark.parametrize("date_text", [None, "recently", "0000-00-00T00:00:00Z"])
def test_entry_without_a_valid_date_sorts_last(date_text):
    items = parse_items(build_item("Undated", day=2, pubDate=date_text), build_item("Dated"))

    assert (items[1].headline, items[1].published_at) == ("Undated", None)


def test_only_50_entries_are_kept():
    items = [build_item(f"N{index}", link=f"https://example.com/{index}") for index in range(60)]

    assert len(parse_items(*items)) == 50


@pytest.mark.parametrize("body", [b"", b"<html>Maintenance</html>", b'<rss version="2.0"><chan'])
def test_body_that_is_not_a_feed_is_an_error(body):
    with pytest.raises(FeedError):
        parse_news(body, "")


def test_body_is_never_opened_as_a_file_name(tmp_path):
    path = tmp_path / "local.rss"
    path.write_bytes(build_rss(build_item("Local")))

    with pytest.raises(FeedError):
        parse_news(bytes(path), "")
