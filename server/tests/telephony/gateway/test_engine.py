import io

import pytest

from deskline.audio.library import Sound, get_audio_path
from deskline.gateways.telephony import (
    ChannelArrived,
    ChannelEnded,
    EngineConnected,
    EngineDisconnected,
    RecordingFinished,
    TelephonyUnavailableError,
)
from tests.gateways.telephony_contract.driver import BUSINESS_NUMBER, OUTSIDE_NUMBER, create_id
from tests.telephony.harness.audio import detect_tones, read_samples, wait_for_conversation
from tests.waiting import wait_until


def test_desk_phone_reaches_emergency_number_with_the_server_down(driver):
    desk_phone, dispatcher = driver.start_desk_phone(), driver.phones.start_outside_phone("911")
    driver.gateway.close()

    desk_phone.dial("911")

    assert dispatcher.wait_for_ring()[0] == BUSINESS_NUMBER
    dispatcher.answer()
    wait_for_conversation(desk_phone, dispatcher)
    assert (driver.gateway.list_channels(), driver.gateway.list_bridges()) == ([], [])


def test_call_waits_for_the_event_stream_to_reconnect(driver, asterisk):
    phone = driver.phones.start_outside_phone(OUTSIDE_NUMBER)
    driver.gateway.close()

    phone.dial(BUSINESS_NUMBER)
    wait_until(lambda: "Wait" in asterisk.run_command("core show channels"), "the call to wait")

    assert not driver.wait_for_event(EngineConnected).has_restarted
    assert driver.wait_for_event(ChannelArrived).dialed_number == BUSINESS_NUMBER


def test_restart_is_detected_and_keeps_the_endpoints(driver, asterisk):
    phone = driver.start_desk_phone()
    # astdb commits once a second; this command forces the commit.
    asterisk.run_command('database query "commit"')

    asterisk.kill()
    driver.wait_for_event(EngineDisconnected)
    with pytest.raises(TelephonyUnavailableError):
        driver.gateway.list_channels()
    asterisk.start()

    assert driver.wait_for_event(EngineConnected).has_restarted
    phone.dial("204")
    assert driver.wait_for_event(ChannelArrived).endpoint_id == phone.username


def test_ended_channel_does_not_arrive_again(driver):
    phone, channel_id = driver.receive_trunk_call()

    phone.hang_up()

    driver.wait_for_event(ChannelEnded, channel_id=channel_id)
    assert not any(isinstance(event, ChannelArrived) for event in driver.events)


def test_looped_audio_repeats(driver):
    phone, channel_id = driver.connect_outside_phone()

    driver.gateway.play_audio(channel_id, "loop", driver.get_audio_url(Sound.BEEP), loop=True)
    phone.capture_samples(duration_sec=1.5)

    phone.wait_to_hear_file(get_audio_path(Sound.BEEP))


def test_recording_holds_the_callers_audio_up_to_the_maximum_duration(driver):
    (phone, channel_id), name = driver.receive_trunk_call(), create_id()
    driver.gateway.answer_channel(channel_id)

    driver.gateway.start_recording(channel_id, name, max_duration_sec=2, max_silence_sec=30)

    driver.wait_for_event(RecordingFinished, recording_name=name)
    samples = read_samples(io.BytesIO(driver.gateway.fetch_recording(name)))
    assert detect_tones(samples) == {phone.tone}


def test_recording_ends_after_silence(driver):
    (phone, channel_id), name = driver.receive_trunk_call(), create_id()
    driver.gateway.answer_channel(channel_id)
    phone.wait_for_answer()
    phone.toggle_mute()

    driver.gateway.start_recording(channel_id, name, max_duration_sec=300, max_silence_sec=1)

    assert driver.wait_for_event(RecordingFinished).recording_name == name
