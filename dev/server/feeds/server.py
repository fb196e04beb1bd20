"""The loopback HTTP server of the simulated feeds."""

import json
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import unquote

from dev.server.feeds.news import render_company_news, render_market_news
from dev.server.feeds.quotes import INDICES, simulate_quote
from dev.server.securities import SECURITIES
from repbook.clock import get_current_time

SECURITIES_BY_SYMBOL = {security.symbol: security for security in (*SECURITIES, *INDICES)}


class FeedServer(ThreadingHTTPServer):
    # The API opens a connection per symbol at once; the default backlog is 5.
    request_queue_size = 128


class FeedRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        now = get_current_time()
        route, _, symbol = self.path.removeprefix("/").partition("/")
        security = SECURITIES_BY_SYMBOL.get(unquote(symbol))
        if route == "quotes" and security:
            self.send_body(json.dumps(simulate_quote(security, now)).encode(), "application/json")
        elif route == "news" and security:
            self.send_body(render_company_news(security, now), "application/rss+xml")
        elif route == "news" and not symbol:
            self.send_body(render_market_news(now), "application/rss+xml")
        else:
            self.send_error(HTTPStatus.NOT_FOUND)

    def send_body(self, body: bytes, content_type: str) -> None:
        self.send_response(HTTPStatus.OK)
        self.send_header("Content-Type", content_type)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *arguments: object, **options: object) -> None:
        """Log nothing: polling would push the SMS codes out of the console."""


def start_feed_server() -> dict[str, object]:
    """Serve the feeds from a daemon thread; return the `Settings` arguments that point at them."""
    server = FeedServer(("127.0.0.1", 0), FeedRequestHandler)
    Thread(target=server.serve_forever, name="sample-feeds", daemon=True).start()
    origin = f"http://127.0.0.1:{server.server_port}"
    return {
        "quote_feed_url": f"{origin}/quotes/{{symbol}}",
        "news_feed_urls": [f"{origin}/news"],
        "company_news_feed_url": f"{origin}/news/{{symbol}}",
        "market_indices": {index.symbol: index.description for index in INDICES},
        "market_source_label": "Sample data",
    }
