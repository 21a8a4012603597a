"""The fake of every gateway."""

from dataclasses import replace

from deskline.core.dependencies import Gateways
from deskline.gateways.asterisk.gateway import AsteriskGateway
from dev.mail import FakeMailGateway
from dev.push import FakePushGateway
from dev.settings import DevSettings
from dev.sms import FakeSmsGateway
from dev.telephony import FakeTelephonyGateway
from dev.transcription import FakeTranscriptionGateway


def create_fake_gateways() -> Gateways:
    return Gateways(
        telephony=FakeTelephonyGateway(),
        mail=FakeMailGateway(),
        push=FakePushGateway(),
        sms=FakeSmsGateway(),
        transcription=FakeTranscriptionGateway(),
    )


def create_dev_gateways(settings: DevSettings) -> Gateways:
    """Return the fakes, with Asterisk for telephony if `settings` has its URL."""
    telephony = (
        AsteriskGateway(
            settings.asterisk_url, settings.asterisk_username, settings.asterisk_password
        )
        if settings.asterisk_url
        else FakeTelephonyGateway(playback_duration_sec=2)
    )
    return replace(create_fake_gateways(), telephony=telephony)
