"""The in-memory engine state that the fake gateway and its remote parties share."""

import threading
from dataclasses import dataclass, field
from queue import Queue

from deskline.gateways.telephony import (
    CallerId,
    ChannelEnded,
    ChannelState,
    HangupCause,
    PlaybackFinished,
    RecordingFinished,
    SipEndpoint,
    TelephonyEvent,
)


@dataclass
class FakeChannel:
    """`endpoint_id` is None on the trunk. `is_inbound` means that the remote party dialed."""

    id: str
    is_inbound: bool
    endpoint_id: str | None
    dialed_number: str
    caller_id: CallerId
    state: ChannelState = ChannelState.RINGING
    bridge_id: str | None = None
    has_audio: bool = True
    has_ringback: bool = False
    received_dtmf: str = ""
    played_urls: list[str] = field(default_factory=list)
    recording_name: str | None = None
    recorded_audio: bytes = b""
    hangup_cause: HangupCause | None = None


@dataclass
class FakePlayback:
    id: str
    url: str
    is_looped: bool
    is_finished: bool = False


@dataclass
class FakeEngineState:
    lock: threading.RLock = field(default_factory=threading.RLock)
    events: Queue[TelephonyEvent] = field(default_factory=Queue)
    is_running: bool = True
    endpoints: dict[str, SipEndpoint] = field(default_factory=dict)
    unregistered_endpoint_ids: set[str] = field(default_factory=set)
    channels: dict[str, FakeChannel] = field(default_factory=dict)
    ended_channels: dict[str, FakeChannel] = field(default_factory=dict)
    bridge_ids: set[str] = field(default_factory=set)
    playbacks: dict[str, FakePlayback] = field(default_factory=dict)
    recordings: dict[str, bytes] = field(default_factory=dict)

    def list_bridge_members(self, bridge_id: str) -> list[FakeChannel]:
        return [channel for channel in self.channels.values() if channel.bridge_id == bridge_id]

    def get_running_playback(self, channel_id: str) -> FakePlayback | None:
        playback = self.playbacks.get(channel_id)
        return playback if playback and not playback.is_finished else None

    def finish_playback(self, channel_id: str, playback: FakePlayback) -> None:
        with self.lock:
            if self.get_running_playback(channel_id) is playback and not playback.is_looped:
                playback.is_finished = True
                self.events.put(PlaybackFinished(channel_id, playback.id))

    def finish_recording(self, channel: FakeChannel) -> None:
        if channel.recording_name is not None:
            self.recordings[channel.recording_name] = channel.recorded_audio
            self.events.put(RecordingFinished(channel.recording_name))
            channel.recording_name = None

    def end_channel(self, channel_id: str, cause: HangupCause) -> None:
        channel = self.channels.pop(channel_id, None)
        if channel is None:
            return
        self.finish_recording(channel)
        self.playbacks.pop(channel_id, None)
        channel.bridge_id = None
        channel.hangup_cause = cause
        self.ended_channels[channel_id] = channel
        self.events.put(ChannelEnded(channel_id, cause))
