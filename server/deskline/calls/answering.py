"""Answering a ringing party."""

from deskline.calls import timeline
from deskline.calls.automations import find_automation, stop_automation
from deskline.calls.holding import release_channel
from deskline.calls.legs import add_leg, end_ringing_legs, get_or_create_mobile_channel
from deskline.calls.models import Leg, LegState, Party
from deskline.calls.parties import apply_action
from deskline.calls.states import Action, CallState, InvalidCallStateError, check_action_allowed
from deskline.devices.models import Device
from deskline.gateways.telephony import HangupCause
from deskline.history.values import TimelineKind


def answer_on_mobile(party: Party, device: Device, end_current: bool) -> None:
    if leg := party.connected_leg:
        if leg.device_id == device.id:
            return
        raise InvalidCallStateError("This call was answered on another phone.")
    check_action_allowed(party.state, Action.ANSWER)
    channel = get_or_create_mobile_channel(device)
    release_channel(channel, end_current=end_current)
    answer_leg(add_leg(party, LegState.RINGING, device, channel))


def answer_leg(leg: Leg) -> None:
    party, call = leg.party, leg.party.call
    apply_action(party, Action.ANSWER)
    leg.state = LegState.CONNECTED
    end_ringing_legs(party, HangupCause.ANSWERED_ELSEWHERE)
    party.pending_ring_plan = None
    location = timeline.DEVICE_NAMES[leg.device.type] if leg.device else "the forwarding number"
    delay = timeline.describe_delay(party.started_at)
    timeline.add_entry(party, TimelineKind.ANSWERED, f"Answered on {location}", delay, leg.device)
    for other in party.other_parties:
        if other.state is CallState.DIALING:
            apply_action(other, Action.CONNECT)
        title = f"{timeline.describe_party(party, other)} answered"
        timeline.add_entry(other, TimelineKind.ANSWERED, title, delay)
    if automation := find_automation(call):
        automation.on_offer_answered(call, party)
        stop_automation(call)
