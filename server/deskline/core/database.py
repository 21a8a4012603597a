"""The declarative base, column types and the session of the current application context."""

from datetime import datetime
from enum import Enum
from typing import Annotated, Any
from uuid import UUID, uuid4

import sqlalchemy as sa
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from deskline.core.clock import get_current_time

CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
# Lists read plain rows, which load several times faster than model instances.
ResultRow = sa.Row[*tuple[Any, ...]]


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    # Enums are stored as text, so a new member needs no migration.
    type_annotation_map: dict[Any, Any] = {  # noqa: RUF012
        str: sa.Text(),
        datetime: sa.DateTime(timezone=True),
        Enum: sa.Enum(
            Enum,
            native_enum=False,
            length=32,
            values_callable=lambda enum_class: [member.value for member in enum_class],
        ),
    }


class Entity(Base):
    """A table with a random UUID primary key, which is assigned on construction."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)

    def __init__(self, **values: Any) -> None:
        super().__init__(**{"id": uuid4(), **values})


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> sa.URL:
    """Return `database_url` with the psycopg 3 driver."""
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # No overflow: under load, its connections would be opened and closed all the time.
        "pool_size": 20,
        "max_overflow": 0,
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC"},
    }
    db.init_app(app)
