"""Builds small RSS documents."""

from xml.sax.saxutils import escape


def build_item(title, day=1, **fields):
    fields = {
        "title": title,
        "link": f"https://example.com/{day}",
        "pubDate": f"{day:02} Mar 2026 10:30:00 -0500",
        **fields,
    }
    elements = (f"<{tag}>{escape(text)}</{tag}>" for tag, text in fields.items() if text)
    return f"<item>{''.join(elements)}</item>"


def build_rss(*items):
    channel = f"<channel><title>Test Wire</title>{''.join(items)}</channel>"
    return f'<rss version="2.0">{channel}</rss>'.encode()
