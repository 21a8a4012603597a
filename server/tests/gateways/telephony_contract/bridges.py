from deskline.gateways.telephony import Bridge, ChannelState
from tests.gateways.telephony_contract.driver import SECOND_OUTSIDE_NUMBER
from tests.waiting import wait_for_value


class BridgeContract:
    def test_bridged_channels_hear_each_other(self, driver):
        first_phone, first_id = driver.connect_outside_phone()
        second_phone, second_id = driver.connect_outside_phone(SECOND_OUTSIDE_NUMBER)

        bridge_id = driver.create_bridge(first_id, second_id, first_id)
        driver.gateway.create_bridge(bridge_id)

        assert driver.gateway.list_bridges() == [Bridge(bridge_id, {first_id, second_id})]
        first_phone.wait_to_hear(second_phone)
        second_phone.wait_to_hear(first_phone)

    def test_removed_channel_is_not_heard(self, driver):
        first_phone, first_id = driver.connect_outside_phone()
        second_phone, second_id = driver.connect_outside_phone(SECOND_OUTSIDE_NUMBER)
        bridge_id = driver.create_bridge(first_id, second_id)
        first_phone.wait_to_hear(second_phone)

        driver.gateway.remove_from_bridge(bridge_id, second_id)

        first_phone.wait_to_hear()
        assert driver.gateway.get_bridge(bridge_id).channel_ids == {first_id}

    def test_add_to_bridge_moves_the_channel(self, driver):
        _, channel_id = driver.connect_outside_phone()
        old_bridge_id = driver.create_bridge(channel_id)

        new_bridge_id = driver.create_bridge(channel_id)

        assert driver.gateway.get_bridge(old_bridge_id).channel_ids == set()
        assert driver.gateway.get_bridge(new_bridge_id).channel_ids == {channel_id}

    def test_ringing_channel_can_be_bridged_before_it_answers(self, driver):
        first_phone, first_id = driver.connect_outside_phone()
        second_phone, second_id = driver.ring_outside_phone(SECOND_OUTSIDE_NUMBER)
        driver.create_bridge(first_id, second_id)

        second_phone.answer()

        first_phone.wait_to_hear(second_phone)
        assert driver.gateway.get_channel(second_id).state is ChannelState.ANSWERED

    def test_destroyed_bridge_leaves_its_channels_up(self, driver):
        _, channel_id = driver.connect_outside_phone()

        driver.gateway.destroy_bridge(driver.create_bridge(channel_id))

        wait_for_value(driver.gateway.list_bridges, [])
        assert driver.gateway.get_channel(channel_id).state is ChannelState.ANSWERED
