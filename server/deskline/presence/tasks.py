from datetime import timedelta

from celery import shared_task

from deskline.core.jobs import schedule_job
from deskline.presence import service


@shared_task
def expire_heartbeats() -> None:
    service.expire_heartbeats()


schedule_job(expire_heartbeats, timedelta(seconds=3))
