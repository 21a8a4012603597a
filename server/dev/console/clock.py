"""The server's clock, which answering rules and deadlines follow."""

from datetime import datetime
from zoneinfo import ZoneInfo

from flask import Response, current_app

from deskline.core.clock import get_current_time
from deskline.core.schemas import RequestSchema, Schema
from dev.clock import FakeClock
from dev.console.framework import Panel, create_console_blueprint, require_fake
from dev.seeds.directory import TIME_ZONE

blueprint = create_console_blueprint("clock")


class SetClockRequest(RequestSchema):
    # Without an offset it is in the sample company's time zone. None restores the real time.
    current_time: datetime | None = None


class ClockState(Schema):
    current_time: datetime


@blueprint.put("/clock")
def set_clock(body: SetClockRequest) -> None:
    clock = _get_clock()
    if time := body.current_time:
        clock.set_current_time(time.replace(tzinfo=time.tzinfo or ZoneInfo(TIME_ZONE)))
    else:
        clock.reset_time()


@blueprint.post("/clock/pause")
def pause_clock() -> ClockState:
    _get_clock().pause_time()
    return ClockState(current_time=get_current_time())


@blueprint.after_app_request
def set_date_header(response: Response) -> Response:
    """The app measures its timers against this header."""
    response.date = get_current_time()
    return response


def _get_clock() -> FakeClock:
    return require_fake(current_app.extensions["clock"], FakeClock)


def get_panel_context() -> dict[str, object]:
    return {"current_time": get_current_time().astimezone(ZoneInfo(TIME_ZONE))}


PANELS = [Panel("clock", "Clock", get_panel_context, order=80)]
