"""Outgoing calls, from a mobile or a desk phone."""

from deskline.calls import timeline
from deskline.calls.destinations import resolve_dial_target
from deskline.calls.holding import hold_current_call
from deskline.calls.legs import add_leg, get_or_create_mobile_channel
from deskline.calls.lines import select_line
from deskline.calls.models import CallDirection, Channel, ChannelStatus, LegState, Party
from deskline.calls.moves import get_movable_party, move_to_channel
from deskline.calls.parties import MAX_CALLS_PER_USER, add_party, create_call
from deskline.calls.queries import count_live_parties, find_dialed_party
from deskline.calls.routing import connect_destination
from deskline.calls.values import Destination, ExternalDestination, Line
from deskline.companies.models import User
from deskline.core.errors import ConflictError
from deskline.devices.models import Device, DeviceType
from deskline.dialing.targets import EmergencyNumber, StarCode, parse_dial_target
from deskline.history.values import TimelineKind

MOVE_STAR_CODE = StarCode("*11", "")


def dial_from_mobile(
    device: Device, text: str, caller_id: str | None, idempotency_key: str | None
) -> Party:
    if idempotency_key and (party := find_dialed_party(device.user_id, idempotency_key)):
        return party
    line = select_line(device.user, caller_id)
    party = dial(device, get_or_create_mobile_channel(device), text, line)
    party.idempotency_key = idempotency_key or party.idempotency_key
    return party


def dial(device: Device, channel: Channel, text: str, line: Line | None) -> Party:
    user = device.user
    target = parse_dial_target(text, user.company.region)
    if isinstance(target, EmergencyNumber) and device.type is DeviceType.DESK:
        # The engine sends these to the trunk itself, but its list may lack a regional number.
        destination: Destination = ExternalDestination(
            number=target.digits, caller_line=line or Line("", "")
        )
        return start_call(user, channel, destination, line)
    if target == MOVE_STAR_CODE:
        party = get_movable_party(device)
        move_to_channel(party, channel)
        return party
    check_call_limit(user)
    destination = resolve_dial_target(user, target, line)
    hold_current_call(channel)
    return start_call(user, channel, destination, line)


def check_call_limit(user: User) -> None:
    if count_live_parties(user.id) >= MAX_CALLS_PER_USER:
        raise ConflictError("too_many_calls", "You already have two calls. End one first.")


def start_call(user: User, channel: Channel, destination: Destination, line: Line | None) -> Party:
    call = create_call(user.company)
    party = add_party(
        call,
        CallDirection.OUT,
        user,
        remote_number=destination.number,
        remote_name=destination.name,
        line=line,
    )
    add_leg(party, LegState.CONNECTED, channel.device, channel)
    title = f"Called {timeline.describe_party(destination, party)}"
    detail = f"From {line.label}" if line and isinstance(destination, ExternalDestination) else None
    timeline.add_entry(party, TimelineKind.DIALED, title, detail, channel.device)
    if channel.status is ChannelStatus.UP:
        connect_destination(party, destination)
    else:
        call.pending_destination = destination
    return party
