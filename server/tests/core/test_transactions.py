import pytest

from deskline.core.transactions import commit_transaction, run_after_commit, transaction

pytestmark = pytest.mark.usefixtures("app")


def test_callback_runs_only_after_the_commit():
    calls = []
    with transaction():
        run_after_commit(lambda: calls.append("callback"))
        calls.append("body")
    assert calls == ["body", "callback"]


def test_rollback_discards_callbacks():
    calls = []
    with pytest.raises(RuntimeError), transaction():
        run_after_commit(lambda: calls.append("callback"))
        raise RuntimeError
    commit_transaction()
    assert calls == []


def test_failing_callback_does_not_skip_later_callbacks():
    calls = []
    with transaction():
        run_after_commit(lambda: 1 / 0)
        run_after_commit(lambda: calls.append("callback"))
    assert calls == ["callback"]
