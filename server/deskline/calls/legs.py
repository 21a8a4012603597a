"""Creation of legs and channels."""

import secrets
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from deskline.calls.changes import mark_changed
from deskline.calls.models import Channel, ChannelKind, ChannelStatus, Leg, LegState, Party
from deskline.calls.queries import find_mobile_channel
from deskline.calls.values import AudioState
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.devices.models import Device
from deskline.gateways.telephony import CallerId, HangupCause

JOIN_TIMEOUT_SEC = 10


def get_deadline(timeout_sec: float) -> datetime:
    return get_current_time() + timedelta(seconds=timeout_sec)


def add_leg(party: Party, state: LegState, device: Device | None, channel: Channel | None) -> Leg:
    leg = Leg(state=state, device=device, device_id=device.id if device else None)
    party.legs.append(leg)
    leg.channel = channel
    mark_changed(party.call)
    return leg


def end_leg(leg: Leg, cause: HangupCause = HangupCause.NORMAL) -> None:
    leg.state = LegState.ENDED
    if leg.channel:
        leg.channel.hangup_cause = cause
    mark_changed(leg.party.call)


def end_ringing_legs(party: Party, cause: HangupCause = HangupCause.NORMAL) -> None:
    for leg in party.ringing_legs:
        end_leg(leg, cause)
    party.deadline_at = None


def dial_desk_phone(party: Party, device: Device, caller_id: CallerId) -> None:
    channel = _create_outbound_channel(party, caller_id, device=device)
    add_leg(party, LegState.RINGING, device, channel)


def dial_trunk(party: Party, number: str, caller_id: CallerId) -> None:
    channel = _create_outbound_channel(party, caller_id, dialed_number=number, device=None)
    add_leg(party, LegState.RINGING, None, channel)


def create_inbound_channel(company_id: UUID, engine_id: str, device: Device | None) -> Channel:
    return _create_channel(
        company_id, ChannelKind.INBOUND, ChannelStatus.UP, engine_id=engine_id, device=device
    )


def get_or_create_mobile_channel(device: Device) -> Channel:
    return find_mobile_channel(device.id) or _create_channel(
        device.user.company_id,
        ChannelKind.MOBILE,
        ChannelStatus.JOINING,
        device=device,
        join_token=secrets.token_hex(24),
        deadline_at=get_deadline(JOIN_TIMEOUT_SEC),
    )


def _create_outbound_channel(party: Party, caller_id: CallerId, **values: Any) -> Channel:
    return _create_channel(
        party.call.company.id,
        ChannelKind.OUTBOUND,
        ChannelStatus.DIALING,
        engine_id=uuid4().hex,
        caller_id=caller_id,
        **values,
    )


def _create_channel(
    company_id: UUID, kind: ChannelKind, status: ChannelStatus, **values: Any
) -> Channel:
    channel = Channel(
        company_id=company_id,
        kind=kind,
        status=status,
        audio=AudioState(),
        version=1,
        legs=[],
        **values,
    )
    db.session.add(channel)
    return channel
