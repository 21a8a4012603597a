from pathlib import Path

import pytest
import sqlalchemy as sa
from alembic import command

from deskline.core.database import Base, build_engine_url
from deskline.core.migrations import create_alembic_config, upgrade_database
from dev.databases import create_temporary_database

INITIAL_ROWS_PATH = Path(__file__).with_name("revision_0001.sql")


@pytest.fixture
def initial_database_url(database_url):
    """A database with rows at the first revision. Reaching it also runs every downgrade."""
    with create_temporary_database(database_url) as url:
        config = create_alembic_config(url)
        command.downgrade(config, "base")
        command.upgrade(config, "0001")
        with open_connection(url) as connection:
            connection.exec_driver_sql(INITIAL_ROWS_PATH.read_text())
        yield url


def open_connection(database_url):
    return sa.create_engine(build_engine_url(database_url), poolclass=sa.NullPool).begin()


def count_rows(database_url, tables):
    """Fetch every row, so that an invalid enum or JSON value raises."""
    with open_connection(database_url) as connection:
        return {table.name: len(connection.execute(table.select()).all()) for table in tables}


def reflect_tables(database_url):
    metadata = sa.MetaData()
    with open_connection(database_url) as connection:
        metadata.reflect(connection, only=lambda name, _: name != "alembic_version")
    return metadata.tables.values()


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_upgrade_keeps_every_row_readable_by_the_models(initial_database_url):
    initial_counts = count_rows(initial_database_url, reflect_tables(initial_database_url))

    upgrade_database(initial_database_url)

    row_counts = count_rows(initial_database_url, Base.metadata.tables.values())
    expected_counts = {name: count for name, count in initial_counts.items() if count}
    assert row_counts.items() >= expected_counts.items()
