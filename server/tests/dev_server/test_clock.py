from datetime import UTC, datetime, timedelta

from dev.clock import FakeClock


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
