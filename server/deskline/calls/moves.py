"""Moving a call between a user's devices. The old leg stays until the new one has audio."""

from deskline.audio.library import Sound
from deskline.calls import timeline
from deskline.calls.destinations import DialRefusedError
from deskline.calls.holding import release_channel
from deskline.calls.legs import (
    add_leg,
    dial_desk_phone,
    end_leg,
    end_ringing_legs,
    get_deadline,
    get_or_create_mobile_channel,
)
from deskline.calls.models import Channel, ChannelKind, ChannelStatus, Leg, LegState, Party
from deskline.calls.parties import apply_action, check_not_consulting
from deskline.calls.queries import list_live_parties
from deskline.calls.ringing import get_desk_caller_id, list_devices
from deskline.calls.states import Action, CallState, InvalidCallStateError
from deskline.core.errors import ConflictError
from deskline.devices.models import Device, DeviceType
from deskline.gateways.telephony import HangupCause
from deskline.history.values import TimelineKind

MOVE_TIMEOUT_SEC = 30
MOVE_AUDIO_TIMEOUT_SEC = 10


def move_to_desk(party: Party) -> None:
    _start_move(party)
    desk_phones = [
        device for device in list_devices(party, DeviceType.DESK) if not _is_on(party, device)
    ]
    if not desk_phones:
        raise ConflictError("no_desk_phone", "You have no desk phone to move this call to.")
    for device in desk_phones:
        dial_desk_phone(party, device, get_desk_caller_id(party))
    party.deadline_at = get_deadline(MOVE_TIMEOUT_SEC)


def move_to_mobile(party: Party, device: Device) -> None:
    if _is_on(party, device):
        raise InvalidCallStateError("This call is already on this phone.")
    move_to_channel(party, get_or_create_mobile_channel(device))


def move_to_channel(party: Party, channel: Channel) -> None:
    _start_move(party)
    leg = add_leg(party, LegState.RINGING, channel.device, channel)
    if channel.kind is ChannelKind.INBOUND:
        # A desk phone that dialed the star code sends audio only after it is answered.
        party.deadline_at = get_deadline(MOVE_AUDIO_TIMEOUT_SEC)
    elif channel.status is ChannelStatus.UP:
        complete_move(leg)


def cancel_move(party: Party) -> None:
    if party.state is CallState.RINGING or not party.ringing_legs:
        raise InvalidCallStateError("This call isn’t being moved.")
    end_ringing_legs(party)


def complete_move(leg: Leg) -> None:
    party = leg.party
    if leg.channel:
        release_channel(leg.channel)
    if old_leg := party.connected_leg:
        end_leg(old_leg)
    leg.state = LegState.CONNECTED
    end_ringing_legs(party, HangupCause.ANSWERED_ELSEWHERE)
    if party.state is CallState.HELD:
        apply_action(party, Action.RESUME)
    if leg.device and party.answered_at:
        title = f"Moved to {timeline.DEVICE_NAMES[leg.device.type]}"
        delay = timeline.describe_delay(party.answered_at)
        timeline.add_entry(party, TimelineKind.MOVED, title, delay, leg.device)


def get_movable_party(device: Device) -> Party:
    """Return the call that the move star code takes to `device`: an active one before a held."""
    parties = [
        party
        for party in list_live_parties(device.user_id)
        if party.state in (CallState.ACTIVE, CallState.HELD) and not _is_on(party, device)
    ]
    if not parties:
        message = "You have no call on another phone."
        raise DialRefusedError("no_active_call", message, Sound.NO_ACTIVE_CALL)
    return min(parties, key=lambda party: party.is_held)


def _start_move(party: Party) -> None:
    apply_action(party, Action.START_MOVE)
    check_not_consulting(party)
    # A second move replaces one that is still unanswered.
    end_ringing_legs(party)


def _is_on(party: Party, device: Device) -> bool:
    return party.connected_leg is not None and party.connected_leg.device_id == device.id
