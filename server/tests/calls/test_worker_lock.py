from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from deskline.calls.worker import CallWorker
from deskline.core.database import db
from tests.waiting import wait_until

LOCK_HOLDER_QUERY = """
    SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
    WHERE datname = current_database() AND locktype = 'advisory' AND objsubid = 2
"""


@pytest.fixture
def start_worker(app):
    workers = []

    def submit_worker():
        workers.append(worker := CallWorker(app))
        return worker, executor.submit(worker.run)

    with ThreadPoolExecutor() as executor:
        yield submit_worker
        for worker in workers:
            worker.stop()


def find_lock_holder():
    return db.session.scalar(text(LOCK_HOLDER_QUERY))


def test_second_worker_waits_until_the_first_stops(start_worker, caplog):
    first_worker, _ = start_worker()
    first_process_id = wait_until(find_lock_holder, "the first worker")

    start_worker()
    wait_until(lambda: "Another call worker is active" in caplog.text, "the second worker")
    assert find_lock_holder() == first_process_id

    first_worker.stop()
    wait_until(lambda: find_lock_holder() not in (None, first_process_id), "the takeover")


@pytest.mark.filterwarnings("ignore::pytest.PytestUnhandledThreadExceptionWarning")
def test_worker_that_loses_its_lock_fails(start_worker):
    _, result = start_worker()
    process_id = wait_until(find_lock_holder, "the worker")

    db.session.execute(text("SELECT pg_terminate_backend(:pid)"), {"pid": process_id})

    with pytest.raises(RuntimeError, match="database lock"):
        result.result(timeout=20)
