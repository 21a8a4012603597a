"""Push notifications for new messages."""

from uuid import UUID

from celery import shared_task

from deskline.companies.models import User
from deskline.contacts.names import find_contact_name
from deskline.core.database import db
from deskline.devices.queries import list_active_devices
from deskline.dialing.numbers import format_number
from deskline.gateways.push import PushKind, PushMessage
from deskline.media.urls import build_media_url
from deskline.messages.models import Message, Thread
from deskline.messages.threads import list_member_ids
from deskline.push.service import send_push_to_device

# APNs and FCM refuse a payload above 4 KB.
MAX_PREVIEW_LENGTH = 200


@shared_task
def send_message_pushes(message_id: str) -> None:
    message = db.session.get_one(Message, UUID(message_id))
    thread = db.session.get_one(Thread, message.thread_id)
    image = message.image
    for device in list_active_devices(set(list_member_ids(thread)) - {message.sender_id}):
        push = PushMessage(
            kind=PushKind(thread.kind),
            title=_build_title(thread, message, device.user),
            body=_build_preview(message),
            image_url=build_media_url(image.thumbnail_file, device.id) if image else None,
            route=f"/threads/{thread.id}",
        )
        send_push_to_device(device, push)


def _build_title(thread: Thread, message: Message, recipient: User) -> str:
    if message.sender:
        name, context = message.sender.display_name, thread.title
    else:
        number, remote_number = thread.get_sms_numbers()
        name, context = _get_remote_name(remote_number, recipient), number.label
    return f"{name} · {context}" if context else name


def _get_remote_name(number: str, recipient: User) -> str:
    # A short code must not be taken for an extension.
    if not number.startswith("+"):
        return number
    return find_contact_name(recipient, number) or format_number(number, recipient.company.region)


def _build_preview(message: Message) -> str:
    if message.meeting_title:
        return f"Meeting invite: {message.meeting_title}"
    text = message.text or "Photo"
    return text if len(text) <= MAX_PREVIEW_LENGTH else f"{text[:MAX_PREVIEW_LENGTH]}…"
