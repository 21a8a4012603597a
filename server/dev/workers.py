"""Runs the background processes of production as greenlets of the dev server."""

from contextlib import ExitStack

import gevent
from celery import Celery
from celery.beat import Scheduler, Service
from flask import Flask

from deskline.calls.worker import CallWorker

STOP_TIMEOUT_SEC = 3


def start_workers(app: Flask, cleanup: ExitStack) -> None:
    celery: Celery = app.extensions["celery"]
    celery.conf.update(
        broker_transport_options={"polling_interval": 0.02},
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=0,
    )
    worker = celery.WorkController(pool_cls="gevent", concurrency=8)
    gevent.spawn(worker.start)
    call_worker = CallWorker(app)
    cleanup.callback(gevent.spawn(call_worker.run).join, timeout=STOP_TIMEOUT_SEC)
    cleanup.callback(call_worker.stop)
    gevent.spawn(Service(celery, scheduler_cls=Scheduler).start)
