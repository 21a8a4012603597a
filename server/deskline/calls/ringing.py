"""Rings a user's devices, together or in sequence."""

from collections.abc import Sequence

from deskline.calls import timeline
from deskline.calls.endings import end_unanswered_party
from deskline.calls.legs import add_leg, dial_desk_phone, end_ringing_legs, get_deadline
from deskline.calls.models import CallDirection, LegState, Party
from deskline.calls.parties import add_party
from deskline.calls.queries import list_busy_device_ids
from deskline.calls.ring_push import send_ring_push
from deskline.calls.values import AutomatedDestination, RingAction, RingPlan
from deskline.companies.models import User
from deskline.devices.models import Device, DeviceType
from deskline.devices.queries import list_active_devices
from deskline.gateways.telephony import CallerId
from deskline.history.values import EndReason


def add_callee(caller: Party, user: User, voicemail: AutomatedDestination | None = None) -> Party:
    return add_party(
        caller.call,
        CallDirection.IN,
        user,
        remote_number=caller.number,
        remote_name=caller.name,
        line=None if caller.user_id else caller.line,
        voicemail=voicemail,
    )


def start_ringing(party: Party, plan: RingPlan) -> None:
    devices = list_devices(party)
    mobiles = [device for device in devices if device.type is DeviceType.MOBILE]
    if plan.action is RingAction.SEQUENTIAL and mobiles:
        party.pending_ring_plan = plan
        devices = mobiles
    _ring_devices(party, devices, plan.ring_timeout_sec)


def continue_ringing(party: Party, reason: EndReason) -> None:
    """Ring the desk phones if they are next; else end `party`, for `reason` if it is external."""
    end_ringing_legs(party)
    if plan := party.pending_ring_plan:
        party.pending_ring_plan = None
        _ring_devices(party, list_devices(party, DeviceType.DESK), plan.ring_timeout_sec)
    else:
        end_unanswered_party(party, EndReason.MISSED if party.user_id else reason)


def list_devices(party: Party, device_type: DeviceType | None = None) -> Sequence[Device]:
    devices = list_active_devices([party.user_id]) if party.user_id else []
    return [device for device in devices if device_type in (None, device.type)]


def get_desk_caller_id(party: Party) -> CallerId:
    name = " - ".join(filter(None, (party.queue_name, party.remote_name)))
    return CallerId(party.remote_number, name)


def _ring_devices(party: Party, devices: Sequence[Device], timeout_sec: int) -> None:
    if not devices:
        end_unanswered_party(party, EndReason.MISSED)
        return
    busy_device_ids = list_busy_device_ids(devices[0].user_id)
    party.deadline_at = get_deadline(timeout_sec)
    timeline.add_ring_entry(party, devices)
    for device in devices:
        if device.type is DeviceType.DESK:
            dial_desk_phone(party, device, get_desk_caller_id(party))
            continue
        add_leg(party, LegState.RINGING, device, None)
        # iOS must show a new system call for every VoIP push, so a waiting call sends none.
        if device.id not in busy_device_ids:
            send_ring_push(party, device)
