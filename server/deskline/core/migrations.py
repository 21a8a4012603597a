"""Programmatic access to the Alembic migrations."""

from pathlib import Path
from typing import Any, Literal

from alembic import command
from alembic.autogenerate.api import AutogenContext
from alembic.config import Config

from deskline.core.json_columns import TypedJson

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def render_migration_item(kind: str, item: Any, context: AutogenContext) -> str | Literal[False]:
    """Render `TypedJson` as plain JSONB, so that a migration imports no application code."""
    if kind == "type" and isinstance(item, TypedJson):
        context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False
