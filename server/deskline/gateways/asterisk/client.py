"""HTTP access to the Asterisk REST Interface (ARI)."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import httpx

from deskline.gateways.telephony import TelephonyUnavailableError

APPLICATION_NAME = "deskline"
REQUEST_TIMEOUT_SEC = 5

# ARI's answers when the target is gone, is leaving, or already is in the requested state.
_NO_EFFECT_STATUSES = frozenset(
    {
        HTTPStatus.NOT_FOUND,
        HTTPStatus.CONFLICT,
        HTTPStatus.PRECONDITION_FAILED,
        HTTPStatus.UNPROCESSABLE_ENTITY,
    }
)

AriObject = dict[str, Any]


class AriError(TelephonyUnavailableError):
    def __init__(self, response: httpx.Response) -> None:
        request = response.request
        super().__init__(
            f"ARI {request.method} {request.url.path} returned "
            f"{response.status_code}: {response.text}"
        )
        self.response = response


class AriClient:
    def __init__(self, url: str, username: str, password: str) -> None:
        self._http = httpx.Client(
            base_url=f"{url.rstrip('/')}/ari",
            auth=(username, password),
            timeout=REQUEST_TIMEOUT_SEC,
            trust_env=False,
        )

    def send_request(
        self,
        method: str,
        path: str,
        params: Mapping[str, str | int] | None = None,
        body: Mapping[str, object] | None = None,
    ) -> httpx.Response:
        """Return a successful response; raise `TelephonyUnavailableError` for any other."""
        try:
            response = self._http.request(method, path, params=params, json=body)
        except httpx.TransportError as error:
            raise TelephonyUnavailableError(f"ARI {method} {path} failed: {error}") from error
        if not response.is_success:
            raise AriError(response)
        return response

    def send_command(
        self,
        method: str,
        path: str,
        params: Mapping[str, str | int] | None = None,
        body: Mapping[str, object] | None = None,
    ) -> httpx.Response | None:
        """Like `send_request`, but return None when the request had no effect on its target."""
        try:
            return self.send_request(method, path, params, body)
        except AriError as error:
            if _is_no_effect_response(error.response):
                return None
            raise

    def find_object(self, path: str) -> AriObject | None:
        response = self.send_command("GET", path)
        return None if response is None else dict(response.json())

    def list_objects(self, path: str) -> list[AriObject]:
        return list(self.send_request("GET", path).json())


def _is_no_effect_response(response: httpx.Response) -> bool:
    # While Asterisk boots, every path returns a 404 that says nothing about the target.
    is_from_ari = response.headers.get("content-type") == "application/json"
    is_booting = not is_from_ari or "Resource not found" in response.text
    return response.status_code in _NO_EFFECT_STATUSES and not is_booting
