"""A `PushGateway` that posts to the operator's relay. docs/push.md is its contract."""

from typing import Literal

import httpx

from deskline.core.schemas import Schema
from deskline.gateways.push import PushMessage, PushTarget, PushTokenGoneError
from deskline.gateways.webhooks import WebhookClient


class PushWebhookPayload(Schema):
    action: Literal["register", "unregister", "deliver"]
    target: PushTarget
    message: PushMessage | None = None


class WebhookPushGateway:
    def __init__(self, client: WebhookClient) -> None:
        self._client = client

    def register_token(self, target: PushTarget) -> None:
        payload = PushWebhookPayload(action="register", target=target)
        self._client.post_payload(payload).raise_for_status()

    def unregister_token(self, target: PushTarget) -> None:
        payload = PushWebhookPayload(action="unregister", target=target)
        self._client.post_payload(payload).raise_for_status()

    def deliver_push(self, target: PushTarget, message: PushMessage) -> None:
        payload = PushWebhookPayload(action="deliver", target=target, message=message)
        response = self._client.post_payload(payload)
        if response.status_code == httpx.codes.GONE:
            raise PushTokenGoneError
        response.raise_for_status()
