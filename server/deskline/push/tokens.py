"""Changes to a device's push tokens, which are reported to the push gateway."""

from deskline.core.jobs import enqueue_job
from deskline.devices.models import Device
from deskline.gateways.push import Platform
from deskline.push.targets import list_push_targets
from deskline.push.tasks import register_token, unregister_token


def set_push_tokens(
    device: Device, platform: Platform | None, push_token: str | None, voip_token: str | None
) -> None:
    previous_targets = list_push_targets(device)
    device.platform, device.push_token, device.voip_token = platform, push_token, voip_token
    targets = list_push_targets(device)
    for target in previous_targets:
        if target not in targets:
            enqueue_job(unregister_token, target.model_dump(mode="json"))
    for target in targets:
        if target not in previous_targets:
            enqueue_job(register_token, target.model_dump(mode="json"))


def clear_push_tokens(device: Device) -> None:
    set_push_tokens(device, device.platform, None, None)
