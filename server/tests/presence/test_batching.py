from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from deskline.presence.batching import PresenceBatcher, get_batch_interval_sec
from deskline.presence.schemas import PresenceSchema

COMPANY_ID = uuid4()


class BatcherHarness:
    """Records each sent batch as (user index, version) pairs."""

    def __init__(self):
        self.batches = []
        self.timers = []
        self.batcher = PresenceBatcher(self.record_batch, lambda _, run: self.timers.append(run))

    def record_batch(self, company_id, changes):
        self.batches.append([(change.user_id.int, change.version) for change in changes])

    def submit(self, user_index, version, company_id=COMPANY_ID):
        change = PresenceSchema(
            user_id=UUID(int=user_index),
            state="available",
            note=None,
            updated_at=datetime.now(UTC),
            version=version,
        )
        self.batcher.submit(company_id, [change], interval_sec=1)

    def end_interval(self):
        if self.timers:
            self.timers.pop(0)()


def test_first_change_is_sent_at_once_and_later_ones_together():
    harness = BatcherHarness()

    for user_index in (1, 2, 3):
        harness.submit(user_index, version=1)
    assert harness.batches == [[(1, 1)]]

    harness.end_interval()
    assert harness.batches == [[(1, 1)], [(2, 1), (3, 1)]]


def test_change_after_an_idle_interval_is_sent_at_once():
    harness = BatcherHarness()
    harness.submit(1, version=1)
    harness.end_interval()

    harness.submit(1, version=2)

    assert harness.batches == [[(1, 1)], [(1, 2)]]


def test_busy_company_does_not_delay_another():
    harness = BatcherHarness()
    harness.submit(1, version=1)

    harness.submit(2, version=1, company_id=uuid4())

    assert harness.batches == [[(1, 1)], [(2, 1)]]


@given(st.lists(st.none() | st.tuples(st.integers(1, 3), st.integers(1, 9))))
def test_latest_versions_arrive_in_at_most_one_batch_per_interval(steps):
    harness = BatcherHarness()

    for step in [*steps, None]:
        harness.submit(*step) if step else harness.end_interval()

    sent_changes = [change for batch in harness.batches for change in batch]
    assert dict(sorted(sent_changes)) == dict(sorted(step for step in steps if step))
    assert len(harness.batches) <= steps.count(None) + 2


@pytest.mark.parametrize(
    ("user_count", "expected_sec"), [(20, 0), (1000, 0.4), (5000, 2), (50_000, 2)]
)
def test_interval_grows_with_the_company(user_count, expected_sec):
    assert get_batch_interval_sec(user_count) == pytest.approx(expected_sec)
