"""The interface to the operator's SMS relay."""

from typing import Protocol
from uuid import UUID

from pydantic import Field
from werkzeug import Request

from deskline.core.schemas import Schema


class OutboundSms(Schema):
    # Constant across repeats of one submission, so that the relay can deduplicate them.
    id: UUID
    from_number: str = Field(serialization_alias="from")
    to_number: str = Field(serialization_alias="to")
    text: str | None
    # A JPEG in base64.
    image: str | None


class SmsRejectedError(Exception):
    """The relay refused the message, so it was not sent."""


class SmsGateway(Protocol):
    def submit_sms(self, sms: OutboundSms) -> None:
        """Raise `SmsRejectedError`, or `WebhookUnavailableError` if the outcome is unknown."""

    def is_authentic_request(self, request: Request) -> bool:
        """Return whether the relay sent `request`."""
