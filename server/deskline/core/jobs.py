"""Celery jobs. Each task runs in an application context and one transaction."""

from datetime import timedelta
from typing import Any, ParamSpec

from celery import Celery, Task
from celery.signals import before_task_publish
from flask import Flask
from kombu import Queue

from deskline.core.logs import bind_log_fields, get_log_fields
from deskline.core.transactions import run_after_commit, transaction

TaskParameters = ParamSpec("TaskParameters")

DEFAULT_QUEUE = "default"
# Each queue has its own worker: a ring push waits behind nothing, and nothing behind a slow job.
RING_QUEUE = "ring"
SLOW_QUEUE = "slow"
QUEUE_NAMES = (DEFAULT_QUEUE, RING_QUEUE, SLOW_QUEUE)
LOG_FIELDS_HEADER = "log_fields"

periodic_jobs: dict["Task[[], None]", timedelta] = {}
slow_jobs: list["Task[..., None]"] = []


def init_jobs(app: Flask, broker_url: str) -> None:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context(), transaction():
                bind_log_fields(**self.request.get(LOG_FIELDS_HEADER, {}) | {"job": self.name})
                return self.run(*args, **kwargs)

    celery = Celery(app.name, broker=broker_url, task_cls=TransactionalTask)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_default_queue=DEFAULT_QUEUE,
        task_queues=[Queue(name, routing_key=name) for name in QUEUE_NAMES],
        worker_prefetch_multiplier=1,
    )
    celery.set_default()
    app.extensions["celery"] = celery
    celery.conf.task_routes = {task.name: {"queue": SLOW_QUEUE} for task in slow_jobs}
    for task, interval in periodic_jobs.items():
        celery.add_periodic_task(interval.total_seconds(), task.s())


@before_task_publish.connect
def forward_log_fields(headers: dict[str, Any], **_arguments: Any) -> None:
    """Let a job's log records carry the IDs of the request or call that enqueued it."""
    headers[LOG_FIELDS_HEADER] = get_log_fields()


def route_to_slow_queue(task: "Task[TaskParameters, None]") -> "Task[TaskParameters, None]":
    """Mark a job that can take seconds. Apply it above the task decorator."""
    slow_jobs.append(task)
    return task


def schedule_job(task: "Task[[], None]", interval: timedelta) -> None:
    """Run `task` every `interval`. Call this at the top level of a tasks module."""
    periodic_jobs[task] = interval


def enqueue_job(
    task: "Task[TaskParameters, None]", *args: TaskParameters.args, **kwargs: TaskParameters.kwargs
) -> None:
    """Enqueue `task` after the current transaction commits."""
    run_after_commit(lambda: task.delay(*args, **kwargs))
