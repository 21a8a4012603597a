import time

import numpy as np
import pytest

from deskline.media.codecs import decode_audio
from deskline.voicemail.models import MAX_DURATION_SEC
from tests.telephony.calls.uploads import M4A, upload_tone
from tests.telephony.harness.audio import detect_tones
from tests.waiting import wait_for_value, wait_until

MESSAGE_DURATION_SEC = 2


@pytest.fixture
def speak_after_beep(maya, server):
    """Wait for the recording to start, then let the caller's tone run."""

    def speak():
        statement = "SELECT name FROM pending_recordings WHERE user_id = :user_id"
        wait_until(lambda: server.query(statement, user_id=maya.id), "the recording")
        time.sleep(MESSAGE_DURATION_SEC)

    return speak


@pytest.fixture
def caller(maya, customer):
    """A caller who has reached Maya's voicemail."""
    maya.post("/rules", name="Away", action="voicemail")
    customer.dial(maya.direct_number)
    customer.wait_for_answer()
    return customer


@pytest.fixture
def recorded_caller(caller, speak_after_beep):
    """A caller who has skipped the greeting and is speaking."""
    caller.press_keys("#")
    speak_after_beep()
    return caller


@pytest.fixture
def wait_for_message(maya, gateway):
    """Check that Maya has one message, with only the tone of `speaker`, and return it."""

    def wait(speaker):
        [voicemail] = wait_until(lambda: maya.get("/voicemail")["items"], "the voicemail")
        content = maya.http.get(voicemail["audioUrl"]).content
        audio = decode_audio(content, ["wav", "mp3"], MAX_DURATION_SEC)
        assert detect_tones(np.array(audio.samples, float)) == {speaker.tone}
        wait_for_value(gateway.list_recordings, [])
        return voicemail

    return wait


def test_caller_hears_recorded_greeting_and_leaves_message(
    maya, customer, phones, speak_after_beep, wait_for_message
):
    greeting = upload_tone(maya, phones, "/greetings", 3, M4A)
    maya.post(f"/greetings/{greeting.body['id']}/activate")
    customer.dial(maya.direct_number)
    maya.post(f"/calls/{maya.wait_for_call('ringing')['id']}/decline")

    customer.wait_to_hear(greeting)
    speak_after_beep()
    customer.hang_up()

    assert wait_for_message(customer)["from"] == customer.username
    assert maya.wait_for_records("missed")[0]["hasVoicemail"]


def test_pound_key_ends_message_and_call(recorded_caller, wait_for_message):
    recorded_caller.press_keys("#")

    recorded_caller.wait_for_hangup()
    wait_for_message(recorded_caller)


def test_silent_caller_leaves_no_message(maya, caller, speak_after_beep, server):
    caller.toggle_mute()
    caller.press_keys("#")
    speak_after_beep()

    caller.hang_up()

    statement = "SELECT name FROM pending_recordings WHERE user_id = :id AND NOT is_imported"
    wait_for_value(lambda: server.query(statement, id=maya.id), [])
    assert maya.get("/voicemail")["items"] == []


def test_recording_continues_through_crash_of_call_worker(
    recorded_caller, server, wait_for_message
):
    crash_time = time.monotonic()
    server.call_worker.kill()
    server.call_worker.start()
    outage_sec = time.monotonic() - crash_time

    recorded_caller.hang_up()

    assert wait_for_message(recorded_caller)["durationSec"] >= outage_sec


def test_message_survives_hang_up_while_call_and_job_workers_are_down(
    recorded_caller, server, wait_for_message
):
    server.call_worker.kill()
    server.api.kill()
    recorded_caller.hang_up()

    server.start()

    wait_for_message(recorded_caller)


def test_message_so_far_survives_crash_of_asterisk(recorded_caller, asterisk, wait_for_message):
    # Asterisk writes a recording in blocks of about two seconds.
    time.sleep(MESSAGE_DURATION_SEC)

    asterisk.kill()
    asterisk.start()

    wait_for_message(recorded_caller)
