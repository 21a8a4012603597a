import hmac
import time
from threading import Thread
from types import SimpleNamespace
from uuid import uuid4

import httpx
import pytest
import time_machine
from werkzeug import Request, Response
from werkzeug.serving import make_server

from deskline.gateways.push import PushMessage, PushTarget, PushTokenGoneError
from deskline.gateways.push_webhook import WebhookPushGateway
from deskline.gateways.webhooks import (
    WebhookClient,
    WebhookUnavailableError,
    build_signature_headers,
    has_valid_signature,
)

SECRET = "webhook-secret"
TARGET = PushTarget(device_id=uuid4(), platform="ios", token_type="alert", token="token")
MESSAGE = PushMessage(kind="chat", title="José", body="Photo", image_url="https://a.example/b.jpg")


@pytest.fixture
def relay():
    relay = SimpleNamespace(requests=[], status_code=204)

    @Request.application
    def record_request(request):
        request.get_data()
        relay.requests.append(request)
        return Response(status=relay.status_code)

    server = make_server("127.0.0.1", 0, record_request)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    relay.gateway = WebhookPushGateway(WebhookClient(f"http://127.0.0.1:{server.port}", SECRET))
    yield relay
    server.shutdown()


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
