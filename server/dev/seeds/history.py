"""A few days of call history."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select

from deskline.companies.models import BusinessNumber, User
from deskline.companies.queries import list_number_assignments
from deskline.core.database import db
from deskline.dialing.numbers import format_number, is_extension
from deskline.history.models import CallRecord
from deskline.history.values import EndReason, Timeline, TimelineEntry
from deskline.history.values import RecordDirection as Direction
from deskline.history.values import TimelineKind as Kind
from deskline.queues.queries import find_queue
from dev.seeds.company import SeededCompany
from dev.seeds.times import get_sample_time

ANSWER_DELAY_SEC = 6
MOVE_DELAY_SEC = 105


class SampleCall(NamedTuple):
    age_hours: float
    direction: Direction
    remote: str
    name: str | None
    duration_sec: int = 0
    is_moved: bool = False
    has_voicemail: bool = False
    queue_extension: str = ""


ELENA = ("+14155550142", "Elena Marsh")
TOM = ("+14155550157", "Tom Whitaker")
GRACE = ("+15105550148", "Grace Lindqvist")
OWEN = ("+16505550186", "Owen Park")

CALLS_BY_USER = {
    "maya": (
        SampleCall(0.2, Direction.IN, *ELENA, 252, is_moved=True),
        SampleCall(0.5, Direction.MISSED, "+16285550173", None),
        SampleCall(0.8, Direction.OUT, "204", "Daniel Reyes", 48),
        SampleCall(1.2, Direction.MISSED, *TOM, has_voicemail=True),
        SampleCall(17.5, Direction.IN, *GRACE, 665, queue_extension="500"),
        SampleCall(19.0, Direction.IN, "212", "Priya Nair", 151),
        SampleCall(20.85, Direction.OUT, *ELENA, 404),
        SampleCall(22.65, Direction.OUT, *OWEN, 78),
        SampleCall(43.4, Direction.MISSED, *ELENA, has_voicemail=True),
        SampleCall(47.6, Direction.OUT, *TOM, 312),
        SampleCall(67.2, Direction.IN, "231", "Ben Carver", 95),
        SampleCall(71.9, Direction.OUT, "202", "Aisha Bello", 33),
    ),
    "daniel": (
        SampleCall(0.8, Direction.IN, "201", "Maya Okafor", 48),
        SampleCall(1.6, Direction.OUT, *OWEN, 207),
        SampleCall(21.3, Direction.MISSED, *GRACE),
    ),
    "priya": (SampleCall(19.0, Direction.OUT, "201", "Maya Okafor", 151),),
    "ben": (SampleCall(67.2, Direction.OUT, "201", "Maya Okafor", 95),),
    "aisha": (SampleCall(71.9, Direction.IN, "201", "Maya Okafor", 33),),
}


def seed_activity(seeded: SeededCompany) -> None:
    for first_name, calls in CALLS_BY_USER.items():
        db.session.add_all(_build_record(seeded.users[first_name], call) for call in calls)


def _build_record(user: User, call: SampleCall) -> CallRecord:
    line = None if is_extension(call.remote) else list_number_assignments(user)[0].number
    queue = find_queue(user.company_id, call.queue_extension)
    if queue:
        line = db.session.scalar(select(BusinessNumber).filter_by(destination_id=queue.id))
    started_at = get_sample_time(timedelta(hours=call.age_hours))
    is_missed = call.direction is Direction.MISSED
    return CallRecord(
        user_id=user.id,
        call_id=uuid4(),
        queue_id=queue.id if queue else None,
        queue_name=queue.name if queue else None,
        direction=call.direction,
        remote=call.remote,
        remote_name=call.name,
        line_number=line.e164 if line else None,
        line_label=line.label if line else None,
        started_at=started_at,
        duration_sec=call.duration_sec,
        end_reason=EndReason.MISSED if is_missed else EndReason.REMOTE_HUNG_UP,
        has_voicemail=call.has_voicemail,
        timeline=_build_timeline(call, started_at, line.label if line else None),
    )


def _build_timeline(call: SampleCall, started_at: datetime, line_label: str | None) -> Timeline:
    name = call.name or format_number(call.remote, "US")
    delay = f"After {ANSWER_DELAY_SEC} s"
    steps: list[tuple[int, Kind, str, str | None]] = []
    if call.direction is Direction.OUT:
        steps.append((0, Kind.DIALED, f"Called {name}", line_label and f"From {line_label}"))
        steps.append((ANSWER_DELAY_SEC, Kind.ANSWERED, f"{name} answered", delay))
    else:
        source = line_label or "your extension"
        steps.append((0, Kind.RANG, f"Rang on {source}", "Mobile and desk phone"))
    if call.direction is Direction.IN:
        steps.append((ANSWER_DELAY_SEC, Kind.ANSWERED, "Answered on mobile", delay))
    if call.is_moved:
        move_offset = ANSWER_DELAY_SEC + MOVE_DELAY_SEC
        steps.append((move_offset, Kind.MOVED, "Moved to desk phone", "After 1 min 45 s"))
    if call.direction is Direction.MISSED:
        steps.append((30, Kind.MISSED, "Missed call", None))
    else:
        end_offset = ANSWER_DELAY_SEC + call.duration_sec
        steps.append((end_offset, Kind.ENDED, "Call ended", f"{name} hung up"))
    if call.has_voicemail:
        steps.append((75, Kind.VOICEMAIL, "Left a voicemail", None))
    return tuple(
        TimelineEntry(kind, started_at + timedelta(seconds=offset), title, detail)
        for offset, kind, title, detail in steps
    )
