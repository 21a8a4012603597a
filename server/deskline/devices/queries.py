"""Look-ups of devices."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, select

from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.queries import CURRENT_TIME
from deskline.devices.models import AUTH_SESSION_LIFETIME, Device, DeviceType


def is_auth_session_expired() -> ColumnElement[bool]:
    expiry_threshold = CURRENT_TIME - AUTH_SESSION_LIFETIME
    return (Device.type == DeviceType.MOBILE) & (Device.refreshed_at <= expiry_threshold)


_ACTIVE_DEVICES = (
    select(Device)
    .where(Device.user_id == any_(bindparam("user_ids")), Device.revoked_at.is_(None))
    .where(~is_auth_session_expired())
    .order_by(Device.created_at)
)


def list_active_devices(user_ids: Iterable[UUID]) -> Sequence[Device]:
    """Return the users' desk phones and signed-in mobiles, oldest first."""
    return db.session.scalars(_ACTIVE_DEVICES, {"user_ids": list(user_ids)}).all()


def list_desk_phones(user: User) -> list[Device]:
    return [device for device in list_active_devices([user.id]) if device.type is DeviceType.DESK]
