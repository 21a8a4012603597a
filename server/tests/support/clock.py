from datetime import UTC, datetime, timedelta
from itertools import count

START_TIME = datetime(2027, 1, 5, 15, tzinfo=UTC)


class SteppingClock:
    """Advances by a microsecond per reading, so no test depends on the date or the CPU's speed."""

    def __init__(self):
        self._base_time = START_TIME
        self._reading_indexes = count()

    def get_current_time(self):
        return self._base_time + timedelta(microseconds=next(self._reading_indexes))

    def set_current_time(self, current_time):
        self._base_time, self._reading_indexes = current_time.astimezone(UTC), count()

    def advance_time(self, duration):
        self._base_time += duration
