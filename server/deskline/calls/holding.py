"""Hold, resume and DTMF."""

from deskline.calls.automations import send_digits
from deskline.calls.endings import hang_up
from deskline.calls.models import Channel, LegState, Party
from deskline.calls.parties import apply_action
from deskline.calls.states import Action, CallState, InvalidCallStateError


def hold_call(party: Party) -> None:
    apply_action(party, Action.HOLD)


def resume_call(party: Party) -> None:
    """Resume `party`, and hold the device's other call: this is also Swap."""
    current_party = find_current_party(get_connected_channel(party))
    apply_action(party, Action.RESUME)
    if current_party:
        hold_call(current_party)


def hold_current_call(channel: Channel) -> None:
    if current_party := find_current_party(channel):
        hold_call(current_party)


def release_channel(channel: Channel, *, end_current: bool = False) -> None:
    """Free `channel` for another call. An outgoing call that is unanswered cannot be held."""
    if current_party := find_current_party(channel):
        if end_current or current_party.state is CallState.DIALING:
            hang_up(current_party)
        else:
            hold_call(current_party)


def find_current_party(channel: Channel) -> Party | None:
    """Return the one party on `channel` that is not held."""
    parties = (leg.party for leg in channel.live_legs if leg.state is LegState.CONNECTED)
    return next((party for party in parties if not party.is_held), None)


def get_connected_channel(party: Party) -> Channel:
    leg = party.connected_leg
    if leg is None or leg.channel is None:
        raise InvalidCallStateError
    return leg.channel


def send_dtmf(party: Party, digits: str) -> None:
    apply_action(party, Action.SEND_DTMF)
    if party.call.automation:
        send_digits(party.call, digits)
        return
    for other in party.other_parties:
        if other.state is CallState.ACTIVE:
            channel = get_connected_channel(other)
            # Appended in SQL, because the call worker removes sent digits without the lock.
            channel.pending_dtmf = Channel.pending_dtmf + digits
            channel.version += 1
