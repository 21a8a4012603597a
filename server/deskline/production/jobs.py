"""The entry of the job workers and the scheduler: `celery -A deskline.production.jobs`."""

import logging

from celery import Celery
from celery.app.task import Context
from celery.signals import setup_logging, task_retry

from deskline.core.jobs import LOG_FIELDS_HEADER
from deskline.production.app import create_production_app

logger = logging.getLogger(__name__)

celery: Celery = create_production_app().extensions["celery"]
# Jobs wait for I/O or run C code, and each forked process would need its own memory.
celery.conf.worker_pool = "threads"


@setup_logging.connect
def keep_application_logging(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


@task_retry.connect
def log_retry(request: Context, reason: Exception, **_arguments: object) -> None:
    fields = request.get(LOG_FIELDS_HEADER, {}) | {"job": request.get("task")}
    logger.warning("Job failed: %s", reason, extra={"fields": fields})
