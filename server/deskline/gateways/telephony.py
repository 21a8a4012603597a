"""The interface between call control and the telephony engine."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class TelephonyUnavailableError(Exception):
    """The engine is unreachable or failed a command; the caller may retry."""


class ChannelState(StrEnum):
    RINGING = "ringing"
    ANSWERED = "answered"


class HangupCause(StrEnum):
    NORMAL = "normal"
    BUSY = "busy"
    DECLINED = "declined"
    NO_ANSWER = "no_answer"
    NOT_FOUND = "not_found"
    UNAVAILABLE = "unavailable"
    ANSWERED_ELSEWHERE = "answered_elsewhere"
    MEDIA_TIMEOUT = "media_timeout"


class EndpointKind(StrEnum):
    MOBILE = "mobile"
    DESK = "desk"


@dataclass(frozen=True)
class SipEndpoint:
    """A device's SIP account. `id` is also its SIP username."""

    id: str
    kind: EndpointKind
    password: str
    emergency_caller_id: str | None = None


@dataclass(frozen=True)
class CallerId:
    number: str
    name: str = ""


@dataclass(frozen=True)
class TrunkDestination:
    number: str


@dataclass(frozen=True)
class EndpointDestination:
    endpoint_id: str


Destination = TrunkDestination | EndpointDestination


@dataclass(frozen=True)
class Channel:
    id: str
    state: ChannelState


@dataclass(frozen=True)
class Bridge:
    id: str
    channel_ids: frozenset[str]


@dataclass(frozen=True)
class EngineConnected:
    """The event stream opened. Events since the previous connection are lost."""

    has_restarted: bool = False


@dataclass(frozen=True)
class EngineDisconnected:
    """The event stream closed; the gateway keeps reconnecting."""


@dataclass(frozen=True)
class ChannelArrived:
    """An INVITE from the authenticated `endpoint_id`, or from the trunk when that is None."""

    channel_id: str
    endpoint_id: str | None
    dialed_number: str
    caller_id: CallerId


@dataclass(frozen=True)
class ChannelRinging:
    """A created channel rings. With `has_early_media` it has audio that can be bridged."""

    channel_id: str
    has_early_media: bool = False


@dataclass(frozen=True)
class ChannelAnswered:
    """The remote party answered a channel from `create_channel`."""

    channel_id: str


@dataclass(frozen=True)
class ChannelAudioStarted:
    """Audio has arrived from a channel that was passed to `watch_audio`."""

    channel_id: str


@dataclass(frozen=True)
class ChannelEnded:
    """Sent for every channel, also after `hang_up_channel`."""

    channel_id: str
    cause: HangupCause


@dataclass(frozen=True)
class ChannelHoldChanged:
    """The remote SIP device pressed its own Hold or Resume key."""

    channel_id: str
    is_held: bool


@dataclass(frozen=True)
class DtmfReceived:
    channel_id: str
    digit: str


@dataclass(frozen=True)
class PlaybackFinished:
    """A playback reached its end or failed. A stopped or replaced playback sends no event."""

    channel_id: str
    playback_id: str


@dataclass(frozen=True)
class RecordingFinished:
    """The recording ended by silence, duration, `#` or hang-up, and can be fetched."""

    recording_name: str


TelephonyEvent = (
    EngineConnected
    | EngineDisconnected
    | ChannelArrived
    | ChannelRinging
    | ChannelAnswered
    | ChannelAudioStarted
    | ChannelEnded
    | ChannelHoldChanged
    | DtmfReceived
    | PlaybackFinished
    | RecordingFinished
)


class TelephonyGateway(Protocol):
    """Commands other than `send_dtmf` are idempotent, and do nothing on a missing target.

    IDs and recording names match `[A-Za-z0-9_.-]{1,100}`.
    """

    def receive_event(self, timeout_sec: float) -> TelephonyEvent | None:
        """Return the next event, or None after `timeout_sec`. The first call connects."""

    def close(self) -> None:
        """Close the event stream. Channels and bridges stay up."""

    def provision_endpoint(self, endpoint: SipEndpoint) -> None: ...

    def remove_endpoint(self, endpoint_id: str) -> None: ...

    def is_endpoint_registered(self, endpoint_id: str) -> bool: ...

    def list_channels(self) -> list[Channel]: ...

    def get_channel(self, channel_id: str) -> Channel | None: ...

    def create_channel(
        self, channel_id: str, destination: Destination, caller_id: CallerId
    ) -> None:
        """Dial `destination`, with no ring timeout. A failure arrives as `ChannelEnded`."""

    def ring_channel(self, channel_id: str) -> None:
        """Signal ringing to an unanswered inbound channel, whose device plays the ringback."""

    def answer_channel(self, channel_id: str) -> None:
        """Answer an inbound channel, which stops its early media."""

    def watch_audio(self, channel_id: str) -> None:
        """Send `ChannelAudioStarted` once audio flows steadily, which is after the answer."""

    def hang_up_channel(self, channel_id: str, cause: HangupCause = HangupCause.NORMAL) -> None: ...

    def send_dtmf(self, channel_id: str, digits: str) -> None: ...

    def list_bridges(self) -> list[Bridge]: ...

    def get_bridge(self, bridge_id: str) -> Bridge | None: ...

    def create_bridge(self, bridge_id: str) -> None: ...

    def destroy_bridge(self, bridge_id: str) -> None:
        """Destroy the bridge. Its channels stay up."""

    def add_to_bridge(self, bridge_id: str, channel_id: str) -> None:
        """Move the channel into the bridge. A move stops the channel's playback."""

    def remove_from_bridge(self, bridge_id: str, channel_id: str) -> None:
        """Take the channel out of the bridge, which stops the channel's playback."""

    def play_audio(
        self, channel_id: str, playback_id: str, url: str, *, loop: bool = False
    ) -> None:
        """Play the 8 kHz WAV at `url`, replacing any other playback on `channel_id`.

        Repeating a finished `playback_id` plays nothing and sends `PlaybackFinished` again.
        """

    def stop_audio(self, channel_id: str) -> None: ...

    def get_playback_id(self, channel_id: str) -> str | None:
        """Return the ID of the playback that is running on `channel_id`."""

    def start_recording(
        self, channel_id: str, recording_name: str, *, max_duration_sec: int, max_silence_sec: int
    ) -> None:
        """Record an answered channel that is in no bridge, and is inbound or has left one.

        Repeating a finished `recording_name` records nothing and sends `RecordingFinished` again.
        """

    def stop_recording(self, recording_name: str) -> None:
        """Finish a running recording, which sends `RecordingFinished`."""

    def list_recordings(self) -> list[str]:
        """Return the names of finished recordings."""

    def fetch_recording(self, recording_name: str) -> bytes | None:
        """Return a finished recording as 8 kHz WAV."""

    def delete_recording(self, recording_name: str) -> None: ...
