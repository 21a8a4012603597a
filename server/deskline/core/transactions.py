"""Transaction boundaries, and side effects that must follow a commit."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from uuid import UUID

from flask import Response
from sqlalchemy import BigInteger, bindparam, func, select

from deskline.core.database import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"

_ADVISORY_LOCK = select(func.pg_advisory_xact_lock(bindparam("lock_key", type_=BigInteger)))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` after the current transaction commits; a rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The data is committed, so the operation must not be reported as failed.
            logger.exception("After-commit callback failed")


def rollback_transaction() -> None:
    db.session.info.pop(CALLBACKS_KEY, None)
    db.session.rollback()


@contextmanager
def transaction() -> Iterator[None]:
    """Commit on success and roll back on an exception, for code outside a request."""
    try:
        yield
        commit_transaction()
    except BaseException:
        rollback_transaction()
        raise


def finish_request_transaction(response: Response) -> Response:
    """Commit the request's transaction unless `response` has an error status."""
    if response.status_code < 400:
        commit_transaction()
    else:
        rollback_transaction()
    return response


def acquire_advisory_lock(resource_id: UUID) -> None:
    """Serialize transactions on `resource_id` until the current one ends."""
    lock_key = int.from_bytes(resource_id.bytes[:8], signed=True)
    db.session.execute(_ADVISORY_LOCK, {"lock_key": lock_key})
