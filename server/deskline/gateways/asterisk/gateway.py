"""`TelephonyGateway` on Asterisk."""

import re
import time
from http import HTTPStatus

from deskline.gateways.asterisk.causes import CODE_BY_CAUSE
from deskline.gateways.asterisk.client import (
    APPLICATION_NAME,
    REQUEST_TIMEOUT_SEC,
    AriClient,
    AriError,
    AriObject,
)
from deskline.gateways.asterisk.endpoints import AsteriskEndpoints
from deskline.gateways.asterisk.event_stream import AriEventStream
from deskline.gateways.asterisk.events import TRUNK_ENDPOINT_ID
from deskline.gateways.asterisk.playbacks import AsteriskPlaybacks
from deskline.gateways.asterisk.recordings import AsteriskRecordings
from deskline.gateways.telephony import (
    Bridge,
    CallerId,
    Channel,
    ChannelArrived,
    ChannelAudioStarted,
    ChannelEnded,
    ChannelState,
    Destination,
    EngineConnected,
    HangupCause,
    PlaybackFinished,
    TelephonyEvent,
    TelephonyUnavailableError,
    TrunkDestination,
)

_DIAL_RETRY_INTERVAL_SEC = 0.002
_STEADY_PACKET_COUNT = 10
_MAX_CALLER_NAME_LENGTH = 60
_NON_DIALABLE_CHARACTERS = re.compile(r"[^0-9+*]")


class AsteriskGateway(AsteriskEndpoints, AsteriskPlaybacks, AsteriskRecordings):
    def __init__(self, url: str, username: str, password: str) -> None:
        self._client = AriClient(url, username, password)
        self._event_stream = AriEventStream(self._client, url, username, password)
        self._watched_channel_ids: set[str] = set()
        self._unplayed_channel_ids = set()

    def receive_event(self, timeout_sec: float) -> TelephonyEvent | None:
        deadline = time.monotonic() + timeout_sec
        try:
            self._poll_watched_channels()
            while event := self._event_stream.receive_event(deadline - time.monotonic()):
                if resolved_event := self._resolve_event(event):
                    return resolved_event
        except TelephonyUnavailableError:
            # The reconnect that follows makes the caller look for what it has missed.
            self._watched_channel_ids.clear()
            self._event_stream.close()
        return None

    def close(self) -> None:
        self._event_stream.close()

    def list_channels(self) -> list[Channel]:
        channels = self._client.list_objects("/channels")
        return [_parse_channel(channel) for channel in channels if _is_controlled(channel)]

    def get_channel(self, channel_id: str) -> Channel | None:
        channel = self._client.find_object(f"/channels/{channel_id}")
        return _parse_channel(channel) if channel else None

    def create_channel(
        self, channel_id: str, destination: Destination, caller_id: CallerId
    ) -> None:
        params = {
            "channelId": channel_id,
            "endpoint": _format_dial_string(destination),
            "app": APPLICATION_NAME,
            "formats": "ulaw,alaw,g722",
        }
        body = {"variables": _format_caller_id_variables(caller_id)}
        try:
            is_created = self._client.send_command("POST", "/channels/create", params, body)
        except AriError as error:
            # Asterisk cannot allocate a channel for an endpoint that is not registered.
            if error.response.status_code != HTTPStatus.INTERNAL_SERVER_ERROR:
                raise
            self._event_stream.add_event(ChannelEnded(channel_id, HangupCause.UNAVAILABLE))
            return
        if is_created:
            self._unplayed_channel_ids.add(channel_id)
            self._dial_channel(channel_id)

    def ring_channel(self, channel_id: str) -> None:
        channel = self.get_channel(channel_id)
        if channel and channel.state is ChannelState.RINGING:
            self._client.send_command("POST", f"/channels/{channel_id}/ring")

    def answer_channel(self, channel_id: str) -> None:
        channel = self.get_channel(channel_id)
        if channel and channel.state is ChannelState.RINGING:
            # Asterisk queues the answer behind a running playback.
            self.stop_audio(channel_id)
            self._client.send_command("POST", f"/channels/{channel_id}/answer")

    def watch_audio(self, channel_id: str) -> None:
        self._watched_channel_ids.add(channel_id)

    def hang_up_channel(self, channel_id: str, cause: HangupCause = HangupCause.NORMAL) -> None:
        params = {"reason_code": CODE_BY_CAUSE[cause]}
        self._client.send_command("DELETE", f"/channels/{channel_id}", params)

    def send_dtmf(self, channel_id: str, digits: str) -> None:
        self._client.send_command("POST", f"/channels/{channel_id}/dtmf", {"dtmf": digits})

    def list_bridges(self) -> list[Bridge]:
        bridges = self._client.list_objects("/bridges")
        return [_parse_bridge(bridge) for bridge in bridges if bridge["name"] == APPLICATION_NAME]

    def get_bridge(self, bridge_id: str) -> Bridge | None:
        bridge = self._client.find_object(f"/bridges/{bridge_id}")
        return _parse_bridge(bridge) if bridge else None

    def create_bridge(self, bridge_id: str) -> None:
        # video_sfu keeps the mixer on for two channels too. Without it, a transcoded channel
        # receives no audio about half of the times that its peer is replaced.
        params = {"type": "mixing,dtmf_events,video_sfu", "name": APPLICATION_NAME}
        self._client.send_command("POST", f"/bridges/{bridge_id}", params)

    def destroy_bridge(self, bridge_id: str) -> None:
        self._client.send_command("DELETE", f"/bridges/{bridge_id}")

    def add_to_bridge(self, bridge_id: str, channel_id: str) -> None:
        bridge = self.get_bridge(bridge_id)
        if bridge is None or channel_id in bridge.channel_ids:
            return
        self.stop_audio(channel_id)
        params = {"channel": channel_id, "inhibitConnectedLineUpdates": "true"}
        self._change_membership(f"/bridges/{bridge_id}/addChannel", params)

    def remove_from_bridge(self, bridge_id: str, channel_id: str) -> None:
        bridge = self.get_bridge(bridge_id)
        if bridge and channel_id in bridge.channel_ids:
            self.stop_audio(channel_id)
            self._change_membership(f"/bridges/{bridge_id}/removeChannel", {"channel": channel_id})

    def _poll_watched_channels(self) -> None:
        # ARI has no event for the first RTP packet.
        for channel_id in list(self._watched_channel_ids):
            statistics = self._client.find_object(f"/channels/{channel_id}/rtp_statistics")
            if statistics is None:
                self._watched_channel_ids.discard(channel_id)
            elif statistics["rxcount"] >= _STEADY_PACKET_COUNT:
                self._watched_channel_ids.discard(channel_id)
                self._event_stream.add_event(ChannelAudioStarted(channel_id))

    def _resolve_event(self, event: TelephonyEvent) -> TelephonyEvent | None:
        match event:
            case EngineConnected():
                self._unplayed_channel_ids.clear()
            case ChannelArrived(channel_id):
                self._unplayed_channel_ids.add(channel_id)
            case ChannelEnded(channel_id):
                self._delete_playback_state(channel_id)
            case PlaybackFinished():
                return self._resolve_playback_event(event)
        return event

    def _dial_channel(self, channel_id: str) -> None:
        # A new channel enters the application on its own thread, and ARI returns 409 until then.
        deadline = time.monotonic() + REQUEST_TIMEOUT_SEC
        while self._client.send_command("POST", f"/channels/{channel_id}/dial") is None:
            if time.monotonic() > deadline or self.get_channel(channel_id) is None:
                self.hang_up_channel(channel_id, HangupCause.UNAVAILABLE)
                return
            time.sleep(_DIAL_RETRY_INTERVAL_SEC)

    def _change_membership(self, path: str, params: dict[str, str]) -> None:
        try:
            self._client.send_command("POST", path, params)
        except AriError as error:
            # Here ARI reports a missing channel as 400.
            if error.response.status_code != HTTPStatus.BAD_REQUEST:
                raise


def _is_controlled(channel: AriObject) -> bool:
    """False for emergency calls, which call control must never see or hang up."""
    return bool(channel["dialplan"]["app_name"] == "Stasis")


def _parse_channel(channel: AriObject) -> Channel:
    is_answered = channel["state"] == "Up"
    return Channel(channel["id"], ChannelState.ANSWERED if is_answered else ChannelState.RINGING)


def _parse_bridge(bridge: AriObject) -> Bridge:
    return Bridge(bridge["id"], frozenset(bridge["channels"]))


def _format_dial_string(destination: Destination) -> str:
    if isinstance(destination, TrunkDestination):
        return f"PJSIP/{_NON_DIALABLE_CHARACTERS.sub('', destination.number)}@{TRUNK_ENDPOINT_ID}"
    return f"PJSIP/{destination.endpoint_id}"


def _format_caller_id_variables(caller_id: CallerId) -> dict[str, str]:
    # Asterisk escapes quotes in a display name, but a line break would start a new SIP header.
    name = "".join(character if character.isprintable() else " " for character in caller_id.name)
    return {
        "CONNECTEDLINE(num,i)": _NON_DIALABLE_CHARACTERS.sub("", caller_id.number) or "anonymous",
        "CONNECTEDLINE(name,i)": name[:_MAX_CALLER_NAME_LENGTH],
    }
