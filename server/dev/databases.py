"""Creation and removal of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from getpass import getuser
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


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    name = sa.make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        query = sa.text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(str(name))
            connection.execute(sa.text(f"CREATE DATABASE {quoted_name}"))
    upgrade_database(database_url)


def explain_database_error(error: sa.exc.DBAPIError, database_url: str) -> str:
    """Return one line with the cause of `error` and its fix."""
    url = sa.make_url(database_url)
    role = url.username or getuser()
    cause = str(error.orig).splitlines()[0]
    if f'role "{role}" does not exist' in cause:
        return (
            f'PostgreSQL has no role "{role}". Run: sudo -u postgres createuser --createdb {role}'
        )
    if "permission denied to create database" in cause:
        statement = f'ALTER ROLE "{role}" CREATEDB'
        return f"The role may not create databases. Run: sudo -u postgres psql -c '{statement}'"
    if "authentication failed" in cause or "no password supplied" in cause:
        return (
            f"PostgreSQL refused {url}. Set DATABASE_URL to postgresql://USER:PASSWORD@HOST/NAME."
        )
    return f"Cannot use PostgreSQL at {url}. Start it, or set DATABASE_URL. ({cause})"
