"""The automation that plays one prompt and hangs up."""

from deskline.audio.library import Sound
from deskline.calls.automations import get_data, play_audio, set_deadline
from deskline.calls.endings import end_call
from deskline.calls.hooks import Automation
from deskline.calls.models import Call
from deskline.calls.values import AutomatedDestination
from deskline.media.urls import build_internal_sound_url

ANNOUNCEMENT = "announcement"
MAX_DURATION_SEC = 15


def create_announcement(dialed_number: str, message: str, sound: Sound) -> AutomatedDestination:
    """Return a destination that the app shows as `message` while `sound` plays."""
    return AutomatedDestination(
        number=dialed_number, name=message, automation_name=ANNOUNCEMENT, data={"sound": sound}
    )


class Announcement(Automation):
    def on_start(self, call: Call) -> None:
        play_audio(call, build_internal_sound_url(get_data(call)["sound"]))
        set_deadline(call, MAX_DURATION_SEC)

    def on_playback_finished(self, call: Call) -> None:
        end_call(call)

    def on_deadline(self, call: Call) -> None:
        end_call(call)
