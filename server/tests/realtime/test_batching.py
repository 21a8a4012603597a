import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskline.realtime.batching import Batcher, get_batch_interval_sec


class BatcherHarness:
    def __init__(self, socket_count=2500):
        self.batches = []
        self.timers = []
        self.batcher = Batcher(
            lambda _key, items: self.batches.append(items),
            lambda _key: socket_count,
            lambda _delay_sec, callback: self.timers.append(callback),
        )

    def submit(self, item, key="first"):
        self.batcher.submit(key, [item])

    def end_interval(self):
        if self.timers:
            self.timers.pop(0)()


def test_first_item_is_sent_at_once_and_later_ones_together():
    harness = BatcherHarness()

    for item in (1, 2, 3):
        harness.submit(item)
    assert harness.batches == [[1]]

    harness.end_interval()
    assert harness.batches == [[1], [2, 3]]


def test_item_after_an_idle_interval_is_sent_at_once():
    harness = BatcherHarness()
    harness.submit(1)
    harness.end_interval()

    harness.submit(2)

    assert harness.batches == [[1], [2]]


def test_busy_key_does_not_delay_another():
    harness = BatcherHarness()
    harness.submit(1)

    harness.submit(2, key="second")

    assert harness.batches == [[1], [2]]


def test_few_sockets_are_not_batched():
    harness = BatcherHarness(socket_count=20)

    harness.submit(1)
    harness.submit(2)

    assert (harness.batches, harness.timers) == ([[1], [2]], [])


@given(st.lists(st.none() | st.integers(1, 9)))
def test_all_items_arrive_in_at_most_one_batch_per_interval(steps):
    harness = BatcherHarness()

    for step in [*steps, None]:
        harness.submit(step) if step else harness.end_interval()

    assert [item for batch in harness.batches for item in batch] == list(filter(None, steps))
    assert len(harness.batches) <= steps.count(None) + 2


@pytest.mark.parametrize(
    ("socket_count", "expected_sec"), [(20, 0), (1000, 0.4), (5000, 2), (50_000, 2)]
)
def test_interval_grows_with_the_socket_count(socket_count, expected_sec):
    assert get_batch_interval_sec(socket_count) == pytest.approx(expected_sec)
