"""The ARI event WebSocket, with reconnection."""

import json
import logging
import time
from base64 import b64encode
from collections import deque

import websocket

from deskline.gateways.asterisk.client import APPLICATION_NAME, REQUEST_TIMEOUT_SEC, AriClient
from deskline.gateways.asterisk.events import EVENT_PARSERS
from deskline.gateways.telephony import (
    EngineConnected,
    EngineDisconnected,
    TelephonyEvent,
    TelephonyUnavailableError,
)

logger = logging.getLogger(__name__)

_RECONNECT_INTERVAL_SEC = 0.5
# A timeout of zero would switch the socket to non-blocking mode.
_MIN_TIMEOUT_SEC = 0.001
_CONNECTION_ERRORS = (OSError, websocket.WebSocketException, TelephonyUnavailableError)


class AriEventStream:
    def __init__(self, client: AriClient, url: str, username: str, password: str) -> None:
        self._client = client
        websocket_url = url.rstrip("/").replace("http", "ws", 1)
        # Without subscribeAll, inbound channels end with no event that carries the cause.
        self._url = f"{websocket_url}/ari/events?app={APPLICATION_NAME}&subscribeAll=true"
        self._authorization = "Basic " + b64encode(f"{username}:{password}".encode()).decode()
        self._socket: websocket.WebSocket | None = None
        self._pending_events: deque[TelephonyEvent] = deque()
        self._next_connect_time = 0.0
        self._engine_start_time: str | None = None
        self._has_reported_disconnect = False

    def add_event(self, event: TelephonyEvent) -> None:
        self._pending_events.append(event)

    def receive_event(self, timeout_sec: float) -> TelephonyEvent | None:
        deadline = time.monotonic() + timeout_sec
        while not self._pending_events:
            remaining_sec = max(deadline - time.monotonic(), _MIN_TIMEOUT_SEC)
            try:
                if self._socket is None:
                    self._connect_when_due(remaining_sec)
                else:
                    self._read_message(self._socket, remaining_sec)
            except _CONNECTION_ERRORS as error:
                self._handle_disconnect(error)
            if time.monotonic() >= deadline:
                break
        return self._pending_events.popleft() if self._pending_events else None

    def close(self) -> None:
        if self._socket is not None:
            self._socket.close(timeout=1)
            self._socket = None

    def _connect_when_due(self, timeout_sec: float) -> None:
        delay_sec = self._next_connect_time - time.monotonic()
        if delay_sec > 0:
            time.sleep(min(delay_sec, timeout_sec))
            return
        self._next_connect_time = time.monotonic() + _RECONNECT_INTERVAL_SEC
        info = self._client.send_request("GET", "/asterisk/info", {"only": "status"}).json()
        self._socket = websocket.create_connection(
            self._url,
            timeout=REQUEST_TIMEOUT_SEC,
            header={"Authorization": self._authorization},
            suppress_origin=True,
            http_no_proxy=["*"],
            # The library's check is pure Python, and json.loads validates the text anyway.
            skip_utf8_validation=True,
        )
        self._client.send_request(
            "PUT",
            f"/applications/{APPLICATION_NAME}/eventFilter",
            body={"allowed": [{"type": event_type} for event_type in EVENT_PARSERS]},
        )
        start_time = info["status"]["startup_time"]
        self.add_event(EngineConnected(self._engine_start_time not in (None, start_time)))
        self._engine_start_time = start_time
        self._has_reported_disconnect = False

    def _read_message(self, socket: websocket.WebSocket, timeout_sec: float) -> None:
        socket.settimeout(timeout_sec)
        try:
            payload = socket.recv()
        except websocket.WebSocketTimeoutException:
            return
        if not payload:
            raise ConnectionResetError("Asterisk closed the event WebSocket")
        message = json.loads(payload)
        parse_event = EVENT_PARSERS.get(message["type"])
        if parse_event and (event := parse_event(message)):
            self.add_event(event)

    def _handle_disconnect(self, error: Exception) -> None:
        self.close()
        if not self._has_reported_disconnect:
            logger.warning("The ARI event stream is down: %s", error)
            self._has_reported_disconnect = True
            self.add_event(EngineDisconnected())
