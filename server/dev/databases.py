"""Creation and removal of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import sqlalchemy as sa

from deskline.core.database import build_engine_url
from deskline.core.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///deskline_dev"


def connect_to_maintenance_database(database_url: str) -> sa.Connection:
    url = build_engine_url(database_url).set(database="postgres")
    return sa.create_engine(url, isolation_level="AUTOCOMMIT", poolclass=sa.NullPool).connect()


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`."""
    name = f"deskline_test_{uuid4().hex}"
    database_url = sa.make_url(server_url).set(database=name).render_as_string(hide_password=False)
    with connect_to_maintenance_database(server_url) as connection:
        connection.execute(sa.text(f"CREATE DATABASE {name}"))
        try:
            connection.execute(sa.text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
            upgrade_database(database_url)
            yield database_url
        finally:
            connection.execute(sa.text(f"DROP DATABASE {name} WITH (FORCE)"))
