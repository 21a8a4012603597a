from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, model_validator

from deskline.calls.models import CallDirection
from deskline.calls.states import CallState
from deskline.core.events import Event
from deskline.core.schemas import IdPath, RequestSchema, Schema
from deskline.devices.models import DeviceType
from deskline.history.values import EndReason

DialerInput = Annotated[str, Field(min_length=1, max_length=64)]


class DialRequest(RequestSchema):
    to: DialerInput
    caller_id_used: str | None = None


class AnswerRequest(RequestSchema):
    end_current: bool = False

    @model_validator(mode="before")
    @classmethod
    def accept_missing_body(cls, body: object) -> object:
        return {} if body is None else body


class DtmfRequest(RequestSchema):
    digits: str = Field(pattern=r"^[0-9*#]{1,32}$")


class TransferRequest(RequestSchema):
    to: DialerInput
    mode: Literal["blind", "attended"]


class ConferenceRequest(RequestSchema):
    to: DialerInput


class MoveRequest(RequestSchema):
    to: DeviceType


class ParticipantPath(IdPath):
    participant_id: UUID = Field(alias="participant_id")


class IceServerSchema(Schema):
    urls: list[str]
    username: str | None = None
    credential: str | None = None


class CallJoinSchema(Schema):
    """How a mobile opens its audio channel. An unchanged `token` means the same channel."""

    token: str
    uri: str
    websocket_url: str
    sip_uri: str
    sip_username: str
    sip_password: str
    ice_servers: list[IceServerSchema]


class ParticipantSchema(Schema):
    id: UUID
    number: str
    name: str | None
    user_id: UUID | None
    state: Literal["ringing", "active", "held"]
    is_self: bool
    is_host: bool


class CallSchema(Event):
    """One user's view of a call."""

    event_name = "call.state"

    id: UUID
    version: int
    state: CallState
    direction: CallDirection
    remote_number: str
    remote_name: str | None
    caller_id_used: str
    line_label: str | None
    device_id: UUID | None
    device_type: DeviceType | None
    ringing_device_ids: list[UUID]
    parties: list[str]
    participants: list[ParticipantSchema]
    started_at: datetime
    answered_at: datetime | None
    held_at: datetime | None
    ended_at: datetime | None
    end_reason: EndReason | None
    is_held_by_remote: bool
    is_reconnecting: bool
    moving_to: DeviceType | None
    consult_call_id: UUID | None
    consult_for_call_id: UUID | None
    queue_id: UUID | None
    queue_name: str | None
    join: CallJoinSchema | None = None


class CallList(Schema):
    items: list[CallSchema]
