"""Look-ups of devices."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.devices.models import AUTH_SESSION_LIFETIME, Device, DeviceType


def is_auth_session_expired() -> ColumnElement[bool]:
    expiry_threshold = get_current_time() - AUTH_SESSION_LIFETIME
    return (Device.type == DeviceType.MOBILE) & (Device.refreshed_at <= expiry_threshold)


def list_active_devices(user_ids: Iterable[UUID]) -> Sequence[Device]:
    """Return the users' desk phones and signed-in mobiles, oldest first."""
    return db.session.scalars(
        select(Device)
        .where(Device.user_id.in_(user_ids), Device.revoked_at.is_(None))
        .where(~is_auth_session_expired())
        .order_by(Device.created_at)
    ).all()


def list_desk_phones(user: User) -> list[Device]:
    return [device for device in list_active_devices([user.id]) if device.type is DeviceType.DESK]
