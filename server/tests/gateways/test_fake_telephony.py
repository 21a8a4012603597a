import pytest

from dev.telephony import FakeTelephonyGateway
from tests.gateways.fake_phones import FakePhoneFactory
from tests.gateways.telephony_contract.bridges import BridgeContract
from tests.gateways.telephony_contract.channels import ChannelContract
from tests.gateways.telephony_contract.driver import GatewayDriver
from tests.gateways.telephony_contract.media import MediaContract


class TestFakeTelephonyGateway(ChannelContract, BridgeContract, MediaContract):
    @pytest.fixture
    def driver(self):
        gateway = FakeTelephonyGateway(playback_duration_sec=0.01)
        return GatewayDriver(gateway, FakePhoneFactory(gateway.remote), "http://localhost/audio")
