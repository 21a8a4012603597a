from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from deskline.core.schemas import RequestSchema, Schema
from deskline.devices.models import DeviceType
from deskline.gateways.push import Platform

PushTokenValue = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=1024)]
DeviceLabel = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]


class RegisterDeviceRequest(RequestSchema):
    """An omitted token is kept, and null removes it."""

    label: DeviceLabel
    platform: Platform | None = None
    push_token: PushTokenValue | None = Field(default=None, description="Receives alerts.")
    voip_token: PushTokenValue | None = Field(default=None, description="Receives rings.")

    @model_validator(mode="after")
    def require_platform_with_tokens(self) -> Self:
        if (self.push_token or self.voip_token) and self.platform is None:
            raise ValueError("platform is required with pushToken or voipToken")
        return self


class DeviceSchema(Schema):
    id: UUID
    user_id: UUID
    type: DeviceType
    label: str
    platform: Platform | None
    push_token: str | None = Field(description="Given only for the current device.")
    registered: bool = Field(description="A signed-in mobile, or a desk phone that is online.")
    is_current: bool
    last_active_at: datetime | None = Field(description="A mobile's latest token refresh.")


class DeviceListSchema(Schema):
    items: list[DeviceSchema]
