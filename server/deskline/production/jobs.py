"""The entry of the job workers and the scheduler: `celery -A deskline.production.jobs`."""

from celery import Celery
from celery.signals import setup_logging

from deskline.production.app import create_production_app

celery: Celery = create_production_app().extensions["celery"]


@setup_logging.connect
def keep_application_logging(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""
