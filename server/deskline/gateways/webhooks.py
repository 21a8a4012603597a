"""Signed webhooks, in both directions: HMAC-SHA256 of `<timestamp>.<body>`."""

import hmac
import time

import httpx
from pydantic import BaseModel
from werkzeug import Request

TIMESTAMP_HEADER = "Deskline-Timestamp"
SIGNATURE_HEADER = "Deskline-Signature"
TIMESTAMP_TOLERANCE_SEC = 300
REQUEST_TIMEOUT_SEC = 10


class WebhookUnavailableError(Exception):
    """The receiver was unreachable, overloaded or failing; the caller may retry."""


def build_signature_headers(secret: str, body: bytes) -> dict[str, str]:
    timestamp = str(int(time.time()))
    return {
        TIMESTAMP_HEADER: timestamp,
        SIGNATURE_HEADER: _compute_signature(secret, timestamp, body),
    }


def has_valid_signature(secret: str, request: Request) -> bool:
    timestamp = request.headers.get(TIMESTAMP_HEADER, default=0, type=int)
    current_time = int(time.time())
    if abs(current_time - timestamp) > TIMESTAMP_TOLERANCE_SEC:
        return False
    expected_signature = _compute_signature(secret, str(timestamp), request.get_data())
    signature = request.headers.get(SIGNATURE_HEADER, "")
    return hmac.compare_digest(signature.encode(), expected_signature.encode())


def _compute_signature(secret: str, timestamp: str, body: bytes) -> str:
    return hmac.digest(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hex()


class WebhookClient:
    def __init__(self, url: str, secret: str) -> None:
        self._url = url
        self._secret = secret
        self._client = httpx.Client(timeout=REQUEST_TIMEOUT_SEC)

    def post_payload(self, payload: BaseModel) -> httpx.Response:
        """Return the response, unless its status is 429 or 5xx."""
        body = payload.model_dump_json().encode()
        headers = build_signature_headers(self._secret, body) | {"Content-Type": "application/json"}
        try:
            response = self._client.post(self._url, content=body, headers=headers)
        except httpx.TransportError as error:
            raise WebhookUnavailableError(f"Webhook request failed: {error!r}") from error
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            raise WebhookUnavailableError(f"Webhook returned status {response.status_code}")
        return response
