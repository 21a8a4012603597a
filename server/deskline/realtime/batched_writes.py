"""The database writes of heartbeats and closed sockets, one transaction for a batch of each."""

import logging
from collections.abc import Callable
from typing import Generic
from uuid import UUID

from flask import Flask, current_app
from sqlalchemy import any_, bindparam, delete, select

from deskline.core.database import db
from deskline.core.transactions import transaction
from deskline.devices.models import Device
from deskline.realtime.batching import Batcher, Item
from deskline.realtime.models import DeviceSocket
from deskline.realtime.signals import heartbeats_received

logger = logging.getLogger(__name__)

_SIGNED_IN_USER_IDS = select(Device.user_id).where(
    Device.id == any_(bindparam("device_ids")), Device.revoked_at.is_(None)
)
# A revocation is deleting any locked row, and waiting for it could deadlock.
_UNLOCKED_SIDS = (
    select(DeviceSocket.sid)
    .where(DeviceSocket.sid == any_(bindparam("sids")))
    .with_for_update(skip_locked=True)
)
_DELETE_SOCKETS = (
    delete(DeviceSocket)
    .where(DeviceSocket.sid.in_(_UNLOCKED_SIDS))
    .execution_options(synchronize_session=False)
)


class BatchedWrite(Generic[Item]):
    def __init__(self, write: Callable[[list[Item]], None]) -> None:
        self._write = write
        self._batcher = Batcher(self._commit_batch, _count_sockets)

    def submit(self, item: Item) -> None:
        self._batcher.submit(current_app._get_current_object(), [item])  # type: ignore[attr-defined]

    def _commit_batch(self, app: Flask, items: list[Item]) -> None:
        try:
            with app.app_context(), transaction():
                self._write(items)
        except Exception:
            logger.exception("%s failed for %d items", self._write.__name__, len(items))


def _count_sockets(app: Flask) -> int:
    socket_count: int = app.extensions["client_manager"].count_sockets()
    return socket_count


def _signal_heartbeats(device_ids: list[UUID]) -> None:
    user_ids = db.session.scalars(_SIGNED_IN_USER_IDS, {"device_ids": device_ids})
    heartbeats_received.send(frozenset(user_ids))


def _delete_socket_rows(sids: list[str]) -> None:
    db.session.execute(_DELETE_SOCKETS, {"sids": sids})


heartbeats = BatchedWrite(_signal_heartbeats)
closed_sockets = BatchedWrite(_delete_socket_rows)
