from functools import partial

from sqlalchemy import delete

from deskline.core.database import db
from deskline.core.events import socketio
from deskline.core.transactions import run_after_commit
from deskline.devices.models import Device
from deskline.devices.signals import device_revoked
from deskline.realtime.models import DeviceSocket


@device_revoked.connect
def disconnect_sockets(device: Device) -> None:
    sids = db.session.scalars(
        delete(DeviceSocket).where(DeviceSocket.device_id == device.id).returning(DeviceSocket.sid)
    )
    for sid in sids:
        run_after_commit(partial(socketio.server.disconnect, sid))  # type: ignore[attr-defined]
