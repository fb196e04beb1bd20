"""The application as the production entries run it: over Redis and SMTP."""

import gc

from cachelib import RedisCache
from flask import Flask
from redis import Redis

from repbook.application import create_app
from repbook.dependencies import Dependencies
from repbook.extensions import mail
from repbook.settings import load_settings

REDIS_TIMEOUT_SECONDS = 2
# A large response allocates enough objects to start hundreds of collections at the default.
GARBAGE_COLLECTION_THRESHOLD = 50_000


def create_production_app() -> Flask:
    settings = load_settings()
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    dependencies = Dependencies(
        send_mail=mail.send,
        cache=RedisCache(redis, key_prefix="repbook:cache:"),
        celery_config={"broker_url": settings.redis_url},
        rate_limit_storage_uri=settings.redis_url,
        socket_message_queue_url=settings.redis_url,
        socket_async_mode="gevent",
    )
    app = create_app(settings, dependencies)
    gc.freeze()  # Later collections skip the objects that live as long as the process.
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    return app
