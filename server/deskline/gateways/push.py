"""The interface to the operator's push relay."""

from datetime import datetime
from enum import StrEnum
from typing import Any, Protocol
from uuid import UUID

from pydantic import Field

from deskline.core.schemas import Schema


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class TokenType(StrEnum):
    ALERT = "alert"
    VOIP = "voip"


class PushKind(StrEnum):
    RING = "ring"
    CHAT = "chat"
    SMS = "sms"
    VOICEMAIL = "voicemail"
    MISSED_CALL = "missedCall"


class PushTarget(Schema):
    device_id: UUID
    platform: Platform
    token_type: TokenType
    token: str


class PushMessage(Schema):
    kind: PushKind
    title: str
    body: str
    image_url: str | None = None
    # The app route that a tap opens, such as /voicemail/<id>.
    route: str | None = None
    expires_at: datetime | None = None
    data: dict[str, Any] = Field(default_factory=dict)


class PushTokenGoneError(Exception):
    """The platform no longer accepts the token, for example after an uninstall."""


class PushGateway(Protocol):
    """Each method raises `WebhookUnavailableError` if a retry may succeed."""

    def register_token(self, target: PushTarget) -> None: ...

    def unregister_token(self, target: PushTarget) -> None: ...

    def deliver_push(self, target: PushTarget, message: PushMessage) -> None:
        """Raise `PushTokenGoneError` if the token of `target` is permanently invalid."""
