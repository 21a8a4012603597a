"""Repairs differences between the rows and the engine that lost events or commands leave."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from deskline.calls.changes import change_calls
from deskline.calls.endings import end_call
from deskline.calls.models import Call, Channel, ChannelKind, ChannelStatus
from deskline.calls.queries import IS_LIVE_CHANNEL
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.gateways import telephony
from deskline.history.values import EndReason

ENDED_CALL_RETENTION = timedelta(hours=1)
IS_LIVE_CALL = ~Call.is_bridge_released & Call.ended_at.is_(None)


def list_lost_events() -> list[telephony.TelephonyEvent]:
    """Return the answers and hang-ups that the engine shows and the rows lack."""
    states = {channel.id: channel.state for channel in get_gateways().telephony.list_channels()}
    is_in_engine = (Channel.kind != ChannelKind.OUTBOUND) | Channel.applied_audio.is_not(None)
    rows = db.session.execute(
        select(Channel.engine_id, Channel.status).where(
            IS_LIVE_CHANNEL, Channel.engine_id.is_not(None), is_in_engine
        )
    )
    events: list[telephony.TelephonyEvent] = []
    for engine_id, status in rows:
        if engine_id and engine_id not in states:
            events.append(telephony.ChannelEnded(engine_id, telephony.HangupCause.NORMAL))
        elif (
            engine_id
            and states[engine_id] is telephony.ChannelState.ANSWERED
            and status is not ChannelStatus.UP
        ):
            events.append(telephony.ChannelAnswered(engine_id))
    return events


def remove_orphans(suspected_channel_ids: set[str]) -> set[str]:
    """Remove unknown bridges and the suspected channels; return the next run's suspects.

    A channel must be unknown twice, because its arrival event may still be on its way.
    """
    gateway = get_gateways().telephony
    channel_ids = {channel.id for channel in gateway.list_channels()}
    bridge_ids = {bridge.id for bridge in gateway.list_bridges()}
    channel_ids -= set(db.session.scalars(select(Channel.engine_id).where(IS_LIVE_CHANNEL)))
    bridge_ids -= set(map(str, db.session.scalars(select(Call.id).where(IS_LIVE_CALL))))
    for channel_id in channel_ids & suspected_channel_ids:
        gateway.hang_up_channel(channel_id)
    for bridge_id in bridge_ids:
        gateway.destroy_bridge(bridge_id)
    return channel_ids - suspected_channel_ids


def list_company_ids_with_calls() -> Sequence[UUID]:
    return db.session.scalars(select(Call.company_id).where(IS_LIVE_CALL).distinct()).all()


def reapply_channels(company_id: UUID) -> None:
    """Have every live channel reconciled again, which also repeats lost playback events."""
    with change_calls(company_id):
        db.session.execute(
            update(Channel)
            .where(Channel.company_id == company_id, IS_LIVE_CHANNEL)
            .values(version=Channel.version + 1, needs_bridge_check=True)
        )


def end_all_calls(company_id: UUID) -> None:
    with change_calls(company_id):
        statement = select(Call).where(Call.company_id == company_id, IS_LIVE_CALL)
        for call in db.session.scalars(statement).unique().all():
            if call.ended_at is None:
                end_call(call, EndReason.FAILED)


def delete_ended_calls() -> None:
    """Delete old call rows. Their call records stay."""
    cutoff = get_current_time() - ENDED_CALL_RETENTION
    db.session.execute(delete(Call).where(Call.ended_at < cutoff, Call.is_bridge_released))
    db.session.execute(
        delete(Channel).where(Channel.ended_at < cutoff, Channel.version == Channel.applied_version)
    )
