"""Translates ARI events into telephony events."""

from collections.abc import Callable

from deskline.gateways.asterisk.causes import parse_cause
from deskline.gateways.asterisk.client import AriObject
from deskline.gateways.telephony import (
    CallerId,
    ChannelAnswered,
    ChannelArrived,
    ChannelEnded,
    ChannelHoldChanged,
    ChannelRinging,
    DtmfReceived,
    PlaybackFinished,
    RecordingFinished,
    TelephonyEvent,
)

TRUNK_ENDPOINT_ID = "trunk"


def _parse_stasis_start(message: AriObject) -> TelephonyEvent | None:
    if message["args"] != ["inbound"]:
        return None
    channel = message["channel"]
    # Asterisk names the channel PJSIP/<authenticated endpoint>-<counter>.
    endpoint_id = channel["name"].removeprefix("PJSIP/").rpartition("-")[0]
    return ChannelArrived(
        channel_id=channel["id"],
        endpoint_id=None if endpoint_id == TRUNK_ENDPOINT_ID else endpoint_id,
        dialed_number=channel["dialplan"]["exten"],
        caller_id=CallerId(channel["caller"]["number"], channel["caller"]["name"]),
    )


def _parse_dial(message: AriObject) -> TelephonyEvent | None:
    channel_id, status = message["peer"]["id"], message["dialstatus"]
    if status == "ANSWER":
        return ChannelAnswered(channel_id)
    if status in ("RINGING", "PROGRESS"):
        return ChannelRinging(channel_id, has_early_media=status == "PROGRESS")
    return None


def _parse_channel_destroyed(message: AriObject) -> TelephonyEvent:
    return ChannelEnded(message["channel"]["id"], parse_cause(message["cause"]))


def _parse_playback_finished(message: AriObject) -> TelephonyEvent:
    channel_id = message["playback"]["target_uri"].removeprefix("channel:")
    return PlaybackFinished(channel_id, message["playback"]["id"])


def _parse_recording_finished(message: AriObject) -> TelephonyEvent:
    return RecordingFinished(message["recording"]["name"])


EVENT_PARSERS: dict[str, Callable[[AriObject], TelephonyEvent | None]] = {
    "StasisStart": _parse_stasis_start,
    "Dial": _parse_dial,
    "ChannelDestroyed": _parse_channel_destroyed,
    "ChannelHold": lambda message: ChannelHoldChanged(message["channel"]["id"], is_held=True),
    "ChannelUnhold": lambda message: ChannelHoldChanged(message["channel"]["id"], is_held=False),
    "ChannelDtmfReceived": lambda message: DtmfReceived(message["channel"]["id"], message["digit"]),
    "PlaybackFinished": _parse_playback_finished,
    "RecordingFinished": _parse_recording_finished,
    "RecordingFailed": _parse_recording_finished,
}
