"""Keeps sample activity within office hours, whenever the database is seeded."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from deskline.core.clock import get_current_time
from dev.seeds.directory import TIME_ZONE


def get_sample_time(age: timedelta) -> datetime:
    """Returns the time `age` before the latest 10:15 AM in the sample company's time zone."""
    current_time = get_current_time().astimezone(ZoneInfo(TIME_ZONE))
    reference_time = current_time.replace(hour=10, minute=15, second=0, microsecond=0)
    if reference_time > current_time:
        reference_time -= timedelta(days=1)
    return reference_time - age
