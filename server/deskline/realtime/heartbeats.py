"""Heartbeats are written in batches, so that thousands of them need one database connection."""

from threading import Lock
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from deskline.core.database import db
from deskline.core.transactions import transaction
from deskline.devices.models import Device
from deskline.realtime.signals import heartbeats_received

_SIGNED_IN_USER_IDS = select(Device.user_id).where(
    Device.id == any_(bindparam("device_ids")), Device.revoked_at.is_(None)
)

_pending_device_ids: set[UUID] = set()
_write_lock = Lock()


def submit_heartbeat(device_id: UUID) -> None:
    """Write it now, or with the next heartbeat if a write is in progress."""
    _pending_device_ids.add(device_id)
    if not _write_lock.acquire(blocking=False):
        return
    try:
        device_ids = [_pending_device_ids.pop() for _ in range(len(_pending_device_ids))]
        with transaction():
            user_ids = db.session.scalars(_SIGNED_IN_USER_IDS, {"device_ids": device_ids})
            heartbeats_received.send(frozenset(user_ids))
    finally:
        _write_lock.release()
