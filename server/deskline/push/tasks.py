from typing import Any
from uuid import UUID

from celery import shared_task

from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.devices.models import Device
from deskline.gateways.push import PushMessage, PushTarget, PushTokenGoneError, TokenType
from deskline.gateways.webhooks import WebhookUnavailableError
from deskline.push.targets import find_push_target

push_task = shared_task(autoretry_for=(WebhookUnavailableError,), retry_backoff=True, max_retries=8)


@push_task
def register_token(target: dict[str, Any]) -> None:
    get_gateways().push.register_token(PushTarget.model_validate(target))


@push_task
def unregister_token(target: dict[str, Any]) -> None:
    get_gateways().push.unregister_token(PushTarget.model_validate(target))


@push_task
def deliver_push(device_id: str, payload: dict[str, Any]) -> None:
    message = PushMessage.model_validate(payload)
    if message.expires_at and message.expires_at <= get_current_time():
        return
    # The token is read at delivery, so a device that has signed out meanwhile gets nothing.
    device = db.session.get_one(Device, UUID(device_id))
    target = find_push_target(device, message.kind)
    if target is None:
        return
    try:
        get_gateways().push.deliver_push(target, message)
    except PushTokenGoneError:
        _discard_token(device, target)


def _discard_token(device: Device, target: PushTarget) -> None:
    db.session.refresh(device, with_for_update={"key_share": True})
    if target.token_type is TokenType.VOIP and device.voip_token == target.token:
        device.voip_token = None
    if target.token_type is TokenType.ALERT and device.push_token == target.token:
        device.push_token = None
