"""Sending of push notifications, after the current transaction commits."""

from collections.abc import Iterable
from uuid import UUID

from deskline.core.jobs import DEFAULT_QUEUE, RING_QUEUE
from deskline.core.transactions import run_after_commit
from deskline.devices.models import Device
from deskline.devices.queries import list_active_devices
from deskline.gateways.push import PushKind, PushMessage
from deskline.notifications.service import apply_notification_settings
from deskline.push.targets import find_push_target
from deskline.push.tasks import deliver_push


def send_push_to_users(user_ids: Iterable[UUID], message: PushMessage) -> None:
    for device in list_active_devices(user_ids):
        send_push_to_device(device, message)


def send_push_to_device(device: Device, message: PushMessage) -> None:
    """Does nothing if `device` has no token for this kind, or its user has switched it off."""
    if find_push_target(device, message.kind) is None:
        return
    permitted_message = apply_notification_settings(device.user_id, message)
    if permitted_message is None:
        return
    arguments = (str(device.id), permitted_message.model_dump(mode="json"))
    queue = RING_QUEUE if message.kind is PushKind.RING else DEFAULT_QUEUE
    run_after_commit(lambda: deliver_push.apply_async(arguments, queue=queue))
