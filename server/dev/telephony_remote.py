"""Simulates the phones and the carrier on the other side of the fake telephony gateway."""

import uuid

from deskline.gateways.telephony import (
    CallerId,
    ChannelAnswered,
    ChannelArrived,
    ChannelHoldChanged,
    ChannelRinging,
    ChannelState,
    DtmfReceived,
    EngineConnected,
    EngineDisconnected,
    HangupCause,
)
from dev.telephony_state import FakeChannel, FakeEngineState


class FakeRemoteParties:
    """Actions on an ended channel do nothing, as when a person loses a race with a hang-up."""

    def __init__(self, state: FakeEngineState) -> None:
        self._state = state

    def call_from_trunk(self, from_number: str, to_number: str, from_name: str = "") -> str:
        return self._add_inbound_channel(None, to_number, CallerId(from_number, from_name))

    def call_from_endpoint(self, endpoint_id: str, dialed_number: str) -> str:
        """Dial from a desk phone, or join from the app with the token as `dialed_number`."""
        if endpoint_id not in self._state.endpoints:
            raise PermissionError(f"endpoint_id {endpoint_id!r} is not provisioned")
        return self._add_inbound_channel(endpoint_id, dialed_number, CallerId(endpoint_id))

    def answer(self, channel_id: str) -> None:
        with self._state.lock:
            channel = self._state.channels.get(channel_id)
            if channel and not channel.is_inbound and channel.state is ChannelState.RINGING:
                channel.state = ChannelState.ANSWERED
                self._state.events.put(ChannelAnswered(channel_id))

    def hang_up(self, channel_id: str, cause: HangupCause = HangupCause.NORMAL) -> None:
        with self._state.lock:
            self._state.end_channel(channel_id, cause)

    def start_early_media(self, channel_id: str) -> None:
        if channel_id in self._state.channels:
            self._state.events.put(ChannelRinging(channel_id, has_early_media=True))

    def press_keys(self, channel_id: str, digits: str) -> None:
        with self._state.lock:
            if channel := self._state.channels.get(channel_id):
                for digit in digits:
                    self._state.events.put(DtmfReceived(channel_id, digit))
                if "#" in digits:
                    self._state.finish_recording(channel)

    def set_hold(self, channel_id: str, *, is_held: bool) -> None:
        if channel_id in self._state.channels:
            self._state.events.put(ChannelHoldChanged(channel_id, is_held))

    def speak(self, channel_id: str, wav_audio: bytes) -> None:
        """Set the content of the channel's running recording."""
        with self._state.lock:
            channel = self._state.channels.get(channel_id)
            if channel and channel.recording_name is not None:
                channel.recorded_audio = wav_audio

    def finish_recording(self, channel_id: str) -> None:
        """End the channel's recording as the silence timeout does."""
        with self._state.lock:
            if channel := self._state.channels.get(channel_id):
                self._state.finish_recording(channel)

    def finish_playbacks(self) -> None:
        """End every playback that is not looped."""
        with self._state.lock:
            for channel_id, playback in self._state.playbacks.items():
                self._state.finish_playback(channel_id, playback)

    def set_registered(self, endpoint_id: str, *, is_registered: bool) -> None:
        if is_registered:
            self._state.unregistered_endpoint_ids.discard(endpoint_id)
        else:
            self._state.unregistered_endpoint_ids.add(endpoint_id)

    def drop_events(self) -> None:
        """Lose the pending events and reconnect, as a restart of the call worker does."""
        with self._state.lock:
            self._state.events.queue.clear()
            self._state.events.put(EngineConnected())

    def stop_engine(self) -> None:
        with self._state.lock:
            for channel_id in list(self._state.channels):
                self._state.end_channel(channel_id, HangupCause.UNAVAILABLE)
            self._state.bridge_ids.clear()
            self._state.playbacks.clear()
            self._state.is_running = False
            self._state.events.queue.clear()
            self._state.events.put(EngineDisconnected())

    def start_engine(self) -> None:
        self._state.is_running = True
        self._state.events.put(EngineConnected(has_restarted=True))

    def list_channels(self, *, include_ended: bool = False) -> list[FakeChannel]:
        with self._state.lock:
            ended_channels = self._state.ended_channels if include_ended else {}
            return [*ended_channels.values(), *self._state.channels.values()]

    def get_channel(self, channel_id: str) -> FakeChannel:
        """Return a live or ended channel."""
        with self._state.lock:
            return self._state.channels.get(channel_id) or self._state.ended_channels[channel_id]

    def get_audible_channel_ids(self, channel_id: str) -> set[str]:
        with self._state.lock:
            bridge_id = self.get_channel(channel_id).bridge_id
            members = self._state.list_bridge_members(bridge_id) if bridge_id else []
            return {member.id for member in members} - {channel_id}

    def get_audible_url(self, channel_id: str) -> str | None:
        """Return the URL that is playing on the channel."""
        with self._state.lock:
            playback = self._state.get_running_playback(channel_id)
            return playback.url if playback else None

    def _add_inbound_channel(
        self, endpoint_id: str | None, dialed_number: str, caller_id: CallerId
    ) -> str:
        channel = FakeChannel(uuid.uuid4().hex, True, endpoint_id, dialed_number, caller_id)
        with self._state.lock:
            if not self._state.is_running:
                channel.hangup_cause = HangupCause.UNAVAILABLE
                self._state.ended_channels[channel.id] = channel
                return channel.id
            self._state.channels[channel.id] = channel
            self._state.events.put(
                ChannelArrived(channel.id, endpoint_id, dialed_number, caller_id)
            )
        return channel.id
