"""The task that drains the notification outbox."""

import structlog
from celery import current_app, shared_task
from kombu.exceptions import OperationalError
from redis import RedisError

from repbook.clock import get_current_time
from repbook.notifications import service

BROKER_TIMEOUT_SECONDS = 0.5

logger = structlog.get_logger(__name__)


@shared_task
def deliver_deposit_events() -> None:
    """Runs after each status change, and periodically for whatever an outage left pending."""
    service.emit_pending_events(get_current_time())
    service.mail_pending_events(get_current_time())


def enqueue_delivery() -> None:
    """Start delivery of the committed events. If the broker is down, return without waiting."""
    transport_options = {
        "max_retries": 0,
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
    }
    try:
        with current_app.connection_for_write(transport_options=transport_options) as connection:
            deliver_deposit_events.apply_async(  # type: ignore[call-arg]  # Missing in the stubs.
                connection=connection, retry=False
            )
    except (OperationalError, RedisError) as error:
        logger.warning("deposit_delivery_deferred", exc_info=error)
