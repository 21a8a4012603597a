from deskline.core.schemas import RequestSchema, Schema


class NotificationSettingsSchema(Schema):
    chat: bool = True
    sms: bool = True
    voicemail: bool = True
    missed_calls: bool = True
    previews: bool = True


class NotificationSettingsRequest(RequestSchema):
    """An omitted setting keeps its value."""

    chat: bool | None = None
    sms: bool | None = None
    voicemail: bool | None = None
    missed_calls: bool | None = None
    previews: bool | None = None
