from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import create_company
from tests.queues.factories import QueueDriver


class SteppingClock:
    """Advances by a microsecond per reading, so that a slow machine passes no deadline."""

    def __init__(self):
        self._current_time = datetime.now(UTC)

    def get_current_time(self):
        self.advance_time(timedelta(microseconds=1))
        return self._current_time

    def advance_time(self, duration):
        self._current_time += duration


@pytest.fixture
def clock():
    return SteppingClock()


@pytest.fixture
def company(app):
    return create_company(contact_center_enabled=True)


@pytest.fixture
def support(calls, company):
    return QueueDriver(calls, company, "Support", "500")


@pytest.fixture
def sales(calls, company):
    return QueueDriver(calls, company, "Sales", "510")
