"""An `SmsGateway` that posts to the operator's relay. docs/sms.md is its contract."""

from werkzeug import Request

from deskline.gateways.sms import OutboundSms, SmsRejectedError
from deskline.gateways.webhooks import WebhookClient, has_valid_signature


class WebhookSmsGateway:
    def __init__(self, url: str, secret: str) -> None:
        self._client = WebhookClient(url, secret)
        self._secret = secret

    def submit_sms(self, sms: OutboundSms) -> None:
        response = self._client.post_payload(sms)
        if not response.is_success:
            raise SmsRejectedError(f"SMS relay returned status {response.status_code}")

    def is_authentic_request(self, request: Request) -> bool:
        return has_valid_signature(self._secret, request)
