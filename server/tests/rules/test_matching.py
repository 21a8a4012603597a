from datetime import UTC, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo, available_timezones

import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskline.rules.matching import find_matching_rule, find_unreachable_rule_ids
from deskline.rules.models import AnsweringRule

NEW_YORK = "America/New_York"
# They differ in hemisphere, in the size of the change, and in whether it happens at midnight.
DAYLIGHT_SAVING_ZONES = [NEW_YORK, "Europe/London", "America/Santiago", "Australia/Lord_Howe"]
TIMES_OF_DAY = ["00:00", "00:30", "01:00", "01:30", "02:00", "02:30", "09:00", "23:59", "24:00"]
MONDAY = datetime(2027, 1, 4, tzinfo=UTC)


def create_rule(days=None, start=None, end=None, enabled=True):
    return AnsweringRule(days=days, start=start, end=end, enabled=enabled)


def is_in_time_frame(rule, instant, time_zone):
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return rule.days is None or (
        local_time.isoweekday() in rule.days and rule.start <= f"{local_time:%H:%M}" < rule.end
    )


@cache
def list_offset_changes(time_zone):
    hours = [MONDAY + timedelta(hours=index) for index in range(365 * 24)]
    offsets = [hour.astimezone(ZoneInfo(time_zone)).utcoffset() for hour in hours]
    return [hours[index] for index in range(1, len(hours)) if offsets[index] != offsets[index - 1]]


@st.composite
def timed_rules(draw):
    start, end = sorted(draw(st.sets(st.sampled_from(TIMES_OF_DAY), min_size=2, max_size=2)))
    days = sorted(draw(st.sets(st.integers(1, 7), min_size=1)))
    return create_rule(days, start, end, enabled=draw(st.sampled_from([True, True, False])))


rule_lists = st.lists(timed_rules() | st.builds(create_rule, enabled=st.booleans()), max_size=6)
instants = st.integers(0, 3 * 365 * 24 * 3600).map(lambda value: MONDAY + timedelta(seconds=value))


@given(rule_lists, instants, st.sampled_from(sorted(available_timezones())))
def test_first_enabled_rule_with_local_time_in_frame_matches(rules, instant, time_zone):
    candidates = [rule for rule in rules if is_in_time_frame(rule, instant, time_zone)]
    expected_rule = next((rule for rule in candidates if rule.enabled), None)

    assert find_matching_rule(rules, instant, time_zone) is expected_rule


@given(timed_rules(), st.sampled_from(DAYLIGHT_SAVING_ZONES))
def test_matching_follows_wall_clock_around_daylight_saving_changes(rule, time_zone):
    rule.enabled = True
    first_change, second_change = list_offset_changes(time_zone)

    for change in (first_change, second_change):
        for instant in (change + timedelta(minutes=15 * step) for step in range(-12, 12)):
            is_match = find_matching_rule([rule], instant, time_zone) is rule
            assert is_match == is_in_time_frame(rule, instant, time_zone)


@given(rule_lists)
def test_rule_is_unreachable_exactly_when_it_never_matches(rules):
    boundaries = [
        datetime.fromisoformat(f"2027-01-{day:02}T{time_of_day}Z")
        for day in range(4, 11)
        for time_of_day in TIMES_OF_DAY[:-1]
    ]
    matched_rules = {find_matching_rule(rules, instant, "UTC") for instant in boundaries}

    expected_ids = {rule.id for rule in rules if rule.enabled and rule not in matched_rules}
    assert find_unreachable_rule_ids(rules) == expected_ids


@pytest.mark.parametrize(
    ("instant", "is_match"),
    [
        ("2027-03-12T13:30Z", False),
        ("2027-03-15T13:30Z", True),
        ("2027-03-15T09:00:00-04:00", True),
        ("2027-03-15T16:59:59-04:00", True),
        ("2027-03-15T17:00:00-04:00", False),
        ("2027-03-13T10:00-05:00", False),
    ],
)
def test_office_hours_in_new_york(instant, is_match):
    rule = create_rule([1, 2, 3, 4, 5], "09:00", "17:00")

    result = find_matching_rule([rule], datetime.fromisoformat(instant), NEW_YORK)

    assert (result is rule) == is_match


def test_end_of_24_00_covers_last_minute_but_not_next_day():
    rule = create_rule([7], "18:00", "24:00")

    assert find_matching_rule([rule], MONDAY - timedelta(seconds=1), "UTC") is rule
    assert find_matching_rule([rule], MONDAY, "UTC") is None
