"""Periodic maintenance of the image storage directory."""

from celery import shared_task

from repbook.clock import get_current_time
from repbook.deposits import service


@shared_task
def delete_orphan_images() -> None:
    service.delete_orphan_images(get_current_time())
