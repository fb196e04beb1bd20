"""Celery, bound to the Flask application context."""

from collections.abc import Mapping

from celery import Celery, Task
from flask import Flask


def init_celery(app: Flask, config: Mapping[str, object]) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(task_ignore_result=True, **config)
    celery.set_default()
    app.extensions["celery"] = celery
