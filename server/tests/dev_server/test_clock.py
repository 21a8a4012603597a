from datetime import UTC, datetime, timedelta

from deskline.app import create_api
from dev.clock import FakeClock
from dev.console.page import register_console


def test_paused_clock_advances_one_microsecond_per_read():
    clock = FakeClock()
    clock.pause_time()

    first_time, second_time = clock.get_current_time(), clock.get_current_time()

    assert second_time - first_time == timedelta(microseconds=1)


def test_paused_clock_can_be_set():
    clock = FakeClock()
    clock.pause_time()

    clock.set_current_time(datetime(2030, 1, 8, 18, tzinfo=UTC))

    assert clock.get_current_time() == datetime(2030, 1, 8, 18, microsecond=1, tzinfo=UTC)


def test_date_header_follows_the_clock():
    app = create_api()
    app.extensions["clock"] = clock = FakeClock()
    register_console(app)
    clock.pause_time()
    clock.set_current_time(datetime(2030, 1, 8, 18, tzinfo=UTC))

    response = app.test_client().get("/dev/static/console.js")

    assert response.date == datetime(2030, 1, 8, 18, tzinfo=UTC)
