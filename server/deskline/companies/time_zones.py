"""The time zones that a user can choose from."""

from datetime import timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from deskline.core.clock import get_current_time
from deskline.core.schemas import Schema


class TimeZoneSchema(Schema):
    name: str
    utc_offset_min: int


class TimeZoneList(Schema):
    items: list[TimeZoneSchema]


@cache
def _load_city_zones() -> list[ZoneInfo]:
    # Unlike available_timezones(), zone.tab has no obsolete aliases.
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text("utf-8").splitlines()
    names = sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))
    return [ZoneInfo(name) for name in [*names, "UTC"]]


def list_city_time_zones() -> TimeZoneList:
    current_time = get_current_time()
    offsets = {zone.key: current_time.astimezone(zone).utcoffset() for zone in _load_city_zones()}
    return TimeZoneList(
        items=[
            TimeZoneSchema(
                name=name, utc_offset_min=offset // timedelta(minutes=1) if offset else 0
            )
            for name, offset in offsets.items()
        ]
    )
