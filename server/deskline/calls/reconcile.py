"""Makes the telephony engine match the rows. It takes no lock: a later change runs it again."""

import logging

from sqlalchemy import Integer, bindparam, func, select, update
from sqlalchemy.orm import joinedload

from deskline.calls.models import Call, Channel, ChannelKind, ChannelStatus
from deskline.calls.values import AudioState
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.gateways.telephony import (
    Bridge,
    EndpointDestination,
    HangupCause,
    TelephonyGateway,
    TelephonyUnavailableError,
    TrunkDestination,
)

logger = logging.getLogger(__name__)

_CHANGED_CHANNELS = (
    select(Channel)
    .where(Channel.version > Channel.applied_version)
    .options(joinedload(Channel.device))
    .execution_options(populate_existing=True)
)
_UPDATE_CHANNEL = (
    update(Channel)
    .where(Channel.id == bindparam("channel_id"))
    .execution_options(synchronize_session=False, dml_strategy="core_only")
)
_MARK_APPLIED = _UPDATE_CHANNEL.values(
    applied_version=bindparam("new_version"),
    applied_audio=bindparam("new_audio"),
    needs_bridge_check=False,
    pending_dtmf=func.substr(
        Channel.pending_dtmf, bindparam("sent_digit_count", type_=Integer) + 1
    ),
)
_MARK_FAILED = _UPDATE_CHANNEL.values(needs_bridge_check=True)
_UNRELEASED_CALL_IDS = select(Call.id).where(Call.ended_at.is_not(None), ~Call.is_bridge_released)


def reconcile_channels() -> None:
    channels = db.session.scalars(_CHANGED_CHANNELS).all()
    gateway = get_gateways().telephony
    needs_bridges = any(channel.needs_bridge_check for channel in channels)
    bridges = gateway.list_bridges() if needs_bridges else []
    channels = sorted(channels, key=_get_command_order)
    results = [_reconcile_channel(gateway, channel, bridges) for channel in channels]
    for channel, is_applied in zip(channels, results, strict=True):
        _store_result(channel, is_applied=is_applied)
        # One row per commit: holding several row locks could deadlock with a request.
        db.session.commit()


def release_bridges() -> None:
    for call_id in db.session.scalars(_UNRELEASED_CALL_IDS).all():
        get_gateways().telephony.destroy_bridge(str(call_id))
        db.session.execute(update(Call).where(Call.id == call_id).values(is_bridge_released=True))
        db.session.commit()


def _get_command_order(channel: Channel) -> tuple[bool, bool]:
    """Additions to a bridge come first, so the far end of a move is never alone in it.

    Dialing comes next, because the caller's ringback can start while the far end is reached.
    """
    return channel.audio.bridge_id is None, channel.status is not ChannelStatus.DIALING


def _reconcile_channel(gateway: TelephonyGateway, channel: Channel, bridges: list[Bridge]) -> bool:
    """Return whether the engine took every command."""
    try:
        _apply_channel(gateway, channel, _find_bridge_id(channel, bridges))
    except TelephonyUnavailableError as error:
        logger.warning("Reconciling channel %s failed and will be retried: %s", channel.id, error)
        return False
    return True


def _store_result(channel: Channel, *, is_applied: bool) -> None:
    if not is_applied:
        db.session.execute(_MARK_FAILED, {"channel_id": channel.id})
        return
    parameters = {
        "channel_id": channel.id,
        "new_version": channel.version,
        "new_audio": channel.audio,
        "sent_digit_count": len(channel.pending_dtmf),
    }
    db.session.execute(_MARK_APPLIED, parameters)


def _find_bridge_id(channel: Channel, bridges: list[Bridge]) -> str | None:
    if channel.needs_bridge_check:
        return next((item.id for item in bridges if channel.engine_id in item.channel_ids), None)
    bridge_id = channel.applied_audio.bridge_id if channel.applied_audio else None
    return str(bridge_id) if bridge_id else None


def _apply_channel(
    gateway: TelephonyGateway, channel: Channel, current_bridge_id: str | None
) -> None:
    engine_id = channel.engine_id
    if engine_id is None:
        return
    if channel.status is ChannelStatus.ENDED:
        gateway.hang_up_channel(engine_id, channel.hangup_cause or HangupCause.NORMAL)
        return
    if channel.kind is not ChannelKind.OUTBOUND:
        was_answered = channel.applied_audio and channel.applied_audio.is_answered
        if channel.audio.is_answered and not was_answered:
            gateway.answer_channel(engine_id)
        elif channel.audio.is_ringing:
            gateway.ring_channel(engine_id)
    elif channel.applied_audio is None and channel.caller_id:
        destination = (
            EndpointDestination(channel.device.sip_username)
            if channel.device
            else TrunkDestination(channel.dialed_number or "")
        )
        gateway.create_channel(engine_id, destination, channel.caller_id)
    _apply_audio(gateway, engine_id, channel, current_bridge_id)
    if channel.audio.is_watched:
        gateway.watch_audio(engine_id)
    if channel.pending_dtmf:
        gateway.send_dtmf(engine_id, channel.pending_dtmf)


def _apply_audio(
    gateway: TelephonyGateway, engine_id: str, channel: Channel, current_bridge_id: str | None
) -> None:
    audio, applied = channel.audio, channel.applied_audio or AudioState()
    if applied.recording and applied.recording != audio.recording:
        gateway.stop_recording(applied.recording.name)
    if applied.playback and not audio.playback:
        gateway.stop_audio(engine_id)
    if audio.bridge_id:
        gateway.create_bridge(str(audio.bridge_id))
        gateway.add_to_bridge(str(audio.bridge_id), engine_id)
    elif current_bridge_id:
        gateway.remove_from_bridge(current_bridge_id, engine_id)
    if (playback := audio.playback) and channel.playback_id:
        gateway.play_audio(engine_id, channel.playback_id, playback.url, loop=playback.is_looped)
    if recording := audio.recording:
        gateway.start_recording(
            engine_id,
            recording.name,
            max_duration_sec=recording.max_duration_sec,
            max_silence_sec=recording.max_silence_sec,
        )
