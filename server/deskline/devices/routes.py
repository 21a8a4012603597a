from deskline.auth.current import get_current_device, get_current_user
from deskline.core.api import create_blueprint
from deskline.core.errors import ConflictError, NotFoundError
from deskline.core.queries import get_or_404
from deskline.core.schemas import IdPath
from deskline.devices import service
from deskline.devices.endpoints import is_desk_phone_registered
from deskline.devices.models import Device, DeviceType
from deskline.devices.queries import list_active_devices
from deskline.devices.schemas import DeviceListSchema, DeviceSchema, RegisterDeviceRequest

blueprint = create_blueprint("devices")


@blueprint.get("/devices", responses={200: DeviceListSchema})
def list_devices() -> DeviceListSchema:
    devices = list_active_devices([get_current_user().id])
    return DeviceListSchema(items=[serialize_device(device) for device in devices])


@blueprint.put("/devices/<uuid:id>", responses={200: DeviceSchema})
def register_device(path: IdPath, body: RegisterDeviceRequest) -> DeviceSchema:
    """Set the label and push tokens of the current device."""
    device = get_current_device()
    if path.id != device.id:
        raise NotFoundError
    service.register_device(device, body)
    return serialize_device(device)


@blueprint.delete("/devices/<uuid:id>", responses={204: None})
def revoke_device(path: IdPath) -> None:
    """Sign out one of the user's mobiles."""
    device = get_or_404(Device, Device.id == path.id, Device.user_id == get_current_user().id)
    if device.type is DeviceType.DESK:
        raise ConflictError("desk_phone", "Ask your administrator to remove a desk phone.")
    service.revoke_device(device)


def serialize_device(device: Device) -> DeviceSchema:
    is_current = device is get_current_device()
    is_mobile = device.type is DeviceType.MOBILE
    return DeviceSchema(
        id=device.id,
        user_id=device.user_id,
        type=device.type,
        label=device.label,
        platform=device.platform,
        push_token=device.push_token if is_current else None,
        registered=is_mobile or is_desk_phone_registered(device),
        is_current=is_current,
        last_active_at=device.refreshed_at if is_mobile else None,
    )
