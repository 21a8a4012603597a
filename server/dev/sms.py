"""An `SmsGateway` that keeps the latest submissions instead of sending them."""

from collections import deque

from werkzeug import Request

from deskline.gateways.sms import OutboundSms
from deskline.gateways.webhooks import has_valid_signature

WEBHOOK_SECRET = "deskline-development-only-sms-secret"


class FakeSmsGateway:
    def __init__(self) -> None:
        # Repeats are kept, so that a test can detect a duplicate submission.
        self.submissions: deque[OutboundSms] = deque(maxlen=1000)
        self.error: Exception | None = None

    def submit_sms(self, sms: OutboundSms) -> None:
        if self.error:
            raise self.error
        self.submissions.append(sms)

    def is_authentic_request(self, request: Request) -> bool:
        return has_valid_signature(WEBHOOK_SECRET, request)
