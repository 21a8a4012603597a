"""The entry of a job worker: `python -m deskline.production.jobs QUEUE`."""

import logging
import socket

import click
from celery import Celery
from celery.app.task import Context
from celery.beat import EmbeddedService, Scheduler
from celery.signals import setup_logging, task_retry

from deskline.app import create_worker_app
from deskline.core.jobs import DEFAULT_QUEUE, LOG_FIELDS_HEADER, RING_QUEUE, SLOW_QUEUE
from deskline.production.app import create_production_app

logger = logging.getLogger(__name__)

THREAD_COUNTS = {DEFAULT_QUEUE: 4, RING_QUEUE: 4, SLOW_QUEUE: 2}


@setup_logging.connect
def keep_application_logging(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


@task_retry.connect
def log_retry(request: Context, reason: Exception, **_arguments: object) -> None:
    fields = request.get(LOG_FIELDS_HEADER, {}) | {"job": request.get("task")}
    logger.warning("Job failed: %s", reason, extra={"fields": fields})


@click.command()
@click.argument("queue", type=click.Choice(THREAD_COUNTS))
@click.option("--with-scheduler", is_flag=True, help="Also enqueue the periodic jobs.")
def run_worker(queue: str, with_scheduler: bool) -> None:
    """Run the jobs of QUEUE."""
    celery: Celery = create_production_app(create_worker_app).extensions["celery"]
    worker = celery.Worker(
        hostname=f"{queue}@{socket.gethostname()}",
        queues=[queue],
        # Jobs wait for I/O or run C code, and each forked process would need its own memory.
        pool_cls="threads",
        concurrency=THREAD_COUNTS[queue],
        quiet=True,
        # No worker or monitor reads these messages.
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    )
    if with_scheduler:
        EmbeddedService(celery, thread=True, scheduler_cls=Scheduler).start()  # type: ignore[union-attr]
    worker.start()
    raise SystemExit(worker.exitcode)


if __name__ == "__main__":
    run_worker()
