"""The fake of every gateway."""

from deskline.core.dependencies import Gateways
from dev.mail import FakeMailGateway
from dev.push import FakePushGateway
from dev.telephony import FakeTelephonyGateway


def create_fake_gateways() -> Gateways:
    return Gateways(
        telephony=FakeTelephonyGateway(),
        mail=FakeMailGateway(),
        push=FakePushGateway(),
    )
