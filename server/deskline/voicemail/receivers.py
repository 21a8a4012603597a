"""Connects voicemail and its star code to call control."""

from dataclasses import replace

from deskline.audio.library import Sound
from deskline.calls.destinations import DialRefusedError, resolve_extension
from deskline.calls.hooks import hooks
from deskline.calls.signals import call_missed, recording_finished
from deskline.calls.values import Destination, UserDestination
from deskline.companies.models import User
from deskline.core.jobs import enqueue_job
from deskline.dialing.targets import VOICEMAIL_STAR_CODE
from deskline.voicemail.automation import (
    VOICEMAIL,
    VoicemailAutomation,
    create_voicemail_destination,
)
from deskline.voicemail.pushes import send_missed_call_push
from deskline.voicemail.tasks import collect_recording


def dial_voicemail(user: User, extension: str) -> Destination:
    destination = resolve_extension(user.company, extension)
    if not isinstance(destination, UserDestination):
        message = "That extension has no voicemail."
        raise DialRefusedError("extension_not_found", message, Sound.EXTENSION_NOT_FOUND)
    return replace(destination, is_voicemail_only=True)


@recording_finished.connect
def enqueue_collection(recording_name: str) -> None:
    enqueue_job(collect_recording, recording_name)


call_missed.connect(send_missed_call_push)
hooks.get_voicemail = create_voicemail_destination
hooks.automations[VOICEMAIL] = VoicemailAutomation()
hooks.star_codes[VOICEMAIL_STAR_CODE] = dial_voicemail
