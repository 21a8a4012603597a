import time

DEFAULT_TIMEOUT_SEC = 20


def wait_until(get_result, description, timeout_sec=DEFAULT_TIMEOUT_SEC, interval_sec=0.02):
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout_sec
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_sec} s for {description}")
        time.sleep(interval_sec)
    return result


def wait_for_value(get_value, expected, timeout_sec=DEFAULT_TIMEOUT_SEC):
    """Poll `get_value` until it returns `expected`; fail with the last value."""
    deadline = time.monotonic() + timeout_sec
    while (actual := get_value()) != expected:
        assert time.monotonic() < deadline, f"Expected {expected!r}, got {actual!r}"
        time.sleep(0.02)
