"""An in-memory `TelephonyGateway`. Its `remote` attribute simulates phones and the carrier."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from queue import Empty

from deskline.gateways.telephony import (
    Bridge,
    CallerId,
    Channel,
    ChannelAudioStarted,
    ChannelRinging,
    ChannelState,
    Destination,
    EndpointKind,
    EngineConnected,
    HangupCause,
    PlaybackFinished,
    RecordingFinished,
    SipEndpoint,
    TelephonyEvent,
    TelephonyUnavailableError,
    TrunkDestination,
)
from deskline.media.audio import Audio, encode_wav
from dev.telephony_remote import FakeRemoteParties
from dev.telephony_state import FakeChannel, FakeEngineState, FakePlayback


class FakeTelephonyGateway:
    def __init__(self, playback_duration_sec: float | None = None) -> None:
        """Without `playback_duration_sec`, playbacks run until `remote.finish_playbacks()`."""
        self._playback_duration_sec = playback_duration_sec
        self._state = FakeEngineState()
        self._state.events.put(EngineConnected())
        self.remote = FakeRemoteParties(self._state)

    def receive_event(self, timeout_sec: float) -> TelephonyEvent | None:
        try:
            return self._state.events.get(timeout=timeout_sec)
        except Empty:
            return None

    def close(self) -> None:
        """The fake holds no connection."""

    def provision_endpoint(self, endpoint: SipEndpoint) -> None:
        with self._lock_state() as state:
            state.endpoints[endpoint.id] = endpoint

    def remove_endpoint(self, endpoint_id: str) -> None:
        with self._lock_state() as state:
            state.endpoints.pop(endpoint_id, None)

    def is_endpoint_registered(self, endpoint_id: str) -> bool:
        with self._lock_state() as state:
            endpoint = state.endpoints.get(endpoint_id)
            is_desk_phone = endpoint is not None and endpoint.kind is EndpointKind.DESK
            return is_desk_phone and endpoint_id not in state.unregistered_endpoint_ids

    def list_channels(self) -> list[Channel]:
        with self._lock_state() as state:
            return [Channel(channel.id, channel.state) for channel in state.channels.values()]

    def get_channel(self, channel_id: str) -> Channel | None:
        with self._lock_state() as state:
            channel = state.channels.get(channel_id)
            return Channel(channel.id, channel.state) if channel else None

    def create_channel(
        self, channel_id: str, destination: Destination, caller_id: CallerId
    ) -> None:
        with self._lock_state() as state:
            if channel_id in state.channels:
                return
            if isinstance(destination, TrunkDestination):
                endpoint_id, dialed_number = None, destination.number
            else:
                endpoint_id = dialed_number = destination.endpoint_id
            state.channels[channel_id] = FakeChannel(
                channel_id, False, endpoint_id, dialed_number, caller_id
            )
            if endpoint_id is None or self.is_endpoint_registered(endpoint_id):
                state.events.put(ChannelRinging(channel_id))
            else:
                state.end_channel(channel_id, HangupCause.UNAVAILABLE)

    def ring_channel(self, channel_id: str) -> None:
        with self._lock_state() as state:
            if channel := state.channels.get(channel_id):
                channel.has_ringback = channel.state is ChannelState.RINGING

    def answer_channel(self, channel_id: str) -> None:
        with self._lock_state() as state:
            channel = state.channels.get(channel_id)
            if channel and channel.is_inbound and channel.state is ChannelState.RINGING:
                state.playbacks.pop(channel_id, None)
                channel.state = ChannelState.ANSWERED
                channel.has_ringback = False

    def watch_audio(self, channel_id: str) -> None:
        with self._lock_state() as state:
            channel = state.channels.get(channel_id)
            if channel and channel.has_audio:
                state.events.put(ChannelAudioStarted(channel_id))

    def hang_up_channel(self, channel_id: str, cause: HangupCause = HangupCause.NORMAL) -> None:
        with self._lock_state() as state:
            state.end_channel(channel_id, cause)

    def send_dtmf(self, channel_id: str, digits: str) -> None:
        with self._lock_state() as state:
            if channel := state.channels.get(channel_id):
                channel.received_dtmf += digits

    def list_bridges(self) -> list[Bridge]:
        with self._lock_state() as state:
            return [self._describe_bridge(bridge_id) for bridge_id in sorted(state.bridge_ids)]

    def get_bridge(self, bridge_id: str) -> Bridge | None:
        with self._lock_state() as state:
            return self._describe_bridge(bridge_id) if bridge_id in state.bridge_ids else None

    def create_bridge(self, bridge_id: str) -> None:
        with self._lock_state() as state:
            state.bridge_ids.add(bridge_id)

    def destroy_bridge(self, bridge_id: str) -> None:
        with self._lock_state() as state:
            for channel in state.list_bridge_members(bridge_id):
                channel.bridge_id = None
            state.bridge_ids.discard(bridge_id)

    def add_to_bridge(self, bridge_id: str, channel_id: str) -> None:
        with self._lock_state() as state:
            channel = state.channels.get(channel_id)
            if channel and bridge_id in state.bridge_ids and channel.bridge_id != bridge_id:
                state.playbacks.pop(channel_id, None)
                channel.bridge_id = bridge_id

    def remove_from_bridge(self, bridge_id: str, channel_id: str) -> None:
        with self._lock_state() as state:
            channel = state.channels.get(channel_id)
            if channel and channel.bridge_id == bridge_id:
                state.playbacks.pop(channel_id, None)
                channel.bridge_id = None

    def play_audio(
        self, channel_id: str, playback_id: str, url: str, *, loop: bool = False
    ) -> None:
        with self._lock_state() as state:
            previous_playback = state.playbacks.get(channel_id)
            if previous_playback and previous_playback.id == playback_id:
                if previous_playback.is_finished:
                    state.events.put(PlaybackFinished(channel_id, playback_id))
            elif channel_id in state.channels:
                self._start_playback(channel_id, FakePlayback(playback_id, url, loop))

    def stop_audio(self, channel_id: str) -> None:
        with self._lock_state() as state:
            state.playbacks.pop(channel_id, None)

    def get_playback_id(self, channel_id: str) -> str | None:
        with self._lock_state() as state:
            playback = state.get_running_playback(channel_id)
            return playback.id if playback else None

    def start_recording(
        self, channel_id: str, recording_name: str, *, max_duration_sec: int, max_silence_sec: int
    ) -> None:
        with self._lock_state() as state:
            channel = state.channels.get(channel_id)
            if recording_name in state.recordings:
                state.events.put(RecordingFinished(recording_name))
            elif channel and channel.recording_name is None:
                channel.recording_name = recording_name
                channel.recorded_audio = encode_wav(Audio(b""))

    def stop_recording(self, recording_name: str) -> None:
        with self._lock_state() as state:
            for channel in state.channels.values():
                if channel.recording_name == recording_name:
                    state.finish_recording(channel)

    def list_recordings(self) -> list[str]:
        with self._lock_state() as state:
            return list(state.recordings)

    def fetch_recording(self, recording_name: str) -> bytes | None:
        with self._lock_state() as state:
            return state.recordings.get(recording_name)

    def delete_recording(self, recording_name: str) -> None:
        with self._lock_state() as state:
            state.recordings.pop(recording_name, None)

    @contextmanager
    def _lock_state(self) -> Iterator[FakeEngineState]:
        with self._state.lock:
            if not self._state.is_running:
                raise TelephonyUnavailableError("The fake engine is stopped")
            yield self._state

    def _describe_bridge(self, bridge_id: str) -> Bridge:
        members = self._state.list_bridge_members(bridge_id)
        return Bridge(bridge_id, frozenset(member.id for member in members))

    def _start_playback(self, channel_id: str, playback: FakePlayback) -> None:
        self._state.playbacks[channel_id] = playback
        self._state.channels[channel_id].played_urls.append(playback.url)
        if self._playback_duration_sec is not None and not playback.is_looped:
            timer = threading.Timer(
                self._playback_duration_sec, self._state.finish_playback, (channel_id, playback)
            )
            timer.daemon = True
            timer.start()
