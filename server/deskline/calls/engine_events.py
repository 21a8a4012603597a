"""Dispatches the telephony engine's events to call control."""

from collections.abc import Callable
from typing import TypeVarTuple

from sqlalchemy import bindparam, func, select

from deskline.calls import channel_events
from deskline.calls.arrivals import handle_arrival
from deskline.calls.automations import find_automation
from deskline.calls.changes import change_calls, mark_changed
from deskline.calls.models import Call, Channel, ChannelStatus
from deskline.calls.queries import IS_LIVE_CHANNEL, list_channel_parties
from deskline.calls.signals import recording_finished
from deskline.core.database import db
from deskline.gateways import telephony

Arguments = TypeVarTuple("Arguments")

_LIVE_CHANNEL_IDS = select(Channel.id, Channel.company_id).where(
    Channel.engine_id == bindparam("engine_id"), IS_LIVE_CHANNEL
)


def handle_event(event: telephony.TelephonyEvent) -> None:
    match event:
        case telephony.ChannelArrived():
            handle_arrival(event)
        case telephony.ChannelRinging(engine_id, has_early_media=True):
            _change_channel(engine_id, channel_events.handle_early_media)
        case telephony.ChannelAnswered(engine_id):
            _change_channel(engine_id, channel_events.handle_channel_up)
        case telephony.ChannelAudioStarted(engine_id):
            _change_channel(engine_id, channel_events.handle_audio_started)
        case telephony.ChannelEnded(engine_id, cause):
            _change_channel(engine_id, channel_events.handle_channel_ended, cause)
        case telephony.ChannelHoldChanged(engine_id, is_held):
            _change_channel(engine_id, channel_events.handle_hold_key, is_held)
        case telephony.DtmfReceived(engine_id, digit):
            _change_channel(engine_id, channel_events.handle_digit, digit)
        case telephony.PlaybackFinished(engine_id, playback_id):
            _change_channel(engine_id, channel_events.handle_playback_finished, playback_id)
        case telephony.RecordingFinished(recording_name):
            recording_finished.send(recording_name)
            _handle_recording_finished(recording_name)


def _change_channel(
    engine_id: str, handler: Callable[[Channel, *Arguments], None], *arguments: *Arguments
) -> None:
    row = db.session.execute(_LIVE_CHANNEL_IDS, {"engine_id": engine_id}).first()
    if row is None:
        return
    with change_calls(row.company_id):
        parties = list_channel_parties(row.id)
        channel = db.session.get_one(Channel, row.id)
        if parties and channel.status is not ChannelStatus.ENDED:
            handler(channel, *arguments)


def _handle_recording_finished(recording_name: str) -> None:
    conditions = (
        ~Call.is_bridge_released,
        func.jsonb_extract_path_text(Call.recording, "name") == recording_name,
    )
    company_id = db.session.scalar(select(Call.company_id).where(*conditions))
    if company_id is None:
        return
    with change_calls(company_id):
        call = db.session.scalars(select(Call).where(*conditions)).unique().first()
        if call and (automation := find_automation(call)):
            call.recording = None
            mark_changed(call)
            automation.on_recording_finished(call)
