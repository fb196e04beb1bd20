"""Production entry for `celery worker` and `celery beat`."""

from celery import Celery

from repbook.production import create_production_app

app: Celery = create_production_app().extensions["celery"]
