"""The call worker: the only process that changes the engine's channels and bridges."""

import logging
import time
from collections.abc import Callable
from contextlib import closing, suppress
from datetime import datetime
from functools import partial
from queue import Empty, Queue
from threading import Event, Thread
from typing import TypeVar
from uuid import UUID

import psycopg
from flask import Flask

from deskline.calls import recovery
from deskline.calls.changes import NOTIFICATION_CHANNEL
from deskline.calls.deadlines import list_due_timeouts
from deskline.calls.engine_events import handle_event
from deskline.calls.hooks import hooks
from deskline.calls.legs import get_deadline
from deskline.calls.reconcile import reconcile_channels, release_bridges
from deskline.calls.worker_lock import acquire_worker_lock, open_worker_connection
from deskline.core.clock import get_current_time
from deskline.core.dependencies import get_gateways
from deskline.core.transactions import transaction
from deskline.gateways.telephony import EngineConnected, EngineDisconnected, TelephonyEvent

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

POLL_INTERVAL_SEC = 0.25
# Events take priority over deadlines for this long.
MAX_POLL_DELAY_SEC = 1
AUDIT_INTERVAL_SEC = 5
ENGINE_TIMEOUT_SEC = 30


class CallWorker:
    def __init__(self, app: Flask) -> None:
        self._app = app
        self._inbox: Queue[Callable[[], None]] = Queue()
        self._has_changes = Event()
        self._is_stopped = Event()
        self._is_connected = False
        self._engine_deadline: datetime | None = None
        self._suspected_channel_ids: set[str] = set()

    def run(self) -> None:
        """Wait until no other worker is active, then work until `stop`."""
        with self._app.app_context():
            connection = open_worker_connection()
        with closing(connection):
            if acquire_worker_lock(connection, self._is_stopped):
                self._process_inputs(connection)

    def stop(self) -> None:
        self._is_stopped.set()

    def process_event(self, event: TelephonyEvent) -> None:
        match event:
            case EngineConnected(has_restarted):
                self._is_connected, self._engine_deadline = True, None
                self._run_per_company(
                    recovery.end_all_calls if has_restarted else recovery.reapply_channels
                )
                self.audit_engine()
            case EngineDisconnected():
                self._is_connected = False
            case _:
                self._run(partial(handle_event, event))

    def process_changes(self) -> None:
        self._has_changes.clear()
        if self._is_connected:
            self._run(reconcile_channels)

    def process_deadlines(self) -> None:
        for timeout in self._run(lambda: list(list_due_timeouts())) or []:
            self._run(timeout)
        for poller in hooks.pollers:
            for step in self._run(poller) or []:
                self._run(step)
        if self._is_connected:
            # Also retries the commands that failed, for which no notification comes.
            self._run(reconcile_channels)
            self._run(release_bridges)
        elif self._run(self._is_engine_dead):
            self._run_per_company(recovery.end_all_calls)

    def audit_engine(self) -> None:
        if not self._is_connected:
            return
        for event in self._run(recovery.list_lost_events) or []:
            self._run(partial(handle_event, event))
        remove_orphans = partial(recovery.remove_orphans, self._suspected_channel_ids)
        self._suspected_channel_ids = self._run(remove_orphans) or set()
        self._run(recovery.delete_ended_calls)

    def _process_inputs(self, connection: psycopg.Connection) -> None:
        """Raises if an input is lost, so that the supervisor restarts the process."""
        threads = [
            Thread(target=target, daemon=True)
            for target in (self._receive_events, partial(self._receive_notifications, connection))
        ]
        for thread in threads:
            thread.start()
        poll_time = audit_time = time.monotonic()
        while all(thread.is_alive() for thread in threads):
            with suppress(Empty):
                self._inbox.get(timeout=POLL_INTERVAL_SEC)()
            poll_delay_sec = 0 if self._inbox.empty() else MAX_POLL_DELAY_SEC
            if time.monotonic() >= poll_time + poll_delay_sec:
                self.process_deadlines()
                poll_time = time.monotonic() + POLL_INTERVAL_SEC
            if time.monotonic() >= audit_time and self._inbox.empty():
                self.audit_engine()
                audit_time = time.monotonic() + AUDIT_INTERVAL_SEC
        has_lost_input = not self._is_stopped.is_set()
        self.stop()
        for thread in threads:
            thread.join()
        if has_lost_input:
            raise RuntimeError("The call worker lost its event thread or its database lock")

    def _is_engine_dead(self) -> bool:
        self._engine_deadline = self._engine_deadline or get_deadline(ENGINE_TIMEOUT_SEC)
        return get_current_time() >= self._engine_deadline

    def _run_per_company(self, step: Callable[[UUID], None]) -> None:
        for company_id in self._run(recovery.list_company_ids_with_calls) or []:
            self._run(partial(step, company_id))

    def _run(self, step: Callable[[], Result]) -> Result | None:
        """Run `step` in its own transaction. A failure must not stop the other calls."""
        try:
            with self._app.app_context(), transaction():
                return step()
        except Exception:
            logger.exception("Call worker step failed")
            return None

    def _receive_events(self) -> None:
        with self._app.app_context():
            gateway = get_gateways().telephony
        while not self._is_stopped.is_set():
            if event := gateway.receive_event(POLL_INTERVAL_SEC):
                self._inbox.put(partial(self.process_event, event))

    def _receive_notifications(self, connection: psycopg.Connection) -> None:
        """Fails with `connection`, and so ends a worker that no longer has the lock."""
        connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
        while not self._is_stopped.is_set():
            for _ in connection.notifies(timeout=POLL_INTERVAL_SEC):
                if not self._has_changes.is_set():
                    self._has_changes.set()
                    self._inbox.put(self.process_changes)
