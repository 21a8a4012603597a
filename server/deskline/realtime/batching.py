"""A throttle for work that grows with the number of sockets."""

from collections.abc import Callable, Hashable, Iterable
from threading import Lock, Timer
from typing import Generic, TypeVar

Key = TypeVar("Key", bound=Hashable)
Item = TypeVar("Item")

# Each group of this many sockets lengthens the interval, which bounds the frames per second.
SOCKETS_PER_STEP = 250
INTERVAL_STEP_SEC = 0.1
# A presence change must reach its watchers within 3 s.
MAX_INTERVAL_SEC = 2.0


def get_batch_interval_sec(socket_count: int) -> float:
    return min(socket_count // SOCKETS_PER_STEP * INTERVAL_STEP_SEC, MAX_INTERVAL_SEC)


def start_timer(delay_sec: float, callback: Callable[[], None]) -> None:
    Timer(delay_sec, callback).start()


class Batcher(Generic[Key, Item]):
    """Sends a key's first items at once, and later ones together at the end of each interval."""

    def __init__(
        self,
        send: Callable[[Key, list[Item]], None],
        count_sockets: Callable[[Key], int],
        schedule: Callable[[float, Callable[[], None]], None] = start_timer,
    ) -> None:
        self._send = send
        self._count_sockets = count_sockets
        self._schedule = schedule
        self._lock = Lock()
        # A key has an entry while one of its intervals is running.
        self._pending: dict[Key, list[Item]] = {}

    def submit(self, key: Key, items: Iterable[Item]) -> None:
        with self._lock:
            is_idle = key not in self._pending
            self._pending.setdefault(key, []).extend(items)
        if is_idle:
            self._flush(key)

    def _flush(self, key: Key) -> None:
        interval_sec = get_batch_interval_sec(self._count_sockets(key))
        with self._lock:
            items = self._pending.pop(key)
            if items and interval_sec:
                self._pending[key] = []
        if items and interval_sec:
            self._schedule(interval_sec, lambda: self._flush(key))
        if items:
            self._send(key, items)
