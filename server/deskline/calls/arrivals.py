"""A new INVITE: a trunk call, a desk phone that dials, or a mobile that joins."""

import secrets

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from deskline.audio.library import Sound
from deskline.calls.announcements import create_announcement
from deskline.calls.changes import change_calls
from deskline.calls.channel_events import handle_channel_up, set_engine_id
from deskline.calls.destinations import (
    DialRefusedError,
    find_business_number,
    find_number_destination,
)
from deskline.calls.dial import dial, start_call
from deskline.calls.legs import add_leg, create_inbound_channel
from deskline.calls.lines import select_line
from deskline.calls.models import CallDirection, Channel, Leg, LegState, Party
from deskline.calls.parties import add_party, create_call
from deskline.calls.queries import IS_LIVE_PARTY, find_mobile_channel, list_channel_parties
from deskline.calls.routing import connect_destination
from deskline.calls.values import Destination, Line, UserDestination
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.errors import ApiError
from deskline.core.transactions import run_after_commit
from deskline.devices.models import Device, DeviceType
from deskline.dialing.numbers import normalize_number
from deskline.gateways.telephony import ChannelArrived, HangupCause

MAX_TEXT_LENGTH = 64

_KNOWN_CHANNEL_ID = select(Channel.id).where(Channel.engine_id == bindparam("engine_id"))
_CALLING_DEVICE = (
    select(Device)
    .where(Device.sip_username == bindparam("sip_username"), Device.revoked_at.is_(None))
    .options(joinedload(Device.user, innerjoin=True))
)
_FORWARDED_CALLER_IDS = (
    select(Channel.caller_id)
    .join(Leg)
    .join(Party)
    .where(Party.user_id == bindparam("user_id"), IS_LIVE_PARTY, Party.is_forwarded)
    .where(Leg.state == LegState.RINGING)
)


def handle_arrival(event: ChannelArrived) -> None:
    if db.session.scalar(_KNOWN_CHANNEL_ID, {"engine_id": event.channel_id}):
        return
    if event.endpoint_id is None:
        _accept_trunk_call(event)
        return
    device = db.session.scalar(_CALLING_DEVICE, {"sip_username": event.endpoint_id})
    if device is None:
        _hang_up_after_commit(event.channel_id, HangupCause.DECLINED)
        return
    with change_calls(device.user.company_id):
        (_join_mobile if device.type is DeviceType.MOBILE else _dial_from_desk)(device, event)


def _join_mobile(device: Device, event: ChannelArrived) -> None:
    channel = find_mobile_channel(device.id)
    parties = list_channel_parties(channel.id) if channel else []
    if not channel or not parties or not _is_join_token(channel, event.dialed_number):
        _hang_up_after_commit(event.channel_id, HangupCause.DECLINED)
        return
    if channel.engine_id:
        _hang_up_after_commit(channel.engine_id, HangupCause.NORMAL)
    set_engine_id(channel, event.channel_id)
    handle_channel_up(channel)


def _is_join_token(channel: Channel, text: str) -> bool:
    return secrets.compare_digest((channel.join_token or "").encode(), text.encode())


def _dial_from_desk(device: Device, event: ChannelArrived) -> None:
    user, text = device.user, event.dialed_number[:MAX_TEXT_LENGTH]
    channel = create_inbound_channel(user.company_id, event.channel_id, device)
    line = select_line(user, None)
    try:
        dial(device, channel, text, line)
    except ApiError as error:
        sound = error.sound if isinstance(error, DialRefusedError) else Sound.CALL_NOT_ALLOWED
        number = normalize_number(text, user.company.region) or text
        start_call(user, channel, create_announcement(number, error.body.message, sound), line)


def _accept_trunk_call(event: ChannelArrived) -> None:
    """Accept only a call to a business number: the trunk can never dial out."""
    number = find_business_number(f"+{event.dialed_number.removeprefix('+')}")
    destination = find_number_destination(number) if number else None
    if number is None or destination is None:
        _hang_up_after_commit(event.channel_id, HangupCause.NOT_FOUND)
        return
    company = number.company
    caller_number = normalize_number(event.caller_id.number, company.region) or ""
    with change_calls(company.id):
        if _is_forwarding_loop(caller_number, destination):
            _hang_up_after_commit(event.channel_id, HangupCause.BUSY)
            return
        caller = add_party(
            create_call(company),
            CallDirection.OUT,
            None,
            number=caller_number,
            name=event.caller_id.name[:MAX_TEXT_LENGTH] or None,
            remote_number=number.e164,
            line=Line(number.e164, number.label),
        )
        channel = create_inbound_channel(company.id, event.channel_id, None)
        add_leg(caller, LegState.CONNECTED, None, channel)
        connect_destination(caller, destination)


def _is_forwarding_loop(caller_number: str, destination: Destination) -> bool:
    """Return whether this is the callee's own forwarded call, which an outside phone sent back."""
    if not isinstance(destination, UserDestination):
        return False
    caller_ids = db.session.scalars(_FORWARDED_CALLER_IDS, {"user_id": destination.user_id})
    return any(caller_id and caller_id.number == caller_number for caller_id in caller_ids)


def _hang_up_after_commit(engine_id: str, cause: HangupCause) -> None:
    # No row refers to this channel; if the command is lost, recovery removes it as an orphan.
    run_after_commit(lambda: get_gateways().telephony.hang_up_channel(engine_id, cause))
