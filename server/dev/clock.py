"""A clock that the dev console can set and pause."""

from datetime import UTC, datetime, timedelta


class FakeClock:
    """Runs at an adjustable offset from the system clock, or stands still."""

    def __init__(self) -> None:
        self._offset = timedelta()
        self._paused_time: datetime | None = None

    def get_current_time(self) -> datetime:
        if self._paused_time is None:
            return datetime.now(UTC) + self._offset
        # Distinct timestamps keep rows in their order of creation.
        self._paused_time += timedelta.resolution
        return self._paused_time + self._offset

    def set_current_time(self, current_time: datetime) -> None:
        self._offset += current_time - self.get_current_time()

    def pause_time(self) -> None:
        """Keep every deadline from passing, until `reset_time`."""
        self._paused_time = self._paused_time or datetime.now(UTC)

    def reset_time(self) -> None:
        self._offset = timedelta()
        self._paused_time = None
