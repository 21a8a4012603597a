"""The value types that a call passes on to its call records."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID


class RecordDirection(StrEnum):
    IN = "in"
    OUT = "out"
    MISSED = "missed"


class EndReason(StrEnum):
    HUNG_UP = "hungUp"
    REMOTE_HUNG_UP = "remoteHungUp"
    DECLINED = "declined"
    MISSED = "missed"
    BUSY = "busy"
    NO_ANSWER = "noAnswer"
    FAILED = "failed"
    TRANSFERRED = "transferred"


class TimelineKind(StrEnum):
    DIALED = "dialed"
    RULE = "rule"
    RANG = "rang"
    ANSWERED = "answered"
    FORWARDED = "forwarded"
    MOVED = "moved"
    TRANSFERRED = "transferred"
    PARTY_ADDED = "partyAdded"
    PARTY_LEFT = "partyLeft"
    VOICEMAIL = "voicemail"
    MISSED = "missed"
    ENDED = "ended"


@dataclass(frozen=True)
class TimelineEntry:
    kind: TimelineKind
    at: datetime
    title: str
    detail: str | None = None
    device_id: UUID | None = None


Timeline = tuple[TimelineEntry, ...]
