"""Simulated quote and news feeds, served over HTTP so that the production providers run."""

from dev.server.feeds.server import start_feed_server

__all__ = ["start_feed_server"]
