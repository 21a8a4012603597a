from alembic import command

from deskline.core.migrations import create_alembic_config


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))
