"""The call worker: the only process that changes the engine's channels and bridges."""

import logging
import time
from collections.abc import Callable
from contextlib import suppress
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
from deskline.core.clock import get_current_time
from deskline.core.database import db
from deskline.core.dependencies import get_gateways
from deskline.core.transactions import transaction
from deskline.gateways.telephony import EngineConnected, EngineDisconnected, TelephonyEvent

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

POLL_INTERVAL_SEC = 0.25
AUDIT_INTERVAL_SEC = 5
ENGINE_TIMEOUT_SEC = 30
RECONNECT_DELAY_SEC = 1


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
        """Work until `stop`. Raises if an input is lost, so that the supervisor restarts it."""
        threads = [
            Thread(target=target, daemon=True)
            for target in (self._receive_events, self._receive_notifications)
        ]
        for thread in threads:
            thread.start()
        poll_time = audit_time = time.monotonic()
        while all(thread.is_alive() for thread in threads):
            with suppress(Empty):
                self._inbox.get(timeout=POLL_INTERVAL_SEC)()
            if time.monotonic() >= poll_time:
                self.process_deadlines()
                poll_time = time.monotonic() + POLL_INTERVAL_SEC
            if time.monotonic() >= audit_time and self._inbox.empty():
                self.audit_engine()
                audit_time = time.monotonic() + AUDIT_INTERVAL_SEC
        if not self._is_stopped.is_set():
            raise RuntimeError("The call worker lost its event or notification thread")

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
            self._run(poller)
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

    def _receive_notifications(self) -> None:
        with self._app.app_context():
            url = db.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
        while not self._is_stopped.is_set():
            try:
                self._listen_for_changes(url)
            except psycopg.OperationalError as error:
                logger.warning("Listening for call changes failed and will be retried: %s", error)
                self._is_stopped.wait(RECONNECT_DELAY_SEC)

    def _listen_for_changes(self, database_url: str) -> None:
        with psycopg.connect(database_url, autocommit=True) as connection:
            connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            while not self._is_stopped.is_set():
                for _ in connection.notifies(timeout=POLL_INTERVAL_SEC):
                    if not self._has_changes.is_set():
                        self._has_changes.set()
                        self._inbox.put(self.process_changes)
