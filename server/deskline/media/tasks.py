from datetime import timedelta

from celery import shared_task

from deskline.core.jobs import route_to_slow_queue, schedule_job
from deskline.media import storage


@route_to_slow_queue
@shared_task
def delete_orphan_files() -> None:
    storage.delete_orphan_files()


schedule_job(delete_orphan_files, timedelta(hours=1))
