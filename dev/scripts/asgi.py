"""The development entry point. Without REDIS_URL, it also runs the beat schedule in a thread."""

import threading

from celery.beat import Scheduler, Service
from celery.signals import task_postrun
from django.conf import settings
from django.db import connections

from config.asgi import application
from config.celery import app

__all__ = ["application"]

beat_service = Service(app, scheduler_cls=Scheduler)
beat_thread = threading.Thread(target=beat_service.start, name="beat", daemon=True)


def release_beat_connection(**signal_arguments: object) -> None:
    # Celery does not close connections after an eager task, and requests need the whole pool.
    if threading.current_thread() is beat_thread:
        connections.close_all()


if not settings.REDIS_URL:
    app.loader.import_default_modules()
    task_postrun.connect(release_beat_connection)
    beat_thread.start()
