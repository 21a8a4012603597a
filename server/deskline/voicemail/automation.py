"""The automation that plays a user's greeting and a beep, then records the caller."""

from enum import StrEnum
from uuid import UUID

from deskline.audio.library import Sound
from deskline.calls import automations
from deskline.calls.endings import end_call
from deskline.calls.hooks import Automation
from deskline.calls.models import Call
from deskline.calls.values import AutomatedDestination
from deskline.companies.models import User
from deskline.core.database import db
from deskline.core.jobs import enqueue_job
from deskline.greetings.queries import find_effective_greeting
from deskline.greetings.service import GREETING_TIMEOUT_SEC
from deskline.media.urls import build_internal_media_url, build_internal_sound_url
from deskline.voicemail.models import MAX_DURATION_SEC, PendingRecording
from deskline.voicemail.tasks import collect_recording

VOICEMAIL = "voicemail"
MAX_SILENCE_SEC = 10
# Each step also has a deadline, in case the engine never reports its end.
DEADLINE_MARGIN_SEC = 5


class Step(StrEnum):
    GREETING = "greeting"
    BEEP = "beep"
    RECORDING = "recording"


def create_voicemail_destination(user: User, greeting_id: UUID | None) -> AutomatedDestination:
    return AutomatedDestination(
        number=user.extension,
        name=f"{user.display_name}’s voicemail",
        automation_name=VOICEMAIL,
        data={"user_id": str(user.id), "greeting_id": greeting_id and str(greeting_id)},
    )


class VoicemailAutomation(Automation):
    def on_start(self, call: Call) -> None:
        automations.update_data(call, step=Step.GREETING)
        automations.play_audio(call, _get_greeting_url(call))
        automations.set_deadline(call, GREETING_TIMEOUT_SEC)

    def on_playback_finished(self, call: Call) -> None:
        _advance_step(call)

    def on_deadline(self, call: Call) -> None:
        _advance_step(call)

    def on_digit(self, call: Call, digit: str) -> None:
        if digit == "#":
            _advance_step(call)

    def on_recording_finished(self, call: Call) -> None:
        end_call(call)

    def on_stop(self, call: Call) -> None:
        # If the call worker was down when the caller hung up, no other event reports the recording.
        if recording_name := automations.get_data(call).get("recording_name"):
            enqueue_job(collect_recording, recording_name)


def _get_greeting_url(call: Call) -> str:
    data = automations.get_data(call)
    greeting_id = UUID(data["greeting_id"]) if data["greeting_id"] else None
    if greeting := find_effective_greeting(UUID(data["user_id"]), greeting_id):
        return build_internal_media_url(greeting.media_file_id)
    return build_internal_sound_url(Sound.VOICEMAIL_GREETING)


def _advance_step(call: Call) -> None:
    match automations.get_data(call)["step"]:
        case Step.GREETING:
            automations.update_data(call, step=Step.BEEP)
            automations.play_audio(call, build_internal_sound_url(Sound.BEEP))
            automations.set_deadline(call, DEADLINE_MARGIN_SEC)
        case Step.BEEP:
            _start_recording(call)
        case Step.RECORDING:
            end_call(call)


def _start_recording(call: Call) -> None:
    recording_name = automations.start_recording(
        call, max_duration_sec=MAX_DURATION_SEC, max_silence_sec=MAX_SILENCE_SEC
    )
    automations.update_data(call, step=Step.RECORDING, recording_name=recording_name)
    automations.set_deadline(call, MAX_DURATION_SEC + DEADLINE_MARGIN_SEC)
    data, caller = automations.get_data(call), automations.get_caller(call)
    db.session.add(
        PendingRecording(
            name=recording_name,
            user_id=UUID(data["user_id"]),
            call_id=call.id,
            from_number=caller.number,
            from_name=caller.name,
        )
    )
