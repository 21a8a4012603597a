import pytest

from deskline.gateways.telephony import (
    CallerId,
    ChannelArrived,
    ChannelEnded,
    EndpointDestination,
    EndpointKind,
    SipEndpoint,
    TrunkDestination,
)
from tests.gateways.telephony_contract.driver import BUSINESS_NUMBER, OUTSIDE_NUMBER, create_id
from tests.waiting import wait_until


@pytest.mark.parametrize("username", ["desk-201", "trunk"])
def test_call_without_valid_credentials_is_refused(driver, username):
    driver.gateway.provision_endpoint(SipEndpoint("desk-201", EndpointKind.DESK, "secret"))
    phone = driver.phones.start_unregistered_phone(username, "wrong-password")

    phone.dial(OUTSIDE_NUMBER)

    assert phone.wait_for_hangup().startswith("401")


def test_removed_endpoint_cannot_call(driver):
    phone = driver.start_desk_phone()
    driver.gateway.remove_endpoint(phone.username)

    phone.dial(OUTSIDE_NUMBER)

    assert phone.wait_for_hangup().startswith("401")


def test_caller_name_stays_inside_its_header(driver, carrier):
    caller_id = CallerId(BUSINESS_NUMBER, 'Eve" <sip:1@x>\r\nX-Injected: yes')

    driver.gateway.create_channel(create_id(), TrunkDestination(OUTSIDE_NUMBER), caller_id)

    headers = wait_until(lambda: carrier.invites, "an INVITE")[0].decode().splitlines()
    expected_from = f'From: "Eve\\" <sip:1@x>  X-Injected: yes" <sip:{BUSINESS_NUMBER}@'
    assert any(header.startswith(expected_from) for header in headers)
    assert not any(header.startswith("X-Injected") for header in headers)


def test_redirect_ends_the_channel_and_is_not_followed(driver, carrier):
    phone, channel_id = driver.start_desk_phone(), create_id()
    redirect_server = phone.forward_calls("911")

    driver.gateway.create_channel(channel_id, EndpointDestination(phone.username), CallerId("204"))

    driver.wait_for_event(ChannelEnded, channel_id=channel_id)
    assert redirect_server.redirect_count > 0
    assert driver.gateway.list_channels() == []
    assert carrier.dialed_numbers == set()


def test_trunk_cannot_dial_an_emergency_number(driver, carrier):
    driver.phones.start_outside_phone(OUTSIDE_NUMBER).dial("911")

    assert driver.wait_for_event(ChannelArrived).dialed_number == "911"
    assert carrier.dialed_numbers == set()
