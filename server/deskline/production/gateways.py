"""The production implementation of every gateway."""

from deskline.core.dependencies import Gateways
from deskline.gateways.asterisk.gateway import AsteriskGateway
from deskline.gateways.mail import SmtpMailGateway
from deskline.gateways.push_webhook import WebhookPushGateway
from deskline.gateways.sms_webhook import WebhookSmsGateway
from deskline.gateways.transcription_http import create_transcription_gateway
from deskline.gateways.webhooks import WebhookClient
from deskline.production.settings import ProductionSettings


def create_gateways(settings: ProductionSettings) -> Gateways:
    return Gateways(
        telephony=AsteriskGateway(
            settings.asterisk_url, settings.asterisk_username, settings.asterisk_password
        ),
        mail=SmtpMailGateway(),
        sms=(
            WebhookSmsGateway(str(settings.sms_webhook_url), settings.sms_webhook_secret)
            if settings.sms_webhook_url
            else None
        ),
        transcription=create_transcription_gateway(settings),
        push=WebhookPushGateway(
            WebhookClient(str(settings.push_webhook_url), settings.push_webhook_secret)
        ),
    )
