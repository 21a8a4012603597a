from deskline.audio.library import DEFAULT_HOLD_MUSIC, Sound, get_audio_path
from deskline.gateways.telephony import (
    ChannelState,
    PlaybackFinished,
    RecordingFinished,
)
from tests.gateways.telephony_contract.driver import SECOND_OUTSIDE_NUMBER, create_id
from tests.waiting import wait_for_value

MUSIC_PATH = get_audio_path(DEFAULT_HOLD_MUSIC.id)


def play_music(driver, channel_id):
    driver.gateway.play_audio(channel_id, "music", driver.get_audio_url(MUSIC_PATH.stem), loop=True)


def start_recording(driver, channel_id, recording_name):
    driver.gateway.start_recording(
        channel_id, recording_name, max_duration_sec=60, max_silence_sec=30
    )


class MediaContract:
    def test_finished_playback_is_reported_again_instead_of_replayed(self, driver):
        channel_id = driver.connect_outside_phone()[1]
        driver.gateway.play_audio(channel_id, "beep", driver.get_audio_url(Sound.BEEP))
        driver.wait_for_event(PlaybackFinished, channel_id=channel_id, playback_id="beep")

        driver.gateway.play_audio(channel_id, "beep", driver.get_audio_url(Sound.BEEP))

        assert driver.gateway.get_playback_id(channel_id) is None
        driver.wait_for_event(PlaybackFinished, channel_id=channel_id, playback_id="beep")

    def test_replaced_playback_sends_no_event(self, driver):
        channel_id = driver.connect_outside_phone()[1]
        play_music(driver, channel_id)

        driver.gateway.play_audio(channel_id, "beep", driver.get_audio_url(Sound.BEEP))

        assert driver.wait_for_event(PlaybackFinished, channel_id=channel_id).playback_id == "beep"

    def test_stopped_playback_can_start_again(self, driver):
        phone, channel_id = driver.connect_outside_phone()
        play_music(driver, channel_id)
        driver.gateway.stop_audio(channel_id)
        assert driver.gateway.get_playback_id(channel_id) is None

        play_music(driver, channel_id)

        phone.wait_to_hear_file(MUSIC_PATH)
        assert driver.gateway.get_playback_id(channel_id) == "music"

    def test_playback_on_unanswered_channel_is_early_media(self, driver):
        phone, channel_id = driver.receive_trunk_call()

        play_music(driver, channel_id)

        phone.wait_to_hear_file(MUSIC_PATH)
        assert driver.gateway.get_channel(channel_id).state is ChannelState.RINGING

    def test_answer_ends_early_media(self, driver):
        phone, channel_id = driver.receive_trunk_call()
        play_music(driver, channel_id)

        driver.gateway.answer_channel(channel_id)

        phone.wait_for_answer()
        assert driver.gateway.get_playback_id(channel_id) is None

    def test_add_to_bridge_stops_the_playback(self, driver):
        first_phone, first_id = driver.connect_outside_phone()
        second_phone, second_id = driver.connect_outside_phone(SECOND_OUTSIDE_NUMBER)
        play_music(driver, first_id)

        driver.create_bridge(first_id, second_id)

        first_phone.wait_to_hear(second_phone)
        assert driver.gateway.get_playback_id(first_id) is None

    def test_recording_is_available_only_after_hang_up(self, driver):
        (phone, channel_id), name = driver.receive_trunk_call(), create_id()
        driver.gateway.answer_channel(channel_id)
        start_recording(driver, channel_id, name)
        phone.wait_to_hear()
        assert name not in driver.gateway.list_recordings()
        assert driver.gateway.fetch_recording(name) is None

        phone.hang_up()

        driver.wait_for_event(RecordingFinished, recording_name=name)
        assert name in driver.gateway.list_recordings()
        assert driver.gateway.fetch_recording(name).startswith(b"RIFF")
        driver.gateway.delete_recording(name)
        wait_for_value(lambda: name in driver.gateway.list_recordings(), False)

    def test_stopped_recording_is_reported_again_instead_of_restarted(self, driver):
        (phone, channel_id), name = driver.connect_outside_phone(), create_id()
        driver.gateway.remove_from_bridge(driver.create_bridge(channel_id), channel_id)
        start_recording(driver, channel_id, name)
        phone.wait_to_hear()
        driver.gateway.stop_recording(name)
        driver.wait_for_event(RecordingFinished, recording_name=name)

        start_recording(driver, channel_id, name)

        driver.wait_for_event(RecordingFinished, recording_name=name)
        assert name in driver.gateway.list_recordings()
        assert driver.gateway.get_channel(channel_id).state is ChannelState.ANSWERED
