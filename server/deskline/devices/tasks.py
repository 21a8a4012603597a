from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.jobs import schedule_job
from deskline.core.transactions import commit_transaction
from deskline.devices.models import Device
from deskline.devices.queries import is_auth_session_expired
from deskline.devices.service import revoke_device

REVOKED_DEVICE_RETENTION = timedelta(days=30)


@shared_task
def revoke_expired_devices() -> None:
    statement = select(Device).where(Device.revoked_at.is_(None), is_auth_session_expired())
    for device in db.session.scalars(statement).all():
        revoke_device(device)
        # Each revocation locks a company's calls, so the next must not extend its transaction.
        commit_transaction()


@shared_task
def purge_revoked_devices() -> None:
    expiry_threshold = get_current_time() - REVOKED_DEVICE_RETENTION
    db.session.execute(delete(Device).where(Device.revoked_at < expiry_threshold))


schedule_job(revoke_expired_devices, timedelta(hours=1))
schedule_job(purge_revoked_devices, timedelta(hours=1))
