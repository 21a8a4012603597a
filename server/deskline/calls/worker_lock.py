"""The database lock that lets only one call worker be active."""

import logging
from threading import Event

import psycopg

from deskline.core.database import db

logger = logging.getLogger(__name__)

# Locks with two keys cannot collide with the single-key locks on resources.
LOCK_STATEMENT = "SELECT pg_try_advisory_lock(1, 1)"
RETRY_INTERVAL_SEC = 0.25
# Both ends detect a vanished machine in 25 s; by default its lock would last for two hours.
KEEPALIVES = {"keepalives_idle": "10", "keepalives_interval": "5", "keepalives_count": "3"}


def open_worker_connection() -> psycopg.Connection:
    """Open a connection outside the pool. The lock lasts until this connection closes."""
    url = db.engine.url.set(drivername="postgresql").update_query_dict(KEEPALIVES)
    connection = psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)
    for name, value in KEEPALIVES.items():
        connection.execute("SELECT set_config(%s, %s, false)", (f"tcp_{name}", value))
    return connection


def acquire_worker_lock(connection: psycopg.Connection, is_stopped: Event) -> bool:
    """Wait for the lock. Return False if `is_stopped` is set first."""
    if _try_lock(connection):
        return True
    logger.warning("Another call worker is active; waiting for it to stop")
    while not is_stopped.wait(RETRY_INTERVAL_SEC):
        if _try_lock(connection):
            logger.info("This call worker is now active")
            return True
    return False


def _try_lock(connection: psycopg.Connection) -> bool:
    return connection.execute(LOCK_STATEMENT).fetchone() == (True,)
