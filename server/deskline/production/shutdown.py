"""Graceful shutdown of an API process."""

from collections.abc import Callable

import gevent

from deskline.core.events import socketio

POLL_INTERVAL_SEC = 0.5


def close_sockets_on_shutdown(is_running: Callable[[], bool]) -> None:
    """Open sockets would hold the process until its timeout. Closed ones reconnect to another."""

    def wait_and_close() -> None:
        while is_running():
            gevent.sleep(POLL_INTERVAL_SEC)
        socketio.server.eio.disconnect()  # type: ignore[attr-defined]

    gevent.spawn(wait_and_close)
