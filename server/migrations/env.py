"""Runs migrations on the caller's `database_url` attribute, or else on DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from deskline.core.database import Base, build_engine_url
from deskline.core.migrations import render_migration_item
from deskline.features import import_feature_modules
from deskline.settings import DatabaseSettings

import_feature_modules("models")
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, render_item=render_migration_item
    )
    with context.begin_transaction():
        context.run_migrations()
