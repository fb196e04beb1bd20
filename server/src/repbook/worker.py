"""Production entry for `celery worker` and `celery beat`."""

from celery import Celery
from celery.schedules import crontab

from repbook.auth.tasks import remove_expired_auth_rows
from repbook.deposits.tasks import delete_orphan_images
from repbook.notifications.tasks import deliver_deposit_events
from repbook.production import create_production_app

REDELIVERY_INTERVAL_SECONDS = 15

app: Celery = create_production_app().extensions["celery"]
app.conf.update(
    beat_schedule={
        "deliver-deposit-events": {
            "task": deliver_deposit_events.name,
            "schedule": REDELIVERY_INTERVAL_SECONDS,
        },
        "remove-expired-auth-rows": {
            "task": remove_expired_auth_rows.name,
            "schedule": crontab(minute=0),
        },
        "delete-orphan-images": {
            "task": delete_orphan_images.name,
            "schedule": crontab(hour=7, minute=30),
        },
    },
    # Keeps no state file: the next run of each task makes up for a missed one.
    beat_scheduler="celery.beat:Scheduler",
    # By default, the process exits during a long Redis outage.
    broker_connection_max_retries=None,
)
