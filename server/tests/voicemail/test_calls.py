from deskline.media.audio import encode_wav
from tests.rules.factories import create_rule
from tests.support.audio_files import create_tone
from tests.support.call_driver import CALLER_NUMBER
from tests.support.uploads import fetch_tone_frequency, upload_default_greeting, upload_greeting
from tests.voicemail.factories import MESSAGE_AUDIO, leave_message, list_voicemails, start_message


def test_caller_hears_greeting_of_rule_else_default_greeting(calls, maya):
    upload_default_greeting(maya.client, frequency=500)
    rule = create_rule(maya.client, action="voicemail")
    first_url = calls.remote.get_audible_url(calls.call_from_trunk(maya.number))

    greeting = upload_greeting(maya.client, "Holidays", frequency=900)
    maya.client.post(f"/greetings/{greeting['id']}/activate", json={"ruleId": rule["id"]})
    second_url = calls.remote.get_audible_url(calls.call_from_trunk(maya.number))

    assert [fetch_tone_frequency(maya.client, url) for url in (first_url, second_url)] == [500, 900]


def test_pound_key_skips_greeting(calls, caller):
    calls.act(calls.remote.press_keys, caller, "#")

    assert calls.get_sound(caller) == "beep"


def test_message_is_stored_transcoded_and_transcribed(calls, maya, caller, gateways):
    gateways.transcription.register_text(encode_wav(MESSAGE_AUDIO), "Please call me back.")

    leave_message(calls, caller)

    [voicemail] = list_voicemails(maya.client)
    assert (voicemail["from"], voicemail["transcript"]) == (CALLER_NUMBER, "Please call me back.")
    assert ".mp3" in voicemail["audioUrl"]
    assert fetch_tone_frequency(maya.client, voicemail["audioUrl"]) == 440
    assert calls.gateway.list_recordings() == []


def test_message_is_announced_by_event(calls, maya, caller, socket_events):
    leave_message(calls, caller)

    changes = [event["change"] for event in socket_events.list_payloads("voicemail", maya.user)]
    assert changes == ["received", "updated"]


def test_call_record_shows_that_voicemail_was_left(calls, maya, caller):
    leave_message(calls, caller)

    [record] = maya.list_records()
    assert (record["direction"], record["hasVoicemail"]) == ("missed", True)
    assert maya.list_timeline_titles()[-1] == "Left a voicemail"


def test_hang_up_during_greeting_stores_nothing(calls, maya, caller):
    calls.hang_up(caller)

    assert (list_voicemails(maya.client), calls.is_engine_idle()) == ([], True)


def test_silent_recording_stores_nothing(calls, maya, caller):
    leave_message(calls, caller, create_tone(3, level=20))

    assert (list_voicemails(maya.client), calls.gateway.list_recordings()) == ([], [])
    assert not maya.list_records()[0]["hasVoicemail"]


def test_end_of_recording_ends_call_and_stores_message(calls, maya, caller):
    start_message(calls, caller)

    calls.act(calls.remote.finish_recording, caller)

    assert (len(list_voicemails(maya.client)), calls.is_engine_idle()) == (1, True)


def test_deadline_ends_recording_after_five_minutes(calls, maya, caller):
    start_message(calls, caller)

    calls.advance_time(305)

    assert (len(list_voicemails(maya.client)), calls.is_engine_idle()) == (1, True)


def test_star_99_leaves_message_without_ringing(calls, maya, daniel):
    call = daniel.dial("*99201")
    assert maya.list_calls() == []
    start_message(calls, daniel.channel_id)

    daniel.act(call, "end")

    [voicemail] = list_voicemails(maya.client)
    assert (voicemail["from"], voicemail["fromName"]) == ("204", "Daniel Reyes")


def test_star_99_refuses_unknown_extension(maya):
    assert maya.request("/calls", to="*99999").json["message"] == "Extension not found"


def test_voicemail_cannot_be_added_to_a_conference(calls, maya, daniel):
    calls.call_from_trunk(maya.number)

    response = maya.request(f"/calls/{maya.answer()['id']}/conference", to="*99204")

    assert (response.status_code, daniel.list_records()) == (422, [])


def test_caller_can_be_transferred_to_voicemail(calls, maya, daniel):
    caller = calls.call_from_trunk(maya.number)
    maya.act(maya.answer(), "transfer", to="*99204", mode="blind")

    leave_message(calls, caller)

    assert [voicemail["from"] for voicemail in list_voicemails(daniel.client)] == [CALLER_NUMBER]


def test_attended_transfer_during_recording_restarts_greeting(calls, maya, daniel):
    create_rule(daniel.client, action="voicemail")
    caller = calls.call_from_trunk(maya.number)
    call = maya.act(maya.answer(), "transfer", to="204", mode="attended")
    start_message(calls, maya.channel_id)

    maya.act(call, "complete")
    leave_message(calls, caller)

    assert [item["from"] for item in list_voicemails(daniel.client)] == [CALLER_NUMBER, "201"]


def test_withheld_caller_can_leave_message(calls, maya):
    caller = calls.call_from_trunk(maya.number, from_number="anonymous")
    calls.advance_time(30)

    leave_message(calls, caller)

    assert [(item["from"], item["fromName"]) for item in list_voicemails(maya.client)] == [
        ("", None)
    ]
