from uuid import uuid4

import pytest

from deskline.gateways.sms import OutboundSms, SmsRejectedError
from deskline.gateways.sms_webhook import WebhookSmsGateway
from deskline.gateways.webhooks import WebhookUnavailableError
from tests.support.relay import start_relay

SMS = OutboundSms(id=uuid4(), from_number="+1415", to_number="+1202", text="Héllo", image=None)


def test_submission_is_signed_json():
    with start_relay() as relay:
        gateway = WebhookSmsGateway(relay.url, "secret")
        gateway.submit_sms(SMS)

    [request] = relay.requests
    expected = {"id": str(SMS.id), "from": "+1415", "to": "+1202", "text": "Héllo", "image": None}
    assert request.json == expected
    assert gateway.is_authentic_request(request)


@pytest.mark.parametrize(
    ("status_code", "expected_error"), [(422, SmsRejectedError), (503, WebhookUnavailableError)]
)
def test_relay_status_selects_the_error(status_code, expected_error):
    with start_relay() as relay, pytest.raises(expected_error):
        relay.status_code = status_code
        WebhookSmsGateway(relay.url, "secret").submit_sms(SMS)
