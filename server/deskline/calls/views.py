"""Builds one user's view of a call."""

from typing import Literal

from deskline.calls.models import ChannelStatus, Party
from deskline.calls.schemas import CallSchema, ParticipantSchema
from deskline.calls.states import CallState


def build_call_view(party: Party) -> CallSchema:
    is_ended = party.state is CallState.ENDED
    is_ringing = party.state is CallState.RINGING
    is_transferring = party.state is CallState.TRANSFERRING
    members = [] if is_ended else party.call.live_parties
    others = [member for member in members if member is not party]
    leg = party.connected_leg
    device = leg.device if leg else None
    ringing_devices = [leg.device for leg in party.ringing_legs if leg.device]
    remote_number, remote_name = _get_remote(party, others)
    return CallSchema(
        id=party.id,
        version=party.version,
        state=_get_visible_state(party),
        direction=party.direction,
        remote_number=remote_number,
        remote_name=remote_name,
        caller_id_used=party.line.number if party.line else "",
        line_label=party.line.label if party.line else None,
        device_id=device.id if device else None,
        device_type=device.type if device else None,
        ringing_device_ids=[device.id for device in ringing_devices] if is_ringing else [],
        parties=[member.number for member in members],
        participants=[_build_participant(member, party) for member in members],
        started_at=party.started_at,
        answered_at=party.answered_at,
        held_at=party.held_at,
        ended_at=party.ended_at,
        end_reason=party.end_reason,
        is_held_by_remote=bool(others) and all(other.is_held for other in others),
        is_reconnecting=bool(leg and leg.channel and leg.channel.status is ChannelStatus.REJOINING),
        moving_to=ringing_devices[0].type if ringing_devices and not is_ringing else None,
        consult_call_id=party.linked_party_id if is_transferring else None,
        consult_for_call_id=None if is_transferring else party.linked_party_id,
        queue_id=party.queue_id,
        queue_name=party.queue_name,
    )


def _get_visible_state(party: Party) -> CallState:
    if party.state is CallState.ACTIVE and party.call.is_conference:
        return CallState.CONFERENCED
    return party.state


def _get_remote(party: Party, others: list[Party]) -> tuple[str, str | None]:
    """Return the original remote party, unless a transfer or a hang-up has replaced it."""
    connected = [other for other in others if other.state is not CallState.RINGING]
    if not connected or any(other.number == party.remote_number for other in connected):
        return party.remote_number, party.remote_name
    return connected[0].number, connected[0].name


def _build_participant(member: Party, viewer: Party) -> ParticipantSchema:
    state: Literal["ringing", "active", "held"] = "held" if member.is_held else "active"
    return ParticipantSchema(
        id=member.id,
        number=member.number,
        name=viewer.remote_name if member.number == viewer.remote_number else member.name,
        user_id=member.user_id,
        state="ringing" if member.state is CallState.RINGING else state,
        is_self=member is viewer,
        is_host=member.is_host,
    )
