"""The socket at /ws: authentication, rooms and heartbeats."""

from collections.abc import Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, request, session
from flask_socketio import ConnectionRefusedError, join_room, leave_room  # type: ignore[attr-defined]
from sqlalchemy import insert
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from deskline.auth.tokens import InvalidTokenError, authenticate_device
from deskline.core.database import db
from deskline.core.events import get_company_room, get_user_room, socketio
from deskline.core.transactions import transaction
from deskline.devices.models import Device
from deskline.realtime.batched_writes import closed_sockets, heartbeats
from deskline.realtime.client_managers import create_client_manager
from deskline.realtime.models import DeviceSocket

# Clients send only the access token and heartbeats.
MAX_CLIENT_MESSAGE_BYTES = 4096

_INSERT_SOCKET = insert(DeviceSocket).execution_options(dml_strategy="raw")


def init_socket(app: Flask, redis_url: str | None) -> None:
    app.extensions["client_manager"] = client_manager = create_client_manager(redis_url)
    socketio.init_app(
        app,
        path="/ws",
        client_manager=client_manager,
        # The token is explicit, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        async_handlers=False,
    )
    app.wsgi_app = _disable_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]


@socketio.on("connect")
def accept_socket(auth: Any = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    with transaction():
        device = _authenticate_socket(token if isinstance(token, str) else "")
        db.session.execute(_INSERT_SOCKET, {"sid": _get_sid(), "device_id": device.id})
        session["device_id"] = device.id
        join_room(get_user_room(device.user_id))
        join_room(get_company_room(device.user.company_id))
    # Nothing is sent to a socket's own room, and each disconnect searches every room.
    leave_room(_get_sid())
    heartbeats.submit(device.id)


@socketio.on("heartbeat")
def receive_heartbeat(*_arguments: object) -> None:
    heartbeats.submit(session["device_id"])


@socketio.on("disconnect")
def delete_socket_row(_reason: str) -> None:
    closed_sockets.submit(_get_sid())


def _authenticate_socket(token: str) -> Device:
    try:
        # The lock makes a concurrent revocation either refuse this socket or find its row.
        return authenticate_device(token, lock=True)
    except InvalidTokenError as error:
        raise ConnectionRefusedError(error.body.code) from error
    except PoolTimeoutError as error:
        # Any other exception leaves the client without a reply, so it would never retry.
        raise ConnectionRefusedError("service_unavailable") from error


def _get_sid() -> str:
    sid: str = request.sid  # type: ignore[attr-defined]
    return sid


def _disable_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Compression state more than doubles a socket's memory, and the events are small."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
