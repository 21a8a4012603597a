"""Immutable values that call rows store as JSON."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any
from uuid import UUID


@dataclass(frozen=True)
class Line:
    """A business number, as dialed by a caller or as presented to the trunk."""

    number: str
    label: str


@dataclass(frozen=True, kw_only=True)
class UserDestination:
    number: str
    name: str
    user_id: UUID
    is_voicemail_only: bool = False


@dataclass(frozen=True, kw_only=True)
class ExternalDestination:
    number: str
    caller_line: Line
    name: None = None


@dataclass(frozen=True, kw_only=True)
class AutomatedDestination:
    """`automation_name` is a key of `hooks.automations`; `data` must be JSON-serializable."""

    number: str
    name: str
    automation_name: str
    data: dict[str, Any] = field(default_factory=dict)


Destination = UserDestination | ExternalDestination | AutomatedDestination


class RingAction(StrEnum):
    SIMULTANEOUS = "simultaneous"
    SEQUENTIAL = "sequential"
    FORWARD = "forward"
    VOICEMAIL = "voicemail"


@dataclass(frozen=True)
class RingPlan:
    action: RingAction = RingAction.SIMULTANEOUS
    ring_timeout_sec: int = 30
    forward_to: str | None = None
    greeting_id: UUID | None = None
    rule_name: str | None = None


@dataclass(frozen=True)
class Playback:
    url: str
    is_looped: bool = False
    # Distinguishes two consecutive playbacks of one URL.
    id: UUID | None = None


@dataclass(frozen=True)
class Recording:
    name: str
    max_duration_sec: int
    max_silence_sec: int


@dataclass(frozen=True)
class AudioState:
    """What the telephony engine does with one channel."""

    is_answered: bool = False
    is_ringing: bool = False
    is_watched: bool = False
    bridge_id: UUID | None = None
    playback: Playback | None = None
    recording: Recording | None = None
