"""Describes the fake gateway's channels as the phones of one company."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from deskline.companies.models import BusinessNumber, Company, User
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.schemas import Schema
from deskline.devices.models import Device, DeviceType
from deskline.gateways.telephony import ChannelState, HangupCause
from dev.console.framework import require_fake
from dev.telephony import FakeTelephonyGateway
from dev.telephony_remote import FakeRemoteParties
from dev.telephony_state import FakeChannel


class Phone(Schema):
    id: str
    kind: DeviceType | Literal["trunk"]
    state: ChannelState | Literal["ended"]
    is_caller: bool
    # The extension of a device's user, or the external number.
    number: str
    user_name: str | None
    device_id: UUID | None
    dialed_number: str
    caller_id_number: str
    caller_id_name: str
    audible_channel_ids: list[str]
    playback_url: str | None
    played_urls: list[str]
    is_recording: bool
    received_dtmf: str
    hangup_cause: HangupCause | None


def get_remote_parties() -> FakeRemoteParties:
    return require_fake(get_gateways().telephony, FakeTelephonyGateway).remote


def list_phones(domain: str, *, include_ended: bool = False) -> list[Phone]:
    devices = {device.sip_username: device for device in list_company_devices(domain)}
    numbers = {number.e164 for number in list_company_numbers(domain)}
    return [
        _describe_channel(channel, devices.get(channel.endpoint_id or ""))
        for channel in get_remote_parties().list_channels(include_ended=include_ended)
        if channel.endpoint_id in devices
        or (channel.dialed_number if channel.is_inbound else channel.caller_id.number) in numbers
    ]


def list_company_devices(domain: str) -> list[Device]:
    statement = select(Device).join(User).join(Company).where(Company.domain == domain)
    statement = statement.options(contains_eager(Device.user)).order_by(User.extension)
    return list(db.session.scalars(statement))


def list_company_numbers(domain: str) -> list[BusinessNumber]:
    statement = select(BusinessNumber).join(Company).where(Company.domain == domain)
    return list(db.session.scalars(statement.order_by(BusinessNumber.label)))


def _describe_channel(channel: FakeChannel, device: Device | None) -> Phone:
    remote = get_remote_parties()
    external_number = channel.caller_id.number if channel.is_inbound else channel.dialed_number
    return Phone(
        id=channel.id,
        kind=device.type if device else "trunk",
        state="ended" if channel.hangup_cause else channel.state,
        is_caller=channel.is_inbound,
        number=device.user.extension if device else external_number,
        user_name=device.user.display_name if device else None,
        device_id=device.id if device else None,
        dialed_number=channel.dialed_number,
        caller_id_number=channel.caller_id.number,
        caller_id_name=channel.caller_id.name,
        audible_channel_ids=sorted(remote.get_audible_channel_ids(channel.id)),
        playback_url=remote.get_audible_url(channel.id),
        played_urls=channel.played_urls,
        is_recording=channel.recording_name is not None,
        received_dtmf=channel.received_dtmf,
        hangup_cause=channel.hangup_cause,
    )
