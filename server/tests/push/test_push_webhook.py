import hmac
import time
from uuid import uuid4

import httpx
import pytest
import time_machine
from werkzeug import Request

from deskline.gateways.push import PushMessage, PushTarget, PushTokenGoneError
from deskline.gateways.push_webhook import WebhookPushGateway
from deskline.gateways.webhooks import (
    WebhookClient,
    WebhookUnavailableError,
    build_signature_headers,
    has_valid_signature,
)
from tests.support.relay import start_relay

SECRET = "webhook-secret"
TARGET = PushTarget(device_id=uuid4(), platform="ios", token_type="alert", token="token")
MESSAGE = PushMessage(kind="chat", title="José", body="Photo", image_url="https://a.example/b.jpg")


@pytest.fixture
def relay():
    with start_relay() as relay:
        relay.gateway = WebhookPushGateway(WebhookClient(relay.url, SECRET))
        yield relay


def test_each_method_posts_its_action(relay):
    relay.gateway.register_token(TARGET)
    relay.gateway.deliver_push(TARGET, MESSAGE)
    relay.gateway.unregister_token(TARGET)

    payloads = [request.json for request in relay.requests]
    assert [payload["action"] for payload in payloads] == ["register", "deliver", "unregister"]
    assert payloads[1]["target"]["tokenType"] == "alert"
    assert payloads[1]["message"]["imageUrl"] == MESSAGE.image_url


def test_signature_is_the_hmac_of_timestamp_and_body(relay):
    relay.gateway.deliver_push(TARGET, MESSAGE)

    [request] = relay.requests
    signed_bytes = request.headers["Deskline-Timestamp"].encode() + b"." + request.get_data()
    expected_signature = hmac.digest(SECRET.encode(), signed_bytes, "sha256").hex()
    assert request.headers["Deskline-Signature"] == expected_signature
    assert has_valid_signature(SECRET, request)


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (410, PushTokenGoneError),
        (429, WebhookUnavailableError),
        (503, WebhookUnavailableError),
        (401, httpx.HTTPStatusError),
    ],
)
def test_relay_status_selects_the_error(relay, status_code, expected_error):
    relay.status_code = status_code

    with pytest.raises(expected_error):
        relay.gateway.deliver_push(TARGET, MESSAGE)


@pytest.mark.parametrize(
    ("secret", "body", "age_sec"), [("other", b"{}", 0), (SECRET, b"[]", 0), (SECRET, b"{}", 302)]
)
def test_wrong_or_stale_signature_is_invalid(secret, body, age_sec):
    with time_machine.travel(time.time() - age_sec):
        headers = build_signature_headers(secret, body)

    assert not has_valid_signature(SECRET, Request.from_values(data=b"{}", headers=headers))


def test_missing_signature_is_invalid():
    assert not has_valid_signature(SECRET, Request.from_values(data=b"{}"))
