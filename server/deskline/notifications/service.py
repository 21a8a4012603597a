"""Notification settings, and what they permit a push to show."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from deskline.core.database import db
from deskline.gateways.push import PushKind, PushMessage
from deskline.notifications.models import NotificationSettings
from deskline.notifications.schemas import NotificationSettingsRequest, NotificationSettingsSchema

# Shown in place of the content when previews are off. A missed call has no content.
HIDDEN_PREVIEW_BODIES = {
    PushKind.CHAT: "New message",
    PushKind.SMS: "New text message",
    PushKind.VOICEMAIL: "New voicemail",
}


def get_notification_settings(user_id: UUID) -> NotificationSettingsSchema:
    row = db.session.get(NotificationSettings, user_id, populate_existing=True)
    return NotificationSettingsSchema.model_validate(row or {})


def update_notification_settings(user_id: UUID, changes: NotificationSettingsRequest) -> None:
    values = {"user_id": user_id, **changes.model_dump(by_alias=False, exclude_none=True)}
    db.session.execute(
        insert(NotificationSettings)
        .values(values)
        .on_conflict_do_update(index_elements=[NotificationSettings.user_id], set_=values)
    )


def apply_notification_settings(user_id: UUID, message: PushMessage) -> PushMessage | None:
    """Return `message` with the preview setting applied, or None if its kind is disabled."""
    if message.kind is PushKind.RING:
        return message
    settings = get_notification_settings(user_id)
    is_enabled_by_kind = {
        PushKind.CHAT: settings.chat,
        PushKind.SMS: settings.sms,
        PushKind.VOICEMAIL: settings.voicemail,
        PushKind.MISSED_CALL: settings.missed_calls,
    }
    if not is_enabled_by_kind[message.kind]:
        return None
    if settings.previews:
        return message
    body = HIDDEN_PREVIEW_BODIES.get(message.kind, message.body)
    return message.model_copy(update={"body": body, "image_url": None})
