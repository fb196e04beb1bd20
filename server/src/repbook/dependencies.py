"""The external services that an entry point passes to `create_app`."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Literal

from cachelib import BaseCache
from flask_mail import Message


@dataclass(frozen=True)
class Dependencies:
    send_mail: Callable[[Message], None]
    cache: BaseCache
    celery_config: Mapping[str, object]
    rate_limit_storage_uri: str
    socket_message_queue_url: str | None
    socket_async_mode: Literal["gevent", "threading"]
