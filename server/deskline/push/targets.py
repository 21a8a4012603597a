"""The push targets that a device's tokens make up."""

from deskline.devices.models import Device
from deskline.gateways.push import PushKind, PushTarget, TokenType


def list_push_targets(device: Device) -> list[PushTarget]:
    tokens = {TokenType.ALERT: device.push_token, TokenType.VOIP: device.voip_token}
    return [
        PushTarget(device_id=device.id, platform=device.platform, token_type=key, token=token)
        for key, token in tokens.items()
        if token and device.platform
    ]


def find_push_target(device: Device, kind: PushKind) -> PushTarget | None:
    token_type = TokenType.VOIP if kind is PushKind.RING else TokenType.ALERT
    return next((item for item in list_push_targets(device) if item.token_type is token_type), None)
