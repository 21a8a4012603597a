from tests.gateways.telephony_contract.bridges import BridgeContract
from tests.gateways.telephony_contract.channels import ChannelContract
from tests.gateways.telephony_contract.media import MediaContract


class TestAsteriskGateway(ChannelContract, BridgeContract, MediaContract):
    """The contract, on Asterisk with baresip phones."""
