"""Creation, registration and revocation of devices."""

from secrets import token_hex

from sqlalchemy import select

from deskline.companies.models import User
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.transactions import acquire_advisory_lock
from deskline.devices.endpoints import schedule_endpoint_sync
from deskline.devices.models import Device, DeviceType
from deskline.devices.schemas import RegisterDeviceRequest
from deskline.devices.signals import device_revoked
from deskline.push.tokens import clear_push_tokens, set_push_tokens


def create_mobile_device(user: User) -> Device:
    return _create_device(user, DeviceType.MOBILE, "Mobile")


def create_desk_phone(user: User, label: str) -> Device:
    return _create_device(user, DeviceType.DESK, label)


def register_device(device: Device, registration: RegisterDeviceRequest) -> None:
    """Store the label and push tokens, taking the tokens from any device that had them."""
    # Serializes with a concurrent registration or revocation of this device.
    db.session.refresh(device, with_for_update={"key_share": True})
    if device.revoked_at:
        return
    tokens = {registration.push_token, registration.voip_token} - {None}
    previous_owners = select(Device).where(
        Device.id != device.id, Device.push_token.in_(tokens) | Device.voip_token.in_(tokens)
    )
    for previous_owner in db.session.scalars(previous_owners).all():
        clear_push_tokens(previous_owner)
    db.session.flush()
    device.label = registration.label
    given_fields = registration.model_fields_set
    set_push_tokens(
        device,
        registration.platform or device.platform,
        registration.push_token if "push_token" in given_fields else device.push_token,
        registration.voip_token if "voip_token" in given_fields else device.voip_token,
    )


def revoke_device(device: Device) -> None:
    """End the device's auth session, push tokens, SIP credentials, sockets and call legs."""
    # Receivers take this lock for call control, so it must come before the device's row lock.
    acquire_advisory_lock(device.user.company_id)
    # A concurrent request may have registered a token or revoked the device since it was read.
    db.session.refresh(device, with_for_update={"key_share": True})
    if device.revoked_at:
        return
    device.revoked_at = get_current_time()
    clear_push_tokens(device)
    db.session.flush()
    schedule_endpoint_sync(device)
    device_revoked.send(device)


def _create_device(user: User, device_type: DeviceType, label: str) -> Device:
    sip_username = f"{device_type}-{token_hex(8)}"
    device = Device(user=user, type=device_type, label=label, sip_username=sip_username)
    db.session.add(device)
    db.session.flush()
    schedule_endpoint_sync(device)
    return device
