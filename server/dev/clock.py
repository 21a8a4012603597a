"""A clock that the dev console can set."""

from datetime import UTC, datetime, timedelta


class FakeClock:
    """Runs at normal speed, at an adjustable offset from the system clock."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_current_time(self, current_time: datetime) -> None:
        self._offset = current_time - datetime.now(UTC)

    def reset_time(self) -> None:
        self._offset = timedelta()
