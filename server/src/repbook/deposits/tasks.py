"""Periodic maintenance of the image storage directory."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import exists, select

from repbook.clock import get_current_time
from repbook.database import db
from repbook.deposits import image_storage
from repbook.deposits.models import Deposit

# Far longer than any submission takes, and than any clock difference between hosts.
MIN_ORPHAN_AGE = timedelta(days=1)


@shared_task
def delete_orphan_images() -> None:
    """Delete the images of submissions that stopped before their row was committed."""
    stored_before = get_current_time() - MIN_ORPHAN_AGE
    for image_key in image_storage.list_pending_image_keys(stored_before):
        if db.session.scalar(select(exists().where(Deposit.image_key == image_key))):
            image_storage.confirm_pending_images(image_key)
        else:
            image_storage.delete_pending_images(image_key)
