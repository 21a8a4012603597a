"""Derives what each channel must hear from the state of its calls."""

from dataclasses import replace
from uuid import uuid4

from deskline.audio.library import Sound
from deskline.calls.hooks import hooks
from deskline.calls.models import Channel, ChannelKind, ChannelStatus, LegState, Party
from deskline.calls.states import CallState
from deskline.calls.values import AudioState, Playback
from deskline.core.clock import get_current_time
from deskline.media.urls import build_internal_sound_url


def update_channel(channel: Channel) -> None:
    """Store the desired state of `channel`, which ends with its last leg."""
    if channel.status is ChannelStatus.ENDED:
        return
    if not channel.live_legs:
        channel.status = ChannelStatus.ENDED
        channel.ended_at = get_current_time()
        channel.deadline_at = None
        channel.audio = AudioState()
        channel.version += 1
    elif (audio := _get_audio_state(channel)) != channel.audio:
        if audio.playback != channel.audio.playback:
            channel.playback_id = uuid4().hex
        channel.audio = audio
        channel.version += 1


def _get_audio_state(channel: Channel) -> AudioState:
    parties = [leg.party for leg in channel.live_legs if leg.state is LegState.CONNECTED]
    is_up = channel.status is ChannelStatus.UP
    moving_parties = [leg.party for leg in channel.live_legs if is_up and leg.is_move_target]
    has_answer = any(party.answered_at for party in parties + moving_parties)
    is_answered = channel.kind is ChannelKind.MOBILE or has_answer
    idle_state = AudioState(is_answered=is_answered, is_watched=bool(moving_parties))
    if listener := next((party for party in parties if not party.is_held), None):
        return _get_listener_state(listener, idle_state)
    if mover := next((party for party in moving_parties if not party.is_held), None):
        # Both devices are in the bridge until the move completes, so the far end hears no gap.
        return replace(idle_state, bridge_id=_get_listener_state(mover, idle_state).bridge_id)
    callee = channel.live_legs[0].party
    return AudioState(bridge_id=callee.call.id) if _has_early_media(callee) else idle_state


def _get_listener_state(party: Party, idle_state: AudioState) -> AudioState:
    call, others = party.call, party.other_parties
    if call.automation:
        return replace(idle_state, playback=call.playback, recording=call.recording)
    if any(other.state is CallState.ACTIVE for other in others):
        return replace(idle_state, bridge_id=call.id)
    if any(other.is_held for other in others):
        hold_music = Playback(hooks.get_hold_music_url(call.company), is_looped=True)
        return replace(idle_state, playback=hold_music)
    if not idle_state.is_answered:
        return AudioState(is_ringing=True)
    if any(_has_early_media(other) for other in others):
        return replace(idle_state, bridge_id=call.id)
    ringback = Playback(build_internal_sound_url(Sound.RINGBACK), is_looped=True)
    return replace(idle_state, playback=ringback)


def _has_early_media(party: Party) -> bool:
    """Return whether the carrier plays an announcement that the only other party should hear."""
    return (
        party.user_id is None
        and not party.call.is_conference
        and any(
            leg.channel and leg.channel.status is ChannelStatus.EARLY_MEDIA
            for leg in party.ringing_legs
        )
    )
