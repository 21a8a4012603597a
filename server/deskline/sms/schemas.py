"""The events that the relay posts. docs/sms.md is their contract."""

from typing import Literal
from uuid import UUID

from pydantic import Base64Bytes, Field

from deskline.core.schemas import RequestSchema


class RelayEvent(RequestSchema):
    event_id: str = Field(min_length=1, max_length=200)


class InboundSms(RelayEvent):
    from_number: str = Field(alias="from", min_length=1, max_length=40)
    to_number: str = Field(alias="to", max_length=40)
    text: str | None = Field(default=None, max_length=10_000)
    images: list[Base64Bytes] = Field(default_factory=list, max_length=10)


class DeliveryReceipt(RelayEvent):
    message_id: UUID
    status: Literal["delivered", "failed"]
