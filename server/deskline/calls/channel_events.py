"""What the telephony engine's reports about a known channel mean for its calls."""

from deskline.calls.answering import answer_leg
from deskline.calls.automations import find_automation, send_digits
from deskline.calls.changes import mark_changed
from deskline.calls.endings import decline_call, leave_call
from deskline.calls.holding import find_current_party, hold_call, resume_call
from deskline.calls.legs import end_leg, get_deadline
from deskline.calls.models import Channel, ChannelKind, ChannelStatus, Leg, LegState
from deskline.calls.moves import MOVE_AUDIO_TIMEOUT_SEC, complete_move
from deskline.calls.ringing import continue_ringing
from deskline.calls.routing import connect_destination
from deskline.calls.states import CallState
from deskline.calls.values import AudioState
from deskline.gateways.telephony import HangupCause
from deskline.history.values import EndReason

REJOIN_TIMEOUT_SEC = 30
UNANSWERED_REASONS = {
    HangupCause.BUSY: EndReason.BUSY,
    HangupCause.DECLINED: EndReason.BUSY,
    HangupCause.NO_ANSWER: EndReason.NO_ANSWER,
    HangupCause.NORMAL: EndReason.NO_ANSWER,
}
FAILURE_CAUSES = (HangupCause.UNAVAILABLE, HangupCause.MEDIA_TIMEOUT)


def handle_channel_up(channel: Channel) -> None:
    """An outbound channel was answered, or a mobile joined."""
    _set_status(channel, ChannelStatus.UP)
    channel.deadline_at = None
    for leg in channel.live_legs:
        party = leg.party
        if leg.is_move_target:
            party.deadline_at = get_deadline(MOVE_AUDIO_TIMEOUT_SEC)
        elif leg.state is LegState.RINGING:
            answer_leg(leg)
        elif destination := party.call.pending_destination:
            party.call.pending_destination = None
            connect_destination(party, destination)


def handle_audio_started(channel: Channel) -> None:
    for leg in channel.live_legs:
        if leg.is_move_target:
            complete_move(leg)


def handle_early_media(channel: Channel) -> None:
    if channel.status is ChannelStatus.DIALING:
        _set_status(channel, ChannelStatus.EARLY_MEDIA)


def handle_channel_ended(channel: Channel, cause: HangupCause) -> None:
    set_engine_id(channel, None)
    if channel.kind is ChannelKind.MOBILE:
        # The app ends calls over REST, so any other end of its channel is a lost connection.
        _set_status(channel, ChannelStatus.REJOINING)
        channel.deadline_at = get_deadline(REJOIN_TIMEOUT_SEC)
    else:
        drop_legs(channel.live_legs, cause)


def handle_hold_key(channel: Channel, is_held: bool) -> None:
    # A party on the trunk plays its own hold music, and a mobile holds over REST.
    if channel.device_id is None or channel.kind is ChannelKind.MOBILE:
        return
    current_party = find_current_party(channel)
    held_parties = [leg.party for leg in channel.live_legs if leg.party.state is CallState.HELD]
    if is_held and current_party and current_party.state is CallState.ACTIVE:
        hold_call(current_party)
    elif not is_held and held_parties and current_party is None:
        resume_call(held_parties[0])


def handle_digit(channel: Channel, digit: str) -> None:
    if party := find_current_party(channel):
        send_digits(party.call, digit)


def handle_playback_finished(channel: Channel, playback_id: str) -> None:
    party, playback = find_current_party(channel), channel.audio.playback
    if party and playback and not playback.is_looped and playback_id == channel.playback_id:
        party.call.playback = None
        mark_changed(party.call)
        if automation := find_automation(party.call):
            automation.on_playback_finished(party.call)


def set_engine_id(channel: Channel, engine_id: str | None) -> None:
    """Attach `channel` to another channel of the engine, to which nothing is applied yet."""
    channel.engine_id = engine_id
    channel.audio, channel.applied_audio = AudioState(), None


def drop_legs(legs: list[Leg], cause: HangupCause) -> None:
    """End `legs`, whose device or channel is gone, and continue or end their calls."""
    for leg in legs:
        party = leg.party
        if leg.state is LegState.CONNECTED:
            leave_call(party, EndReason.FAILED if cause in FAILURE_CAUSES else EndReason.HUNG_UP)
        elif leg.state is LegState.RINGING:
            _drop_ringing_leg(leg, cause)


def _drop_ringing_leg(leg: Leg, cause: HangupCause) -> None:
    party = leg.party
    end_leg(leg)
    if party.state is not CallState.RINGING:
        return
    if leg.device_id and cause is HangupCause.DECLINED:
        decline_call(party)
    elif not party.ringing_legs:
        continue_ringing(party, UNANSWERED_REASONS.get(cause, EndReason.FAILED))


def _set_status(channel: Channel, status: ChannelStatus) -> None:
    channel.status = status
    for leg in channel.live_legs:
        mark_changed(leg.party.call)
