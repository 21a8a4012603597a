"""A per-company throttle, which keeps the number of socket frames linear in the watchers."""

from collections.abc import Callable, Sequence
from threading import Lock, Timer
from uuid import UUID

from deskline.presence.schemas import PresenceSchema

# Each group of this many users lengthens the interval, which bounds the frames per second.
USERS_PER_STEP = 250
INTERVAL_STEP_SEC = 0.1
# A change must reach its watchers within 3 s.
MAX_INTERVAL_SEC = 2.0


def get_batch_interval_sec(user_count: int) -> float:
    return min(user_count // USERS_PER_STEP * INTERVAL_STEP_SEC, MAX_INTERVAL_SEC)


def start_timer(delay_sec: float, callback: Callable[[], None]) -> None:
    Timer(delay_sec, callback).start()


class PresenceBatcher:
    """Sends a lone change at once, and later changes together at the end of each interval."""

    def __init__(
        self,
        send: Callable[[UUID, list[PresenceSchema]], None],
        schedule: Callable[[float, Callable[[], None]], None] = start_timer,
    ) -> None:
        self._send = send
        self._schedule = schedule
        self._lock = Lock()
        # A company has an entry, by user ID, while one of its intervals is running.
        self._pending: dict[UUID, dict[UUID, PresenceSchema]] = {}

    def submit(
        self, company_id: UUID, changes: Sequence[PresenceSchema], interval_sec: float
    ) -> None:
        if interval_sec == 0:
            self._send(company_id, list(changes))
            return
        with self._lock:
            is_idle = company_id not in self._pending
            pending = self._pending.setdefault(company_id, {})
            for change in changes:
                if change.version >= pending.get(change.user_id, change).version:
                    pending[change.user_id] = change
        if is_idle:
            self._flush(company_id, interval_sec)

    def _flush(self, company_id: UUID, interval_sec: float) -> None:
        with self._lock:
            changes = self._pending.pop(company_id)
            if not changes:
                return
            self._pending[company_id] = {}
        self._schedule(interval_sec, lambda: self._flush(company_id, interval_sec))
        self._send(company_id, list(changes.values()))
