"""Keyset pagination, newest first, on a timestamp column and the primary key."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from deskline.core.database import Entity, db
from deskline.core.errors import InvalidFieldError
from deskline.core.schemas import RequestSchema, Schema

EntityType = TypeVar("EntityType", bound=Entity)

cursor_adapter: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


class PageQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=100)


class Page(Schema):
    """A subclass adds `items`."""

    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(cursor_adapter.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "Refresh the list and try again.") from error


def fetch_page(
    statement: Select[EntityType], time_column: InstrumentedAttribute[datetime], query: PageQuery
) -> tuple[Sequence[EntityType], str | None]:
    """Return one page of `statement` and the cursor of the next page, if there is one."""
    id_column = time_column.class_.id
    if query.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(query.cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    rows = db.session.scalars(statement).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    return rows[: query.limit], encode_cursor(getattr(last_row, time_column.key), last_row.id)
