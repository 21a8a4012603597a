"""Starting and stopping an automation, and the commands that it gives."""

from dataclasses import replace
from typing import Any
from uuid import uuid4

from deskline.calls import timeline
from deskline.calls.changes import mark_changed
from deskline.calls.hooks import Automation, hooks
from deskline.calls.legs import get_deadline
from deskline.calls.models import Call, Party
from deskline.calls.parties import apply_action
from deskline.calls.states import Action, CallState
from deskline.calls.values import AutomatedDestination, Playback, Recording
from deskline.history.values import TimelineKind


def find_automation(call: Call) -> Automation | None:
    return hooks.automations[call.automation.automation_name] if call.automation else None


def start_automation(call: Call, destination: AutomatedDestination) -> None:
    stop_automation(call)
    call.automation = destination
    caller = get_caller(call)
    if caller.state is CallState.DIALING:
        apply_action(caller, Action.CONNECT)
    timeline.add_entry(caller, TimelineKind.ANSWERED, "Connected", destination.name)
    mark_changed(call)
    hooks.automations[destination.automation_name].on_start(call)


def stop_automation(call: Call) -> None:
    if automation := find_automation(call):
        automation.on_stop(call)
        call.automation = call.playback = call.recording = call.deadline_at = None
        mark_changed(call)


def send_digits(call: Call, digits: str) -> None:
    for digit in digits:
        if automation := find_automation(call):
            automation.on_digit(call, digit)


def get_caller(call: Call) -> Party:
    """Return the party that the automation serves. An attended transfer can replace it."""
    return next(party for party in call.live_parties if party.state is not CallState.RINGING)


def get_data(call: Call) -> dict[str, Any]:
    return call.automation.data if call.automation else {}


def update_data(call: Call, **values: Any) -> None:
    if call.automation:
        call.automation = replace(call.automation, data=call.automation.data | values)


def play_audio(call: Call, url: str, *, is_looped: bool = False) -> None:
    call.playback, call.recording = Playback(url, is_looped, uuid4()), None
    mark_changed(call)


def stop_audio(call: Call) -> None:
    call.playback = call.recording = None
    mark_changed(call)


def start_recording(call: Call, *, max_duration_sec: int, max_silence_sec: int) -> str:
    """Record the caller, and return the recording's name in the telephony gateway."""
    call.playback = None
    call.recording = Recording(uuid4().hex, max_duration_sec, max_silence_sec)
    mark_changed(call)
    return call.recording.name


def set_deadline(call: Call, timeout_sec: float | None) -> None:
    call.deadline_at = None if timeout_sec is None else get_deadline(timeout_sec)
