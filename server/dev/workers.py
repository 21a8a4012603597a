"""Runs the background processes of production as greenlets of the dev server."""

import gevent
from celery import Celery
from celery.beat import Scheduler, Service
from flask import Flask

from deskline.calls.worker import CallWorker


def start_workers(app: Flask) -> None:
    celery: Celery = app.extensions["celery"]
    celery.conf.update(
        broker_transport_options={"polling_interval": 0.02},
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=0,
    )
    worker = celery.WorkController(pool_cls="gevent", concurrency=8)
    gevent.spawn(worker.start)
    gevent.spawn(CallWorker(app).run)
    gevent.spawn(Service(celery, scheduler_cls=Scheduler).start)
