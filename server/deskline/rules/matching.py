"""Which rule applies when. A time frame is a bit mask with one bit per minute of the week."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from deskline.rules.models import AnsweringRule

MINUTES_PER_DAY = 24 * 60
WHOLE_WEEK_MASK = (1 << 7 * MINUTES_PER_DAY) - 1


def find_matching_rule(
    rules: Iterable[AnsweringRule], instant: datetime, time_zone: str
) -> AnsweringRule | None:
    """Return the first enabled rule whose time frame has the wall-clock time of `instant`."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    minute_index = local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
    minute_mask = 1 << minute_index
    return next((rule for rule in rules if rule.enabled and _build_mask(rule) & minute_mask), None)


def find_unreachable_rule_ids(rules: Iterable[AnsweringRule]) -> set[UUID]:
    """Return the enabled rules whose whole time frame is covered by earlier enabled rules."""
    covered_mask = 0
    unreachable_ids = set()
    for rule in rules:
        if rule.enabled:
            mask = _build_mask(rule)
            if not mask & ~covered_mask:
                unreachable_ids.add(rule.id)
            covered_mask |= mask
    return unreachable_ids


def _build_mask(rule: AnsweringRule) -> int:
    if rule.days is None or rule.start is None or rule.end is None:
        return WHOLE_WEEK_MASK
    day_mask = (1 << _parse_minutes(rule.end)) - (1 << _parse_minutes(rule.start))
    return sum(day_mask << (day - 1) * MINUTES_PER_DAY for day in rule.days)


def _parse_minutes(time_of_day: str) -> int:
    hours, minutes = time_of_day.split(":")
    return int(hours) * 60 + int(minutes)
