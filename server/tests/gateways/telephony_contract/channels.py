import pytest

from deskline.gateways.telephony import (
    CallerId,
    Channel,
    ChannelArrived,
    ChannelAudioStarted,
    ChannelEnded,
    ChannelHoldChanged,
    ChannelRinging,
    ChannelState,
    DtmfReceived,
    EndpointDestination,
    HangupCause,
    TrunkDestination,
)
from tests.gateways.telephony_contract.driver import BUSINESS_NUMBER, OUTSIDE_NUMBER, create_id
from tests.waiting import wait_for_value


class ChannelContract:
    def test_created_channel_rings_with_caller_id(self, driver):
        phone, channel_id = driver.start_desk_phone(), create_id()

        driver.gateway.create_channel(
            channel_id, EndpointDestination(phone.username), CallerId("204", "Zoë Park")
        )

        assert phone.wait_for_ring() == ("204", "Zoë Park")
        driver.wait_for_event(ChannelRinging, channel_id=channel_id)
        assert driver.gateway.list_channels() == [Channel(channel_id, ChannelState.RINGING)]

    def test_repeated_create_channel_keeps_the_answered_channel(self, driver):
        _, channel_id = driver.connect_outside_phone()

        driver.gateway.create_channel(
            channel_id, TrunkDestination(OUTSIDE_NUMBER), CallerId(BUSINESS_NUMBER)
        )

        assert driver.gateway.list_channels() == [Channel(channel_id, ChannelState.ANSWERED)]

    def test_rejected_channel_ends_as_busy(self, driver):
        phone, channel_id = driver.ring_outside_phone()

        phone.hang_up()

        assert driver.wait_for_event(ChannelEnded, channel_id=channel_id).cause is HangupCause.BUSY

    def test_channel_to_removed_endpoint_ends_as_unavailable(self, driver):
        phone, channel_id = driver.start_desk_phone(), create_id()
        driver.gateway.remove_endpoint(phone.username)

        driver.gateway.create_channel(
            channel_id, EndpointDestination(phone.username), CallerId("204")
        )

        driver.wait_for_event(ChannelEnded, channel_id=channel_id, cause=HangupCause.UNAVAILABLE)
        assert not driver.gateway.is_endpoint_registered(phone.username)

    def test_hang_up_cancels_a_ringing_channel(self, driver):
        phone, channel_id = driver.ring_outside_phone()

        driver.gateway.hang_up_channel(channel_id, HangupCause.ANSWERED_ELSEWHERE)

        phone.wait_for_hangup()
        driver.wait_for_event(ChannelEnded, channel_id=channel_id)
        wait_for_value(driver.gateway.list_channels, [])

    def test_trunk_call_arrives_without_an_endpoint(self, driver):
        driver.phones.start_outside_phone(OUTSIDE_NUMBER).dial(BUSINESS_NUMBER)

        event = driver.wait_for_event(ChannelArrived)

        assert (event.endpoint_id, event.dialed_number) == (None, BUSINESS_NUMBER)
        assert event.caller_id.number == OUTSIDE_NUMBER

    @pytest.mark.parametrize("dialed_number", ["*73#", "Join-token_09"])
    def test_endpoint_call_arrives_with_the_exact_dialed_number(self, driver, dialed_number):
        phone = driver.start_desk_phone()

        phone.dial(dialed_number)

        event = driver.wait_for_event(ChannelArrived)
        assert (event.endpoint_id, event.dialed_number) == (phone.username, dialed_number)

    def test_inbound_channel_rings_answers_and_ends(self, driver):
        phone, channel_id = driver.receive_trunk_call()

        driver.gateway.ring_channel(channel_id)
        phone.wait_for_ringback()
        driver.gateway.answer_channel(channel_id)
        phone.wait_for_answer()
        assert driver.gateway.get_channel(channel_id).state is ChannelState.ANSWERED
        phone.hang_up()

        driver.wait_for_event(ChannelEnded, channel_id=channel_id, cause=HangupCause.NORMAL)

    def test_watched_channel_reports_its_audio(self, driver):
        _, channel_id = driver.receive_trunk_call()
        driver.gateway.answer_channel(channel_id)

        driver.gateway.watch_audio(channel_id)

        assert driver.wait_for_event(ChannelAudioStarted).channel_id == channel_id

    def test_dtmf_travels_in_both_directions(self, driver):
        phone, channel_id = driver.connect_outside_phone()
        driver.create_bridge(channel_id)

        driver.gateway.send_dtmf(channel_id, "1*#")
        wait_for_value(lambda: phone.received_keys, "1*#")
        phone.press_keys("7")

        assert driver.wait_for_event(DtmfReceived, channel_id=channel_id).digit == "7"

    def test_hold_key_is_reported(self, driver):
        phone, channel_id = driver.connect_outside_phone()

        phone.hold()
        driver.wait_for_event(ChannelHoldChanged, channel_id=channel_id, is_held=True)
        phone.resume()

        assert not driver.wait_for_event(ChannelHoldChanged, channel_id=channel_id).is_held

    def test_commands_on_missing_targets_do_nothing(self, driver):
        gateway, missing_id = driver.gateway, create_id()
        bridge_id = driver.create_bridge()

        gateway.ring_channel(missing_id)
        gateway.answer_channel(missing_id)
        gateway.send_dtmf(missing_id, "1")
        gateway.hang_up_channel(missing_id)
        gateway.add_to_bridge(bridge_id, missing_id)
        gateway.remove_from_bridge(bridge_id, missing_id)
        gateway.destroy_bridge(missing_id)
        gateway.play_audio(missing_id, "prompt", driver.get_audio_url("beep"))
        gateway.stop_audio(missing_id)
        gateway.start_recording(missing_id, missing_id, max_duration_sec=5, max_silence_sec=5)
        gateway.stop_recording(missing_id)
        gateway.delete_recording(missing_id)
        gateway.remove_endpoint(missing_id)

        assert gateway.get_channel(missing_id) is None
        assert gateway.get_bridge(missing_id) is None
        assert gateway.fetch_recording(missing_id) is None
        assert gateway.get_bridge(bridge_id).channel_ids == set()
