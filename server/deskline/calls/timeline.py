"""The wording of a call's timeline."""

from collections.abc import Sequence
from datetime import datetime

from deskline.calls.models import Party
from deskline.calls.values import Destination
from deskline.core.clock import get_current_time
from deskline.devices.models import Device, DeviceType
from deskline.dialing.numbers import format_number
from deskline.history.values import EndReason, TimelineEntry, TimelineKind

DEVICE_NAMES = {DeviceType.MOBILE: "mobile", DeviceType.DESK: "desk phone"}
END_DETAILS = {
    EndReason.HUNG_UP: "You hung up",
    EndReason.DECLINED: "You declined",
    EndReason.BUSY: "The line was busy",
    EndReason.NO_ANSWER: "No answer",
    EndReason.FAILED: "The connection failed",
}


def add_entry(
    party: Party,
    kind: TimelineKind,
    title: str,
    detail: str | None = None,
    device: Device | None = None,
) -> None:
    if party.user_id:
        device_id = device.id if device else None
        party.timeline += (TimelineEntry(kind, get_current_time(), title, detail, device_id),)


def add_ring_entry(party: Party, devices: Sequence[Device]) -> None:
    device_types = {device.type for device in devices}
    names = [name for device_type, name in DEVICE_NAMES.items() if device_type in device_types]
    source = party.queue_name or (party.line.label if party.line else "your extension")
    add_entry(party, TimelineKind.RANG, f"Rang on {source}", " and ".join(names).capitalize())


def add_end_entry(party: Party, reason: EndReason, ended_by: Party | None) -> None:
    if reason is EndReason.TRANSFERRED:
        return
    detail = END_DETAILS.get(reason)
    if ended_by and detail is None:
        detail = f"{describe_party(ended_by, party)} hung up"
    if reason in (EndReason.MISSED, EndReason.DECLINED):
        add_entry(party, TimelineKind.MISSED, "Missed call", detail)
    else:
        add_entry(party, TimelineKind.ENDED, "Call ended", detail)


def describe_party(subject: Party | Destination, viewer: Party) -> str:
    name = viewer.remote_name if subject.number == viewer.remote_number else subject.name
    return name or format_number(subject.number, viewer.call.company.region)


def describe_delay(start_time: datetime) -> str:
    minutes, seconds = divmod(max(0, round((get_current_time() - start_time).total_seconds())), 60)
    return f"After {minutes} min {seconds} s" if minutes else f"After {seconds} s"
