"""What an entry point hands to the application."""

from dataclasses import dataclass

from flask import current_app

from deskline.gateways.mail import MailGateway
from deskline.gateways.push import PushGateway
from deskline.gateways.sms import SmsGateway
from deskline.gateways.telephony import TelephonyGateway
from deskline.gateways.transcription import TranscriptionGateway
from deskline.settings import Settings


@dataclass(frozen=True)
class Gateways:
    """The application's interfaces to external systems."""

    telephony: TelephonyGateway
    mail: MailGateway
    push: PushGateway
    sms: SmsGateway | None
    transcription: TranscriptionGateway | None


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
